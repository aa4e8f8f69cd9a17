import type { LatLon } from "@lavina/domain";
import type { SwitchSet } from "./switchSet";

export type Fault =
  | "none"
  | "slow"
  | "hang"
  | "reset"
  | "notFound"
  | "busy"
  | "error"
  | "loginPage"
  | "truncated"
  | "wrongShape"
  | "huge";

type PhoneSwitches = {
  fault: Fault;
  /** The fault hits only paths that contain this. */
  faultPath: string;
  airplaneMode: boolean;
  /** What the user answers when asked, or "off" for the phone's own switch. */
  location: "allowed" | "denied" | "off";
  wasAskedForLocation: boolean;
  fixAgeMinutes: number;
  /** Null is a fixed point above Davos. */
  position: LatLon | null;
};

export const phone: SwitchSet<PhoneSwitches> = {
  defaults: {
    fault: "none",
    faultPath: "",
    airplaneMode: false,
    location: "allowed",
    wasAskedForLocation: false,
    fixAgeMinutes: 0,
    position: null,
  },
  panel: {
    Network: {
      Good: { fault: "none", airplaneMode: false },
      Slow: { fault: "slow", airplaneMode: false },
      "Time-out": { fault: "hang", airplaneMode: false },
      Error: { fault: "error", airplaneMode: false },
      "Wi-Fi login": { fault: "loginPage", airplaneMode: false },
      "Airplane mode": { airplaneMode: true },
    },
    Location: {
      Allowed: { location: "allowed", fixAgeMinutes: 0 },
      "Old fix": { location: "allowed", fixAgeMinutes: 12 },
      Denied: { location: "denied", wasAskedForLocation: true },
      Off: { location: "off" },
    },
  },
};
