import type { RegionShape } from "@lavina/domain";
import * as v from "valibot";
import { WireShape } from "../geojson";
import { limitContainers, orNull, readableItems } from "../wire";

const MAX_FEATURES = 1000;
/** Nearly all of them are positions. */
const MAX_CONTAINERS = 250_000;

const SwissProperties = v.pipe(
  v.object({
    sector_id: v.union([v.string(), v.number()]),
    sector_name: orNull(v.string()),
  }),
  v.transform(({ sector_id, sector_name }) => ({
    id: `CH-${String(sector_id).replace(/^CH-/, "")}`,
    name: sector_name,
  })),
);

const EuropeanProperties = v.object({
  id: v.string(),
  name: orNull(v.string()),
});

const WireRegionShape = v.pipe(
  v.object({
    properties: v.union([SwissProperties, EuropeanProperties]),
    geometry: WireShape,
  }),
  v.transform(({ properties, geometry }): RegionShape => ({
    id: properties.id,
    name: properties.name ?? "",
    polygon: geometry,
  })),
);

export const WireRegionShapes = v.pipe(
  limitContainers(
    v.object({ features: readableItems(WireRegionShape, MAX_FEATURES) }),
    MAX_CONTAINERS,
  ),
  v.transform(({ features }) => features),
  v.minLength(1),
);

export const WireLakes = v.pipe(
  v.object({
    features: readableItems(v.object({ geometry: WireShape }), MAX_FEATURES),
  }),
  v.transform(({ features }) => features.map((feature) => feature.geometry)),
);
