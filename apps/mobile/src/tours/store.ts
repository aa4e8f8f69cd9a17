import type { BulletinStore } from "../bulletin";
import type { Stop, StoreContext } from "../lib";
import { requiredContext } from "../providers";

export type ToursStore = {
  start(): Stop;
  followIssue(issuedAt: string): Promise<void>;
};

export function createToursStore(
  _context: StoreContext,
  _stores: { bulletin: BulletinStore },
): ToursStore {
  return { start: () => () => {}, followIssue: async () => {} };
}

export const [ToursProvider, useToursStore] =
  requiredContext<ToursStore>("Tours");
