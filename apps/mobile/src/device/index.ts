import { createInstituteClient } from "@lavina/institute";
import AsyncStorage from "@react-native-async-storage/async-storage";
import { createLogger } from "../lib";
import type { Services } from "../providers";
import { createConnectivity } from "./connectivity";
import { createMapView } from "./mapView";
import { createCacheFiles, createTileFiles } from "./tileFiles";
import { createBilling } from "./billing";
import { createGpxPicker } from "./gpxPicker";
import { haptics } from "./haptics";
import { createLinks } from "./links";
import { location } from "./location";
import { shareSheet } from "./shareSheet";

export { registerBackgroundRefresh } from "./backgroundRefresh";

export function createDeviceServices(): Services {
  const baseUrl = process.env.EXPO_PUBLIC_INSTITUTE_URL;
  if (!baseUrl)
    throw new Error(
      "Set EXPO_PUBLIC_INSTITUTE_URL before building: see docs/releasing.md.",
    );
  const logger = createLogger(AsyncStorage);
  return {
    institute: createInstituteClient({ baseUrl }),
    keyValueStore: AsyncStorage,
    connectivity: createConnectivity(),
    location,
    gpxPicker: createGpxPicker(),
    billing: createBilling(),
    tileFiles: createTileFiles(),
    cacheFiles: createCacheFiles(),
    mapView: createMapView(),
    logger,
    shareSheet,
    haptics,
    links: createLinks(logger),
  };
}
