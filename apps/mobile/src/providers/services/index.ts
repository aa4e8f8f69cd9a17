import type { InstituteClient } from "@lavina/institute";
import { requiredContext } from "../requiredContext";
import type { Connectivity } from "./connectivity";
import type { KeyValueStore } from "./keyValueStore";
import type { LocationService } from "./location";

export type * from "./connectivity";
export type * from "./keyValueStore";
export type * from "./location";

/** All that differs between a phone and development. */
export type Services = {
  institute: InstituteClient;
  keyValueStore: KeyValueStore;
  connectivity: Connectivity;
  location: LocationService;
};

export const [ServicesProvider, useServices] =
  requiredContext<Services>("Services");
