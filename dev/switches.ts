export type BulletinScenario =
  "normal" | "spring" | "level5" | "offSeason" | "expired";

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

/** What the panel and the tests can set. The stand-in institute and the browser each hold a copy. */
export type Switches = {
  bulletin: BulletinScenario;
  /** Publishes the sample anew at this time, so that the app takes it for a new issue. */
  revisedAtMs: number | null;
  /** Stops the institute's clock. */
  nowMs: number | null;
  fault: Fault;
  /** The fault hits only paths that contain this. */
  faultPath: string;
  airplaneMode: boolean;
  /** What the user answers when asked, or "off" for the phone's own switch. */
  location: "allowed" | "denied" | "off";
  wasAskedForLocation: boolean;
  fixAgeMinutes: number;
};

export const DEFAULT_SWITCHES: Switches = {
  bulletin: "normal",
  revisedAtMs: null,
  nowMs: null,
  fault: "none",
  faultPath: "",
  airplaneMode: false,
  location: "allowed",
  wasAskedForLocation: false,
  fixAgeMinutes: 0,
};

export const SWITCHES_KEY = "dev/switches";
/** Lets each browser test point one build at an institute of its own. */
export const INSTITUTE_URL_KEY = "dev/instituteUrl";
