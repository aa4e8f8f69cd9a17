import { act, screen } from "@testing-library/react-native";
import { Linking } from "react-native";
import { controlAppState } from "../../../../../test/support/appState";
import {
  mountApp,
  phoneServices,
  press,
} from "../../../../../test/support/nativeApp";
import { stopTheClock } from "../../map/test/fixtures";

/** The point of swisstopo's published example. */
const FIX = { lat: 46.044131, lon: 8.730497, accuracyM: 12, elevationM: 2434 };

const advanceTimers = (ms) => act(() => jest.advanceTimersByTimeAsync(ms));

function createLocation(access, fix) {
  const location = {
    access,
    getAccess: async () => location.access,
    requestAccess: async () => location.access,
    openSettings: jest.fn(async () => undefined),
    watch(onFix) {
      if (fix) onFix({ atMs: Date.now(), ...fix });
      return () => undefined;
    },
  };
  return location;
}

/** A first launch with no signal. */
async function launchApp(location) {
  controlAppState();
  const services = phoneServices({ location });
  await mountApp(services);
  await advanceTimers(0);
  await press("More");
  return services;
}

async function openEmergency(location = createLocation("granted", FIX)) {
  const services = await launchApp(location);
  await press(/^Emergency/);
  return services;
}

stopTheClock();

it("dials Rega", async () => {
  Linking.openURL.mockResolvedValue();
  await openEmergency();
  await press(/^Call 1414/);
  expect(Linking.openURL).toHaveBeenCalledWith("tel:1414");
});

it("says to rescue first, and what to report", async () => {
  await openEmergency(createLocation("denied"));
  expect(screen.getByText("With no signal, rescue first")).toBeVisible();
  expect(screen.getByText(/^How many are fully buried/)).toBeVisible();
});

it("shows WGS 84, LV95 and the elevation", async () => {
  await openEmergency();
  for (const text of [
    "46.04413° N, 8.73050° E",
    "2 700 000 / 1 100 000",
    "2430 m",
  ])
    expect(screen.getByText(text)).toBeVisible();
});

it("leaves out LV95 abroad, and an elevation that was not measured", async () => {
  await openEmergency(
    createLocation("granted", { lat: 47.27, lon: 11.39, accuracyM: null }),
  );
  expect(screen.getByText("47.27000° N, 11.39000° E")).toBeVisible();
  expect(screen.queryByText(/LV95|Elevation/)).toBeNull();
});

it("warns of an old fix", async () => {
  const atMs = Date.parse("2027-01-07T06:18:00Z");
  await openEmergency(createLocation("granted", { ...FIX, atMs }));
  expect(screen.getByText(/^Last located 12 min ago/)).toBeVisible();
});

it("shares the position with the time of the fix", async () => {
  const atMs = Date.parse("2027-01-07T06:18:00Z");
  const { shareSheet } = await openEmergency(
    createLocation("granted", { ...FIX, atMs }),
  );
  await press("Share position");
  expect(shareSheet.shareText.mock.lastCall[0].split("\n")).toEqual([
    expect.stringContaining("My position on Thu 7 Jan, 07:18"),
    "GPS (WGS 84): 46.04413° N, 8.73050° E",
    "Swiss grid (LV95): 2 700 000 / 1 100 000",
    "Elevation: 2430 m",
    "Accurate to about 12 m",
  ]);
});

it("says to call without waiting for a fix", async () => {
  await openEmergency(createLocation("granted", null));
  expect(screen.getByText("Don’t wait for it: call now.")).toBeVisible();
});

it("notices location that was switched on before it opened", async () => {
  const location = createLocation("switchedOff", FIX);
  await launchApp(location);
  location.access = "granted";
  await press(/^Emergency/);
  expect(screen.getByText(/^46.04413/)).toBeVisible();
});

it("notices location that is switched on while it is open", async () => {
  const location = createLocation("switchedOff", FIX);
  await openEmergency(location);
  location.access = "granted";
  await advanceTimers(2000);
  expect(screen.getByText(/^46.04413/)).toBeVisible();
});

it("opens the settings if access stays denied", async () => {
  const location = createLocation("denied");
  await openEmergency(location);
  await press(/Open settings/);
  expect(location.openSettings).toHaveBeenCalledWith("denied");
});
