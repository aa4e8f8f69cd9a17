import {
  applyReply,
  Failure,
  isAwaited,
  type Issue,
  type Language,
} from "@lavina/domain";
import type { Tagged } from "@lavina/institute";
import isDeepEqual from "fast-deep-equal";
import * as v from "valibot";
import { createStore } from "zustand";
import {
  createPersistedStore,
  createQuery,
  defineRow,
  type Query,
  type ReadonlyStore,
  type StoreContext,
} from "../lib";
import type { BulletinClock } from "./clock";
import { openIssueRow } from "./storedIssue";

/** When the current run of empty replies began. */
const EMPTY_SINCE_ROW = defineRow<number | null>()({
  name: "bulletinEmptySince",
  version: 1,
  schema: v.nullable(v.number()),
  notSavedNotice: null,
});

export type IssueQuery = Query<Tagged<Issue>> & {
  /** When the server last gave a readable reply, even a stale one. Zero until then: it is not stored. */
  checkedAtMs: ReadonlyStore<number>;
};

/** A reply that may not replace the cached issue fails with "staleReply". */
export function createIssueQuery(
  { institute, storage, logger }: StoreContext,
  language: ReadonlyStore<Language>,
  clock: BulletinClock,
): IssueQuery {
  const checkedAtMs = createStore(() => 0);
  const emptySince = createPersistedStore(
    storage.openRow(EMPTY_SINCE_ROW),
    null,
  );

  async function fetchValue(
    cached: Tagged<Issue> | null,
    signal: AbortSignal,
  ): Promise<Tagged<Issue>> {
    let serverOffsetMs = 0;
    const reply = await institute.getIssue(language.getState(), {
      cached,
      signal,
      onServerTime: (timeMs) => (serverOffsetMs = timeMs - Date.now()),
    });
    const phoneTimeMs = Date.now();
    const serverTimeMs = phoneTimeMs + serverOffsetMs;
    const isEmpty = !reply.validity && !isAwaited(reply);
    await emptySince.update((sinceMs) =>
      isEmpty ? (sinceMs ?? Math.min(phoneTimeMs, serverTimeMs)) : null,
    );
    const issue = applyReply(cached, reply, {
      serverTimeMs,
      phoneTimeMs,
      emptySinceMs: isEmpty ? emptySince.getState() : null,
    });
    if (issue) clock.reset(serverOffsetMs);
    else clock.advanceTo(serverTimeMs);
    checkedAtMs.setState(Math.max(phoneTimeMs, serverTimeMs));
    void clock.save();
    if (!issue)
      throw new Failure(
        "staleReply",
        `A reply valid from ${reply.validity?.validFrom} does not replace the issue valid from ${cached?.validity?.validFrom}`,
      );
    // SLF sends no ETag, and a new object would redraw every level on screen.
    const value = { ...issue, etag: reply.etag };
    return cached && isDeepEqual(value, cached) ? cached : value;
  }

  return {
    ...createQuery({ row: openIssueRow(storage), logger, fetchValue }),
    checkedAtMs,
  };
}
