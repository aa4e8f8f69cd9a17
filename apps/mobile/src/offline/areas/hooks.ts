import {
  areaById,
  bytesOnPhone,
  describeArea,
  type Area,
  type BBox,
  type OfflineArea,
} from "@lavina/domain";
import { useEffect, useMemo, useState } from "react";
import { useStore } from "zustand";
import { useShallow } from "zustand/react/shallow";
import { useWallet } from "../../shop";
import { useOfflineStore } from "../store";

const DOUBLE_TAP_MS = 600;

export function useOfflineArea(area: Area): OfflineArea {
  return useWallet(useShallow((wallet) => describeArea(wallet, area)));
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

/** True for a moment after Cancel and Resume swap places, when a tap was meant for the other. */
export function useHasJustSwapped(isUnderWay: boolean): boolean {
  const [settled, setSettled] = useState(isUnderWay);
  useEffect(() => {
    const timer = setTimeout(() => setSettled(isUnderWay), DOUBLE_TAP_MS);
    return () => clearTimeout(timer);
  }, [isUnderWay]);
  return settled !== isUnderWay;
}
