import { createInstituteClient } from "@lavina/institute";

/** Reads wire bulletins through the client, as the app does. */
export function readIssue(...bulletins) {
  const fetch = async () => Response.json({ bulletins });
  return createInstituteClient({
    baseUrl: "http://institute.test",
    fetch,
  }).getIssue("en");
}

export async function readForecast(bulletin) {
  return (await readIssue(bulletin)).regions[0];
}

const SUBDIVISION_BY_SIGN = { "-": "minus", "=": "neutral", "+": "plus" };

/** A problem in the domain's form. `rating` is written as in the bulletin: "3+". */
export function problemFacts(
  type,
  rating,
  { period = "allDay", aspects = [], above = null, below = null } = {},
) {
  return {
    type,
    rating: {
      level: Number(rating[0]),
      subdivision: SUBDIVISION_BY_SIGN[rating[1]] ?? null,
    },
    period,
    aspects,
    band: above || below ? { above, below } : null,
  };
}

/** The danger of a region that has these problems. */
export function danger(...problemDetails) {
  const ratings = problemDetails.map(({ rating, period }) => ({
    ...rating,
    period,
  }));
  return { ratings, problemDetails };
}
