import type { Page } from "@playwright/test";
import { FIRST_VIEW } from "../../apps/mobile/src/map/view";

/** Drives the map in view. */
export function mapOn(page: Page) {
  const surface = page.getByTestId("terrain-map").filter({ visible: true });
  const drawn = (selector: string) =>
    surface.locator(`img.leaflet-tile-loaded${selector}`);

  return {
    surface,
    /** Those that hold `layer`, alone or with others. */
    serverTiles: (layer: string) => drawn(`[src^="http"][src*="${layer}"]`),
    fileTiles: (layer: string) => drawn(`[data-file*="/${layer}/"]`),
    regionOutlines: surface.locator(".map-region"),
    lines: surface.locator(".map-line"),

    /** Call before launch: the Map tab opens as if it had been left there. */
    startAt: (camera, choices = {}) =>
      page.addInitScript(
        (data) =>
          (localStorage["lavina/mapView"] ??= JSON.stringify({
            format: 1,
            data,
          })),
        {
          camera: { ...FIRST_VIEW.camera, ...camera },
          choices: { ...FIRST_VIEW.choices, ...choices },
        },
      ),

    longPress: (x: number, y: number) =>
      surface.locator(".map-view").click({ position: { x, y }, delay: 700 }),

    /** A turn of the mouse wheel: three to four levels. */
    async zoom(direction: "in" | "out") {
      await surface.locator(".map-view").hover();
      await page.mouse.wheel(0, direction === "in" ? -600 : 600);
    },
  };
}
