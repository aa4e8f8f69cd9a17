import { buildSync } from "esbuild";
import { execFileSync } from "node:child_process";
import { mkdtempSync, rmSync } from "node:fs";
import { tmpdir } from "node:os";
import path from "node:path";
import { bulletin, problem, weatherPeriod } from "../../../test/support/caaml";

const HEAP_LIMIT_MB = 192;

let outputDirectory, scriptPath;
beforeAll(() => {
  outputDirectory = mkdtempSync(path.join(tmpdir(), "lavina-limits-"));
  scriptPath = path.join(outputDirectory, "callInstitute.js");
  buildSync({
    entryPoints: [require.resolve("../../../test/support/callInstitute")],
    outfile: scriptPath,
    bundle: true,
    platform: "node",
  });
});
afterAll(() => rmSync(outputDirectory, { recursive: true }));

/** Throws if the process runs out of memory. */
function callUnderHeapLimit(call, body) {
  const flags = ["--jitless", `--max-old-space-size=${HEAP_LIMIT_MB}`];
  return execFileSync(
    process.execPath,
    [...flags, scriptPath, JSON.stringify(call)],
    {
      input: body,
      encoding: "utf8",
      stdio: "pipe",
    },
  );
}

const repeatItem = (item, count) => `[${Array(count).fill(item).join(",")}]`;
const toSegments = (segment) =>
  `{"slopeShares":{"over30":0,"over35":0,"over40":0},"segments":[${segment}]}`;
const toShapes = (ring) =>
  `{"features":[{"properties":{"id":"CH-1111"},"geometry":{"type":"Polygon","coordinates":[${ring}]}}]}`;

const SHARED_TOUR = ["getSharedTour", "SKI4821"];
const TRACK_TERRAIN = ["getTrackTerrain", []];
const SHAPES = ["getRegionShapes"];

it.each([
  [
    "a tour of a million numbers",
    SHARED_TOUR,
    () => toSegments(repeatItem("0", 1e6)),
  ],
  [
    "a tour of a million empty points",
    SHARED_TOUR,
    () => toSegments(repeatItem("[]", 1e6)),
  ],
  [
    "a tour of 100,001 points",
    SHARED_TOUR,
    () => toSegments(repeatItem("[9,46]", 100_001)),
  ],
  [
    "two million empty samples",
    TRACK_TERRAIN,
    () => toSegments(repeatItem("[]", 1.9e6)),
  ],
  [
    "a million empty features",
    SHAPES,
    () => `{"features":${repeatItem("{}", 1e6)}}`,
  ],
  [
    "a ring of 900,000 positions",
    SHAPES,
    () => toShapes(repeatItem("[9,4]", 9e5)),
  ],
  [
    "a ring of two million numbers",
    SHAPES,
    () => toShapes(repeatItem("0", 2e6)),
  ],
  [
    "300,000 empty lakes",
    ["getLakes"],
    () => `{"features":${repeatItem("{}", 3e5)}}`,
  ],
  [
    "300,000 empty layers",
    ["getTileCatalogue", "en"],
    () =>
      `{"layerVersion":1,"tileSizePx":256,"credit":"","layers":${repeatItem("{}", 3e5)}}`,
  ],
  [
    "a million empty articles",
    ["listArticles", "en"],
    () => `{"articles":${repeatItem("{}", 1e6)}}`,
  ],
  [
    "a million hours",
    ["getWeather", { lat: 46, lon: 9 }],
    () => `{"hourly":{"time":${repeatItem("0", 1e6)}}}`,
  ],
  [
    "a million empty bulletins",
    ["getIssue", "en"],
    () => `{"bulletins":${repeatItem("{}", 1e6)}}`,
  ],
])("rejects %s", (_, call, createBody) => {
  expect(callUnderHeapLimit(call, createBody())).toBe("badReply");
});

it.each([
  [
    "a tour of 99,000 points",
    SHARED_TOUR,
    () => toSegments(repeatItem("[9.12345,46.12345,2000]", 99_000)),
  ],
  [
    "shapes of 240,000 positions",
    SHAPES,
    () => toShapes(repeatItem("[9.12345,46.12345]", 240_000)),
  ],
])("accepts %s", (_, call, createBody) => {
  expect(callUnderHeapLimit(call, createBody())).toBe("accepted");
});

describe("a bulletin reply", () => {
  const toBulletins = (count, getFields) =>
    JSON.stringify({
      bulletins: Array.from({ length: count }, (_, index) =>
        bulletin({
          regions: [{ regionID: `CH-${index}` }],
          ...getFields(index),
        }),
      ),
    });
  const toTexts = (count, html) =>
    toBulletins(count, (index) => ({
      snowpackStructure: { comment: index + html },
    }));

  it.each([
    [
      "120 KB of nested HTML",
      "badReply",
      () => toTexts(1, "<div>".repeat(24_000)),
    ],
    ["HTML nested 31 deep", "badReply", () => toTexts(1, "<div>".repeat(31))],
    [
      "a text of over 50,000 characters",
      "badReply",
      () => toTexts(1, "x".repeat(50_000)),
    ],
    [
      "5 MB of distinct texts",
      "badReply",
      () => toTexts(125, "x".repeat(40_000)),
    ],
    [
      "180,000 regions",
      "badReply",
      () =>
        toBulletins(600, () => ({
          regions: Array(300).fill({ regionID: "CH-1" }),
        })),
    ],
    [
      "problems nested 100,000 deep",
      "badReply",
      () =>
        toBulletins(1, () => ({ avalancheProblems: "?" })).replace(
          '"?"',
          "[".repeat(1e5) + "]".repeat(1e5),
        ),
    ],
    ["36,000 tags", "badReply", () => toTexts(4, "<br>".repeat(9000))],
    [
      "29,000 tags",
      "accepted",
      () => toTexts(4, "<b>".repeat(29) + "x<br>".repeat(7200)),
    ],
    [
      "600 bulletins of 30 distinct problems",
      "accepted",
      () =>
        toBulletins(600, (index) => ({
          avalancheProblems: Array(30).fill(
            problem("wind_slab", 3, { comment: `${index}` }),
          ),
        })),
    ],
    [
      "two million weather hours",
      "accepted",
      () =>
        toBulletins(1, () => ({
          customData: {
            CH: {
              weather: [
                weatherPeriod({
                  timeSeries: { temperatures: Array(2e6).fill(0) },
                }),
              ],
            },
          },
        })),
    ],
  ])("with %s has the outcome %s", (_, outcome, createBody) => {
    expect(callUnderHeapLimit(["getIssue", "en"], createBody())).toBe(outcome);
  });
});
