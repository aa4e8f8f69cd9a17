import {
  coordinateAt,
  getForecastAreas,
  getLabelPoints,
  mergeRegions,
  headlineRating,
  viewPointOf,
  type LatLon,
  type Locator,
  type Region,
  type ViewPoint,
} from "@lavina/domain";
import type { MapMarker } from "../../providers";
import type { Viewport } from "../plan/viewport";

/** Keeps labels clear of the screen's edges, the chip and the panel. */
const MARGIN_PT = { side: 24, top: 96, bottom: 130 };
const SAMPLE_SPACING_PT = 48;

type Sample = ViewPoint & { point: LatLon; regionId: string | undefined };

function listSamples(
  { camera, size }: Viewport,
  regionAt: Locator<Region>,
): Sample[] {
  const samples: Sample[] = [];
  for (
    let y = MARGIN_PT.top;
    y <= size.height - MARGIN_PT.bottom;
    y += SAMPLE_SPACING_PT
  ) {
    for (
      let x = MARGIN_PT.side;
      x <= size.width - MARGIN_PT.side;
      x += SAMPLE_SPACING_PT
    ) {
      const point = coordinateAt(camera, size, { x, y });
      samples.push({ x, y, point, regionId: regionAt(point)?.id });
    }
  }
  return samples;
}

function isUncovered(point: LatLon, { camera, size }: Viewport): boolean {
  const { x, y } = viewPointOf(camera, size, point);
  return (
    Math.min(x, size.width - x) >= MARGIN_PT.side &&
    y >= MARGIN_PT.top &&
    y <= size.height - MARGIN_PT.bottom
  );
}

/** The sample with the least total distance to the others. */
function findMedoid(samples: Sample[]): Sample | undefined {
  const distances = samples.map(({ x, y }) =>
    samples.reduce(
      (sum, other) => sum + Math.hypot(other.x - x, other.y - y),
      0,
    ),
  );
  return samples[distances.indexOf(Math.min(...distances))];
}

/** One label for each forecast area in view: at its usual point, or else amid its visible part. */
export function planLevelLabels(
  regions: Region[],
  regionAt: Locator<Region>,
  viewport: Viewport,
): MapMarker[] {
  const samples = listSamples(viewport, regionAt);
  return getForecastAreas(regions).flatMap(
    ({ regionIds, forecast, regions: members }): MapMarker[] => {
      const point =
        getLabelPoints(mergeRegions(members))
          .slice(0, 1)
          .find((each) => isUncovered(each, viewport)) ??
        findMedoid(
          samples.filter(({ regionId = "" }) => regionIds.includes(regionId)),
        )?.point;
      const rating = headlineRating(forecast);
      return point
        ? [{ id: `level-${forecast.id}`, kind: "level", point, rating }]
        : [];
    },
  );
}
