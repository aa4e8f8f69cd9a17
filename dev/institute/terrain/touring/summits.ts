import { spotAt, type Spot } from "../land/courses";
import { FINEST_ZOOM } from "../land/pyramid";
import { latticeOver, pointOf, sampleSurface } from "../land/surface";
import { createMemo } from "../memo";
import {
  boxOfPoints,
  boxOfTile,
  contains,
  distanceM,
  grown,
  MODEL_BOX,
  pixelSizeM,
  tilesIn,
  type Box,
  type Point,
  type Tile,
} from "../plane";

/** Each tile of this zoom, 3.4 km wide, has at most one summit and one route of each kind. */
export const DISTRICT_ZOOM = 13;
const SEARCH_ZOOM = 10;
/** A summit is the highest point this far around. */
const DOMINANCE_M = 4.5 * pixelSizeM(SEARCH_ZOOM);
export const NAME_REACH_M = 2200;
export const TOP_SEARCH_M = pixelSizeM(SEARCH_ZOOM);

const summits = createMemo<Spot | null>(20_000);

function highestIn(box: Box, zoom: number): Spot {
  const size = Math.round((box.right - box.left) / pixelSizeM(zoom));
  const surface = sampleSurface(latticeOver(box, size), zoom);
  const elevationM = surface.heightsM.reduce((a, b) => (a > b ? a : b));
  return spotAt(
    pointOf(surface, surface.heightsM.indexOf(elevationM)),
    elevationM,
  );
}

export function summitOf(district: Tile): Spot | null {
  return summits(`${district.x}/${district.y}`, () => {
    const top = highestIn(boxOfTile(district), SEARCH_ZOOM);
    const rival = highestIn(
      grown(boxOfPoints([top]), DOMINANCE_M),
      SEARCH_ZOOM,
    );
    return distanceM(top, rival) < 1 && contains(MODEL_BOX, top) ? top : null;
  });
}

export function summitsIn(box: Box): Spot[] {
  return tilesIn(box, DISTRICT_ZOOM).flatMap(
    (district) => summitOf(district) ?? [],
  );
}

/** The very top, with the elevation that a long-press gives there. */
export function exactTop(summit: Point): Spot {
  return highestIn(grown(boxOfPoints([summit]), TOP_SEARCH_M), FINEST_ZOOM);
}

/** The generated summit that stands nearest to a real peak. */
export function summitNear(point: Point): Spot | undefined {
  return summitsIn(grown(boxOfPoints([point]), NAME_REACH_M))
    .filter((summit) => distanceM(summit, point) < NAME_REACH_M)
    .sort((a, b) => distanceM(a, point) - distanceM(b, point))[0];
}
