import type { Switches } from "../switches";

export type InstituteState = {
  switches: Switches;
  /** Served unchanged in place of the samples. */
  recordings: { bulletin?: string; regions?: string };
  /** The server that the bulletin and region calls are passed to. */
  liveUrl?: string;
  /** The paths asked for so far. */
  requests: string[];
  nowMs: () => number;
};
