import {
  changeSince,
  withSeen,
  type Region,
  type RegionChange,
} from "@lavina/domain";
import { useEffect } from "react";
import { useStore } from "zustand";
import { useIsInView } from "../hooks";
import { useBulletin, useBulletinStore } from "./BulletinProvider";

/** An issue that the launch's refresh replaces at once was on screen, but nobody read it. */
const SEEN_AFTER_MS = 1000;
const SEEN_DURING_REFRESH_AFTER_MS = 4000;

export function useRegionChange({ id, forecast }: Region): RegionChange | null {
  const { baseline } = useBulletin();
  return baseline && changeSince(baseline, id, forecast);
}

/** Only a screen marks an issue as seen, so one fetched in the background never is. */
export function useMarkSeen(): void {
  const { seen, issue: issueQuery } = useBulletinStore();
  const seenAfterMs = useStore(issueQuery, ({ isRefreshing }) =>
    isRefreshing ? SEEN_DURING_REFRESH_AFTER_MS : SEEN_AFTER_MS,
  );
  const { issue } = useBulletin();
  const isInView = useIsInView();
  useEffect(() => {
    if (!issue || !isInView) return;
    const delayMs = seen.getState().length === 0 ? 0 : seenAfterMs;
    const timer = setTimeout(
      () => void seen.update((issues) => withSeen(issues, issue)),
      delayMs,
    );
    return () => clearTimeout(timer);
  }, [seen, issue, isInView, seenAfterMs]);
}
