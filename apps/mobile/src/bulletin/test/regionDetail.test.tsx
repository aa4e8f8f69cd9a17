import { act, fireEvent, screen } from "@testing-library/react-native";
import {
  bulletin,
  feature,
  problem,
  rating,
  weatherPeriod,
} from "../../../../../test/support/caaml";
import { controlAppState } from "../../../../../test/support/appState";
import {
  mountApp,
  phoneServices,
  press,
} from "../../../../../test/support/nativeApp";
import { stopTheClock } from "../../map/test/fixtures";
import { storesFor } from "../../stores";

const advanceTime = (ms = 0) => act(() => jest.advanceTimersByTimeAsync(ms));

stopTheClock();

/** Only the bulletin and its shapes are served, so every other request fails. */
async function openRegionDetail(fields) {
  const setAppState = controlAppState();
  async function fetch(url) {
    if (url.includes("/caaml/"))
      return Response.json({ bulletins: [bulletin(fields)] });
    if (url.includes("/warningregion/"))
      return Response.json({ features: [feature({ id: "CH-1111" })] });
    throw new Error("Connection reset");
  }
  const services = phoneServices({ fetch });
  await storesFor(services).bulletin.pinned.update(() => [
    { id: "CH-1111", name: "Hochtal" },
  ]);
  await mountApp(services);
  await advanceTime();
  await press(/^Hochtal, level/);
  await advanceTime();
  return { ...services, setAppState };
}

it("shares the forecast with its validity and source", async () => {
  const { shareSheet } = await openRegionDetail({
    avalancheProblems: [
      problem("wind_slab", 3, {
        aspects: ["N"],
        elevation: { lowerBound: "2200" },
      }),
      problem("wet_snow", 2, { validTimePeriod: "later" }),
    ],
  });
  await press("Share this forecast");
  expect(shareSheet.shareText.mock.calls[0][0].split("\n")).toEqual([
    "Hochtal: level 3",
    "• Wind slab: level 3, north, above 2200\u00A0m",
    "• Wet snow: level 2, later in the day, slopes as in the bulletin’s text",
    "Avalanche bulletin of Wed 6 Jan, 17:00, valid until Thu 7 Jan, 17:00 (Swiss time)",
    "Next update: Thu 7 Jan, 08:00",
    "Source: SLF, https://www.slf.ch",
  ]);
});

it("explains a level that comes from wet snow by wet avalanches", async () => {
  await openRegionDetail({
    dangerRatings: [rating(1), rating(3, "later")],
    avalancheProblems: [problem("wet_snow", 3, { validTimePeriod: "later" })],
  });
  await press("level 3, Considerable");
  expect(screen.getByText(/^Expect wet or gliding avalanches/)).toBeVisible();
});

it("folds a long text until its row is pressed", async () => {
  await openRegionDetail({
    snowpackStructure: { comment: "Facets near the ground." },
  });
  expect(screen.queryByText("Facets near the ground.")).toBeNull();
  await press("Snowpack");
  expect(screen.getByText("Facets near the ground.")).toBeVisible();
});

it("stays marked as outdated when the banner has scrolled away", async () => {
  const { setAppState } = await openRegionDetail();
  jest.setSystemTime(Date.parse("2027-01-08T05:00:00Z"));
  await setAppState("active");
  fireEvent.scroll(screen.getByText("Avalanche problems"), {
    nativeEvent: { contentOffset: { y: 300 } },
  });
  expect(screen.getByText("This bulletin is outdated")).toBeVisible();
});

it("shows the bulletin's weather in Weather when no forecast is cached", async () => {
  await openRegionDetail({
    customData: { CH: { weather: [weatherPeriod()] } },
  });
  await press("Weather here");
  await advanceTime();
  expect(screen.getByText("Weather from the bulletin")).toBeVisible();
  expect(
    screen.getByLabelText(/^New snow 2500\sm\. Thu, forecast: 9\scm$/),
  ).toBeVisible();
});
