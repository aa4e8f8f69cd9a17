import { lonShrink, METRES_PER_DEGREE_LAT } from "@lavina/domain";
import { readFileSync } from "node:fs";
import { gunzipSync } from "node:zlib";
import { terrainAt } from "../../dev/institute/terrain/model";
import { recording, recordingPath } from "../support/recordings";

test("the generated terrain around Davos is about as steep as the real one", () => {
  const { file, west, south, east, north, width, height } = JSON.parse(
    recording("terrain/davos-srtm-1s.json"),
  );
  const bytes = gunzipSync(readFileSync(recordingPath(`terrain/${file}`)));
  const heightM = (column, row) =>
    bytes.readInt16LE(2 * (row * width + column));
  const [stepLon, stepLat] = [(east - west) / width, (north - south) / height];

  const [real, generated] = [[], []];
  for (let row = 1; row < height - 1; row += 45)
    for (let column = 1; column < width - 1; column += 45) {
      const point = {
        lat: north - row * stepLat,
        lon: west + column * stepLon,
      };
      const rise =
        Math.hypot(
          (heightM(column + 1, row) - heightM(column - 1, row)) /
            (stepLon * lonShrink(point.lat)),
          (heightM(column, row + 1) - heightM(column, row - 1)) / stepLat,
        ) /
        (2 * METRES_PER_DEGREE_LAT);
      real.push((Math.atan(rise) * 180) / Math.PI);
      generated.push(terrainAt(point).slopeDeg);
    }

  for (const fromDeg of [30, 35, 40]) {
    const share = (slopesDeg) =>
      slopesDeg.filter((slopeDeg) => slopeDeg >= fromDeg).length /
      slopesDeg.length;
    expect(share(generated)).toBeCloseTo(share(real), 1);
  }
});
