import type { SwitchSet } from "./switchSet";

type KnowledgeSwitches = {
  /** Ids of articles that the institute has revised, has withdrawn, or lists but fails to send. */
  revisedArticles: string[];
  withdrawnArticles: string[];
  failingArticles: string[];
};

const defaults: KnowledgeSwitches = {
  revisedArticles: [],
  withdrawnArticles: [],
  failingArticles: [],
};

export const knowledge: SwitchSet<KnowledgeSwitches> = {
  defaults,
  panel: {
    Articles: {
      "First edition": defaults,
      "One revised": { ...defaults, revisedArticles: ["wind-slab"] },
      "One withdrawn": { ...defaults, withdrawnArticles: ["wind-slab"] },
      "Partial sync": {
        ...defaults,
        revisedArticles: ["new-snow", "wet-snow"],
        failingArticles: ["wet-snow"],
      },
    },
  },
};
