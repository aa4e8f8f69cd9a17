import { isUnderWay, type Wallet } from "@lavina/domain";
import { activateKeepAwakeAsync, deactivateKeepAwake } from "expo-keep-awake";
import { stopAll, type ReadonlyStore, type Stop } from "../lib";
import type { Logger } from "../providers";

const KEEP_AWAKE_TAG = "download";

/** iOS stops file downloads when the screen locks. */
export function keepAwakeDuringDownloads(
  wallet: ReadonlyStore<Wallet>,
  logger: Logger,
): Stop {
  let isActive = false;

  function setActive(isDownloading: boolean): void {
    if (isDownloading === isActive) return;
    isActive = isDownloading;
    const request = isActive ? activateKeepAwakeAsync : deactivateKeepAwake;
    request(KEEP_AWAKE_TAG).catch((error: unknown) =>
      logger.warn("Keep-awake request failed", error),
    );
  }

  return stopAll(
    wallet.subscribe(({ areas }) => setActive(areas.some(isUnderWay))),
    () => setActive(false),
  );
}
