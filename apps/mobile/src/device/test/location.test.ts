import * as Location from "expo-location";
import { setImmediate as nextTurn } from "node:timers/promises";
import { Linking, Platform } from "react-native";
import { location } from "../location";

jest.mock("expo-location", () => ({
  Accuracy: jest.requireActual("expo-location").Accuracy,
  PermissionStatus: jest.requireActual("expo-location").PermissionStatus,
  getForegroundPermissionsAsync: jest.fn(),
  requestForegroundPermissionsAsync: jest.fn(),
  hasServicesEnabledAsync: jest.fn(),
  watchPositionAsync: jest.fn(),
}));
beforeEach(() => jest.clearAllMocks());

it.each([
  ["undetermined", true, "notAsked"],
  ["granted", true, "granted"],
  ["denied", true, "denied"],
  ["granted", false, "switchedOff"],
  ["denied", false, "switchedOff"],
])(
  "reads %s, with location services %s, as %s, and prompts only on request",
  async (status, isOn, access) => {
    Location.getForegroundPermissionsAsync.mockResolvedValue({ status });
    Location.requestForegroundPermissionsAsync.mockResolvedValue({ status });
    Location.hasServicesEnabledAsync.mockResolvedValue(isOn);
    expect(await location.getAccess()).toBe(access);
    expect(Location.requestForegroundPermissionsAsync).not.toHaveBeenCalled();
    expect(await location.requestAccess()).toBe(access);
    expect(Location.requestForegroundPermissionsAsync).toHaveBeenCalledTimes(1);
  },
);

it("passes on a fix with its own time, and stops a GPS that is still starting", async () => {
  const [onFix, remove] = [jest.fn(), jest.fn()];
  Location.watchPositionAsync.mockResolvedValue({ remove });
  const stop = location.watch(onFix, jest.fn());
  const [options, report] = Location.watchPositionAsync.mock.lastCall;
  report({
    coords: { latitude: 46.8, longitude: 9.8, accuracy: 12 },
    timestamp: 7,
  });
  stop();
  await nextTurn();
  expect(options).toMatchObject({
    accuracy: Location.Accuracy.High,
    mayShowUserSettingsDialog: false,
  });
  expect(onFix.mock.calls).toEqual([
    [{ lat: 46.8, lon: 9.8, accuracyM: 12, atMs: 7 }],
  ]);
  expect(remove).toHaveBeenCalledTimes(1);
});

it("reports a GPS that cannot start as lost", async () => {
  const onLost = jest.fn();
  Location.watchPositionAsync.mockRejectedValue(new Error("Not authorized"));
  location.watch(jest.fn(), onLost)();
  await nextTurn();
  expect(onLost).toHaveBeenCalledTimes(1);
});

it.each([
  ["android", "switchedOff", "sendIntent"],
  ["android", "denied", "openSettings"],
  ["ios", "switchedOff", "openSettings"],
])("on %s, answers %s with %s", async (system, access, way) => {
  Platform.OS = system;
  await location.openSettings(access);
  expect(Linking[way]).toHaveBeenCalledTimes(1);
});

it.each([
  ["ios", 2400, 8, 2400],
  ["ios", 2400, -1, undefined],
  ["android", 2450, 8, 2400],
  ["android", 0, 0, undefined],
])(
  "on %s, reads the altitude %d with accuracy %d as the elevation %s",
  (platform, altitude, altitudeAccuracy, expectedM) => {
    Platform.OS = platform;
    const onFix = jest.fn();
    Location.watchPositionAsync.mockResolvedValue({ remove: jest.fn() });
    location.watch(onFix, jest.fn());
    const [, report] = Location.watchPositionAsync.mock.lastCall;
    report({ coords: { altitude, altitudeAccuracy } });
    expect(onFix.mock.lastCall[0].elevationM).toBe(expectedM);
  },
);
