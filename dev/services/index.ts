import { createInstituteClient } from "@lavina/institute";
import { createLogger } from "@lavina/mobile/src/lib";
import type { Services } from "@lavina/mobile/src/providers";
import AsyncStorage from "@react-native-async-storage/async-storage";
import { instituteUrl, switches } from "./browserSwitches";
import { createConnectivity } from "./connectivity";
import { createMapView } from "./mapView";
import { CACHE_PREFIX, createTileFiles } from "./tileFiles";
import { createBilling } from "./billing";
import { createGpxPicker } from "./gpxPicker";
import { links } from "./links";
import { createLocation } from "./location";
import { shareSheet } from "./shareSheet";

export function createBrowserServices(): Services {
  return {
    institute: createInstituteClient({ baseUrl: instituteUrl }),
    keyValueStore: AsyncStorage,
    connectivity: createConnectivity(switches),
    mapView: createMapView(switches),
    tileFiles: createTileFiles(switches),
    cacheFiles: createTileFiles(switches, CACHE_PREFIX),
    billing: createBilling(switches),
    gpxPicker: createGpxPicker(),
    location: createLocation(switches),
    logger: createLogger(AsyncStorage),
    shareSheet,
    links,
    haptics: { play: async () => undefined },
  };
}
