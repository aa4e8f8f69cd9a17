import {
  areaById,
  bytesOnPhone,
  describeArea,
  listMissingLayers,
  type Area,
  type BBox,
  type OfflineArea,
  type TileLayer,
} from "@lavina/domain";
import { useMemo } from "react";
import { useStore } from "zustand";
import { useShallow } from "zustand/react/shallow";
import { useLocale } from "../../providers";
import { useWallet } from "../../shop";
import { useOfflineStore } from "../store";

export function useOfflineArea(area: Area): OfflineArea {
  return useWallet(useShallow((wallet) => describeArea(wallet, area)));
}

/** From 0 to 1, in whole percent and rounded down, so that only a finished area shows 100 %. */
export function useProgress({
  id,
  status,
  tileCount,
  doneCount,
}: OfflineArea): number {
  return useStore(useOfflineStore().live, (live) => {
    const count =
      status === "downloading" && live?.areaId === id
        ? tileCount - live.missingCount
        : doneCount;
    return Math.floor((100 * count) / tileCount) / 100;
  });
}

export function useMissingLayers(area: Area): TileLayer[] {
  return useWallet(useShallow((wallet) => listMissingLayers(wallet, area)));
}

export function useIsWaitingForSignal({ id }: Area): boolean {
  return useStore(useOfflineStore().waitingIds, (ids) => ids.includes(id));
}

export function useStatusText(area: OfflineArea): string {
  const { t, format } = useLocale();
  const values = { percent: format.percent(useProgress(area)) };
  if (useIsWaitingForSignal(area)) return t("offline.status.waiting", values);
  if (!area.isLost) return t(`offline.status.${area.status}`, values);
  return t(`offline.status.${area.doneCount > 0 ? "partlyLost" : "lost"}`);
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
