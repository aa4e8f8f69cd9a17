import {
  articlesToFetch,
  getFailureCause,
  mergeLibrary,
  type Article,
  type Language,
  type Library,
} from "@lavina/domain";
import pLimit from "p-limit";
import type { StoreContext } from "../lib";

const PARALLEL_REQUESTS = 4;

/** After these, asking for more would only delay what has arrived, or burden the server. */
function endsSync(error: unknown): boolean {
  const cause = getFailureCause(error);
  return cause === "timeout" || cause === "busy";
}

/** Fetches what is new, revised or in another language. Rejects only if that brought nothing. */
export async function syncLibrary(
  { institute, logger }: StoreContext,
  cached: Article[],
  lang: Language,
  signal: AbortSignal,
): Promise<Library> {
  const listed = await institute.listArticles(lang, { signal });
  const fetched: Article[] = [];
  const failures: unknown[] = [];
  await pLimit(PARALLEL_REQUESTS).map(
    articlesToFetch(cached, listed, lang),
    async (entry) => {
      if (failures.some(endsSync)) return;
      try {
        fetched.push(await institute.getArticle(lang, entry, { signal }));
      } catch (error) {
        if (!signal.aborted) logger.warn("Article fetch failed", error);
        failures.push(error);
      }
    },
  );
  if (failures[0] && fetched.length === 0) throw failures[0];
  return mergeLibrary(cached, fetched, listed, lang);
}
