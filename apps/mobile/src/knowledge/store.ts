import type { SettingsStore } from "../settings";
import type { Stop, StoreContext } from "../lib";
import { requiredContext } from "../providers";

export type KnowledgeStore = { start(): Stop; clear(): Promise<void> };

export function createKnowledgeStore(
  _context: StoreContext,
  _stores: { settings: SettingsStore },
): KnowledgeStore {
  return { start: () => () => {}, clear: async () => {} };
}

export const [KnowledgeProvider, useKnowledgeStore] =
  requiredContext<KnowledgeStore>("Knowledge");
