import type { DangerLevel } from "@lavina/domain";
import type { Size } from "../../hooks";
import { toView, type Camera, type Point } from "./camera";
import type { Outline } from "./fittedMap";

export const DIGIT_RADIUS = 9;
export const NAME_FONT_SIZE = 12;
const CHARACTER_WIDTH = NAME_FONT_SIZE * 0.5;
/** Within a belt of one level, one digit every so often is enough. */
const SAME_LEVEL_SPACING = 104;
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
    .sort(
      (a, b) => (b.level ?? 0) - (a.level ?? 0) || b.clearance - a.clearance,
    );
  for (const { id, level, name, anchor, clearance } of rated) {
    const label = { ...toView(anchor, camera), id, level, name };
    const nameFits =
      camera.zoom >= NAMES_FROM_ZOOM &&
      boxOf(label).width / 2 <= clearance * camera.zoom * NAME_OVERHANG;
    if (nameFits && tryToPlace(label)) continue;
    const hasTwinNearby = placed.some(
      (other) =>
        other.level === level &&
        Math.hypot(other.x - label.x, other.y - label.y) < SAME_LEVEL_SPACING,
    );
    if (!hasTwinNearby) tryToPlace({ ...label, name: "" });
  }
  for (const town of towns) tryToPlace({ ...town, ...toView(town, camera) });
  return placed;
}
