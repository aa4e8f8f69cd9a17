import { climb, DAVOS } from "../../../test/support/tours";
import {
  createSampledTrack,
  findNextCrux,
  getProfilePoint,
  HOUR_MS,
  isOnWayBack,
  locateOnTrack,
  lonShrink,
  measureRemainingAscentM,
  METRES_PER_DEGREE_LAT,
  trackLengthM,
  turnAround,
} from "../src";

const sampleTrack = (points) =>
  createSampledTrack([points], null, trackLengthM([points]));
/** 2 km to the north, from 2000 m to 2600 m. */
const ASCENT = sampleTrack(climb());
const OUT_AND_BACK = sampleTrack([...climb(), ...climb().reverse()]);

const createFix = (northM, eastM = 0) => ({
  lat: DAVOS.lat + northM / METRES_PER_DEGREE_LAT,
  lon: DAVOS.lon + eastM / METRES_PER_DEGREE_LAT / lonShrink(DAVOS.lat),
  accuracyM: 10,
  atMs: 0,
});
const closeToM = (expectedM) => expect.closeTo(expectedM, -1.3);

/** The progress after a fix at each distance north of the start. */
function followFixes({ samples }, distancesM, initial = null) {
  return distancesM.reduce(
    (progress, northM) =>
      locateOnTrack(samples, createFix(northM), progress).progress,
    initial,
  );
}

describe("on an out-and-back track", () => {
  it.each([
    ["starts on the way out", [500], 500],
    ["stays on the way out while climbing", [500, 600, 1500], 1500],
    ["passes the summit", [1800, 2000, 1900], 2100],
    ["finds the way back without a fix at the summit", [1500, 900], 3100],
    ["finds the way back after a restart", [900, 850], 3150],
    ["ignores GPS noise on the way out", [500, 600, 575, 610, 580], 580],
    ["ignores GPS noise on the way back", [2000, 900, 925], 3075],
    ["returns to the way out after a short retreat", [900, 800, 900], 900],
    ["ends at the end", [2000, 300, 0], 4000],
  ])("%s", (_, distancesM, expectedM) => {
    expect(followFixes(OUT_AND_BACK, distancesM)).toMatchObject({
      atM: closeToM(expectedM),
      isReversed: false,
    });
  });

  it("keeps the user's correction at the next fix", () => {
    const corrected = turnAround(followFixes(OUT_AND_BACK, [900]));
    expect(isOnWayBack(followFixes(OUT_AND_BACK, [905], corrected))).toBe(true);
  });
});

describe("the direction", () => {
  const locate = (fix, previous) =>
    locateOnTrack(OUT_AND_BACK.samples, fix, previous).progress;

  it.each([
    ["is unknown at the first fix", [900], false],
    ["is unknown while the user stands still", [900, 880, 915], false],
    ["is known after 50 m of movement", [900, 850], true],
    ["stays known during a rest", [900, 850, 855], true],
  ])("%s", (_, distancesM, expected) => {
    expect(followFixes(OUT_AND_BACK, distancesM).isDirectionKnown).toBe(
      expected,
    );
  });

  it.each([600, 1500])(
    "is unknown at %i m, three hours after the last fix at 600 m",
    (northM) => {
      const fix = { ...createFix(northM), atMs: 3 * HOUR_MS };
      const progress = locate(fix, followFixes(OUT_AND_BACK, [500, 600]));
      expect(progress.isDirectionKnown).toBe(false);
    },
  );

  it.each([
    ["is not taken from the error of an inexact first fix", [900], false],
    ["is known 50 m after an inexact first fix is refined", [900, 850], true],
  ])("%s", (_, distancesM, expected) => {
    const inexact = locate({ ...createFix(700), accuracyM: 300 }, null);
    const progress = followFixes(OUT_AND_BACK, distancesM, inexact);
    expect(progress.isDirectionKnown).toBe(expected);
  });

  it("is known after the user's correction", () => {
    const corrected = turnAround(followFixes(OUT_AND_BACK, [900]));
    expect(corrected.isDirectionKnown).toBe(true);
  });
});

it("follows an ascent's track backwards on the descent", () => {
  expect(followFixes(ASCENT, [2000, 1500])).toMatchObject({
    atM: closeToM(1500),
    isReversed: true,
  });
});

it("follows switchbacks without turning round", () => {
  const corners = Array.from({ length: 20 }, (_, index) => ({
    ...createFix(12 * index, 80 * (index % 2)),
    eleM: null,
  }));
  const { samples } = sampleTrack(corners);
  let progress = null;
  for (const sample of samples) {
    ({ progress } = locateOnTrack(
      samples,
      { ...sample, accuracyM: 10, atMs: 0 },
      progress,
    ));
    expect(isOnWayBack(progress)).toBe(false);
    expect(Math.abs(progress.atM - sample.fromM)).toBeLessThan(100);
  }
});

it("gives the distance to the track, and no progress, far off it", () => {
  expect(locateOnTrack(ASCENT.samples, createFix(500, 300), null)).toEqual({
    offsetM: closeToM(300),
    progress: null,
  });
});

describe("the next crux", () => {
  const CRUXES = [
    { fromM: 400, toM: 600 },
    { fromM: 1500, toM: 1600 },
  ];

  it.each([
    ["lies ahead", 700, false, { crux: CRUXES[1], distanceM: 800 }],
    [
      "is the one around the position",
      500,
      false,
      { crux: CRUXES[0], distanceM: 0 },
    ],
    [
      "lies towards the start on a reversed track",
      700,
      true,
      { crux: CRUXES[0], distanceM: 100 },
    ],
    ["is null after the last", 1700, false, null],
  ])("%s", (_, atM, isReversed, expected) => {
    expect(findNextCrux(CRUXES, { atM, isReversed })).toEqual(expected);
  });
});

it.each([
  [false, 435],
  [true, 0],
])(
  "with isReversed %s, %i m are left to climb after 550 m",
  (isReversed, expectedM) => {
    const point = getProfilePoint(ASCENT.profile, 550);
    expect(
      measureRemainingAscentM(ASCENT.profile, point, isReversed),
    ).toBeCloseTo(expectedM);
  },
);
