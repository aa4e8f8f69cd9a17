import { screen } from "@testing-library/react-native";
import { AppState } from "react-native";
import { stopTheClock } from "./fixtures";
import { doAndWait, openMap, pass, press } from "./openMap";

stopTheClock();

/** Taps "Show my position" before the GPS has a fix. */
async function requestPosition() {
  const opened = await openMap();
  const watch = jest.fn(() => () => undefined);
  opened.location.watch = watch;
  await press("Show my position");
  const [onFix] = watch.mock.lastCall;
  const reportFix = (lat) =>
    doAndWait(() => onFix({ lat, lon: 7.75, accuracyM: 20, atMs: Date.now() }));
  return { ...opened, reportFix };
}

it("ignores a late first fix once the user has moved the map", async () => {
  const { shown, drag, reportFix } = await requestPosition();
  const expected = shown.camera;
  await drag({ lat: 46.8, lon: 9.85, zoom: 13 });
  await reportFix(46.02);
  expect(shown.camera).toBe(expected);
});

it("centres on the first fix after the view has reported the same camera again", async () => {
  const { shown, drag, reportFix } = await requestPosition();
  await drag({ ...shown.camera, lat: shown.camera.lat + 1e-6 });
  await reportFix(46.02);
  expect(shown.camera.lat).toBe(46.02);
});

it("centres on the first fix only, and greys the dot when no more come", async () => {
  const { shown, reportFix } = await requestPosition();
  expect(screen.getByText("Finding your position…")).toBeVisible();
  await reportFix(46.02);
  await reportFix(46.03);
  expect(shown).toMatchObject({
    camera: { lat: 46.02, lon: 7.75 },
    markers: [{ point: { lat: 46.03 } }],
    circles: [{ radiusM: 20 }],
  });

  expect(shown.markers[0].kind).toBe("position");
  await pass(5 * 60_000);
  expect(shown.markers[0].kind).toBe("oldPosition");
  expect(screen.getByText(/^Last located 5 min ago/)).toBeVisible();
});

it("runs the GPS only after a tap, and not in the background", async () => {
  const { location } = await openMap();
  const stopGps = jest.fn();
  location.watch = jest.fn(() => stopGps);
  expect(await location.getAccess()).toBe("notAsked");
  await press("Show my position");
  expect(location.watch).toHaveBeenCalledTimes(1);

  AppState.currentState = "background";
  await doAndWait(() =>
    AppState.addEventListener.mock.calls.forEach(([, listener]) => listener()),
  );
  AppState.currentState = "active";
  expect(stopGps).toHaveBeenCalledTimes(1);
});

it("says that location is switched off, again on a tap after the hint was closed", async () => {
  const { switches } = await openMap();
  switches.setState({ location: "off" });
  await press("Show my position");
  await press("Hide this hint");
  expect(screen.queryByText(/^Location is switched off/)).toBeNull();
  await press("Show my position");
  expect(screen.getByText(/^Location is switched off/)).toBeVisible();
});
