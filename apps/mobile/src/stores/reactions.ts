import { onForeground, stopAll, type Stop } from "../lib";
import type { Stores } from "./createStores";

/** Starts the refreshing, and the reactions of one store to another, for as long as the app is open. */
export function startStores({
  settings,
  bulletin,
  overview,
  weather,
  knowledge,
  map,
  shop,
  offline,
  tours,
}: Stores): Stop {
  return stopAll(
    onForeground(() => settings.followSystemLanguage()),
    bulletin.issue.checkedAtMs.subscribe(() => void weather.prefetch()),
    // A region's weather needs its shape, which can arrive after the issue.
    bulletin.index.subscribe(() => void weather.prefetch()),
    bulletin.pinned.subscribe(() => void weather.prefetch()),
    ...[bulletin, overview, knowledge, map, shop, offline, tours].map((store) =>
      store.start(),
    ),
  );
}

/** The background task's work. Resolves to whether the institute answered. */
export async function refreshForOffline({
  bulletin,
  weather,
  tours,
  restored,
}: Stores): Promise<boolean> {
  await restored;
  await bulletin.refresh();
  const { failure } = bulletin.issue.getState();
  if (failure && failure !== "staleReply") return false;
  await tours.restore();
  await weather.prefetch();
  return true;
}
