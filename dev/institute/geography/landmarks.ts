import type { LatLon } from "@lavina/domain";
import heightRows from "./heights.json";
import townRows from "./towns.json";
import valleyRows from "./valleys.json";

type Row = [
  lat: number,
  lon: number,
  elevationM: number,
  name?: string,
  minZoom?: number,
];

/** One with a name is labelled on the map from `minZoom` on. */
export type Landmark = LatLon & {
  elevationM: number;
  name: string;
  minZoom: number;
};

function landmarkOf(row: (string | number)[]): Landmark {
  const [lat, lon, elevationM, name = "", minZoom = Infinity] = row as Row;
  return { lat, lon, elevationM, name, minZoom };
}

/** The main valleys, each from its head downstream. */
export const valleys = valleyRows.map(({ floorWidthM, course }) => ({
  floorWidthM,
  course: course.map(landmarkOf),
}));

/** How high the land gets around each point: peaks, and unnamed hills and plains. */
export const heights = heightRows.map(landmarkOf);

export const peaks = heights.filter(({ name }) => name);

export const towns = [
  ...townRows.map(landmarkOf),
  ...valleys.flatMap(({ course }) => course),
].filter(({ name }) => name);
