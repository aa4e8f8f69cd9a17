import type { Period, SnowSpan } from "@lavina/domain";
import * as v from "valibot";
import { createStore, type StoreApi } from "zustand";
import {
  createPersistedStore,
  defineRow,
  isInForeground,
  onAppStateChange,
  stopAll,
  type PersistedStore,
  type Stop,
  type StoreContext,
} from "../lib";
import { requiredContext } from "../providers";
import type { BulletinStore } from "./store";

export type MapView = "danger" | "outlook" | "newSnow";
export type MapSelection = {
  view: MapView;
  period: Period;
  snowSpan: SnowSpan;
};

const DEFAULT_SELECTION: MapSelection = {
  view: "danger",
  period: "allDay",
  snowSpan: "past",
};

const HINT_ROW = defineRow<boolean>()({
  name: "isMapHintDismissed",
  version: 1,
  schema: v.boolean(),
});

/** The state that the Bulletin tab and the full-screen map share. */
export type OverviewStore = {
  selection: StoreApi<MapSelection>;
  isHintDismissed: PersistedStore<boolean>;
  /** Resets the selection whenever the app leaves the foreground or a new issue arrives. */
  start(): Stop;
};

export function createOverviewStore(
  { storage }: StoreContext,
  { bulletin }: { bulletin: BulletinStore },
): OverviewStore {
  const selection = createStore(() => DEFAULT_SELECTION);
  const resetSelection = (): void =>
    selection.setState(DEFAULT_SELECTION, true);
  return {
    selection,
    isHintDismissed: createPersistedStore(storage.openRow(HINT_ROW), false),
    start: () =>
      stopAll(
        // On leaving, not on returning, so that no frame shows the morning's "Early" at noon.
        onAppStateChange(() => {
          if (!isInForeground()) resetSelection();
        }),
        bulletin.issue.subscribe(({ cached }, previous) => {
          const issuedAt = cached?.value.validity?.issuedAt;
          if (issuedAt !== previous.cached?.value.validity?.issuedAt)
            resetSelection();
        }),
      ),
  };
}

export const [OverviewProvider, useOverviewStore] =
  requiredContext<OverviewStore>("Overview");
