import type { Tile } from "@lavina/domain";
import type { Http } from "../http";

export * from "./files";

export type GridCalls = { gridUrl(tile: Tile): string };

export function gridCalls(http: Http): GridCalls {
  return {
    gridUrl: ({ z, x, y }) =>
      http.getUrl(`/api/app/v1/elevation/grid/${z}/${x}/${y}.bin`),
  };
}
