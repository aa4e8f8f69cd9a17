import { onForeground, stopAll, type Stop } from "../lib";
import type { Stores } from "./createStores";

/** Starts the refreshing, and the reactions of one store to another, for as long as the app is open. */
export function startStores({ settings, bulletin }: Stores): Stop {
  return stopAll(
    onForeground(() => settings.followSystemLanguage()),
    bulletin.start(),
  );
}

/** The background task's work. Resolves to whether the institute answered. */
export async function refreshForOffline({
  bulletin,
  restored,
}: Stores): Promise<boolean> {
  await restored;
  await bulletin.refresh();
  return bulletin.issue.getState().failure === null;
}
