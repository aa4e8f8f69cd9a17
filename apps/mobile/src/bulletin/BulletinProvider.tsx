import { type Freshness, type Issue, type Region } from "@lavina/domain";
import { useMemo, type ReactNode } from "react";
import { useStore } from "zustand";
import { useNow } from "../hooks";
import { requiredContext } from "../providers";
import type { PinnedRegion } from "./rows";
import type { BulletinStore, RegionIndex } from "./store";

/** The bulletin as it stands this minute. */
type Bulletin = RegionIndex & {
  issue: Issue | null;
  /** Null without a bulletin. */
  freshness: Freshness | null;
};

const [StoreProvider, useBulletinStore] =
  requiredContext<BulletinStore>("Bulletin store");
const [Provider, useBulletin] = requiredContext<Bulletin>("Bulletin");
export { useBulletin, useBulletinStore };

type BulletinProviderProps = { store: BulletinStore; children: ReactNode };

export function BulletinProvider({
  store,
  children,
}: BulletinProviderProps): ReactNode {
  const index = useStore(store.index);
  const issue = useStore(store.issue, (state) => state.cached?.value ?? null);
  const freshness = useStore(store.freshness);
  const bulletin = useMemo(
    () => ({ ...index, issue, freshness }),
    [index, issue, freshness],
  );
  return (
    <StoreProvider value={store}>
      <Provider value={bulletin}>{children}</Provider>
    </StoreProvider>
  );
}

/** As `useNow`, but by the clock that decides freshness, so that "today" agrees with it. */
export function useBulletinNow(): number {
  useNow();
  return useBulletinStore().clock.getNowMs();
}

/** A region keeps its pinned name even when today's data knows nothing of it. */
export function resolveRegion(
  id: string,
  regionById: RegionIndex["regionById"],
  pinned: PinnedRegion[],
): Region {
  const known = regionById.get(id);
  if (known?.name) return known;
  const name = pinned.find((pin) => pin.id === id)?.name ?? "";
  const hasShapes = [...regionById.values()].some(({ polygon }) => polygon);
  return {
    id,
    polygon: null,
    forecast: null,
    unratedReason: hasShapes ? "removed" : "noRating",
    ...known,
    name,
  };
}

export function useRegion(id: string): Region {
  return resolveRegion(
    id,
    useBulletin().regionById,
    useStore(useBulletinStore().pinned),
  );
}
