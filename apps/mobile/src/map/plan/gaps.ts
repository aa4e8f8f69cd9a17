import {
  bboxContains,
  bboxInView,
  type BBox,
  type MapCamera,
  type ViewSize,
} from "@lavina/domain";
import { zoomsOf, type MapSources } from "./sources";
import { rectanglesInView, someTileInView, type TileTest } from "./tileGrid";

/** The shade reaches a screen beyond each edge, so that it is there while the map is dragged. */
const SHADED_SCREENS = 3;

/** Why a part of the view may have no map at all. */
export type MapGap = "disconnected" | "unanswered" | "loading";

/** Why a part of the view has no slope colour, whatever its steepness. */
export type SlopeGap = MapGap | "switchedOff" | "zoomedOut" | "notCovered";

function isMissing({ held }: MapSources): TileTest {
  return (z, x, y) => !held?.layersAt(z, x, y).includes("slope");
}

export function mapGapIn(
  sources: MapSources,
  camera: MapCamera,
  size: ViewSize,
): MapGap | null {
  if (!someTileInView(camera, size, isMissing(sources))) return null;
  if (sources.reach.status !== "online") return sources.reach.status;
  return sources.catalogue && !sources.reach.isSlow ? null : "loading";
}

export function slopeGapIn(
  sources: MapSources,
  camera: MapCamera,
  size: ViewSize,
): SlopeGap | null {
  const { layers, catalogue } = sources;
  const mapGap = mapGapIn(sources, camera, size);
  if (!layers.includes("slope")) return "switchedOff";

  const zooms = zoomsOf("slope", catalogue);
  if (!zooms) return "notCovered";
  if (camera.zoom < zooms.minZoom) return mapGap ?? "zoomedOut";
  if (!catalogue) return mapGap;
  // "notCovered" takes precedence over `mapGap`, which explains only the shaded tiles.
  const [west, south, east, north] = bboxInView(camera, size);
  return bboxContains(catalogue.slopeCoverage, { lat: south, lon: west }) &&
    bboxContains(catalogue.slopeCoverage, { lat: north, lon: east })
    ? mapGap
    : "notCovered";
}

/** What is not downloaded, while the institute is out of reach. */
export function planShade(
  sources: MapSources,
  camera: MapCamera,
  { width, height }: ViewSize,
): BBox[] {
  if (sources.reach.status === "online") return [];
  return rectanglesInView(
    camera,
    { width: width * SHADED_SCREENS, height: height * SHADED_SCREENS },
    isMissing(sources),
  );
}
