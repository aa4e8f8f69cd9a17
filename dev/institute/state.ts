import type { Switches } from "../switches";

export type InstituteState = {
  switches: Switches;
  /** Served unchanged in place of the samples. */
  recordings: { bulletin?: string; regions?: string };
  /** The paths asked for so far. */
  requests: string[];
  nowMs: () => number;
};
