import type { ReactNode } from "react";
import { useStore } from "zustand";
import { useLocale } from "../../providers";
import { useMapStore } from "../store";
import { MapNote } from "../surface/MapNote";
import { FIRST_VIEW } from "../view";

/** A map view rounds the camera that it is given. */
const UNMOVED_WITHIN_DEG = 0.001;

type PressTipProps = { isPickingWeather: boolean };

/** Teaches the long-press, until the map is moved for the first time. */
export function PressTip({ isPickingWeather }: PressTipProps): ReactNode {
  const { t } = useLocale();
  const { view, server } = useMapStore();
  const isFirstView = useStore(
    view,
    ({ camera }) =>
      Math.hypot(
        camera.lat - FIRST_VIEW.camera.lat,
        camera.lon - FIRST_VIEW.camera.lon,
      ) < UNMOVED_WITHIN_DEG,
  );
  const isOnline = useStore(server, ({ status }) => status === "online");
  if (isPickingWeather)
    return (
      <MapNote icon="partly-sunny-outline" text={t("map.point.weatherTip")} />
    );
  if (!isFirstView || !isOnline) return null;
  return <MapNote icon="hand-left-outline" text={t("map.point.tip")} />;
}
