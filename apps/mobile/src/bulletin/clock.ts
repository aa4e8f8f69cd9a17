import { MINUTE_MS } from "@lavina/domain";
import * as v from "valibot";
import { defineRow, type Storage } from "../lib";

/** A smaller step back is an ordinary time synchronisation. */
const MAX_STEP_BACK_MS = MINUTE_MS;

type ClockState = {
  /** Added to the phone's clock. Never negative. */
  offsetMs: number;
  /** The latest time that the clock has shown. */
  latestMs: number;
  wasSetBack: boolean;
};

const CLOCK_ROW = defineRow<ClockState>()({
  name: "bulletinClock",
  version: 1,
  schema: v.object({
    offsetMs: v.number(),
    latestMs: v.number(),
    wasSetBack: v.boolean(),
  }),
  notSavedNotice: null,
});

/**
 * The time by which a bulletin ages: the later of the phone's clock and the server's. When the
 * phone's clock is set back, it runs on from where it was.
 */
export type BulletinClock = {
  restore(): Promise<void>;
  save(): Promise<void>;
  getNowMs(): number;
  /** If so, an unknown time has passed, and `getNowMs` is only a lower bound. */
  wasSetBack(): boolean;
  /** Moves the clock forward to `timeMs`, and never back. */
  advanceTo(timeMs: number): void;
  /** Returns to the phone's clock plus `offsetMs`. Only a successful check may do this. */
  reset(offsetMs: number): void;
};

export function createBulletinClock(storage: Storage): BulletinClock {
  const row = storage.openRow(CLOCK_ROW);
  let state: ClockState = { offsetMs: 0, latestMs: 0, wasSetBack: false };

  function advanceTo(timeMs: number): void {
    const phoneMs = Date.now();
    const stepBackMs = state.latestMs - (phoneMs + state.offsetMs);
    const latestMs = Math.max(phoneMs + state.offsetMs, state.latestMs, timeMs);
    state = {
      offsetMs: latestMs - phoneMs,
      latestMs,
      wasSetBack: state.wasSetBack || stepBackMs > MAX_STEP_BACK_MS,
    };
  }

  return {
    async restore() {
      state = (await row.read()) ?? state;
    },
    // Storage logs a failed write.
    save: () => row.write(state).catch(() => undefined),
    getNowMs() {
      advanceTo(0);
      return state.latestMs;
    },
    wasSetBack: () => state.wasSetBack,
    advanceTo,
    reset(offsetMs) {
      state = {
        offsetMs: Math.max(offsetMs, 0),
        latestMs: 0,
        wasSetBack: false,
      };
      advanceTo(0);
    },
  };
}
