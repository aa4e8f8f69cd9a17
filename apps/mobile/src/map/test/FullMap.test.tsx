import { coordinateAt, latToTileY, viewPointOf } from "@lavina/domain";
import { fireEvent, screen } from "@testing-library/react-native";
import { AppState, Text } from "react-native";
import { after, around, DAVOS, PHONE, stopTheClock } from "./fixtures";
import { doAndWait, openMap, pass, press } from "./openMap";

stopTheClock();

function getGridElevationM(point) {
  return 2000 + Math.floor((latToTileY(point.lat, 14) % 1) * 128);
}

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

describe("a long-press", () => {
  it("ignores a late answer for an earlier point", async () => {
    const { server, longPress } = await openMap();
    const prompt = server.replies["/elevation"];
    server.replies["/elevation"] = after(5000, () =>
      Response.json({ elevationM: 1560, slopeDeg: 2 }),
    );
    await longPress({ lat: 46.8, lon: 9.83 });
    server.replies["/elevation"] = prompt;
    await longPress(DAVOS);
    await pass(5000);
    expect(screen.getByLabelText("Elevation: 2410 m")).toBeVisible();
    expect(screen.getByLabelText("Slope: 35–40°")).toBeVisible();
  });

  it("drops the last point's figures at once, and gives up after 10 s", async () => {
    const { server, longPress } = await openMap();
    await longPress(DAVOS);
    server.replies["/elevation"] = () => new Promise(() => {});
    await longPress({ lat: 46.8, lon: 9.83 });
    expect(screen.queryByLabelText(/^Slope:/)).toBeNull();
    await pass(10_000);
    expect(screen.getByText("Elevation and slope unavailable")).toBeVisible();
  });

  it("is answered from a download without waiting for the server", async () => {
    const { server, addArea, longPress } = await openMap();
    await addArea(around(DAVOS, 0.01));
    server.replies["/elevation"] = after(8000, server.replies["/elevation"]);
    await longPress(DAVOS);
    expect(
      screen.getByLabelText(`Elevation: ${getGridElevationM(DAVOS)} m`),
    ).toBeVisible();
    expect(screen.getByText(/phone, in cells of 13 m/)).toBeVisible();
    await pass(8000);
    expect(screen.getByLabelText("Elevation: 2410 m")).toBeVisible();
    expect(screen.queryByText(/in cells of/)).toBeNull();
  });

  it("is answered offline on an area's coarse tiles, outside its rectangle", async () => {
    const { server, addArea, longPress } = await openMap();
    await addArea(around(DAVOS, 0.001));
    server.replies = {};
    await longPress({ lat: 46.7, lon: 10.1 });
    expect(screen.getByText(/phone, in cells of 209 m/)).toBeVisible();
  });

  it("is asked for when the user came to pick a point for its weather", async () => {
    await openMap({ isPickingWeather: true });
    expect(screen.getByText(/hold a point for its weather/)).toBeVisible();
  });

  it("closes on Show my position", async () => {
    const { longPress } = await openMap();
    await longPress(DAVOS);
    await press("Show my position");
    expect(screen.queryByLabelText(/^Slope:/)).toBeNull();
  });

  it("hides no location notice", async () => {
    const { switches, longPress } = await openMap();
    switches.setState({ location: "off" });
    await press("Show my position");
    await longPress(DAVOS);
    expect(screen.getByText(/^Location is switched off/)).toBeVisible();
  });

  it.each(["accessibilityAction", "accessibilityTap"])(
    "is offered to a screen reader for the map's centre, by %s",
    async (event) => {
      const { server, drag } = await openMap();
      await drag({ lat: 46.02, lon: 7.75, zoom: 13 });
      await doAndWait(() => fireEvent(screen.getByLabelText("Map"), event));
      expect(server.urls.join()).toContain(
        "elevation?lat=46.02000&lon=7.75000",
      );
      expect(screen.getByLabelText("Slope: 35–40°")).toBeVisible();
    },
  );

  it("closes once its point has left the view", async () => {
    const { longPress, drag } = await openMap();
    await longPress(DAVOS);
    await drag({ lat: 46.77, lon: 9.85, zoom: 13 });
    expect(screen.getByLabelText("Slope: 35–40°")).toBeVisible();
    await drag({ lat: 46.02, lon: 7.75, zoom: 13 });
    expect(screen.queryByLabelText(/^Slope:/)).toBeNull();
  });

  it("fills in by itself when the signal returns", async () => {
    const { server, switches, longPress } = await openMap();
    const { replies } = server;
    server.replies = {};
    await doAndWait(() => switches.setState({ airplaneMode: true }));
    await longPress(DAVOS);
    expect(screen.getByText(/not in a downloaded area/)).toBeVisible();
    server.replies = replies;
    await doAndWait(() => switches.setState({ airplaneMode: false }));
    expect(screen.getByLabelText("Slope: 35–40°")).toBeVisible();
  });

  it("calls slope and danger unknown outside the model and the bulletin", async () => {
    const { server, longPress } = await openMap();
    server.replies["/elevation"] = () =>
      Response.json({ elevationM: null, slopeDeg: null });
    await longPress({ lat: 60, lon: 10 });
    expect(screen.getByText(/no terrain data for this point/)).toBeVisible();
    expect(screen.getByText(/^Danger unknown/)).toBeVisible();
  });
});

describe("the camera", () => {
  it("is left alone after a drag, and framed again on request", async () => {
    const frame = around({ lat: 46, lon: 7.7 }, 0.05);
    const { shown, drag, rerender } = await openMap({ frame, reframeOn: 1 });
    const framed = shown.camera;
    expect(
      viewPointOf(framed, PHONE, { lat: 46, lon: frame[0] }).x,
    ).toBeCloseTo(29, 0);

    await drag({ ...DAVOS, zoom: 12 });
    await rerender({ frame: [...frame] });
    expect(shown.camera).toBe(framed);
    await rerender({ reframeOn: 2 });
    expect(shown.camera).not.toBe(framed);
    expect(shown.camera).toEqual(framed);
  });

  it("stays put when the point card covers the pressed point", async () => {
    const { shown, longPress } = await openMap();
    const expected = shown.camera;
    await longPress(coordinateAt(expected, PHONE, { x: 100, y: 760 }));
    expect(shown.camera).toBe(expected);
  });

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

  async function loseSignalAtZoom16() {
    const opened = await openMap();
    await opened.addArea(around(DAVOS, 0.1), 14);
    await opened.drag({ ...DAVOS, zoom: 16 });
    const cameraBefore = opened.shown.camera;
    await doAndWait(() => opened.switches.setState({ airplaneMode: true }));
    return { ...opened, cameraBefore };
  }

  it("is neither moved nor limited when the signal goes", async () => {
    const { shown, cameraBefore } = await loseSignalAtZoom16();
    expect(shown.camera).toBe(cameraBefore);
    expect(shown).toMatchObject({ minZoom: 6, maxZoom: 16 });
  });

  it("goes to the nearest downloaded zoom on a tap", async () => {
    const { shown } = await loseSignalAtZoom16();
    await press("Zoom out");
    expect(shown.camera).toEqual({ ...DAVOS, zoom: 14 });
  });

  it("shows a requested frame offline no closer than it is downloaded", async () => {
    const { shown, rerender } = await loseSignalAtZoom16();
    await rerender({ frame: around(DAVOS, 0.001) });
    expect(shown.camera.zoom).toBe(14);
  });

  it("takes a reported zoom of 14.000001 as 14", async () => {
    const { drag } = await loseSignalAtZoom16();
    await drag({ ...DAVOS, zoom: 14.000001 });
    expect(screen.queryByText(/^Offline/)).toBeNull();
  });
});

describe("an area in view that has lost a slope file", () => {
  async function openDamagedArea() {
    const opened = await openMap();
    await opened.addArea(around(DAVOS, 0.1), 14);
    opened.disk.delete("slope/14/8640/5778.png");
    await opened.drag({ ...DAVOS, zoom: 14 });
    return opened;
  }

  it("is not drawn from its other files", async () => {
    const { shown } = await openDamagedArea();
    expect(JSON.stringify(shown.tiles)).not.toContain("file:");
  });

  it("has the file reported", async () => {
    const { map } = await openDamagedArea();
    expect(map.downloads.missingFiles.getState()).toEqual([
      { kind: "slope", tile: { z: 14, x: 8640, y: 5778 } },
    ]);
  });
});

it("draws grey ground and the regions beneath every tile", async () => {
  const { shown } = await openMap({ problems: [] });
  const lowestZIndex = Math.min(...shown.tiles.map(({ zIndex }) => zIndex));
  const beneath = shown.polygons.filter(({ zIndex }) => zIndex < lowestZIndex);
  expect(beneath.map(({ key }) => key)).toEqual(["ground", "region/CH-1111/0"]);
});

it.each([
  ["metric", 13, "1 km"],
  ["metric", 16, "100 m"],
  ["imperial", 10, "5 mi"],
  ["imperial", 15, "500 ft"],
])("has a %s scale bar at zoom %i of %s", async (units, zoom, expected) => {
  const { drag, settings } = await openMap();
  await doAndWait(() => settings.change({ units }));
  await drag({ ...DAVOS, zoom });
  expect(screen.getByLabelText(`Scale: ${expected}`)).toBeVisible();
});

it.each([
  [9.85, ["CH", "FR", "AT"], "Swiss topo 1:25,000"],
  [6.99, ["CH", "FR", "AT"], "French topo 1:25,000 · Swiss topo 1:25,000"],
  [12.99, ["CH", "FR", "AT"], "Austrian topo 1:50,000 · Base map"],
  [6.5, ["CH"], "Base map"],
])(
  "credits the maps at %d° E, licensed for %j",
  async (lon, licensedRegions, credit) => {
    const { drag, settings } = await openMap();
    await doAndWait(() => settings.change({ licensedRegions }));
    await drag({ lat: 46, lon, zoom: 12 });
    expect(screen.getByText(credit)).toBeVisible();
  },
);

it("keeps routes hidden if accepting the warning cannot be saved", async () => {
  const { shown, keyValueStore } = await openMap();
  await press("Layers");
  await press(/^Snowshoe routes/, "switch");
  keyValueStore.failsToWrite = true;
  await press("I understand");
  expect(
    screen.getByRole("switch", { name: /^Snowshoe routes/ }),
  ).not.toBeChecked();
  expect(JSON.stringify(shown.tiles)).not.toContain("Routes");
});

it("draws the active tour until it is switched off", async () => {
  const lines = [{ points: [DAVOS, DAVOS], color: "blue", widthPt: 4 }];
  const { shown } = await openMap({
    tour: { name: "Pischahorn", lines, markers: [] },
  });
  expect(shown.lines).toEqual(lines);
  await press("Layers");
  await press(/Pischahorn/, "switch");
  expect(shown.lines).toEqual([]);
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

it("says that there is no map key, and still opens Emergency", async () => {
  const onOpenEmergency = jest.fn();
  await openMap({ hasKey: false, onOpenEmergency });
  expect(screen.getByText(/without a key for Google Maps/)).toBeVisible();
  await press("Emergency");
  expect(onOpenEmergency).toHaveBeenCalledTimes(1);
});

describe("with a tour", () => {
  /** Its two crux markers are 110 m apart. */
  const tour = {
    name: "Testhorn",
    lines: [],
    markers: [1, 2].map((number) => ({
      id: `crux-${number}`,
      kind: "numbered",
      number,
      point: { ...DAVOS, lat: DAVOS.lat + number / 1000 },
    })),
    panelRow: <Text>Next crux</Text>,
  };

  it.each([
    [12, ["crux-2"]],
    [15, ["crux-1", "crux-2"]],
  ])("overlaps no crux markers at zoom %i", async (zoom, expected) => {
    const { shown, drag } = await openMap({ tour });
    await drag({ ...DAVOS, zoom });
    expect(shown.markers.map(({ id }) => id)).toEqual(expected);
  });

  it("explains grey ground only in the key", async () => {
    const { switches, drag } = await openMap({ tour });
    await drag({ ...DAVOS, zoom: 14 });
    await doAndWait(() => switches.setState({ airplaneMode: true }));
    expect(screen.getByText("Not loaded")).toBeVisible();
    expect(screen.queryByText(/Grey ground/)).toBeNull();
  });
});
