import {
  articlesToFetch,
  causeOf,
  Failure,
  mergeLibrary,
  type Article,
  type FailureCause,
  type Language,
  type Library,
} from "@lavina/domain";
import type { ArticlesCalls } from "@lavina/institute";
import pLimit from "p-limit";

const PARALLEL_REQUESTS = 4;

/** After these, asking for more would only delay what has arrived, or burden the server. */
function endsSync(cause: FailureCause): boolean {
  return cause === "timeout" || cause === "busy";
}

/** Fetches what is new, revised or in another language. Rejects only if that brought nothing. */
export async function syncLibrary(
  institute: ArticlesCalls,
  held: Article[],
  lang: Language,
  signal: AbortSignal,
): Promise<Library> {
  const listed = await institute.listArticles(lang, { signal });
  const fetched: Article[] = [];
  const failures: FailureCause[] = [];
  await pLimit(PARALLEL_REQUESTS).map(
    articlesToFetch(held, listed, lang),
    async (wanted) => {
      if (failures.some(endsSync)) return;
      try {
        fetched.push(await institute.getArticle(lang, wanted, { signal }));
      } catch (error) {
        failures.push(causeOf(error));
      }
    },
  );
  if (failures[0] && fetched.length === 0) throw new Failure(failures[0]);
  return mergeLibrary(held, fetched, listed, lang);
}
