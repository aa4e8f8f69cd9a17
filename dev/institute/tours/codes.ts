import type { Activity } from "@lavina/domain";

/** As the web platform would print them. The app sends them without the dash. */
export const SAMPLE_CODES: Record<Activity, string> = {
  skiTour: "SKI-4821",
  snowshoe: "SNO-3754",
  freeride: "FRE-9263",
};
