import type { SwitchSet } from "./switchSet";

export type MapSwitches = {
  /** Version 1 has no route layers. */ layerVersion: 1 | 2;
  hasMapKey: boolean;
};

export const map: SwitchSet<MapSwitches> = {
  defaults: { layerVersion: 2, hasMapKey: true },
  panel: {},
};
