import { useIsFocused } from "@react-navigation/native";
import { act, render, screen } from "@testing-library/react-native";
import Constants from "expo-constants";
import { Platform } from "react-native";
import { GoogleMap } from "../googleMap/GoogleMap";
import { createMapView } from "../mapView";

jest.mock("@react-navigation/native", () => ({ useIsFocused: jest.fn() }));
jest.mock("expo-constants", () => ({ expoConfig: {} }));
jest.mock("react-native-maps", () => ({
  __esModule: true,
  default: "MapView",
  PROVIDER_GOOGLE: "google",
  UrlTile: "UrlTile",
  Polygon: "Polygon",
  Polyline: "Polyline",
  Circle: "Circle",
  Marker: "Marker",
}));

const DAVOS = { lat: 46.765, lon: 9.85 };
const DAVOS_NATIVE = { latitude: 46.765, longitude: 9.85 };
const overlay = (urlTemplate, zIndex) => ({
  key: urlTemplate,
  urlTemplate,
  zIndex,
  tileSizePx: 512,
});
const BASE = overlay("https://institute.test/base/{z}/{x}/{y}.png", 1);
const SLOPE = overlay("file:///tiles/slope/{z}/{x}/{y}.png", 2);
const TRIANGLE = [
  [9, 46],
  [10, 46],
  [10, 47],
];

const all = (type) => screen.UNSAFE_queryAllByType(type);
const propsOf = (type) => all(type).map(({ props }) => props);
const mapProps = () => propsOf("MapView")[0];
const pass = (ms) => act(() => jest.advanceTimersByTime(ms));

function show(changes = {}) {
  const native = { setCamera: jest.fn(), getCamera: jest.fn() };
  const props = {
    camera: { ...DAVOS, zoom: 13 },
    minZoom: 10,
    maxZoom: 15,
    isInteractive: true,
    tiles: [BASE, SLOPE],
    polygons: [],
    circles: [],
    lines: [],
    markers: [],
    onCameraChange: jest.fn(),
    onLongPress: jest.fn(),
    ...changes,
  };
  render(<GoogleMap {...props} />, { createNodeMock: () => native });
  return {
    ...props,
    native,
    becomeReady: () => act(() => mapProps().onMapReady()),
    update: (next) => screen.rerender(<GoogleMap {...props} {...next} />),
  };
}

beforeEach(() => {
  jest.useFakeTimers();
  useIsFocused.mockReturnValue(true);
});
afterEach(() => jest.restoreAllMocks());

describe.each(["android", "ios"])("on %s", (os) => {
  const isIos = os === "ios";
  beforeEach(() => jest.replaceProperty(Platform, "OS", os));

  it("mounts no map without this platform's key", () => {
    Constants.expoConfig.extra = { hasMapKey: { android: isIos, ios: !isIos } };
    expect(createMapView().Map).toBeNull();
    Constants.expoConfig.extra.hasMapKey[os] = true;
    expect(createMapView().Map).toBe(GoogleMap);
  });

  it("is Google's view, flat and north up, with both zoom limits", () => {
    show();
    expect(mapProps()).toMatchObject({
      provider: "google",
      initialCamera: { center: DAVOS_NATIVE, zoom: 13, heading: 0, pitch: 0 },
      minZoomLevel: 10,
      maxZoomLevel: 15,
      rotateEnabled: false,
      pitchEnabled: false,
    });
  });

  it("has Google's own tiles only on iOS, covered, until it is ready", () => {
    const { becomeReady } = show();
    const isCovered = () => screen.toJSON().children.length > 1;
    expect(mapProps().mapType).toBe(isIos ? "standard" : "none");
    expect(isCovered()).toBe(isIos);
    becomeReady();
    expect(mapProps().mapType).toBe("none");
    expect(isCovered()).toBe(false);
  });

  it("gives tiles only the props that work, and no cache", () => {
    show().becomeReady();
    pass(1000);
    const common = { tileSize: 512, maximumNativeZ: 15 };
    expect(propsOf("UrlTile")).toEqual([
      { ...common, urlTemplate: BASE.urlTemplate, zIndex: 10 },
      { ...common, urlTemplate: SLOPE.urlTemplate, zIndex: 20 },
    ]);
  });

  it("sends a late layer's zIndex as a change only on iOS", () => {
    const { becomeReady, update } = show({ tiles: [SLOPE] });
    becomeReady();
    pass(1000);
    const zIndices = () => propsOf("UrlTile").map(({ zIndex }) => zIndex);
    update({ tiles: [BASE, SLOPE] });
    expect(zIndices()).toEqual([isIos ? 11 : 10, 20]);
    pass(100);
    expect(zIndices()).toEqual([10, 20]);
  });

  it("replaces an overlay that changes, and keeps one that does not", () => {
    const overlays = (color) => ({
      tiles: [{ ...SLOPE, key: color }],
      polygons: [{ key: color, rings: [TRIANGLE], zIndex: 1, color }],
      circles: [{ centre: DAVOS, radiusM: 30, color }],
      lines: [{ points: [DAVOS, DAVOS], widthPt: 4, color }],
      markers: [
        { id: "crux", point: DAVOS, kind: "numbered", number: color.length },
      ],
    });
    const mounted = () =>
      ["UrlTile", "Polygon", "Circle", "Polyline", "Marker"].flatMap(all);
    const { becomeReady, update } = show(overlays("blue"));
    becomeReady();
    const first = mounted();
    const keptCount = () =>
      mounted().filter((view) => first.includes(view)).length;
    update(overlays("blue"));
    expect(keptCount()).toBe(5);
    update(overlays("red"));
    expect(keptCount()).toBe(0);
  });

  it("unmounts the native view of an unfocused screen only on Android", () => {
    useIsFocused.mockReturnValue(false);
    show();
    expect(screen.toJSON() === null).toBe(!isIos);
  });

  it("moves a marker without remounting it", () => {
    const createMarkerProps = (lat) => ({
      markers: [{ id: "dot", point: { lat, lon: 9 }, kind: "position" }],
    });
    const { becomeReady, update } = show(createMarkerProps(46));
    becomeReady();
    const dot = screen.getByTestId("dot");
    update(createMarkerProps(47));
    expect(screen.getByTestId("dot") === dot).toBe(true);
    expect(dot.props.coordinate.latitude).toBe(47);
  });

  it("remounts a marker whose zIndex changes", () => {
    const position = { id: "dot", point: DAVOS, kind: "position" };
    const { becomeReady, update } = show({ markers: [position] });
    becomeReady();
    const dot = screen.getByTestId("dot");
    update({
      markers: [{ id: "start", point: DAVOS, kind: "start" }, position],
    });
    expect(screen.getByTestId("dot") === dot).toBe(false);
    expect(screen.getByTestId("dot").props.zIndex).toBe(1);
  });

  it("never reorders mounted polygons", () => {
    const polygons = ["red", "orange"].map((color) => ({
      key: color,
      rings: [TRIANGLE],
      zIndex: 5,
      color,
    }));
    const listColors = () => propsOf("Polygon").map((each) => each.fillColor);
    const { becomeReady, update } = show({ polygons });
    becomeReady();
    const expected = listColors();
    update({ polygons: [...polygons].reverse() });
    expect(listColors()).toEqual(expected);
  });

  it("reports a tap on a marker that has an action", () => {
    const action = { label: "Crux 1", onPress: jest.fn() };
    const marker = { id: "crux", point: DAVOS, kind: "numbered", number: 1 };
    show({ markers: [{ ...marker, action }] }).becomeReady();
    const [{ tappable, onPress }] = propsOf("Marker");
    onPress();
    expect(tappable).toBe(true);
    expect(action.onPress).toHaveBeenCalledTimes(1);
  });

  it("puts a polygon with a negative zIndex beneath the tiles", () => {
    const ground = {
      key: "ground",
      rings: [TRIANGLE],
      zIndex: -1,
      color: "grey",
    };
    show({ polygons: [ground] }).becomeReady();
    expect(propsOf("Polygon")).toMatchObject([{ zIndex: -10, holes: [] }]);
  });

  it("stacks single-coloured lines in order, above tiles and polygons", () => {
    const line = (color, widthPt) => ({
      points: [DAVOS, DAVOS],
      color,
      widthPt,
    });
    show({ lines: [line("white", 7), line("black", 3)] }).becomeReady();
    expect(propsOf("Polyline")).toMatchObject([
      {
        coordinates: [DAVOS_NATIVE, DAVOS_NATIVE],
        strokeColor: "white",
        strokeWidth: 7,
        zIndex: 1001,
      },
      { strokeColor: "black", strokeWidth: 3, zIndex: 1002 },
    ]);
  });

  it("holds a move back until it is ready, and makes it once", () => {
    const { native, becomeReady, update } = show();
    const camera = { ...DAVOS, zoom: 11 };
    update({ camera });
    expect(native.setCamera).not.toHaveBeenCalled();
    // On iOS, a changed initial camera would move the map too.
    expect(mapProps().initialCamera.zoom).toBe(13);
    becomeReady();
    update({ camera, maxZoom: 16 });
    expect(native.setCamera.mock.calls).toEqual([
      [{ center: DAVOS_NATIVE, zoom: 11, heading: 0, pitch: 0 }],
    ]);
  });

  it("reports the camera at rest, and a long-press by its coordinate", async () => {
    const { native, becomeReady, onCameraChange, onLongPress } = show();
    native.getCamera.mockResolvedValue({ center: DAVOS_NATIVE, zoom: 12.5 });
    await act(async () => mapProps().onRegionChangeComplete());
    becomeReady();
    await act(async () => mapProps().onRegionChangeComplete());
    expect(onCameraChange.mock.calls).toEqual([[{ ...DAVOS, zoom: 12.5 }]]);

    const action = isIos ? "press" : "long-press";
    mapProps().onLongPress({
      nativeEvent: { action, coordinate: DAVOS_NATIVE },
    });
    expect(onLongPress).toHaveBeenCalledWith(DAVOS);
  });

  it("leaves touches to the page when it is not interactive", () => {
    show({ isInteractive: false });
    expect(mapProps()).toMatchObject({
      scrollEnabled: false,
      zoomEnabled: false,
    });
    expect(screen.root).toHaveStyle({ pointerEvents: "none" });
  });
});

it("remounts on Android at the camera that the user panned to", async () => {
  jest.replaceProperty(Platform, "OS", "android");
  const expectedCamera = { center: { latitude: 46, longitude: 7 }, zoom: 12 };
  const { native, becomeReady, update } = show();
  becomeReady();
  native.getCamera.mockResolvedValue(expectedCamera);
  await act(async () => mapProps().onRegionChangeComplete());
  for (const isFocused of [false, true]) {
    useIsFocused.mockReturnValue(isFocused);
    update();
  }
  becomeReady();
  expect(mapProps().initialCamera).toMatchObject(expectedCamera);
  expect(native.setCamera.mock.lastCall[0]).toMatchObject(expectedCamera);
});
