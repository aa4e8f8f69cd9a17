import fc from "fast-check";
import {
  createAnalyzedTour,
  createTrackTerrain,
} from "../../../test/support/terrain";
import { climb, DAVOS } from "../../../test/support/tours";
import {
  createSampledTrack,
  estimateDurationMinutes,
  findStretches,
  limitStretches,
  trackLengthM,
} from "../src";

const RECORDING = climb({ points: 200, stepM: 20, eleM: () => 2000 });
const getGaps = (...track) =>
  createSampledTrack(track, null, trackLengthM(track)).gaps;

it("gives a thinned recording its measured distance back", () => {
  const { samples, profile } = createSampledTrack([climb()], null, 2200);
  expect(samples.at(-1).toM).toBeCloseTo(2200);
  expect(profile.parts[0].at(-1).atM).toBeCloseTo(2200);
});

describe("gaps", () => {
  const [before, after] = [RECORDING.slice(0, 51), RECORDING.slice(150)];
  const expected = { atM: expect.closeTo(1000), lengthM: expect.closeTo(2000) };

  it("lie between segments", () => {
    expect(getGaps(before, after)).toMatchObject([
      { ...expected, isJump: false },
    ]);
  });

  it("include a long jump inside a recording", () => {
    expect(getGaps([...before, ...after])).toMatchObject([
      { ...expected, isJump: true },
    ]);
  });

  it("exclude a pause on the spot", () => {
    expect(getGaps(before, RECORDING.slice(51))).toEqual([]);
  });

  it("exclude the long legs of a drawn route", () => {
    expect(getGaps(climb({ stepM: 900 }))).toEqual([]);
  });
});

describe("a track with elevations on its first quarter only", () => {
  const track = [
    climb({ eleM: (index) => (index <= 5 ? 2000 + 30 * index : null) }),
  ];
  const terrain = createTrackTerrain(track, (index) => ({
    eleM: 2000 + 3 * index,
  }));

  it("has partial figures without the institute's samples", () => {
    expect(createAnalyzedTour(track).heights).toMatchObject({
      ascentM: 150,
      isPartial: true,
    });
  });

  it("takes the rest from the institute's samples", () => {
    expect(createAnalyzedTour(track, { terrain }).heights).toMatchObject({
      ascentM: expect.closeTo(600, -1.3),
      isPartial: false,
    });
  });
});

it("keeps a complete track's own elevations", () => {
  const terrain = createTrackTerrain([climb()], () => ({ eleM: 1000 }));
  expect(createAnalyzedTour([climb()], { terrain }).heights.maxEleM).toBe(2600);
});

it("never leaves a steep piece out of a picture, however few lines it may have", () => {
  const anySample = fc.record({
    isSteep: fc.boolean(),
    followsGap: fc.boolean(),
  });
  fc.assert(
    fc.property(
      fc.array(anySample, { size: "medium" }),
      fc.integer({ min: 1, max: 9 }),
      (flags, maxCount) => {
        const samples = flags.map((sample, index) => ({
          ...DAVOS,
          ...sample,
          fromM: index * 10,
          toM: index * 10 + 10,
        }));
        const stretches = limitStretches(
          findStretches(samples, ({ isSteep }) => isSteep),
          maxCount,
        );
        expect(stretches.length).toBeLessThanOrEqual(maxCount);
        return samples.every(
          ({ isSteep }, index) =>
            !isSteep ||
            stretches.some(
              ({ startIndex, endIndex }) =>
                startIndex <= index && index <= endIndex,
            ),
        );
      },
    ),
    { seed: 7, numRuns: 200 },
  );
});

it.each([
  [4000, 0, 60],
  [0, 400, 60],
  [4400, 811, 190],
])(
  "estimates %i m with %i m of ascent at %i minutes",
  (distanceM, ascentM, expected) => {
    expect(estimateDurationMinutes(distanceM, ascentM)).toBe(expected);
  },
);
