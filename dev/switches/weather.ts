import type { SwitchSet } from "./switchSet";

export type WeatherSwitches = object;

export const weather: SwitchSet<WeatherSwitches> = { defaults: {}, panel: {} };
