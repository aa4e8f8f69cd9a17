import { HOUR_MS } from "@lavina/domain";
import { NavigationContainer } from "@react-navigation/native";
import { createNativeStackNavigator } from "@react-navigation/native-stack";
import { act, render, screen } from "@testing-library/react-native";
import { GestureHandlerRootView } from "react-native-gesture-handler";
import { controlAppState } from "../../../../../test/support/appState";
import { phoneServices, press } from "../../../../../test/support/nativeApp";
import {
  hourlyWeather,
  WEATHER_START_MS,
} from "../../../../../test/support/weather";
import { stopTheClock } from "../../map/test/fixtures";
import { RoomProvider, ServicesProvider } from "../../providers";
import { WeatherScreen } from "../../screens/WeatherScreen";
import { PreferencesProvider } from "../../settings";
import { storesFor, StoresProvider } from "../../stores";

const Stack = createNativeStackNavigator();
const advanceTime = (ms = 0) => act(() => jest.advanceTimersByTimeAsync(ms));

stopTheClock();

/** The snapshot starts on Thursday at 09:00. */
async function renderWeather({ measures, elapsedHours = 0, fetch }) {
  jest.setSystemTime(WEATHER_START_MS + elapsedHours * HOUR_MS);
  controlAppState();
  const services = phoneServices({
    fetch:
      fetch ??
      (async () =>
        Response.json({ elevationM: 2000, hourly: hourlyWeather(measures) })),
  });
  render(
    <GestureHandlerRootView>
      <ServicesProvider value={services}>
        <StoresProvider stores={storesFor(services)}>
          <PreferencesProvider>
            <RoomProvider>
              <NavigationContainer>
                <Stack.Navigator>
                  <Stack.Screen
                    name="Weather"
                    component={WeatherScreen}
                    initialParams={{ lat: 46.8, lon: 9.8 }}
                  />
                </Stack.Navigator>
              </NavigationContainer>
            </RoomProvider>
          </PreferencesProvider>
        </StoresProvider>
      </ServicesProvider>
    </GestureHandlerRootView>,
  );
  await advanceTime();
}

it("summarises each Swiss day on its own card", async () => {
  await renderWeather({
    measures: { tempC: (hour) => 20 - hour, windKmh: (hour) => hour },
  });
  const labels = screen
    .getAllByLabelText(/snowfall/)
    .map(({ props }) => props.accessibilityLabel.replace(/\s/g, " "));
  expect(labels).toEqual([
    "Thu, from 09:00: snowfall 15 cm, temperature 6° to 20°, strongest wind 14 km/h",
    "Fri, all day: snowfall 24 cm, temperature −18° to 5°, strongest wind 38 km/h",
    "Sat, all day: snowfall 24 cm, temperature −42° to −19°, strongest wind 62 km/h",
    "Sun, to 09:00: snowfall 9 cm, temperature −51° to −43°, strongest wind 71 km/h",
  ]);
});

it("moves the cursor to the noon of a tapped day", async () => {
  await renderWeather({});
  await press(/^Sat, all day/);
  await advanceTime();
  expect(screen.getByText("Sat 12:00")).toBeVisible();
});

describe("on the morning after a storm", () => {
  beforeEach(() =>
    renderWeather({
      measures: { snowfallCm: (hour) => (hour < 12 ? 2 : 0) },
      elapsedHours: 21,
    }),
  );

  it("gives the snow of the past hours", () => {
    expect(
      screen.getByText("24 cm of snow in the past 21 hours"),
    ).toBeVisible();
  });

  it("marks the first day as past, and still as partial", () => {
    expect(screen.getByLabelText(/^Thu, from 09:00, Past:/)).toHaveTextContent(
      /from 09:00Past/,
    );
  });

  it("gives the sum up to the cursor", () => {
    expect(screen.getByLabelText("Total since Thu 09:00: 24 cm")).toBeVisible();
  });
});

it.each([
  [1, /^Fri, all day: snowfall ≥23\scm/],
  [0, /^Fri, all day: snowfall unknown/],
])(
  "does not count a missing hour as dry among hours of %d cm",
  async (snowCm, expected) => {
    await renderWeather({
      measures: { snowfallCm: (hour) => (hour === 20 ? null : snowCm) },
    });
    expect(screen.getByLabelText(expected)).toBeVisible();
  },
);

it("replaces a hanging request when Retry is pressed", async () => {
  const fetch = jest.fn(() => new Promise(() => {}));
  await renderWeather({ fetch });
  await advanceTime(10_000);
  await press("Retry");
  expect(fetch).toHaveBeenCalledTimes(2);
});
