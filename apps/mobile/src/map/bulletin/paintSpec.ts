import {
  createSlopeClassifier,
  type ProblemType,
  type Region,
} from "@lavina/domain";
import { str as getCrc32 } from "crc-32";
import { getShapeBBox, type RatedRegion } from "./classifyGrid";

/** All that decides the images of the Bulletin layer, apart from the grids. */
export type PaintSpec = {
  /** Changes with the forecasts' zones and the regions' shapes, and not with texts or times. */
  forecastKey: string;
  problemType: ProblemType | undefined;
  regions: RatedRegion[];
};

/** With `problemType`, only problems of that type are painted. */
export function createPaintSpec(
  regions: Region[],
  problemType?: ProblemType,
): PaintSpec {
  const rated = regions.flatMap(({ polygon, forecast }) =>
    polygon && forecast ? [{ polygon, forecast }] : [],
  );
  const content = rated.map(({ polygon, forecast }) => [
    getShapeBBox(polygon),
    forecast.dangerLevel,
    forecast.problemDetails.map(({ type, rating, aspects, band }) => [
      type,
      rating?.level,
      aspects,
      band,
    ]),
  ]);
  return {
    forecastKey: (getCrc32(JSON.stringify(content)) >>> 0).toString(16),
    problemType,
    regions: rated.map(({ polygon, forecast }) => ({
      polygon,
      createClassifier: () =>
        createSlopeClassifier(
          forecast,
          problemType && (({ type }) => type === problemType),
        ),
    })),
  };
}
