import { lonShrink, METRES_PER_DEGREE_LAT } from "@lavina/domain";
import fc from "fast-check";
import { peaks, towns } from "../../geography/landmarks";
import { ascentsNear } from "../ascents";
import { eroded } from "../land/erosion";
import { hillsides } from "../land/hillsides";
import { padded } from "../land/patch";
import { terrainAt } from "../model";

const FIRST_VIEW = { lat: 46.765, lon: 9.85 };
const between = (min, max) =>
  fc
    .integer({ min: 0, max: 1e6 })
    .map((step) => min + ((max - min) * step) / 1e6);
const nearDavos = fc.noBias(
  fc.record({ lat: between(46.73, 46.8), lon: between(9.8, 9.9) }),
);
const median = (values) => values.sort((a, b) => a - b)[values.length >> 1];

function moved({ lat, lon }, bearingDeg, metres) {
  const bearing = (bearingDeg * Math.PI) / 180;
  const degrees = metres / METRES_PER_DEGREE_LAT;
  return {
    lat: lat + degrees * Math.cos(bearing),
    lon: lon + (degrees * Math.sin(bearing)) / lonShrink(lat),
  };
}

test("there is no terrain outside the Alps", () => {
  expect(terrainAt({ lat: 48.86, lon: 2.35 })).toBeNull();
  expect(terrainAt({ lat: NaN, lon: 9 })).toBeNull();
});

test("a step in the direction of the aspect drops by the slope", () => {
  fc.assert(
    fc.property(nearDavos, (point) => {
      const { slopeDeg, aspectDeg } = terrainAt(point);
      const dropM =
        terrainAt(moved(point, aspectDeg, -0.5)).elevationM -
        terrainAt(moved(point, aspectDeg, 0.5)).elevationM;
      expect((Math.atan(dropM) * 180) / Math.PI).toBeCloseTo(slopeDeg, 0);
    }),
    { seed: 1 },
  );
});

test("a cell is the same whichever block it is made in, so blocks have no seams", () => {
  const erosion = { spacing: 11, depth: 0.8, retreat: 0.5, roughFrom: 0.1 };
  const made = (window) =>
    eroded(hillsides(padded(window, 1)), erosion).heightsM;
  fc.assert(
    fc.property(
      fc.noBias(between(136_000, 138_500)),
      fc.noBias(between(92_000, 93_300)),
      (x, y) => {
        const cell = {
          zoom: 10,
          column: Math.floor(x),
          row: Math.floor(y),
          size: 1,
        };
        const around = made(padded(cell, 20));
        expect(made(cell)[0]).toBeCloseTo(around[around.length >> 1], 1);
      },
    ),
    { seed: 1, numRuns: 60 },
  );
});

test.each([
  ["Davosersee", 46.819, 9.853, 1559],
  ["Léman", 46.45, 6.55, 372],
  ["the Adriatic", 44.8, 13, 0],
])("%s is flat", (_, lat, lon, elevationM) => {
  expect(terrainAt({ lat, lon })).toMatchObject({ elevationM, slopeDeg: 0 });
});

test("towns and peaks lie at about their real height", () => {
  const errorsM = (places) =>
    places
      .filter(
        ({ lat, lon }) => lat > 46.4 && lat < 47 && lon > 9.4 && lon < 10.2,
      )
      .map((place) => Math.abs(terrainAt(place).elevationM - place.elevationM));
  expect(median(errorsM(towns))).toBeLessThan(30);
  expect(median(errorsM(peaks))).toBeLessThan(150);
});

describe("routes", () => {
  const profiles = (kind) =>
    ascentsNear(FIRST_VIEW, kind).map((line) => line.map(terrainAt));
  const steepShare = (points) =>
    points.filter(({ slopeDeg }) => slopeDeg >= 30).length / points.length;

  test.each(["ski", "snowshoe"])("a %s route is in the first view", (kind) => {
    const [nearest] = ascentsNear(FIRST_VIEW, kind);
    expect(
      nearest.some(
        ({ lat, lon }) =>
          Math.abs(lat - FIRST_VIEW.lat) < 0.025 &&
          Math.abs(lon - FIRST_VIEW.lon) < 0.025,
      ),
    ).toBe(true);
  });

  test("ski routes climb from a valley", () => {
    for (const profile of profiles("ski"))
      expect(profile.at(-1).elevationM - profile[0].elevationM).toBeGreaterThan(
        350,
      );
  });

  test("ski routes avoid steep ground, and snowshoe routes more so", () => {
    const anywhere = steepShare(
      fc.sample(nearDavos, { seed: 1, numRuns: 500 }).map(terrainAt),
    );
    const onSkis = steepShare(profiles("ski").flat());
    expect(onSkis).toBeLessThan(anywhere);
    expect(steepShare(profiles("snowshoe").flat())).toBeLessThan(onSkis / 2);
  });
});
