import type { LatLon } from "@lavina/domain";
import type * as L from "leaflet";

const LONG_PRESS_MS = 500;

/** Leaflet knows a long press only from a finger, and a mouse should do as well. */
export function onLongPress(
  map: L.Map,
  listener: (point: LatLon) => void,
): void {
  let timer: ReturnType<typeof setTimeout> | undefined;
  const cancel = (): void => clearTimeout(timer);
  const element = map.getContainer();

  element.addEventListener("pointerdown", (event) => {
    cancel();
    if (!event.isPrimary) return;
    const { lat, lng } = map.mouseEventToLatLng(event).wrap();
    timer = setTimeout(() => listener({ lat, lon: lng }), LONG_PRESS_MS);
  });
  element.addEventListener("pointerup", cancel);
  element.addEventListener("contextmenu", (event) => event.preventDefault());
  map.on("movestart unload", cancel);
}
