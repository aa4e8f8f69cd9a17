import { MAX_GPX_BYTES, readGpx } from "../src";

const A = { lat: 46.8, lon: 9.8, eleM: 1560 };
const B = { lat: 46.81, lon: 9.82, eleM: 1702.5 };
const point = ({ lat, lon, eleM }, tag = "trkpt") =>
  `<${tag} lat="${lat}" lon="${lon}"><ele>${eleM}</ele></${tag}>`;
const SEGMENT = `<trkseg>${point(A)}${point(B)}</trkseg>`;
const TRACK = `<trk>${SEGMENT}</trk>`;
const ROUTE = `<rte><name>Route</name>${point(B, "rtept")}${point(A, "rtept")}</rte>`;
const WAYPOINT = `<wpt lat="46" lon="9"><name>Hut</name></wpt>`;
const STRAY = point({ lat: 1, lon: 1, eleM: 1 });

const gpx = (body) => `<gpx version="1.1">${body}</gpx>`;
const track = (points) => `<trk><trkseg>${points}</trkseg></trk>`;
const named = (name) => gpx(`<trk><name>${name}</name>${SEGMENT}</trk>`);
const declared = (encoding) => `<?xml version="1.0" encoding="${encoding}"?>`;
const read = (text) => readGpx(Buffer.from(text));

describe("tracks and routes", () => {
  it("reads a track", () => {
    expect(
      read(gpx(`${WAYPOINT}<trk><type>BackcountrySki</type>${SEGMENT}</trk>`)),
    ).toEqual({
      name: null,
      segments: [[A, B]],
      hasUnusedRoute: false,
      hasStrayFixes: false,
      hasRepeatedTrack: false,
      hasSeveralTracks: false,
      activityType: "BackcountrySki",
    });
  });

  it("keeps the segments of all tracks apart, and drops empty ones", () => {
    const body = `<trk>${SEGMENT}<trkseg/><trkseg> </trkseg><trkseg>${point(B)}${point(A)}</trkseg></trk><trk/>${track(point(B))}`;
    expect(read(gpx(body)).segments).toEqual([[A, B], [B, A], [B]]);
  });

  it("prefers the track to the route, and says so", () => {
    expect(read(gpx(ROUTE + TRACK))).toMatchObject({
      segments: [[A, B]],
      hasUnusedRoute: true,
    });
  });

  it.each(["", track(""), track(point(A))])(
    "uses the route beside %j",
    (other) => {
      expect(read(gpx(other + ROUTE))).toMatchObject({
        segments: [[B, A]],
        hasUnusedRoute: false,
      });
    },
  );

  it("reads files that were joined end to end", () => {
    const files = [TRACK, track(point(B) + point(A))].map(
      (body) => declared("UTF-8") + gpx(body),
    );
    expect(read(files.join("")).segments).toHaveLength(2);
  });

  it.each(
    Object.entries({
      "a prefix on every tag": gpx(TRACK).replace(/<(\/?)/g, "<$1ns.2:"),
      "a prefix on the root alone": `<g:gpx>${TRACK}</g:gpx>`,
      "single quotes": gpx(TRACK).replace(/"/g, "'"),
      "lon before lat": gpx(TRACK).replace(/(lat=".*?") (lon=".*?")/g, "$2 $1"),
      "no trkseg": gpx(`<trk>${point(A)}${point(B)}</trk>`),
      "blank lines before the declaration": `\r\n ${declared("UTF-8")}${gpx(TRACK)}`,
      "a style sheet and a comment first": `<?xml-stylesheet href="a"?><!-- <kml> -->${gpx(TRACK)}`,
      "a DOCTYPE": `<!DOCTYPE gpx [<!-- it's --><!ENTITY p '${STRAY}]>'>]>${gpx(TRACK)}`,
      "padding after the end": `${gpx(TRACK)}\0\0<br>`,
      "a > in an attribute": `<gpx creator="a > b/>">${TRACK}</gpx>`,
      "loose HTML in a description": gpx(
        `<trk><desc>< 30°<br><p>it's</desc>${SEGMENT}</trk>`,
      ),
      "a point in a comment": gpx(
        track(`${point(A)}<!--${STRAY}-->${point(B)}`),
      ),
      "a track in an extension": gpx(
        `${TRACK}<extensions>${TRACK}</extensions>`,
      ),
      "a bad point in the unused route": gpx(
        `<rte><rtept lat="x"/></rte>${TRACK}`,
      ),
    }),
  )("reads a file with %s", (_, text) => {
    expect(read(text).segments).toEqual([[A, B]]);
  });
});

describe("a point", () => {
  const holding = (content) => `<trkpt lat="46.8" lon="9.8">${content}</trkpt>`;
  const ELE = "<ele>1560</ele>";
  // A segment's first point and its later ones take different paths through the reader.
  const readTwice = (text) =>
    read(gpx(track((text + point(B)).repeat(2)))).segments[0];

  it.each([
    `<trkpt\n\tlon = '9.8'\r\n lat = " 46.8 " >${ELE}</trkpt >`,
    `<trkpt x:lat="1" note=' lat="2"' lat="+4.68E1" lon="9&#46;8">${ELE}</trkpt>`,
    holding(`<time>2026-02-14T06:00:00Z</time>${ELE}`),
    holding("<ele>\r1560.\n</ele>"),
    holding("<ele><![CDATA[1560]]></ele>"),
    holding("<ele>15<!-- </ele> -->60</ele>"),
    holding(
      `<extensions><ele>1</ele></extensions><baro:ele>2</baro:ele>${ELE}`,
    ),
    holding(
      `${ELE}<extensions><extensions/><extensions></extensions>${STRAY}</extensions>`,
    ),
    holding(`${ELE}<!-- </trkpt>${STRAY} -->`),
    holding(`${ELE}<?note </trkpt>${STRAY} ?>`),
    holding(`${ELE}<desc><![CDATA[</desc></trkpt>${STRAY}]]></desc>`),
    holding(`${ELE}<name>Which trkpt? This!</name>`),
  ])("is read from %j", (text) => {
    expect(readTwice(text)).toEqual([A, B, A, B]);
  });

  it.each([
    `<trkpt lat="46.8" lon="9.8"/>`,
    holding(""),
    holding("<ele/>"),
    holding("<extensions><ele>1560</ele></extensions>"),
    ...["", " ", "NaN", "1560 m", "1e999"].map((ele) =>
      holding(`<ele>${ele}</ele>`),
    ),
  ])("has no elevation in %j", (text) => {
    const flat = { ...A, eleM: null };
    expect(readTwice(text)).toEqual([flat, B, flat, B]);
  });

  it.each([
    ...[
      "",
      " ",
      "north",
      "NaN",
      "Infinity",
      "0x2E",
      "46,8",
      "46.8N",
      "4.6.8",
      "-",
      "90.1",
      "-91",
    ].map((lat) => `lat="${lat}" lon="9.8"`),
    `lat="46.8" lon="180.1"`,
    `lat="46.8" lon="-181"`,
    `lat="1187000" lon="2783000"`,
    `lat="46.8"`,
  ])("with %s refuses the file", (attributes) => {
    const bad = `<trkpt ${attributes}/>`;
    expect(() => read(gpx(track(bad + point(A))))).toThrow("badCoordinates");
    expect(() => read(gpx(track(point(A) + bad)))).toThrow("badCoordinates");
  });
});

describe("the name", () => {
  const NAMED_TRACK = `<trk><name>Track</name>${SEGMENT}</trk>`;

  it.each([
    ["Tour", `${NAMED_TRACK}<metadata><name>Tour</name></metadata>`],
    ["GPX 1.0", `<name>GPX 1.0</name>${NAMED_TRACK}`],
    [
      "Track",
      `<metadata><name> </name><author><name>Anna</name></author></metadata>${ROUTE}${TRACK}${NAMED_TRACK}`,
    ],
    ["Route", WAYPOINT + ROUTE],
    [null, `<trk><style:name>Red</style:name>${SEGMENT}</trk>`],
  ])("is %j", (name, body) => {
    expect(read(gpx(body)).name).toBe(name);
  });

  it.each([
    ["\n Piz\t Palü\r\n", "Piz Palü"],
    ["Pal&#252; &#x1F3BF; &lt;30&#176;&gt; &quot;&apos;", `Palü 🎿 <30°> "'`],
    ["Ski &amp;amp; Rail & more", "Ski &amp; Rail & more"],
    ["A<!-- no --> <![CDATA[&amp; </name>]]> B", "A &amp; </name> B"],
    ["&#1114112; &constructor;", "&#1114112; &constructor;"],
  ])("%j reads %j", (written, name) => {
    expect(read(named(written)).name).toBe(name);
  });

  it("never expands an entity that the file declares", () => {
    const doctype = `<!DOCTYPE gpx [<!ENTITY a "ha"><!ENTITY b "&a;&a;"><!ENTITY c SYSTEM "name.txt">]>`;
    expect(read(doctype + named("&b; &c;")).name).toBe("&b; &c;");
  });

  const text = named("Piz Palü");
  const utf16 = (start) =>
    Buffer.from(start + declared("UTF-16") + text, "utf16le");
  it.each(
    Object.entries({
      "undeclared UTF-8": Buffer.from(text),
      "UTF-8 with a byte-order mark": Buffer.from(`\uFEFF${text}`),
      "UTF-8 that claims to be UTF-16": Buffer.from(declared("utf-16") + text),
      "UTF-8 with HTML of another charset": Buffer.from(
        declared("UTF-8") +
          text.replace(
            "</name>",
            `</name><desc><![CDATA[<html><meta charset="ISO-8859-1">]]></desc>`,
          ),
      ),
      "ISO-8859-1": Buffer.from(declared("ISO-8859-1") + text, "latin1"),
      "Windows-1252 in single quotes": Buffer.from(
        declared("windows-1252").replace(/"/g, "'") + text,
        "latin1",
      ),
      "UTF-16 LE": utf16("\uFEFF"),
      "UTF-16 BE": utf16("\uFEFF").swap16(),
      "UTF-16 without a byte-order mark": utf16(""),
    }),
  )("is read from %s", (_, bytes) => {
    expect(readGpx(bytes).name).toBe("Piz Palü");
  });
});

describe("refusals", () => {
  it.each([
    ["tooFewPoints", "<gpx/>"],
    ["tooFewPoints", gpx(WAYPOINT + track(point(A)))],
    ["tooFewPoints", gpx(track(point(A)) + track(point(B)))],
    ["waypointsOnly", gpx(WAYPOINT + WAYPOINT + track(""))],
    ["notGpx", ""],
    ["notGpx", "PK\x03\x04"],
    ["notGpx", JSON.stringify({ file: gpx("") })],
    ["notGpx", "<!DOCTYPE html><html><body>Sign in"],
    ["notGpx", `${declared("UTF-8")}<kml>${TRACK}</kml>`],
    ["notGpx", gpx(track(point(A) + point(B).replace('">', ">") + point(A)))],
    [
      "notGpx",
      gpx(track(point(A) + point(B).replace("</trkpt>", "") + point(A))),
    ],
  ])("gives %s for %j", (reason, text) => {
    expect(() => read(text)).toThrow(expect.objectContaining({ reason }));
  });

  it("calls a file cut off wherever it is cut", () => {
    const text = `${declared("UTF-8")}<!-- <a> -->${gpx(`${WAYPOINT}<desc><![CDATA[</gpx>]]></desc>${ROUTE}${TRACK}`)}`;
    for (let length = 1; length < text.length; length++) {
      expect(() => read(text.slice(0, length))).toThrow("cutOff");
    }
  });

  it("reads 5 MB, and not a byte more", () => {
    expect(read(gpx(TRACK).padEnd(MAX_GPX_BYTES)).segments).toHaveLength(1);
    expect(() => read(gpx(TRACK).padEnd(MAX_GPX_BYTES + 1))).toThrow(
      "tooLarge",
    );
  });
});
