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
