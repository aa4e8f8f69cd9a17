import type { Issue, Region } from "@lavina/domain";
import * as v from "valibot";
import { defineRow } from "../lib";
import type { PinnedRegion } from "./rows";

/** By region id. An issue omits the regions that it does not rate. */
export type RegionNames = Record<string, string>;

export const NAMES_ROW = defineRow<RegionNames>()({
  name: "regionNames",
  version: 1,
  schema: v.record(v.string(), v.string()),
  notSavedNotice: null,
});

/** Returns `names` itself if `issue` adds nothing. */
export function addRegionNames(names: RegionNames, issue: Issue): RegionNames {
  const added = [...issue.regions, ...issue.unrated]
    .filter(({ id, name }) => name && name !== names[id])
    .map(({ id, name }) => [id, name]);
  return added.length > 0 ? { ...names, ...Object.fromEntries(added) } : names;
}

/** The one rated region that has taken over the pin's name under another id. */
function findSuccessor(pin: PinnedRegion, regions: Region[]): Region | null {
  const pinned = regions.find(({ id }) => id === pin.id);
  if (pinned?.forecast || !pin.name) return null;
  const [namesake, ...others] = regions.filter(
    ({ name, forecast }) => forecast && name === pin.name,
  );
  // If both have a shape, they are two regions that share a name.
  return namesake &&
    others.length === 0 &&
    !(namesake.polygon && pinned?.polygon)
    ? namesake
    : null;
}

/** Moves each pin to its region's new id. Returns `pins` itself if none has one. */
export function remapPins(
  pins: PinnedRegion[],
  regions: Region[],
): PinnedRegion[] {
  const remapped = pins.map((pin) => ({
    ...pin,
    id: findSuccessor(pin, regions)?.id ?? pin.id,
  }));
  if (remapped.every(({ id }, index) => id === pins[index]?.id)) return pins;
  return [...new Map(remapped.map((pin) => [pin.id, pin])).values()];
}
