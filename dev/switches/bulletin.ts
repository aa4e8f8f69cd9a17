import type { SwitchSet } from "./switchSet";

type BulletinSwitches = {
  bulletin: "normal" | "spring" | "level5" | "offSeason" | "expired";
  /** What is served in place of an issue that is late. */
  lateIssue: "no" | "previous" | "empty" | "tendency";
  /** Publishes the sample anew at this time, so that the app takes it for a new issue. */
  revisedAtMs: number | null;
  /** Stops the institute's clock. */
  nowMs: number | null;
};

export const bulletin: SwitchSet<BulletinSwitches> = {
  defaults: {
    bulletin: "normal",
    lateIssue: "no",
    revisedAtMs: null,
    nowMs: null,
  },
  panel: {
    Bulletin: {
      Normal: { bulletin: "normal" },
      "Spring day": { bulletin: "spring" },
      "Level 5": { bulletin: "level5" },
      "Off season": { bulletin: "offSeason" },
      Expired: { bulletin: "expired" },
    },
  },
};
