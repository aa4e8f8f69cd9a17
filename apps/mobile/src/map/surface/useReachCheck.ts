import type { MapCamera, TileLayer } from "@lavina/domain";
import { useEffect } from "react";
import { useIsInView } from "../../hooks";
import { useMapStore } from "../store";

/** Keeps "online" meaning that the institute has just answered, for as long as the map is in view. */
export function useReachCheck(camera: MapCamera, layers: TileLayer[]): void {
  const { reach } = useMapStore();
  const isInView = useIsInView();
  useEffect(() => (isInView ? reach.watch() : undefined), [reach, isInView]);
  useEffect(
    () => (isInView ? reach.check() : undefined),
    [reach, isInView, camera, layers],
  );
}
