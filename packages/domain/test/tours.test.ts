import fc from "fast-check";
import { climb, DAVOS } from "../../../test/support/tours";
import {
  activityOf,
  ASPECTS,
  blankSamples,
  checklistUnder,
  cruxesOf,
  elevationProfile,
  EMPTY_CHECKLIST,
  newTour,
  PACKED_PATTERN,
  packSamples,
  packTrack,
  readShareCode,
  scaledTo,
  simplifyLine,
  SLOPE_CLASSES,
  stretchesWhere,
  toggleCheck,
  trackLengthM,
  unpackSamples,
  unpackTrack,
  withTerrain,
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
    expect(tour.heights).toEqual({ ascentM: 998, descentM: 0, maxEleM: 3000 });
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

  it("keeps a false elevation out of the profile", () => {
    const points = climb({ eleM: (index) => (index === 9 ? 47 : 2300) });
    const profile = elevationProfile(newTour([points], ORIGIN).track, []);
    expect(profile[0].map(({ eleM }) => eleM)).toEqual(Array(20).fill(2300));
  });

  it("takes the institute's elevations only if it has none", () => {
    const segments = blankSamples([climb()]).map((samples) =>
      samples.map((sample, index) => ({
        ...sample,
        eleM: 1000 + 4 * Math.min(index, 100),
      })),
    );
    const heightsOf = (points) =>
      withTerrain(newTour([points], ORIGIN).tour, { segments }).heights;
    const bare = climb({ eleM: () => null });
    expect(heightsOf(climb())).toMatchObject({ ascentM: 600, maxEleM: 2600 });
    expect(heightsOf(bare)).toMatchObject({ ascentM: 400, maxEleM: 1400 });
    expect(elevationProfile([bare], segments)[0].at(-1).eleM).toBe(1400);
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

  it("adds no sample, distance or line in the gap between segments", () => {
    const track = [climb(), climb({ from: FAR_AWAY })];
    expect(
      blankSamples(track)
        .flat()
        .every(({ lon }) => lon === DAVOS.lon || lon === FAR_AWAY.lon),
    ).toBe(true);
    const [first, second] = elevationProfile(track, []);
    expect(second[0].atM).toBe(first.at(-1).atM);
  });

  it("gives a thinned recording its distance back, in samples and profile", () => {
    const samples = scaledTo(blankSamples([climb()]), 2200);
    expect(samples[0][0].lengthM * samples[0].length).toBeCloseTo(2200);
    expect(elevationProfile([climb()], samples)[0].at(-1).atM).toBeCloseTo(
      2200,
    );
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

describe("stretches", () => {
  const SLOPES = { ".": "under30", a: "from30", b: "from35", c: "from40" };
  /** A letter is 10 m; a capital is critical. */
  const ground = (letters) =>
    [...letters].map((letter, index) => ({
      ...DAVOS,
      lengthM: 10,
      eleM: 2000 + index,
      slope: SLOPES[letter.toLowerCase()],
      aspect: ASPECTS[index % 2],
      isCritical: /[A-C]/.test(letter),
    }));
  const isSteep = ({ slope }) => slope !== "under30";

  it("never leaves a steep piece out of a picture, however few lines it may have", () => {
    const letters = fc.string({
      unit: fc.constantFrom(".", ".", "a"),
      size: "medium",
    });
    fc.assert(
      fc.property(letters, fc.integer({ min: 1, max: 9 }), (text, maxCount) => {
        const stretches = stretchesWhere([ground(text)], isSteep, maxCount);
        expect(stretches.length).toBeLessThanOrEqual(maxCount);
        return [...text].every(
          (letter, index) =>
            letter === "." ||
            stretches.some(
              ({ fromM, toM }) => fromM <= index * 10 && index * 10 < toM,
            ),
        );
      }),
      SEEDED,
    );
  });

  it("ends a stretch with its segment", () => {
    expect(
      stretchesWhere([ground(".aa"), ground("a.")], isSteep, 9),
    ).toMatchObject([
      { fromM: 10, toM: 30 },
      { fromM: 30, toM: 40 },
    ]);
  });

  it("lists the cruxes, critical first, then by steepness", () => {
    expect(cruxesOf([ground("aaaa......a..c......A")])).toMatchObject([
      { fromM: 200, steepM: 10, isCritical: true },
      {
        fromM: 100,
        steepM: 20,
        steepest: "from40",
        aspects: ["N", "NE"],
        elevation: { lowM: 2010, highM: 2013 },
      },
      { fromM: 0, steepM: 40, steepest: "from30", isCritical: false },
    ]);
  });
});

describe("the checklist", () => {
  const [EVENING, MORNING] = [
    "2027-01-06T16:00:00.000Z",
    "2027-01-07T07:00:00.000Z",
  ];
  const tick = (issuedAt, ...items) =>
    items.reduce(
      (list, item) => toggleCheck(list, item, issuedAt),
      EMPTY_CHECKLIST,
    );

  it("loses only its conditions to a new issue, and says so until one is ticked again", () => {
    const cleared = checklistUnder(
      tick(EVENING, "weather", "route", "group"),
      MORNING,
    );
    expect(cleared).toMatchObject({
      ticked: ["route", "group"],
      wasCleared: true,
    });
    expect(toggleCheck(cleared, "traps", MORNING).wasCleared).toBe(true);
    expect(toggleCheck(cleared, "bulletin", MORNING).wasCleared).toBe(false);
  });

  it("is untouched by the same issue, by none, or if no condition is ticked", () => {
    const [conditions, terrain] = [
      tick(EVENING, "weather"),
      tick(EVENING, "route"),
    ];
    expect(checklistUnder(conditions, EVENING)).toBe(conditions);
    expect(checklistUnder(conditions, null)).toBe(conditions);
    expect(checklistUnder(terrain, MORNING)).toBe(terrain);
  });

  it("loses conditions that were ticked without any bulletin", () => {
    expect(checklistUnder(tick(null, "bulletin"), EVENING).ticked).toEqual([]);
  });

  it("does not carry old ticks over when a new one is made", () => {
    expect(
      toggleCheck(tick(EVENING, "bulletin"), "weather", MORNING).ticked,
    ).toEqual(["weather"]);
  });
});
