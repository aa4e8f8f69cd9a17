import fc from "fast-check";
import { climb, DAVOS } from "../../../test/support/tours";
import {
  activityOf,
  ASPECTS,
  blankSamples,
  newTour,
  PACKED_PATTERN,
  packSamples,
  packTrack,
  readShareCode,
  simplifyLine,
  SLOPE_CLASSES,
  trackLengthM,
  unpackSamples,
  unpackTrack,
} from "../src";

const SEEDED = { seed: 7, numRuns: 200 };
const ORIGIN = {
  name: "Testhorn",
  activity: "skiTour",
  source: "gpx",
  createdAt: "",
};
const FAR_AWAY = { lat: 46.9, lon: 9.9 };
const degrees = (min, max) =>
  fc.integer({ min: min * 1e5, max: max * 1e5 }).map((steps) => steps / 1e5);
const segmentsOf = (item) => fc.array(fc.array(item), { minLength: 1 });

describe("share codes", () => {
  it.each([
    "SKI4821",
    " ski-4821\n",
    "Ski 48 21",
    "SKI\u20134821",
    "https://tours.example/t/SKI-4821",
    "HTTPS://TOURS.EXAMPLE/T/SKI-4821/?LANG=DE#MAP",
    "tours.example/t/ski4821",
    "SKI-4821.",
    "« SKI-4821 »",
    "*SKI-4821*",
    "Code: SKI-4821",
    "Code: SKI-4821 see you",
    "#SKI-4821",
    "Sat 0730 at the station, tour SKI-4821?",
    "Treffpunkt 07:30, Code ski 4821, bis dann!",
    "SKI-4821🎿 weather: https://weather.example/davos",
    "\u202ASKI\u2060-4821\u202C",
    "“https://tours.example/t/SKI-4821”",
    "https://tours.example/#/tour/SKI-4821",
    "tours.example?code=SKI+4821",
    "https://tours.example/share?lang=de&code=SKI%204821",
    "Look at my tour: https://tours.example/t/SKI-4821. See you!",
  ])("finds the code in %j", (text) => {
    expect(readShareCode(text)).toBe("SKI4821");
  });

  it("takes a code of another shape whole", () => {
    expect(readShareCode("abc-1234-xy")).toBe("ABC1234XY");
  });

  it.each([
    "",
    " - ",
    "AB",
    "../../lakes",
    "SKI?4821",
    "https://tours.example/",
    "A".repeat(33),
  ])("finds none in %j", (text) => expect(readShareCode(text)).toBeNull());
});

it("gives a track with a gap another id than the same points joined", () => {
  const segments = [climb(), climb({ from: FAR_AWAY })];
  expect(newTour(segments, ORIGIN).tour.id).not.toBe(
    newTour([segments.flat()], ORIGIN).tour.id,
  );
});

describe("packing", () => {
  const point = {
    lat: degrees(-90, 90),
    lon: degrees(-180, 180),
    eleM: fc.option(fc.integer({ min: -500, max: 9000 })),
  };

  it("gives back any track", () => {
    fc.assert(
      fc.property(segmentsOf(fc.record(point)), (track) => {
        expect(packTrack(track)).toMatch(PACKED_PATTERN);
        expect(unpackTrack(packTrack(track))).toEqual(track);
      }),
      SEEDED,
    );
  });

  it("gives back any samples, with unknown still unknown", () => {
    const sample = fc.record({
      ...point,
      lengthM: fc.nat(25_000).map((mm) => mm / 1000),
      slope: fc.constantFrom(null, ...SLOPE_CLASSES),
      aspect: fc.constantFrom(null, ...ASPECTS),
    });
    fc.assert(
      fc.property(segmentsOf(sample), (samples) => {
        expect(unpackSamples(packSamples(samples))).toEqual(samples);
      }),
      SEEDED,
    );
  });
});

describe("a new tour", () => {
  it("takes its figures from every point, and stores fewer", () => {
    const recording = climb({
      points: 2001,
      stepM: 1,
      eleM: (index) => 2000 + index / 2,
    });
    const { tour, track } = newTour([recording], ORIGIN);
    expect(tour.distanceM).toBeCloseTo(2000, -1);
    expect(tour.heights).toEqual({
      ascentM: 998,
      descentM: 0,
      maxEleM: 3000,
      isPartial: false,
    });
    expect(track[0].length).toBeLessThan(410);
    expect(track[0].at(-1)).toEqual(recording.at(-1));
    expect(unpackTrack(tour.outline)[0].length).toBeLessThan(70);
  });

  it("is the same tour under another name, and another one in reverse", () => {
    const idOf = (points, name = "A") =>
      newTour([points], { ...ORIGIN, name }).tour.id;
    expect(idOf(climb({ eleM: () => null }), "B")).toBe(idOf(climb()));
    expect(idOf(climb().reverse())).not.toBe(idOf(climb()));
  });

  it("is refused if all its points are one place", () => {
    expect(() => newTour([climb({ stepM: 0 })], ORIGIN)).toThrow(
      "tooFewPoints",
    );
  });

  it("is refused if it is far too long", () => {
    const points = Array.from({ length: 10_000 }, (_, index) => ({
      ...DAVOS,
      lat: 46 + (index % 2),
      eleM: null,
    }));
    expect(() => newTour([points], ORIGIN)).toThrow("tooLong");
  });

  it("stores no false elevation", () => {
    const points = climb({ eleM: (index) => (index === 9 ? 47 : 2300) });
    expect(newTour([points], ORIGIN).track[0][9].eleM).toBeNull();
  });

  it.each([
    ["BackcountrySki", "skiTour"],
    ["Snowshoe", "snowshoe"],
    ["resort_skiing", "freeride"],
    [null, "skiTour"],
  ])("takes the activity %s for %s", (word, activity) => {
    expect(activityOf(word)).toBe(activity);
  });
});

describe("lines", () => {
  it("cuts any track into pieces of at most 10 m that add up to it", () => {
    const nearby = fc
      .record({ lat: fc.nat(999), lon: fc.nat(999) })
      .map(({ lat, lon }) => ({ lat: 46 + lat / 1e5, lon: 9 + lon / 1e5 }));
    fc.assert(
      fc.property(segmentsOf(nearby), (track) => {
        const lengths = blankSamples(track)
          .flat()
          .map(({ lengthM }) => lengthM);
        expect(Math.max(0, ...lengths)).toBeLessThanOrEqual(10);
        expect(lengths.reduce((a, b) => a + b, 0)).toBeCloseTo(
          trackLengthM(track),
        );
      }),
      SEEDED,
    );
  });

  it("adds no sample in the gap between segments", () => {
    const track = [climb(), climb({ from: FAR_AWAY })];
    expect(
      blankSamples(track)
        .flat()
        .every(({ lon }) => lon === DAVOS.lon || lon === FAR_AWAY.lon),
    ).toBe(true);
  });

  it("draws a long line with few points, and keeps a detour of 8 m", () => {
    const points = climb({ points: 1000, stepM: 5 });
    points[500].lon += 0.0001;
    const line = simplifyLine(points, 2);
    expect(line.length).toBeLessThan(12);
    expect(Math.max(...line.map(({ lon }) => lon))).toBeCloseTo(
      DAVOS.lon + 0.0001,
      8,
    );
    expect(line.at(-1).lat).toBe(points.at(-1).lat);
  });
});
