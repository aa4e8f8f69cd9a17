import {
  TILE_LAYERS,
  TOPO_COUNTRIES,
  type Language,
  type TileCatalogue,
  type TileLayer,
  type TopoCountry,
} from "@lavina/domain";
import { COVERAGE, TILE_PX } from "./plane";
import { countries } from "./topoCoverage";

const LAYERS: Record<
  TileLayer,
  { sinceVersion: number; minZoom: number; typicalBytes: number }
> = {
  base: { sinceVersion: 1, minZoom: 0, typicalBytes: 38_000 },
  topo: { sinceVersion: 1, minZoom: 0, typicalBytes: 55_000 },
  slope: { sinceVersion: 1, minZoom: 10, typicalBytes: 6000 },
  skiRoutes: { sinceVersion: 2, minZoom: 10, typicalBytes: 2000 },
  snowshoeRoutes: { sinceVersion: 2, minZoom: 10, typicalBytes: 2000 },
};
const MAX_ZOOM = 16;

const TOPO_MAPS: Record<
  TopoCountry,
  { scale: number; names: Record<Language, string> }
> = {
  CH: {
    scale: 25_000,
    names: {
      en: "Swiss topo",
      de: "Topo Schweiz",
      fr: "Topo Suisse",
      it: "Topo Svizzera",
    },
  },
  FR: {
    scale: 25_000,
    names: {
      en: "French topo",
      de: "Topo Frankreich",
      fr: "Topo France",
      it: "Topo Francia",
    },
  },
  AT: {
    scale: 50_000,
    names: {
      en: "Austrian topo",
      de: "Topo Österreich",
      fr: "Topo Autriche",
      it: "Topo Austria",
    },
  },
};

const CREDITS: Record<Language, string> = {
  en: "Generated terrain · © BFS, GEOSTAT",
  de: "Generiertes Gelände · © BFS, GEOSTAT",
  fr: "Relief généré · © BFS, GEOSTAT",
  it: "Terreno generato · © BFS, GEOSTAT",
};

export function layersOf(layerVersion: number): TileCatalogue["layers"] {
  return TILE_LAYERS.flatMap((id) => {
    const { sinceVersion, ...layer } = LAYERS[id];
    return sinceVersion <= layerVersion
      ? { id, ...layer, maxZoom: MAX_ZOOM }
      : [];
  });
}

export function tileCatalogue(
  layerVersion: number,
  lang: Language,
): TileCatalogue {
  return {
    layerVersion,
    tileSizePx: TILE_PX,
    credit: CREDITS[lang],
    layers: layersOf(layerVersion),
    topoMaps: TOPO_COUNTRIES.map((country) => ({
      country,
      name: TOPO_MAPS[country].names[lang],
      scale: TOPO_MAPS[country].scale,
      polygon: countries().outlines[country],
    })),
    slopeCoverage: COVERAGE,
  };
}
