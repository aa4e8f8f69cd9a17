import type { InstituteClient } from "@lavina/institute";
import { requiredContext } from "../requiredContext";
import type { Connectivity } from "./connectivity";
import type { Haptics } from "./haptics";
import type { KeyValueStore } from "./keyValueStore";
import type { Links } from "./links";
import type { LocationService } from "./location";
import type { Logger } from "./logger";
import type { ShareSheet } from "./shareSheet";
import type { MapViewService } from "./mapView";
import type { TileFiles } from "./tileFiles";
import type { Billing } from "./billing";
import type { GpxPicker } from "./gpxPicker";

export type * from "./gpxPicker";
export type * from "./billing";
export type * from "./tileFiles";
export type * from "./mapView";
export type * from "./connectivity";
export type * from "./haptics";
export type * from "./keyValueStore";
export type * from "./links";
export type * from "./location";
export type * from "./logger";
export type * from "./shareSheet";

/** All that differs between a phone and development. */
export type Services = {
  institute: InstituteClient;
  keyValueStore: KeyValueStore;
  connectivity: Connectivity;
  location: LocationService;
  gpxPicker: GpxPicker;
  billing: Billing;
  tileFiles: TileFiles;
  /** The system may purge these at any time. */
  cacheFiles: TileFiles;
  mapView: MapViewService;
  logger: Logger;
  shareSheet: ShareSheet;
  haptics: Haptics;
  links: Links;
};

export const [ServicesProvider, useServices] =
  requiredContext<Services>("Services");
