import {
  areaById,
  bytesOnPhone,
  describeArea,
  type Area,
  type BBox,
  type OfflineArea,
} from "@lavina/domain";
import { useMemo } from "react";
import { useStore } from "zustand";
import { useWallet } from "../../shop";
import { useOfflineStore } from "../store";

export function useOfflineArea(area: Area): OfflineArea {
  const wallet = useWallet((state) => state);
  return useMemo(() => describeArea(wallet, area), [wallet, area]);
}

/** From 0 to 1, in whole percent and rounded down, so that only a finished area shows 100 %. */
export function useProgress({ id, tileCount, doneCount }: OfflineArea): number {
  return useStore(useOfflineStore().live, (live) => {
    const count =
      live?.areaId === id ? tileCount - live.missingCount : doneCount;
    return Math.floor((100 * count) / tileCount) / 100;
  });
}

export function useAreaBBox(areaId: string | undefined): BBox | null {
  return useWallet((wallet) => areaById(wallet, areaId ?? "")?.bbox ?? null);
}

export function useOfflineUsage(): { areaCount: number; bytes: number } {
  const wallet = useWallet((state) => state);
  return useMemo(
    () => ({ areaCount: wallet.areas.length, bytes: bytesOnPhone(wallet) }),
    [wallet],
  );
}
