import type { LatLon, Lv95 } from "@lavina/domain";

function formatDegrees(value: number, decimals: number, side: string): string {
  return `${Math.abs(value).toFixed(decimals)}°\u00A0${side}`;
}

function formatGridMetres(metres: number): string {
  return metres.toFixed(0).replace(/\B(?=(\d{3})+$)/g, "\u00A0");
}

/** The same in every language: "O" is east in German but west in French, and map apps expect a decimal point. */
export const coordinateFormatter = {
  /** "46.76500° N, 9.85000° E". Five decimals are about a metre. */
  coordinates: ({ lat, lon }: LatLon, decimals = 5): string =>
    [
      formatDegrees(lat, decimals, lat < 0 ? "S" : "N"),
      formatDegrees(lon, decimals, lon < 0 ? "W" : "E"),
    ].join(", "),
  /** "2 784 150 / 1 182 160". */
  swissGrid: ({ eastM, northM }: Lv95): string =>
    `${formatGridMetres(eastM)}\u00A0/ ${formatGridMetres(northM)}`,
};
