import type { MultiPolygon } from "@lavina/domain";
import { readFileSync } from "node:fs";
import { merge } from "topojson-client";
import type * as Topo from "topojson-specification";

export type Area = Topo.Polygon | Topo.MultiPolygon;
export type Atlas<Name extends string> = Topo.Topology<
  Record<Name, Topo.GeometryCollection>
>;
export type Swiss = Atlas<"country" | "municipalities" | "lakes">;

export function readAtlas<Name extends string>(file: string): Atlas<Name> {
  return JSON.parse(readFileSync(file, "utf8")) as Atlas<Name>;
}

export const swiss: Swiss = readAtlas(
  require.resolve("swiss-maps/2026/ch-combined.json"),
);

export const areasOf = (name: keyof Swiss["objects"]): Area[] =>
  swiss.objects[name].geometries as Area[];

export const shapeOf = (topology: Topo.Topology, areas: Area[]): MultiPolygon =>
  merge(topology, areas) as MultiPolygon;
