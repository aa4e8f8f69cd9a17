import { languageOf, TOPO_COUNTRIES } from "@lavina/domain";
import { Hono } from "hono";
import { etag } from "hono/etag";
import type { InstituteState } from "../state";
import { layersOf, tileCatalogue } from "./catalogue";
import { terrainAt } from "./model";
import { boxOfTile, type Tile } from "./plane";
import { hasTopo } from "./topoCoverage";
import { orderGrid, orderTile } from "./workshop";

const GRID_ZOOMS = { minZoom: 10, maxZoom: 14 };
const REPEATED_TILE: Tile = { z: 14, x: 8640, y: 5778 };

/** Null if there is no such tile at these zooms. */
function tileOf(
  path: Record<keyof Tile, string>,
  { minZoom, maxZoom }: typeof GRID_ZOOMS,
): Tile | null {
  const [z, x, y] = [parseInt(path.z), parseInt(path.x), parseInt(path.y)];
  return z >= minZoom && z <= maxZoom && x < 2 ** z && y < 2 ** z
    ? { z, x, y }
    : null;
}

function degreesOf(text: string | undefined, limit: number): number | null {
  return text?.trim() && Math.abs(Number(text)) <= limit ? Number(text) : null;
}

export function terrainRoutes({ switches }: InstituteState): Hono {
  const getSourceTile = (tile: Tile): Tile =>
    switches.repeatsOneTile ? REPEATED_TILE : tile;

  return new Hono()
    .get(
      "/app/v1/tiles/catalogue",
      etag({ retainedHeaders: ["etag", "access-control-allow-origin"] }),
      (c) =>
        c.json(
          tileCatalogue(
            switches.layerVersion,
            languageOf(c.req.query("lang")) ?? "en",
          ),
        ),
    )
    .get("/app/v1/tiles/:layer/:z{\\d+}/:x{\\d+}/:y{\\d+\\.png}", async (c) => {
      const ids = [
        ...(c.req.query("under")?.split(",") ?? []),
        c.req.param("layer"),
      ];
      const layers = layersOf(switches.layerVersion).filter(
        (layer) => ids.includes(layer.id) && tileOf(c.req.param(), layer),
      );
      const tile = layers[0] && tileOf(c.req.param(), layers[0]);
      if (!tile || layers.length < ids.length) return c.notFound();
      const asked: readonly string[] =
        c.req.query("countries")?.split(",") ?? TOPO_COUNTRIES;
      const countries = TOPO_COUNTRIES.filter(
        (country) => ids.includes("topo") && asked.includes(country),
      );
      const drawn = layers
        .map(({ id }) => id)
        .filter((id) => id !== "topo" || hasTopo(boxOfTile(tile), countries));
      if (drawn.length === 0) return c.notFound();
      const order = { layers: drawn, tile: getSourceTile(tile), countries };
      return c.body(await orderTile(order), 200, {
        "Content-Type": "image/png",
      });
    })
    .get("/app/v1/elevation", (c) => {
      const lat = degreesOf(c.req.query("lat"), 90);
      const lon = degreesOf(c.req.query("lon"), 180);
      if (lat === null || lon === null)
        return c.text("lat and lon must be decimal degrees", 400);
      const terrain = terrainAt({ lat, lon });
      return c.json({
        elevationM: terrain && Math.round(terrain.elevationM),
        // Rounded down, so that it stays in its class.
        slopeDeg: terrain && Math.floor(terrain.slopeDeg * 10) / 10,
      });
    })
    .get(
      "/app/v1/elevation/grid/:z{\\d+}/:x{\\d+}/:y{\\d+\\.bin}",
      async (c) => {
        const tile = tileOf(c.req.param(), GRID_ZOOMS);
        if (!tile) return c.notFound();
        return c.body(await orderGrid(getSourceTile(tile)), 200, {
          "Content-Type": "application/octet-stream",
        });
      },
    );
}
