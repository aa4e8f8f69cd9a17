import { compareWithBaselines, SECOND_MS, type Region } from "@lavina/domain";
import { useEffect, useMemo } from "react";
import { useStore } from "zustand";
import { useLocale } from "../../providers";
import { useBulletin, useBulletinStore } from "../BulletinProvider";
import { describeChanges, type ChangeDescription } from "./describeChanges";

const SEEN_AFTER_MS = SECOND_MS;

/** Null if nothing changed for `region`. */
export function useRegionChanges({
  id,
  forecast,
}: Region): ChangeDescription | null {
  const locale = useLocale();
  const { history } = useBulletinStore();
  const baselines = useStore(history, (state) => state?.baselines);
  const issueId = useBulletin().issue?.id;
  // While no bulletin is issued, the history still holds the last one.
  const day = useStore(history, (state) =>
    state?.issueId === issueId ? state?.current.day : undefined,
  );
  return useMemo(() => {
    if (!baselines || !day) return null;
    const comparison = compareWithBaselines(baselines, id, forecast);
    return comparison && describeChanges(comparison, { day, forecast }, locale);
  }, [baselines, day, id, forecast, locale]);
}

/**
 * Marks the region's changes as seen once `isInView` has held for a second. Time during a refresh
 * does not count, since the user is then waiting for the next issue.
 */
export function useMarkRegionSeen(regionId: string, isInView: boolean): void {
  const { history, issue } = useBulletinStore();
  const issueId = useBulletin().issue?.id;
  const isReading = useStore(issue, (state) => isInView && !state.isRefreshing);
  useEffect(() => {
    if (!isReading) return;
    const timer = setTimeout(() => history.markSeen(regionId), SEEN_AFTER_MS);
    return () => clearTimeout(timer);
  }, [history, issueId, regionId, isReading]);
}
