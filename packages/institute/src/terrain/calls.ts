import {
  latToTileY,
  lonToTileX,
  TOPO_COUNTRIES,
  type Language,
  type LatLon,
  type MapCamera,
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
  /** Holds `{z}`, `{x}` and `{y}`. Only the topo layer depends on the countries. */
  tileUrlTemplate(layer: TileLayer, countries: readonly TopoCountry[]): string;
  /** Resolves if the slope tile under this camera is being served, without fetching it. */
  checkSlopeTile(camera: MapCamera, options?: CallOptions): Promise<void>;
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

    tileUrlTemplate(layer, countries) {
      const inOrder = TOPO_COUNTRIES.filter((code) => countries.includes(code));
      const query = layer === "topo" ? `?countries=${inOrder.join(",")}` : "";
      return http.getUrl(`/api/app/v1/tiles/${layer}/{z}/{x}/{y}.png${query}`);
    },

    checkSlopeTile({ lat, lon, zoom }, options) {
      const z = Math.floor(zoom);
      const x = Math.floor(lonToTileX(lon, z));
      const y = Math.floor(latToTileY(lat, z));
      return http.checkImage(
        {
          path: "/api/app/v1/tiles/slope/{z}/{x}/{y}.png",
          params: { z, x, y },
          maxBytes: 50_000,
        },
        options,
      );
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
