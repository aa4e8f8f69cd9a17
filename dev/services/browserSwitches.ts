import { createStore } from "zustand";
import {
  DEFAULT_SWITCHES,
  INSTITUTE_URL_KEY,
  SWITCHES_KEY,
  type Switches,
} from "../switches";

export const instituteUrl: string =
  localStorage.getItem(INSTITUTE_URL_KEY) ??
  process.env.EXPO_PUBLIC_INSTITUTE_URL ??
  "";

function readSwitches(): Switches {
  return {
    ...DEFAULT_SWITCHES,
    ...(JSON.parse(
      localStorage.getItem(SWITCHES_KEY) ?? "{}",
    ) as Partial<Switches>),
  };
}

/** The panel and the framed app are two windows, which meet in localStorage. */
export const switches = createStore<Switches>(readSwitches);

switches.subscribe((state) =>
  localStorage.setItem(SWITCHES_KEY, JSON.stringify(state)),
);
window.addEventListener(
  "storage",
  ({ key }) => key === SWITCHES_KEY && switches.setState(readSwitches()),
);
