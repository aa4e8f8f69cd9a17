import { DAY_MS, HOUR_MS } from "@lavina/domain";
import { screen } from "@testing-library/react-native";
import { bulletin, weatherPeriod } from "../../../../../test/support/caaml";
import { setUpOneRegionApp } from "../../../../../test/support/oneRegionApp";
import { hourlyWeather } from "../../../../../test/support/weather";
import { after } from "../../map/test/fixtures";

/** The hour in which each test runs. */
const NOW_MS = Date.parse("2027-01-07T06:00:00Z");
const BULLETIN_WEATHER = "Weather from the bulletin";

const app = setUpOneRegionApp();

function serveForecast(startMs, getSnowfallCm = () => 0) {
  const hourly = hourlyWeather({ snowfallCm: getSnowfallCm }, startMs);
  app.replies["/weather"] = () => Response.json({ elevationM: 2000, hourly });
}

async function openWeather(options) {
  const services = await app.launch(options);
  await app.press(/^Hochtal/);
  await app.press("Weather here");
  return services;
}

const refreshWeather = () => app.press("Refresh the weather");

beforeEach(() => {
  const issue = bulletin({
    customData: { CH: { weather: [weatherPeriod()] } },
  });
  app.replies["/caaml/"] = () => Response.json({ bulletins: [issue] });
});

describe("the night's snow", () => {
  const EXPECTED_BANNER = "40 cm of snow in the past 12 hours";
  let keyValueStore;

  beforeEach(async () => {
    serveForecast(NOW_MS - 12 * HOUR_MS, (hour) => (hour < 8 ? 5 : 0));
    ({ keyValueStore } = await openWeather());
    serveForecast(NOW_MS);
    await refreshWeather();
  });

  it("stays after a refresh in the morning", () => {
    expect(screen.getByLabelText(/^Thu, from 07:00/)).toBeVisible();
    expect(screen.getByText(EXPECTED_BANNER)).toBeVisible();
  });

  it("stays after a restart without signal", async () => {
    screen.unmount();
    app.replies = {};
    await openWeather({ keyValueStore });
    expect(screen.getByText(EXPECTED_BANNER)).toBeVisible();
  });
});

it("saves a starred region's forecast when its shape arrives after the bulletin", async () => {
  app.replies["/warningregion/"] = after(2000, app.replies["/warningregion/"]);
  serveForecast(NOW_MS);
  await app.launch();
  await app.advanceTime(2000);
  app.replies = {};
  await app.press(/^Hochtal/);
  await app.press("Weather here");
  expect(screen.getByText("Forecast for 2000 m")).toBeVisible();
});

it("keeps the forecast when the server sends an older one", async () => {
  serveForecast(NOW_MS, () => 1);
  await openWeather();
  serveForecast(NOW_MS - 60 * HOUR_MS);
  await refreshWeather();
  expect(screen.getByLabelText(/^Fri, all day: snowfall 24/)).toBeVisible();
});

describe("the bulletin's weather", () => {
  async function openSavedForecast(startMs) {
    serveForecast(startMs);
    await openWeather();
    app.replies = {};
    await refreshWeather();
  }

  it("is shown beside a saved forecast that is two days old", async () => {
    await openSavedForecast(NOW_MS - 2 * DAY_MS);
    expect(screen.getByText(BULLETIN_WEATHER)).toBeVisible();
  });

  it("is not shown beside last night's forecast", async () => {
    await openSavedForecast(NOW_MS - 12 * HOUR_MS);
    expect(screen.queryByText(BULLETIN_WEATHER)).toBeNull();
  });

  it("is not shown beside a valid forecast once it is outdated", async () => {
    await openSavedForecast(NOW_MS - 2 * DAY_MS);
    jest.setSystemTime(NOW_MS + 20 * HOUR_MS);
    await app.setAppState("active");
    expect(screen.queryByText(new RegExp(BULLETIN_WEATHER))).toBeNull();
  });

  it("comes with the outdated warning if nothing else is left", async () => {
    await openSavedForecast(NOW_MS);
    jest.setSystemTime(NOW_MS + 7 * DAY_MS);
    await app.setAppState("active");
    expect(screen.getByText(`Outdated · ${BULLETIN_WEATHER}`)).toBeVisible();
    expect(screen.getByText("Outdated bulletin")).toBeVisible();
  });

  it("is shown when the first response is wholly in the past", async () => {
    delete app.replies["/weather"];
    await openWeather();
    serveForecast(NOW_MS - 4 * DAY_MS);
    await refreshWeather();
    expect(screen.getByText("Outdated forecast")).toBeVisible();
    expect(screen.getByText(BULLETIN_WEATHER)).toBeVisible();
  });
});
