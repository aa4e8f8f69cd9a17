import type { SwitchSet } from "./switchSet";

type WeatherSwitches = { weather: "complete" | "missingHours" | "flat" };

export const weather: SwitchSet<WeatherSwitches> = {
  defaults: { weather: "complete" },
  panel: {
    Weather: {
      "All hours": { weather: "complete" },
      "Missing hours": { weather: "missingHours" },
      "All zero": { weather: "flat" },
    },
  },
};
