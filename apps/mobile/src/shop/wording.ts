import type { Locale } from "../providers";

/** "4,000 tiles" */
export function tilesText(count: number, { t, format }: Locale): string {
  return t("shop.tiles", { count, number: format.number(count) });
}
