import {
  getLabelPoints,
  mergeRegions,
  shapeContains,
  stepLengthM,
  type InnerPoint,
  type LatLon,
  type Region,
} from "@lavina/domain";
import type { Size } from "../../hooks";
import { capitalize } from "../wording";
import { fromView, toView, type Camera, type Point } from "./camera";
import type { MapArea } from "./layers";
import {
  getBounds,
  project,
  UNITS_PER_METRE,
  unproject,
  type Box,
} from "./projection";

export const FIGURE_FONT_SIZE = 14;
export const SMALL_FONT_SIZE = 12;
export const FIGURE_HEIGHT = 18;
export const SMALL_LINE_HEIGHT = 12;
/** A town's name stands this far above its dot. */
export const TOWN_NAME_OFFSET = 10;
const CHARACTER_WIDTH_EM = 0.5;
const LABEL_GAP = 2;
/** Every region has a snow figure, and at the usual gap they would hide the map. */
const SNOW_LABEL_GAP = 20;
/** A part has room for a label if its border is this many points from the label's centre. */
const MIN_CLEARANCE = 3;
/** A large part repeats its figure at this distance. */
const REPEAT_DISTANCE = 80;
const ZOOMED_REPEAT_DISTANCE = 170;
const NAMES_FROM_POINTS_PER_KM = 2.4;
/** A name may reach this many times further than the nearest border, as regions are seldom round. */
const NAME_OVERHANG = 2;

/** Alpine towns wait for the zoom, so that they hide no region of the overview. */
const TOWNS = [
  { name: "Zürich", lat: 47.38, lon: 8.54, isInOverview: true },
  { name: "Bern", lat: 46.95, lon: 7.45, isInOverview: true },
  { name: "Basel", lat: 47.56, lon: 7.59, isInOverview: true },
  { name: "Genève", lat: 46.2, lon: 6.15, isInOverview: true },
  { name: "Lausanne", lat: 46.52, lon: 6.63, isInOverview: false },
  { name: "Luzern", lat: 47.05, lon: 8.31, isInOverview: false },
  { name: "Chur", lat: 46.85, lon: 9.53, isInOverview: false },
  { name: "Sion", lat: 46.23, lon: 7.36, isInOverview: false },
  { name: "Lugano", lat: 46.0, lon: 8.95, isInOverview: false },
];

/** Boxes are in the view's points. */
export type Labels = {
  figures: (Box & Pick<MapArea, "figure" | "caption">)[];
  names: (Box & { name: string })[];
  towns: (Box & { name: string })[];
};

function measureText(text: string, fontSize: number): number {
  return text.length * fontSize * CHARACTER_WIDTH_EM;
}

function measureFigure({ figure, caption }: MapArea): Size {
  const textWidth = Math.max(
    measureText(figure, FIGURE_FONT_SIZE) + 3,
    measureText(caption, SMALL_FONT_SIZE),
  );
  return {
    width: textWidth + 9,
    height: FIGURE_HEIGHT + (caption ? SMALL_LINE_HEIGHT : 0),
  };
}

function measureName(name: string): Size {
  return {
    width: measureText(name, SMALL_FONT_SIZE),
    height: SMALL_LINE_HEIGHT,
  };
}

function areOverlapping(a: Box, b: Box, gap: number): boolean {
  return (
    Math.abs(a.x - b.x) < (a.width + b.width) / 2 + gap &&
    Math.abs(a.y - b.y) < (a.height + b.height) / 2 + gap
  );
}

function getPartIndex({ regions }: MapArea, point: LatLon): number {
  const polygon = mergeRegions(regions);
  return polygon.coordinates.findIndex((rings) =>
    shapeContains({ ...polygon, coordinates: [rings] }, point),
  );
}

function containsBox({ regions }: MapArea, box: Box, camera: Camera): boolean {
  const polygon = mergeRegions(regions);
  const corners = [-0.5, 0.5].flatMap((xSide) =>
    [-0.5, 0.5].map((ySide) => ({
      x: box.x + xSide * box.width,
      y: box.y + ySide * box.height,
    })),
  );
  return corners.every((corner) =>
    shapeContains(polygon, unproject(fromView(corner, camera))),
  );
}

/**
 * Chooses the figures, region names and towns that fit the view without touching each other or
 * `positionBox`. `areas` are in rank order, so the higher level gets any contested room.
 */
export function placeLabels(
  areas: MapArea[],
  camera: Camera,
  view: Size,
  positionBox: Box | null,
): Labels {
  const labels: Labels = { figures: [], names: [], towns: [] };
  const pointsPerMetre = camera.zoom * UNITS_PER_METRE;
  const isZoomed = pointsPerMetre * 1000 >= NAMES_FROM_POINTS_PER_KM;
  const repeatDistance = isZoomed ? ZOOMED_REPEAT_DISTANCE : REPEAT_DISTANCE;
  const locate = (position: LatLon): Point => toView(project(position), camera);
  const figuresByPart = new Map<string, Point[]>();

  function isFree(box: Box, gap = LABEL_GAP): boolean {
    const isInView =
      Math.abs(box.x) * 2 + box.width <= view.width &&
      Math.abs(box.y) * 2 + box.height <= view.height;
    const placed: Box[] = Object.values(labels).flat();
    if (positionBox) placed.push(positionBox);
    return isInView && !placed.some((other) => areOverlapping(other, box, gap));
  }

  function hasRoom({ clearanceM }: InnerPoint): boolean {
    return clearanceM * pointsPerMetre >= MIN_CLEARANCE;
  }

  /** A small patch of higher danger may have no label, but must not vanish under a lower one. */
  function hidesHigherLevel({ rating, rank }: MapArea, box: Box): boolean {
    return areas
      .filter((other) => rating && other.rank > rank)
      .flatMap(({ regions }) => getLabelPoints(mergeRegions(regions)))
      .some((point) =>
        areOverlapping(
          box,
          { ...locate(point), width: 0, height: 0 },
          LABEL_GAP,
        ),
      );
  }

  /** Returns whether the figure was added. */
  function addFigure(area: MapArea, point: LatLon): boolean {
    const { figure, caption } = area;
    const box = { ...locate(point), ...measureFigure(area) };
    if (!isFree(box, area.rating ? LABEL_GAP : SNOW_LABEL_GAP)) return false;
    if (hidesHigherLevel(area, box)) return false;
    const partKey = `${area.regions[0]?.id}/${getPartIndex(area, point)}`;
    const siblings = figuresByPart.get(partKey) ?? [];
    const isRepeat = siblings.some(
      ({ x, y }) => Math.hypot(x - box.x, y - box.y) < repeatDistance,
    );
    if (isRepeat) return false;
    figuresByPart.set(partKey, [...siblings, box]);
    labels.figures.push({ ...box, figure, caption });
    return true;
  }

  function addName(region: Region, point: InnerPoint): void {
    const name = capitalize(region.name);
    const box = { ...locate(point), ...measureName(name) };
    const clearance = point.clearanceM * pointsPerMetre;
    const figure = labels.figures.find((other) =>
      areOverlapping(other, { ...box, width: 0 }, LABEL_GAP),
    );
    const offsetY = figure
      ? figure.y - box.y + (figure.height + box.height) / 2 + LABEL_GAP
      : 0;
    if (box.width / 2 > clearance * NAME_OVERHANG || offsetY > clearance)
      return;
    box.y += offsetY;
    if (isFree(box, LABEL_GAP / 2)) labels.names.push({ ...box, name });
  }

  function listRegionsNearView({ regions }: MapArea): Region[] {
    return regions.filter((region) => {
      const { x, y } = toView(getBounds([region]), camera);
      return Math.abs(x) < view.width && Math.abs(y) < view.height;
    });
  }

  function listRegionPoints(area: MapArea): [Region, InnerPoint][] {
    return listRegionsNearView(area).flatMap(
      (region): [Region, InnerPoint][] => {
        const point = region.polygon && getLabelPoints(region.polygon)[0];
        return point ? [[region, point]] : [];
      },
    );
  }

  /** Labels the part that contains `blockedPoint` in its nearest region that has room. */
  function addNearestFigure(area: MapArea, blockedPoint: LatLon): void {
    const partIndex = getPartIndex(area, blockedPoint);
    const getDistanceM = (point: LatLon): number =>
      stepLengthM(point, blockedPoint);
    const candidates = listRegionPoints(area)
      .map(([, point]) => point)
      .filter(
        (point) => hasRoom(point) && getPartIndex(area, point) === partIndex,
      )
      .sort((a, b) => getDistanceM(a) - getDistanceM(b));
    for (const point of candidates) if (addFigure(area, point)) return;
  }

  // Every part gets its own figure before any part gets a second one.
  for (const area of areas) {
    for (const point of getLabelPoints(mergeRegions(area.regions)).filter(
      hasRoom,
    ))
      if (!addFigure(area, point)) addNearestFigure(area, point);
  }
  // A repeat must lie wholly inside its area, so a region's centre can replace its costly label point.
  for (const area of areas) {
    for (const region of listRegionsNearView(area)) {
      const point = unproject(getBounds([region]));
      const box = { ...locate(point), ...measureFigure(area) };
      if (containsBox(area, box, camera)) addFigure(area, point);
    }
  }
  if (isZoomed) {
    for (const [region, point] of areas.flatMap(listRegionPoints))
      addName(region, point);
  }
  for (const { name, isInOverview, ...position } of TOWNS) {
    const { x, y } = locate(position);
    const box = { x, y: y - TOWN_NAME_OFFSET, ...measureName(name) };
    if ((isInOverview || isZoomed) && isFree(box))
      labels.towns.push({ ...box, name });
  }
  return labels;
}
