import fc from "fast-check";
import { Geodesic } from "geographiclib-geodesic";
import { geodesicM, measureTrack, withoutFalseElevations } from "../src";

/** Points on a line due north. */
const line = (elevations, stepM = 10, lat = 46.8) =>
  elevations.map((eleM, index) => ({
    lat: lat + (index * stepM) / 111_167,
    lon: 9.8,
    eleM,
  }));
const measure = (...segments) => measureTrack({ segments });
const climb = (fromM, count) =>
  Array.from({ length: count }, (_, index) => fromM + index);
const cleaned = (elevations, stepM) =>
  withoutFalseElevations(line(elevations, stepM)).map(({ eleM }) => eleM);

describe("distance", () => {
  it("agrees with GeographicLib to a millimetre, for short steps and long ones", () => {
    const upTo = (limit) =>
      fc.integer({ min: -1e6, max: 1e6 }).map((n) => (n / 1e6) * limit);
    const scale = fc.constantFrom(1e-5, 0.001, 0.02, 0.05, 1, 180);
    fc.assert(
      fc.property(
        upTo(90),
        upTo(180),
        upTo(1),
        upTo(1),
        scale,
        (lat, lon, north, east, degrees) => {
          const to = {
            lat: Math.max(-90, Math.min(90, lat + north * degrees)),
            lon: ((lon + east * degrees + 540) % 360) - 180,
          };
          const { s12 } = Geodesic.WGS84.Inverse(lat, lon, to.lat, to.lon);
          return Math.abs(geodesicM({ lat, lon }, to) - s12) < 0.001;
        },
      ),
      { seed: 7, numRuns: 5000 },
    );
  });

  it("adds nothing for the gap between segments", () => {
    expect(
      measure(line([1000, 1010], 100), line([2500, 2480], 100, 46.9)),
    ).toEqual({
      distanceM: expect.closeTo(200, 1),
      ascentM: 10,
      descentM: 20,
      maxEleM: 2500,
    });
  });
});

describe("ascent and descent", () => {
  it.each([
    ["add up a slow climb", climb(2000, 101), 100, 0],
    ["ignore wobbles of up to 3 m", [2000, 2003, 2000, 1997, 2000], 0, 0],
    [
      "count from the last counted elevation",
      [2000, 2002, 2004, 2006, 2000],
      4,
      4,
    ],
    ["step over missing elevations", [null, 2000, null, 2010, null], 10, 0],
    ["step over impossible elevations", [2300, 47, 2310, 0, 2305], 10, 5],
  ])("%s", (_, elevations, ascentM, descentM) => {
    expect(measure(line(elevations))).toMatchObject({ ascentM, descentM });
  });

  it.each([null, 0, -32768])(
    "are unknown when every elevation is %j",
    (eleM) => {
      expect(measure(line([eleM, eleM, eleM]))).toEqual({
        distanceM: expect.closeTo(20, 1),
        ascentM: null,
        descentM: null,
        maxEleM: null,
      });
    },
  );

  it("differ by the height between start and end, within the threshold", () => {
    const elevations = fc.array(fc.integer({ min: 2000, max: 2030 }), {
      minLength: 2,
    });
    fc.assert(
      fc.property(elevations, (elevations) => {
        const { ascentM, descentM, maxEleM } = measure(line(elevations));
        const gainM = elevations.at(-1) - elevations[0];
        expect(Math.abs(ascentM - descentM - gainM)).toBeLessThanOrEqual(3);
        expect(maxEleM).toBe(Math.max(...elevations));
      }),
      { seed: 7 },
    );
  });
});

describe("impossible elevations", () => {
  it.each([
    ["at the start", [47, 2300, 2301], [null, 2300, 2301]],
    ["at the end", [2300, 2301, 47], [2300, 2301, null]],
    ["above the track", [2300, 4800, 2301], [2300, null, 2301]],
    [
      "in a row",
      [2300, 2301, 47, 48, 900, 2302, 2303],
      [2300, 2301, null, null, null, 2302, 2303],
    ],
    ["beside a missing one", [2300, null, 47, 2301], [2300, null, null, 2301]],
    [
      "before the first fix",
      [0, 0, 0, 0, 2300],
      [null, null, null, null, 2300],
    ],
    ["off the Earth", [99999, 2300, -9999], [null, 2300, null]],
  ])("are dropped %s", (_, elevations, expected) => {
    expect(cleaned(elevations)).toEqual(expected);
  });

  it("are dropped between points far apart", () => {
    expect(cleaned([2300, 47, 2400], 1000)).toEqual([2300, null, 2400]);
    expect(cleaned([900, 0, 1000], 5000)).toEqual([900, null, 1000]);
  });

  it("are dropped however long the altimeter is stuck", () => {
    const elevations = [...climb(2300, 101), ...Array(80).fill(47), 2404];
    expect(measure(line(elevations))).toMatchObject({
      ascentM: 104,
      descentM: 0,
    });
  });

  it("do not count as the highest point", () => {
    expect(measure(line([2300, 4800, 2301])).maxEleM).toBe(2301);
  });

  it.each([
    ["a summit on a route of three points", [1500, 3000, 1500], 2500],
    ["a cliff", [2500, 2500, 2300, 2300], 10],
    ["a start at the sea", [0, -1, 0, 5, 20], 50],
    [
      "an altimeter that was set anew",
      [...climb(1500, 40), ...climb(2100, 90)],
      10,
    ],
    ["two points that disagree", [1000, 2000], 10],
  ])("do not include %s", (_, elevations, stepM) => {
    expect(cleaned(elevations, stepM)).toEqual(elevations);
  });

  it("leave every point in its place, and the given segment unchanged", () => {
    const segment = line([2300, 47, 2301]);
    expect(withoutFalseElevations(segment)).toEqual(line([2300, null, 2301]));
    expect(segment[1].eleM).toBe(47);
  });
});
