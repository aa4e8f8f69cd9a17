import {
  createLocator,
  getTileBBox,
  tileXToLon,
  tileYToLat,
} from "@lavina/domain";
import fc from "fast-check";
import { PNG } from "pngjs";
import {
  classifyCellByCell,
  countDifferences,
} from "../../../../../test/support/paint";
import {
  createForecast,
  createGrid,
} from "../../../../../test/support/terrain";
import { SlopeMatchColors } from "../../constants";
import { CellClass, classifyGrid } from "../bulletin/classifyGrid";
import { drawTile } from "../bulletin/drawTile";
import { createPaintSpec } from "../bulletin/paintSpec";
import { MapColors } from "../colors";
import { createBoxShape } from "./fixtures";

const TILE = { z: 14, x: 8641, y: 5779 };
const WHOLE_TILE = createBoxShape(getTileBBox(TILE));
const WET_SNOW_EVERYWHERE = { type: "wet_snow", aspects: [], band: null };

/** A steep cone from 2600 m down, with gentle ground in the west and a row without data. */
const CONE = createGrid((column, row) =>
  row === 100
    ? null
    : {
        elevationM: 2600 - 10 * Math.hypot(column - 64, row - 64),
        slopeDeg: column < 20 ? 29 : 38,
      },
);

function classifyCone(regions, problemType = undefined) {
  return classifyGrid(
    TILE,
    CONE,
    createPaintSpec(regions, problemType).regions,
  );
}

function listClassNames(classes) {
  return Object.keys(CellClass).filter((name) =>
    classes.includes(CellClass[name]),
  );
}

describe("classifyGrid", () => {
  it("agrees with the point card on every cell, across any borders", () => {
    const offset = fc
      .integer({ min: -997, max: 1993 })
      .map((count) => count / 997);
    const position = fc
      .tuple(offset, offset)
      .map(([east, south]) => [
        tileXToLon(TILE.x + east, 14),
        tileYToLat(TILE.y + south, 14),
      ]);
    const ring = fc.array(position, { minLength: 3, maxLength: 7 });
    const forecasts = [
      createForecast({}),
      createForecast({ aspects: ["SE", "S"] }),
    ];
    fc.assert(
      fc.property(fc.tuple(ring, ring), (rings) => {
        const regions = rings.map((positions, index) => ({
          polygon: { type: "MultiPolygon", coordinates: [[positions]] },
          forecast: forecasts[index],
        }));
        const expected = classifyCellByCell(TILE, CONE, createLocator(regions));
        expect(countDifferences(classifyCone(regions), expected)).toBe(0);
      }),
      { seed: 16, numRuns: 20 },
    );
  });

  it.each([
    [
      "its own class at the top level",
      3,
      undefined,
      ["clear", "noZone", "named", "unknown"],
    ],
    [
      "nothing below the top level",
      2,
      undefined,
      ["clear", "borderline", "named", "unknown"],
    ],
    [
      "all steep ground when it is selected",
      2,
      "wet_snow",
      ["clear", "noZone", "unknown"],
    ],
  ])("gives a problem without a zone %s", (_, level, problemType, expected) => {
    const forecast = createForecast(
      {},
      { ...WET_SNOW_EVERYWHERE, rating: { level } },
    );
    const classes = classifyCone(
      [{ polygon: WHOLE_TILE, forecast }],
      problemType,
    );
    expect(listClassNames(classes)).toEqual(expected);
  });

  it("marks an unrated region as unknown", () => {
    const classes = classifyCone([{ polygon: WHOLE_TILE, forecast: null }]);
    expect(listClassNames(classes)).toEqual(["unknown"]);
  });
});

describe("drawTile", () => {
  const COLORS = { ...SlopeMatchColors, unknown: MapColors.unknownOverlay };
  const classes = classifyCone([
    { polygon: WHOLE_TILE, forecast: createForecast({}) },
  ]);

  /** pngjs rejects a wrong checksum. */
  function decodeClasses(tile) {
    const { data } = PNG.sync.read(
      Buffer.from(drawTile(tile, [{ tile: TILE, classes }])),
    );
    return (x, y) => {
      const offset = 4 * (y * 256 + x);
      if (data[offset + 3] === 0) return CellClass.clear;
      const color = `#${data.toString("hex", offset, offset + 3).toUpperCase()}`;
      return CellClass[
        Object.keys(COLORS).find((name) => COLORS[name].startsWith(color))
      ];
    };
  }

  it.each([
    [{ z: 13, x: 4320, y: 2889 }, 1, 128, 128],
    [TILE, 2, 0, 0],
    [{ z: 15, x: 17283, y: 11558 }, 4, -256, 0],
    [{ z: 16, x: 34565, y: 23117 }, 8, -256, -256],
  ])(
    "gives each cell's centre its class's colour on tile %j",
    (tile, cellPx, leftPx, topPx) => {
      const getClassAt = decodeClasses(tile);
      const wrongCells = classes.filter((expected, index) => {
        const x = leftPx + Math.floor(((index % 128) + 0.5) * cellPx);
        const y = topPx + Math.floor(((index >> 7) + 0.5) * cellPx);
        const isOnImage = Math.min(x, y) >= 0 && Math.max(x, y) < 256;
        return isOnImage && getClassAt(x, y) !== expected;
      });
      expect(wrongCells).toHaveLength(0);
    },
  );
});

describe("a forecast's key", () => {
  const getKey = (fields) =>
    createPaintSpec([{ polygon: WHOLE_TILE, forecast: createForecast(fields) }])
      .forecastKey;

  it("changes with a zone", () => {
    expect(getKey({ band: { above: 2000, below: null } })).not.toBe(getKey({}));
  });

  it("does not change with a text", () => {
    expect(getKey({ text: [{ text: "Triebschnee" }] })).toBe(getKey({}));
  });
});
