import type { LatLon } from "@lavina/domain";

export type LocationAccess = "notAsked" | "granted" | "denied" | "switchedOff";

export type Fix = LatLon & {
  accuracyM: number | null;
  /** Above sea level. Absent if the GPS gives none. */
  elevationM?: number;
  atMs: number;
};

export type LocationService = {
  /** Never prompts. */
  getAccess(): Promise<LocationAccess>;
  requestAccess(): Promise<LocationAccess>;
  /** Runs the GPS until the returned function is called. */
  watch(onFix: (fix: Fix) => void, onLost: () => void): () => void;
  openSettings(access: LocationAccess): Promise<void>;
};
