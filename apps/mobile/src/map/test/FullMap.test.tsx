import { viewPointOf } from "@lavina/domain";
import { NavigationContainer } from "@react-navigation/native";
import { act, fireEvent, render, screen } from "@testing-library/react-native";
import { AppState } from "react-native";
import { storeContext } from "../../../../../test/support/phone";
import { BulletinProvider, createBulletinStore } from "../../bulletin";
import { SheetHost } from "../../components";
import {
  createPositionStore,
  NoticesProvider,
  PositionProvider,
} from "../../lib";
import { RoomProvider, ServicesProvider } from "../../providers";
import {
  createSettingsStore,
  PreferencesProvider,
  SettingsProvider,
} from "../../settings";
import { createMapStore, MapProvider } from "../store";
import { FullMap } from "../full/FullMap";
import {
  after,
  around,
  DAVOS,
  heldIn,
  createPngResponse,
  PHONE,
  stopTheClock,
  tileServer,
} from "./fixtures";

const pass = (ms = 0) => act(() => jest.advanceTimersByTimeAsync(ms));
async function doAndWait(action) {
  await act(async () => void action());
  await pass();
}
const press = (name, role = "button") =>
  doAndWait(() => fireEvent.press(screen.getByRole(role, { name })));

let stop;
stopTheClock();
afterEach(() => stop());

/** `shown` holds the props that the map view was last given. */
async function openMap({ hasKey = true, ...tabProps } = {}) {
  const shown = {};
  const Map = (props) => void Object.assign(shown, props);
  const server = tileServer();
  const context = storeContext({
    fetch: server.fetch,
    mapView: { Map: hasKey ? Map : null },
  });
  const settings = createSettingsStore(context);
  const bulletin = createBulletinStore(context, { settings });
  const position = createPositionStore(context.location);
  const map = createMapStore(context, { settings });
  stop = map.start();

  const wrapper = ({ children }) => (
    <ServicesProvider value={context}>
      <NoticesProvider value={context.notices}>
        <PositionProvider value={position}>
          <SettingsProvider value={settings}>
            <BulletinProvider store={bulletin}>
              <MapProvider value={map}>
                <PreferencesProvider>
                  <RoomProvider>
                    <NavigationContainer>
                      {children}
                      <SheetHost />
                    </NavigationContainer>
                  </RoomProvider>
                </PreferencesProvider>
              </MapProvider>
            </BulletinProvider>
          </SettingsProvider>
        </PositionProvider>
      </NoticesProvider>
    </ServicesProvider>
  );
  const tab = (props) => (
    <FullMap
      frame={null}
      outlined={null}
      tour={null}
      {...tabProps}
      {...props}
    />
  );
  render(tab(), { wrapper });
  await pass();
  fireEvent(screen.getByTestId("terrain-map"), "layout", {
    nativeEvent: { layout: PHONE },
  });
  await pass();

  return {
    ...context,
    shown,
    server,
    settings,
    map,
    rerender: (props) => doAndWait(() => screen.rerender(tab(props))),
    longPress: (point) => doAndWait(() => shown.onLongPress(point)),
    drag: (camera) => doAndWait(() => shown.onCameraChange(camera)),
  };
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
    const { server, map, longPress } = await openMap();
    await doAndWait(() => map.setHeldTiles(heldIn(around(DAVOS, 0.01))));
    server.replies["/elevation"] = after(8000, server.replies["/elevation"]);
    await longPress(DAVOS);
    expect(screen.getByLabelText("Slope: >40°")).toBeVisible();
    expect(screen.getByText(/download, in cells of 13 m/)).toBeVisible();
    await pass(8000);
    expect(screen.getByLabelText("Elevation: 2410 m")).toBeVisible();
    expect(screen.queryByText(/in cells of/)).toBeNull();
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

  it("backs off to the deepest downloaded level when the signal goes", async () => {
    const { shown, drag, map, switches } = await openMap();
    await doAndWait(() => map.setHeldTiles(heldIn(around(DAVOS, 0.1), 14)));
    await drag({ ...DAVOS, zoom: 16 });
    await doAndWait(() => switches.setState({ airplaneMode: true }));
    expect(shown).toMatchObject({
      camera: { ...DAVOS, zoom: 14 },
      minZoom: 10,
      maxZoom: 14,
    });

    const { camera } = shown;
    await drag({ ...DAVOS, zoom: 14.000001 });
    expect(shown.camera).toBe(camera);
    expect(screen.queryByText(/^Offline/)).toBeNull();
  });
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

it("says that slope is still loading when latency rises between two moves", async () => {
  const { server, drag } = await openMap();
  server.replies["/slope/"] = after(6000, createPngResponse);
  await drag({ lat: 46.02, lon: 7.75, zoom: 13 });
  await pass(1500);
  expect(screen.getByText("Loading the map and slope angle…")).toBeVisible();
  await pass(4500);
  expect(screen.queryByText(/^Loading/)).toBeNull();
});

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
  const { shown, location } = await openMap();
  let report;
  location.watch = (onFix) => {
    report = (lat) =>
      doAndWait(() =>
        onFix({ lat, lon: 7.75, accuracyM: 20, atMs: Date.now() }),
      );
    return () => undefined;
  };
  await press("Show my position");
  expect(screen.getByText("Finding your position…")).toBeVisible();
  await report(46.02);
  await report(46.03);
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
  await openMap({ hasKey: false });
  expect(screen.getByText(/without a key for Google Maps/)).toBeVisible();
  await press("Emergency");
  await press(/Show my coordinates/);
  expect(screen.getByText("46.76500° N 9.85000° E")).toBeVisible();
});
