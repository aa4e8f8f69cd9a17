import type { DangerLevel } from "@lavina/domain";
import type { Size } from "../../hooks";
import { toView, type Camera, type Point } from "./camera";
import type { Outline } from "./fittedMap";

export const DIGIT_RADIUS = 9;
export const NAME_FONT_SIZE = 12;
const CHARACTER_WIDTH = NAME_FONT_SIZE * 0.5;
/** Within a belt of one level, one digit every so often is enough. */
const SAME_LEVEL_SPACING = 90;
const BELT_REACH = 18;
const NAMES_FROM_ZOOM = 2.5;
/** A name may reach this many times further than the nearest border, as regions are seldom round. */
const NAME_OVERHANG = 2;

export type ShadedRegion = Outline & {
  name: string;
  level: DangerLevel | null;
};
export type Label = Point & {
  id: string;
  level: DangerLevel | null;
  name: string;
};

type Box = Point & Size;

function boxOf({ x, y, name }: Label): Box {
  const digit = 2 * DIGIT_RADIUS + 3;
  const nameHeight = name ? NAME_FONT_SIZE + 2 : 0;
  return {
    x,
    y: y + nameHeight / 2,
    width: Math.max(name.length * CHARACTER_WIDTH + 4, digit),
    height: digit + nameHeight,
  };
}

function overlap(a: Box, b: Box): boolean {
  return (
    Math.abs(a.x - b.x) * 2 < a.width + b.width &&
    Math.abs(a.y - b.y) * 2 < a.height + b.height
  );
}

/** How deep a region lies among others of its level. A digit reads best in the heart of a belt. */
function depthInBelt(
  { level, anchor, clearance }: ShadedRegion,
  regions: ShadedRegion[],
): number {
  let depth = clearance / BELT_REACH;
  for (const other of regions) {
    const isNear =
      Math.abs(other.anchor.x - anchor.x) < BELT_REACH &&
      Math.abs(other.anchor.y - anchor.y) < BELT_REACH;
    if (!isNear) continue;
    if (other.level === level) depth++;
    else if ((other.level ?? 0) > (level ?? 0)) depth -= 2;
  }
  return depth;
}

/** Chooses the digits, region names and towns that fit the view without touching each other. */
export function placeLabels(
  regions: ShadedRegion[],
  towns: Label[],
  camera: Camera,
  view: Size,
): Label[] {
  const placed: Label[] = [];
  function tryToPlace(label: Label): boolean {
    const box = boxOf(label);
    const isInView =
      Math.abs(box.x) * 2 + box.width <= view.width &&
      Math.abs(box.y) * 2 + box.height <= view.height;
    const isFree =
      isInView && !placed.some((other) => overlap(boxOf(other), box));
    if (isFree) placed.push(label);
    return isFree;
  }

  // Higher levels choose first, so that a small red patch is never the one left without a digit.
  const rated = regions
    .filter((region) => region.level !== null)
    .map((region) => ({ ...region, depth: depthInBelt(region, regions) }))
    .sort((a, b) => (b.level ?? 0) - (a.level ?? 0) || b.depth - a.depth);
  for (const { id, level, name, anchor, clearance, depth } of rated) {
    const label = { ...toView(anchor, camera), id, level, name };
    const nameFits =
      camera.zoom >= NAMES_FROM_ZOOM &&
      boxOf(label).width / 2 <= clearance * camera.zoom * NAME_OVERHANG;
    if (nameFits && tryToPlace(label)) continue;
    // In the overview, a spare digit beside higher danger would seem to belong to it.
    const spacing =
      depth < 1 && camera.zoom < NAMES_FROM_ZOOM
        ? Infinity
        : SAME_LEVEL_SPACING;
    const hasTwinNearby = placed.some(
      (other) =>
        other.level === level &&
        Math.hypot(other.x - label.x, other.y - label.y) < spacing,
    );
    if (!hasTwinNearby) tryToPlace({ ...label, name: "" });
  }
  for (const town of towns) tryToPlace({ ...town, ...toView(town, camera) });
  return placed;
}
