import type { SwitchSet } from "./switchSet";

type MapSwitches = {
  /** Version 1 has no route layers. */
  layerVersion: 1 | 2;
  hasMapKey: boolean;
  /** Serves one tile's images and grid at every position. Generating 300 takes half a minute. */
  repeatsOneTile: boolean;
};

export const map: SwitchSet<MapSwitches> = {
  defaults: { layerVersion: 2, hasMapKey: true, repeatsOneTile: false },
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
