import { bulletin } from "./bulletin";
import { knowledge } from "./knowledge";
import { map } from "./map";
import { offline } from "./offline";
import { phone } from "./phone";
import { weather } from "./weather";
import type { SwitchSet } from "./switchSet";

export type { Fault } from "./phone";

export const DEFAULT_SWITCHES = {
  ...bulletin.defaults,
  ...phone.defaults,
  ...weather.defaults,
  ...knowledge.defaults,
  ...map.defaults,
  ...offline.defaults,
};

/** What the panel and the tests can set. The stand-in institute and the browser each hold a copy. */
export type Switches = typeof DEFAULT_SWITCHES;

export const PANEL: SwitchSet<Switches>["panel"] = {
  ...bulletin.panel,
  ...phone.panel,
  ...weather.panel,
  ...knowledge.panel,
  ...map.panel,
  ...offline.panel,
};

export const SWITCHES_KEY = "dev/switches";
/** Lets each browser test point one build at an institute of its own. */
export const INSTITUTE_URL_KEY = "dev/instituteUrl";
