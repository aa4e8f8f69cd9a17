import type { SwitchSet } from "./switchSet";

export type OfflineSwitches = object;

export const offline: SwitchSet<OfflineSwitches> = { defaults: {}, panel: {} };
