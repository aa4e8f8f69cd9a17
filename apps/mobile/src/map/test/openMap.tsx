import { EMPTY_WALLET } from "@lavina/domain";
import { NavigationContainer } from "@react-navigation/native";
import { act, fireEvent, render, screen } from "@testing-library/react-native";
import { createStore } from "zustand";
import { bulletin, feature, square } from "../../../../../test/support/caaml";
import { storeContext } from "../../../../../test/support/phone";
import { memoryTileFiles } from "../../../../../test/support/tileFiles";
import { BulletinProvider, createBulletinStore } from "../../bulletin";
import { SheetHost } from "../../components";
import {
  createPositionStore,
  NoticesProvider,
  PositionProvider,
  stopAll,
} from "../../lib";
import { RoomProvider, ServicesProvider } from "../../providers";
import {
  createSettingsStore,
  PreferencesProvider,
  SettingsProvider,
} from "../../settings";
import { FullMap } from "../full/FullMap";
import { createMapStore, MapProvider } from "../store";
import {
  createAreaWallet,
  PHONE,
  tileServer,
  writeAreaFiles,
} from "./fixtures";

export const pass = (ms = 0) => act(() => jest.advanceTimersByTimeAsync(ms));

export async function doAndWait(action) {
  await act(async () => void action());
  await pass();
}

export const press = (name, role = "button") =>
  doAndWait(() => fireEvent.press(screen.getByRole(role, { name })));

let stop;
afterEach(() => stop());

/**
 * `shown` holds the props that the map view was last given. With `problems`, the region Hochtal
 * around Davos has a bulletin at level 3, valid until 16:00 UTC.
 */
export async function openMap({
  hasKey = true,
  problems = null,
  ...mapProps
} = {}) {
  const shown = {};
  const MapView = (props) => void Object.assign(shown, props);
  const server = tileServer();
  const disk = new Map();
  const context = storeContext({
    fetch: server.fetch,
    mapView: { Map: hasKey ? MapView : null },
    tileFiles: memoryTileFiles(disk),
  });
  const settings = createSettingsStore(context);
  const bulletinStore = createBulletinStore(context, { settings });
  const position = createPositionStore(context.location);
  const wallet = createStore(() => EMPTY_WALLET);
  const map = createMapStore(context, {
    settings,
    bulletin: bulletinStore,
    wallet,
  });
  if (problems) {
    server.replies["/caaml/"] = () =>
      Response.json({ bulletins: [bulletin({ avalancheProblems: problems })] });
    server.replies["/warningregion/"] = () =>
      Response.json({
        type: "FeatureCollection",
        features: [feature({ id: "CH-1111" }, square(9, 46, 1))],
      });
  }
  stop = stopAll(map.start(), bulletinStore.start());

  const wrapper = ({ children }) => (
    <ServicesProvider value={context}>
      <NoticesProvider value={context.notices}>
        <PositionProvider value={position}>
          <SettingsProvider value={settings}>
            <BulletinProvider store={bulletinStore}>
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
  const renderMap = (props) => (
    <FullMap frame={null} tour={null} {...mapProps} {...props} />
  );
  render(renderMap(), { wrapper });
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
    disk,
    addArea(bbox, maxZoom = 15) {
      const areaWallet = createAreaWallet(bbox, maxZoom);
      writeAreaFiles(disk, areaWallet);
      return doAndWait(() => wallet.setState(areaWallet, true));
    },
    rerender: (props) => doAndWait(() => screen.rerender(renderMap(props))),
    longPress: (point) => doAndWait(() => shown.onLongPress(point)),
    drag: (camera) => doAndWait(() => shown.onCameraChange(camera)),
  };
}
