import {
  areaById,
  isUnderWay,
  SECOND_MS,
  sizeOf,
  tilesOutside,
  type Area,
  type FailureCause,
  type Wallet,
} from "@lavina/domain";
import { createStore } from "zustand";
import {
  onForegroundOrReconnect,
  stopAll,
  type ReadonlyStore,
  type Stop,
} from "../lib";
import type { Connectivity } from "../providers";

/**
 * The wait before each attempt, and last the one before giving up: about ten minutes in all.
 * Timers pause in the background, so a locked screen uses up none of it.
 */
const RESUME_DELAYS_MS = [5, 10, 20, 40, 60, 60, 120, 120, 120, 60].map(
  (seconds) => seconds * SECOND_MS,
);

export function isSignalLoss(failure: FailureCause | null): boolean {
  return failure === "unreachable" || failure === "timeout";
}

type ResumeSchedule = {
  /** What was left of the confirmed charge when the download failed. */
  maxCostTiles: number;
  /** The area's size at its last failure. Any progress since then restarts the delays. */
  fetchedBytes: number;
  attemptCount: number;
  timer?: ReturnType<typeof setTimeout>;
};

export type AutoResume = {
  /** The failed areas that will be resumed without the user. */
  waitingIds: ReadonlyStore<string[]>;
  start(): Stop;
};

/** Resumes downloads that failed for lack of signal. A restart of the app leaves them to the user. */
export function createAutoResume(
  wallet: ReadonlyStore<Wallet>,
  connectivity: Connectivity,
  resume: (area: Area, maxCostTiles: number) => void,
): AutoResume {
  const schedules = new Map<string, ResumeSchedule>();
  const waitingIds = createStore<string[]>(() => []);

  function getFailedArea(areaId: string): Area | undefined {
    const area = areaById(wallet.getState(), areaId);
    return area?.status === "failed" ? area : undefined;
  }

  function publishWaitingIds(): void {
    waitingIds.setState([...schedules.keys()].filter(getFailedArea), true);
  }

  function attemptResume(areaId: string): void {
    const area = getFailedArea(areaId);
    const schedule = schedules.get(areaId);
    if (area && schedule) resume(area, schedule.maxCostTiles);
  }

  function removeSchedule(areaId: string): void {
    clearTimeout(schedules.get(areaId)?.timer);
    schedules.delete(areaId);
    publishWaitingIds();
  }

  function scheduleAttempt(areaId: string, schedule: ResumeSchedule): void {
    clearTimeout(schedules.get(areaId)?.timer);
    const timer = setTimeout(() => {
      if (!getFailedArea(areaId)) return;
      const attemptCount = schedule.attemptCount + 1;
      if (attemptCount === RESUME_DELAYS_MS.length)
        return removeSchedule(areaId);
      attemptResume(areaId);
      scheduleAttempt(areaId, { ...schedule, attemptCount });
    }, RESUME_DELAYS_MS[schedule.attemptCount]);
    schedules.set(areaId, { ...schedule, timer });
  }

  function handleWalletChange(state: Wallet, previous: Wallet): void {
    for (const { id, charged } of previous.areas.filter(isUnderWay)) {
      const area = getFailedArea(id);
      if (!area || !isSignalLoss(area.failure)) continue;
      const last = schedules.get(id);
      scheduleAttempt(id, {
        maxCostTiles: sizeOf(tilesOutside(charged, state.paidTiles)),
        fetchedBytes: area.fetchedBytes,
        attemptCount:
          last?.fetchedBytes === area.fetchedBytes ? last.attemptCount : 0,
      });
    }
    for (const areaId of schedules.keys()) {
      const area = areaById(state, areaId);
      const isOpen = area && (isUnderWay(area) || isSignalLoss(area.failure));
      if (!isOpen) removeSchedule(areaId);
    }
    publishWaitingIds();
  }

  return {
    waitingIds,
    start: () =>
      stopAll(
        wallet.subscribe(handleWalletChange),
        onForegroundOrReconnect(connectivity, () =>
          [...schedules.keys()].forEach(attemptResume),
        ),
        () => [...schedules.keys()].forEach(removeSchedule),
      ),
  };
}
