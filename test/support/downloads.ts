import { tileXToLon, tileYToLat, viewPointOf } from "@lavina/domain";
import type { Page } from "@playwright/test";
import type { App } from "./browser";
import { mapOn } from "./map";
import { bboxOfBlock } from "./tileFiles";

/** A tile of zoom 16, south of Davos. */
const [X, Y] = [34553, 23105];

export const AREA_OF_300_TILES = bboxOfBlock(16, X, Y, 15, 14);
export const SMALL_AREA = bboxOfBlock(16, X + 5, Y + 5, 4, 4);

const CAMERA = {
  lon: tileXToLon(X + 7.5, 16),
  lat: tileYToLat(Y + 7, 16),
  zoom: 12,
};

/** Drives Download, Offline Areas and the Shop. */
export function downloadsOn(app: App, page: Page) {
  const downloads = {
    stat: (label: string) =>
      page.getByRole("group", { name: new RegExp(`^${label}: `) }),
    area: (name: string) => page.getByRole("group", { name, exact: true }),
    wallet: () =>
      page.evaluate(() => JSON.parse(localStorage["lavina/wallet"]).data),
    confirm: () => app.button(/^Download for /).click(),

    async launch(switches = {}) {
      await mapOn(page).startAt(CAMERA);
      await app.launch({ repeatsOneTile: true, ...switches });
      await app.openTab("Map");
    },

    async draw([west, south, east, north]) {
      await app.button("Download area").click();
      await page.getByRole("radio", { name: "16" }).click();
      const box = await page.getByTestId("draw-layer").boundingBox();
      const from = viewPointOf(CAMERA, box, { lon: west, lat: north });
      const to = viewPointOf(CAMERA, box, { lon: east, lat: south });
      // The first stroke takes the suggested rectangle's handles out of the way.
      for (const [start, end] of [
        [
          { x: 10, y: 10 },
          { x: 50, y: 50 },
        ],
        [from, to],
      ]) {
        await page.mouse.move(box.x + start.x, box.y + start.y);
        await page.mouse.down();
        await page.mouse.move(box.x + end.x, box.y + end.y, { steps: 5 });
        await page.mouse.up();
      }
    },

    /** From a drawn area and a balance of 0. */
    async buyAndConfirm() {
      await downloads.confirm();
      await app.button("Buy for CHF 5.00").click();
      await app.button("Back to the download").click();
      await downloads.confirm();
    },

    async openAreas() {
      await app.openTab("Map");
      await app.button("Layers").click();
      await app.button(/^Offline areas/).click();
    },
  };
  return downloads;
}
