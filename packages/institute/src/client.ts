import { articlesCalls, type ArticlesCalls } from "./articles";
import { bulletinCalls, type BulletinCalls } from "./bulletin";
import { gridCalls, type GridCalls } from "./grid";
import { purchasesCalls, type PurchasesCalls } from "./purchases";
import { terrainCalls, type TerrainCalls } from "./terrain";
import { toursCalls, type ToursCalls } from "./tours";
import { weatherCalls, type WeatherCalls } from "./weather";
import { createHttp, type HttpOptions } from "./http";

export type InstituteClient = ArticlesCalls &
  BulletinCalls &
  GridCalls &
  PurchasesCalls &
  TerrainCalls &
  ToursCalls &
  WeatherCalls;

export function createInstituteClient(options: HttpOptions): InstituteClient {
  const http = createHttp(options);
  return {
    ...articlesCalls(http),
    ...bulletinCalls(http),
    ...gridCalls(http),
    ...purchasesCalls(http),
    ...terrainCalls(http),
    ...toursCalls(http),
    ...weatherCalls(http),
  };
}
