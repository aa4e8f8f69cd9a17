import { createInstituteClient } from "@lavina/institute";
import type { Services } from "@lavina/mobile/src/providers";
import AsyncStorage from "@react-native-async-storage/async-storage";
import { instituteUrl, switches } from "./browserSwitches";
import { createConnectivity } from "./connectivity";
import { createLocation } from "./location";

export function createBrowserServices(): Services {
  return {
    institute: createInstituteClient({ baseUrl: instituteUrl }),
    keyValueStore: AsyncStorage,
    connectivity: createConnectivity(switches),
    location: createLocation(switches),
  };
}
