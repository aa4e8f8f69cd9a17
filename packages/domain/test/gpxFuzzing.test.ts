import fc from "fast-check";
import { GPX_STYLES, gpxFile, segmentsByTxml } from "../../../test/support/gpx";
import { GpxRefusal, measureTrack, readGpx } from "../src";

const STYLES = Object.keys(GPX_STYLES);

/** The track, or the cause of its refusal. Any other error fails the test. */
function outcome(text) {
  try {
    return readGpx(Buffer.from(text));
  } catch (error) {
    if (error instanceof GpxRefusal) return error.reason;
    throw error;
  }
}

it.each(STYLES)("agrees with a general XML parser on a %s file", (style) => {
  const bytes = gpxFile(style, 20_000);
  expect(readGpx(bytes).segments).toEqual(segmentsByTxml(bytes.toString()));
});

it("reads back any points, however each one is written", () => {
  const upTo = (limit) =>
    fc.integer({ min: -limit * 1e5, max: limit * 1e5 }).map((n) => n / 1e5);
  const written = fc.record({
    point: fc.record({
      lat: upTo(90),
      lon: upTo(180),
      eleM: fc.option(upTo(9000)),
    }),
    quote: fc.constantFrom('"', '"', '"', "'"),
    isLatFirst: fc.constantFrom(true, true, true, false),
    gap: fc.constantFrom("", "", "\n  ", "\r\n\t", "<!-- </trkpt> -->"),
    before: fc.constantFrom(
      "",
      "",
      "<time>1</time>",
      "<extensions><ele>1</ele></extensions>",
    ),
    after: fc.constantFrom(
      "",
      "<time>1</time>",
      "<cmt>Why?</cmt>",
      "<desc><![CDATA[</trkpt>]]></desc>",
      '<extensions><trkpt lat="1" lon="1"></trkpt></extensions>',
    ),
  });
  function write({ point, quote, isLatFirst, gap, before, after }) {
    const attributes = (isLatFirst ? ["lat", "lon"] : ["lon", "lat"])
      .map((name) => `${name}=${quote}${point[name]}${quote}`)
      .join(" ");
    const ele = point.eleM === null ? "" : `<ele>${point.eleM}</ele>`;
    const content = [before, ele, after].join(gap);
    return `${gap}<trkpt ${attributes}${content ? `>${content}</trkpt>` : "/>"}`;
  }
  const segments = fc.array(fc.array(written, { minLength: 2 }), {
    minLength: 1,
    maxLength: 3,
  });

  fc.assert(
    fc.property(segments, fc.constantFrom("", "ns2:"), (segments, prefix) => {
      const body = segments.map(
        (points) => `<trkseg>${points.map(write).join("")}</trkseg>`,
      );
      const text = `<gpx><trk>${body.join("")}</trk></gpx>`.replace(
        /<\/?(?=\w)/g,
        `$&${prefix}`,
      );
      expect(outcome(text).segments).toEqual(
        segments.map((points) => points.map(({ point }) => point)),
      );
    }),
    { seed: 7, numRuns: 500 },
  );
});

it("gives a measurable track or a refusal for any damaged file", () => {
  const edit = fc.record({
    at: fc.noBias(fc.nat(1500)),
    removed: fc.nat(12),
    inserted: fc.oneof(
      fc.constantFrom(
        ..."<>/\"'&=:-.9e\0",
        "",
        "<!--",
        "-->",
        "<![CDATA[",
        "]]>",
        "<?",
        "<!",
        "&#x",
        "<trkseg>",
        "</trkpt>",
      ),
      fc.string({ unit: "binary", maxLength: 4 }),
    ),
  });
  const files = fc.constantFrom(
    ...STYLES.map((style) => gpxFile(style, 1500).toString()),
  );
  const seen = new Set();

  fc.assert(
    fc.property(
      files,
      fc.array(edit, { minLength: 1, maxLength: 3 }),
      (text, edits) => {
        for (const { at, removed, inserted } of edits) {
          text = text.slice(0, at) + inserted + text.slice(at + removed);
        }
        const result = outcome(text);
        seen.add(result.segments ? "read" : result);
        return (
          !result.segments ||
          Object.values(measureTrack(result)).every((figure) =>
            Number.isFinite(figure ?? 0),
          )
        );
      },
    ),
    { seed: 7, numRuns: 3000 },
  );
  expect([...seen]).toEqual(
    expect.arrayContaining(["read", "cutOff", "notGpx", "badCoordinates"]),
  );
});

describe("time stays linear", () => {
  const SIZE = 1_000_000;
  // A linear reading takes a tenth of this, and a quadratic one minutes.
  const CPU_LIMIT_MS = 5000;
  const START = '<trkpt lat="1" lon="1">';
  const POINT = `${START}<ele>1</ele></trkpt>`;
  const OPEN = `<gpx><trk><trkseg>${POINT}${POINT}`;
  const CLOSE = "</trkseg></trk></gpx>";

  it.each(
    [
      ["", " ", ""],
      ["<", "a", ""],
      ["<gpx", " ", ""],
      ["<gpx ", 'a="" ', ">"],
      ["<!DOCTYPE ", '""', ""],
      ["", "<!a '", ""],
      ["", "<!--", ""],
      ["", `${OPEN}${CLOSE}`, ""],
      ["<gpx>", "<abc>", ""],
      ["<gpx><trk>", "<trkseg>", ""],
      ["<gpx><trk>", `<trkseg>${POINT}</trkseg>`, "</trk></gpx>"],
      ["<gpx><name>", '<a "', "</name></gpx>"],
      ["<gpx><name>", "&#11", "</name></gpx>"],
      ["<gpx><name>", "<![CDATA[a]]>", "</name></gpx>"],
      [OPEN, " ", CLOSE],
      [OPEN, `${START}<ele>1</ele>`, CLOSE],
      [OPEN, `${START}<ele>1</ele>!</trkpt>`, CLOSE],
      [OPEN, `${START}<ele>1</ele></trkpt >`, CLOSE],
      [`${OPEN}<trkpt `, "a", `/>${CLOSE}`],
      [`${OPEN}<trkpt lat="1.`, "1", `x"/>${CLOSE}`],
      [OPEN + START, " ", `<a/></trkpt>${CLOSE}`],
      [`${OPEN}${START}<ele>`, "1", `x</ele></trkpt>${CLOSE}`],
    ].map(([head, piece, tail]) => ({ head, piece, tail })),
  )("on a megabyte of $piece (case $#)", ({ head, piece, tail }) => {
    const text = head + piece.repeat(SIZE / piece.length) + tail;
    const before = process.cpuUsage();
    outcome(text);
    expect(process.cpuUsage(before).user / 1000).toBeLessThan(CPU_LIMIT_MS);
  });
});
