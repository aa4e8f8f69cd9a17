import type { SwitchSet } from "./switchSet";

export type KnowledgeSwitches = object;

export const knowledge: SwitchSet<KnowledgeSwitches> = {
  defaults: {},
  panel: {},
};
