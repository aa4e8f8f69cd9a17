const SOURCE_KEY = "dev/bulletinSource";

/** After `--live` or `--bulletin` changes, a cached sample could outrank the real or recorded issue. */
export function clearOtherSourcesCache(): void {
  const source = process.env.EXPO_PUBLIC_BULLETIN_SOURCE ?? "";
  if ((localStorage.getItem(SOURCE_KEY) ?? "") === source) return;
  for (const row of ["bulletin", "regionShapes", "regionNames", "seenIssues"])
    localStorage.removeItem(`lavina/${row}`);
  localStorage.setItem(SOURCE_KEY, source);
}
