import type { ReactNode } from "react";
import { useStore } from "zustand";
import { useLocale } from "../../providers";
import { useMapStore } from "../store";
import { FloatingCard } from "../surface/FloatingCard";
import { MapNote } from "../surface/MapNote";
import { FIRST_VIEW } from "../view";

/** A map view rounds the camera that it is given. */
const UNMOVED_WITHIN_DEG = 0.001;

/** Teaches the long-press, until the map is moved for the first time. */
export function PressTip(): ReactNode {
  const { t } = useLocale();
  const { view, reach } = useMapStore();
  const isFirstView = useStore(
    view,
    ({ camera }) =>
      Math.hypot(
        camera.lat - FIRST_VIEW.camera.lat,
        camera.lon - FIRST_VIEW.camera.lon,
      ) < UNMOVED_WITHIN_DEG,
  );
  const isOnline = useStore(reach, ({ status }) => status === "online");
  if (!isFirstView || !isOnline) return null;
  return (
    <FloatingCard className="px-3 py-2.5">
      <MapNote icon="hand-left-outline" text={t("map.point.tip")} />
    </FloatingCard>
  );
}
