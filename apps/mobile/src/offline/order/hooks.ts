import {
  areaOfPlan,
  isUnderWay,
  needsAttention,
  quoteFor,
  type AreaPlan,
  type Quote,
  type TileCatalogue,
} from "@lavina/domain";
import { useEffect, useMemo, useRef, useState } from "react";
import { useStore } from "zustand";
import { useIsInView } from "../../hooks";
import { useMapStore } from "../../map";
import { useWallet, type Shortfall } from "../../shop";
import { useOfflineStore, type DownloadRefusal } from "../store";

/** A shortfall opens the Shop, and a superseded order is the result of the user's own later action. */
export type ShownRefusal = Exclude<
  DownloadRefusal,
  { reason: "shortfall" | "superseded" }
>;

export function useCatalogue(): TileCatalogue | null {
  return useStore(
    useMapStore().catalogue,
    (state) => state.cached?.value ?? null,
  );
}

export function useQuote(plan: AreaPlan): Quote {
  const wallet = useWallet((state) => state);
  const catalogue = useCatalogue();
  return useMemo(
    () => quoteFor(wallet, plan, catalogue),
    [wallet, plan, catalogue],
  );
}

export type DownloadStatus =
  "downloaded" | "downloading" | "failed" | "missing";

/** "downloaded" also holds for an older version of the map, and while that is being renewed. */
export function useDownloadStatus(plan: AreaPlan): DownloadStatus {
  return useWallet((wallet) => {
    if (quoteFor(wallet, plan, null).isDownloaded) return "downloaded";
    const area = areaOfPlan(wallet, plan);
    if (area && isUnderWay(area)) return "downloading";
    return area && needsAttention(wallet, area) ? "failed" : "missing";
  });
}

export type OrderOptions = {
  plan: AreaPlan;
  name: string;
  onShortfall: (shortfall: Shortfall) => void;
  onStarted?: () => void;
};

export type Order = {
  place: () => void;
  isBusy: boolean;
  refusal: ShownRefusal | null;
  dismiss: () => void;
};

/** The one way from a button to a download: for a rectangle, a corridor, Resume and re-download. */
export function useOrder({
  plan,
  name,
  onShortfall,
  onStarted,
}: OrderOptions): Order {
  const store = useOfflineStore();
  const [isBusy, setBusy] = useState(false);
  const [refused, setRefused] = useState<ShownRefusal | null>(null);

  // The answer can take seconds, and must not navigate for a user who has moved on.
  const isInView = useIsInView();
  const isWatched = useRef(isInView);
  useEffect(() => {
    isWatched.current = isInView;
    return () => void (isWatched.current = false);
  }, [isInView]);

  const answeredAtMs = useStore(
    useMapStore().catalogue,
    ({ cached }) => cached?.fetchedAtMs,
  );
  useEffect(
    () => setRefused((last) => (last?.reason === "noConnection" ? null : last)),
    [answeredAtMs],
  );

  async function place(): Promise<void> {
    setBusy(true);
    setRefused(null);
    const refusal = await store
      .download(plan, name)
      .finally(() => setBusy(false));
    if (refusal?.reason === "superseded") return;
    if (refusal && refusal.reason !== "shortfall") setRefused(refusal);
    else if (!isWatched.current) return;
    else if (refusal)
      onShortfall({ neededTiles: refusal.neededTiles, forName: name });
    else onStarted?.();
  }

  return {
    place: () => void place(),
    isBusy,
    refusal: refused,
    dismiss: () => setRefused(null),
  };
}
