import {
  coordinateAt,
  type Locator,
  type MapCamera,
  type TileCatalogue,
  type ViewSize,
} from "@lavina/domain";

/** The centre comes first, so that its map is named first. */
const SAMPLES = [0.5, 0.25, 0.75, 0, 1];

export type TopoMap = TileCatalogue["topoMaps"][number];

/** Null stands for the base map, which shows wherever no topo map does. */
export function mapsInView(
  topoAt: Locator<TopoMap>,
  camera: MapCamera,
  size: ViewSize,
): (TopoMap | null)[] {
  const points = SAMPLES.flatMap((down) =>
    SAMPLES.map((across) => ({
      x: across * size.width,
      y: down * size.height,
    })),
  );
  return [
    ...new Set(
      points.map((point) => topoAt(coordinateAt(camera, size, point))),
    ),
  ];
}
