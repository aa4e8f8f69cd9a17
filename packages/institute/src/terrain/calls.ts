import {
  TOPO_COUNTRIES,
  type Language,
  type LatLon,
  type TerrainReading,
  type TileCatalogue,
  type TileLayer,
  type TopoCountry,
} from "@lavina/domain";
import * as v from "valibot";
import type { CallOptions, Http, Tagged } from "../http";
import { WireTileCatalogue } from "./catalogue";

/** About a metre. */
const COORDINATE_DECIMALS = 5;

function between(min: number, max: number): v.GenericSchema<unknown, number> {
  return v.pipe(v.number(), v.minValue(min), v.maxValue(max));
}

const WireReading = v.pipe(
  v.object({
    elevationM: v.nullable(between(-500, 9000)),
    slopeDeg: v.nullable(between(0, 90)),
  }),
  v.transform(({ elevationM, slopeDeg }) =>
    elevationM === null || slopeDeg === null ? null : { elevationM, slopeDeg },
  ),
);

export type TerrainCalls = {
  getTileCatalogue(
    lang: Language,
    options?: CallOptions & { cached?: Tagged<TileCatalogue> | null },
  ): Promise<Tagged<TileCatalogue>>;
  /**
   * The address of one image that holds all of `layers`, given bottom first. It has `{z}`, `{x}`
   * and `{y}`. Only the topo layer depends on `countries`.
   */
  getTileUrlTemplate(
    layers: readonly TileLayer[],
    countries: readonly TopoCountry[],
  ): string;
  /** Null outside the elevation model. */
  getTerrainAt(
    point: LatLon,
    options?: CallOptions,
  ): Promise<TerrainReading | null>;
};

export function terrainCalls(http: Http): TerrainCalls {
  return {
    getTileCatalogue: (lang, options) =>
      http.getIfChanged(
        {
          path: `/api/app/v1/tiles/catalogue?lang=${lang}`,
          schema: WireTileCatalogue,
          maxBytes: 1_000_000,
        },
        (catalogue, etag): Tagged<TileCatalogue> => ({ ...catalogue, etag }),
        options,
      ),

    getTileUrlTemplate(layers, countries) {
      const inOrder = TOPO_COUNTRIES.filter((code) => countries.includes(code));
      // The path names the top layer, so a server that ignores `under` cannot omit slope.
      const path = `/api/app/v1/tiles/${layers.at(-1)}/{z}/{x}/{y}.png`;
      const query = [
        layers.length > 1 && `under=${layers.slice(0, -1).join(",")}`,
        layers.includes("topo") && `countries=${inOrder.join(",")}`,
      ]
        .filter(Boolean)
        .join("&");
      return http.getUrl(query ? `${path}?${query}` : path);
    },

    getTerrainAt: ({ lat, lon }, options) =>
      http.get(
        {
          path: "/api/app/v1/elevation?lat={lat}&lon={lon}",
          params: {
            lat: lat.toFixed(COORDINATE_DECIMALS),
            lon: lon.toFixed(COORDINATE_DECIMALS),
          },
          schema: WireReading,
          maxBytes: 50_000,
        },
        options,
      ),
  };
}
