import type { LatLon } from "@lavina/domain";
import type * as L from "leaflet";

const LONG_PRESS_MS = 500;

type Press = {
  point: LatLon;
  dueMs: number;
  timer: ReturnType<typeof setTimeout>;
};

/** Leaflet knows a long press only from a finger, and a mouse should do as well. */
export function onLongPress(
  map: L.Map,
  listener: (point: LatLon) => void,
): void {
  let press: Press | null = null;
  const element = map.getContainer();

  function cancelPress(): void {
    clearTimeout(press?.timer);
    press = null;
  }

  function completePress(): void {
    if (press) listener(press.point);
    cancelPress();
  }

  element.addEventListener("pointerdown", (event) => {
    cancelPress();
    if (!event.isPrimary) return;
    const { lat, lng } = map.mouseEventToLatLng(event).wrap();
    press = {
      point: { lat, lon: lng },
      dueMs: event.timeStamp + LONG_PRESS_MS,
      timer: setTimeout(completePress, LONG_PRESS_MS),
    };
  });
  // On a busy page the release can be handled before an overdue timer.
  element.addEventListener("pointerup", ({ timeStamp }) =>
    press && timeStamp >= press.dueMs ? completePress() : cancelPress(),
  );
  element.addEventListener("contextmenu", (event) => event.preventDefault());
  map.on("movestart unload", cancelPress);
}
