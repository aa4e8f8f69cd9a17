import type { Page } from "@playwright/test";

/** Stars regions before the first launch. */
export function seedPins(page: Page, pins: { id: string; name: string }[]) {
  return page.addInitScript(
    (row) => void (localStorage["lavina/pinnedRegions"] ??= row),
    JSON.stringify({ format: 1, data: pins }),
  );
}
