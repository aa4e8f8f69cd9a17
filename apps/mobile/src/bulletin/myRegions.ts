import { MINUTE_MS, type Region } from "@lavina/domain";
import { useStore } from "zustand";
import { useNow, usePosition } from "../hooks";
import type { Fix } from "../providers";
import {
  resolveRegion,
  useBulletin,
  useBulletinStore,
} from "./BulletinProvider";

/** After this long the user may have moved on to another region. */
const HERE_MAX_AGE_MS = 15 * MINUTE_MS;

export function useRecentFix(maxAgeMs = HERE_MAX_AGE_MS): Fix | null {
  const nowMs = useNow();
  return usePosition(({ fix }) =>
    fix && nowMs - fix.atMs < maxAgeMs ? fix : null,
  );
}

export type MyRegion = { region: Region; isHere: boolean };

/** The region the user stands in, then the pinned ones, then those of `alsoIds`. */
export function useMyRegions(alsoIds: string[] = []): MyRegion[] {
  const { regionAt, regionById } = useBulletin();
  const pinned = useStore(useBulletinStore().pinned);
  const fix = useRecentFix();
  const hereId = fix && regionAt(fix)?.id;
  const ids = new Set([
    ...(hereId ? [hereId] : []),
    ...pinned.map((pin) => pin.id),
    ...alsoIds,
  ]);
  return [...ids].map((id) => ({
    region: resolveRegion(id, regionById, pinned),
    isHere: id === hereId,
  }));
}
