import type { SwitchSet } from "./switchSet";

type MapSwitches = {
  /** Version 1 has no route layers. */
  layerVersion: 1 | 2;
  hasMapKey: boolean;
};

export const map: SwitchSet<MapSwitches> = {
  defaults: { layerVersion: 2, hasMapKey: true },
  panel: {
    "Map layers": {
      "With routes": { layerVersion: 2 },
      "Before routes": { layerVersion: 1 },
    },
    "Map key, after a restart": {
      Given: { hasMapKey: true },
      Missing: { hasMapKey: false },
    },
  },
};
