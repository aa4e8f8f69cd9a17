import tileCover from "@mapbox/tile-cover";
import fc from "fast-check";
import {
  collectTiles,
  firstTiles,
  hasTile,
  latToTileY,
  listTiles,
  lonToTileX,
  planCorridor,
  planRectangle,
  sizeOf,
  sizeRefusal,
  tilesAtZoom,
  tileSideM,
  tilesOutside,
  tilesWithin,
  uniteTiles,
} from "../src";

const check = (property) => fc.assert(property, { seed: 6, numRuns: 150 });
const between = (min, max) =>
  fc
    .integer({ min: 1, max: 99_990 })
    .map((step) => min + ((max - min) * step) / 99_991);
const keyOf = ({ z, x, y }) => `${z}/${x}/${y}`;

it("counts the tiles that @mapbox/tile-cover finds", () => {
  check(
    fc.property(
      between(5, 13),
      between(44, 48),
      between(0, 0.1),
      between(0, 0.1),
      fc.integer({ min: 10, max: 16 }),
      (west, south, width, height, maxZoom) => {
        const [east, north] = [west + width, south + height];
        const ring = [
          [west, south],
          [east, south],
          [east, north],
          [west, north],
          [west, south],
        ];
        const expected = [];
        for (let z = 10; z <= maxZoom; z++)
          for (const [x, y] of tileCover.tiles(
            { type: "Polygon", coordinates: [ring] },
            { min_zoom: z, max_zoom: z },
          ))
            expected.push(keyOf({ z, x, y }));
        const bbox = [west, south, east, north];
        expect(
          listTiles(planRectangle(bbox, maxZoom).tiles).map(keyOf).sort(),
        ).toEqual(expected.sort());
      },
    ),
  );
});

it.each([
  ["a point", [9.8, 46.8, 9.8, 46.8], 16, 7],
  ["the whole world", [-180, -90, 180, 90], 11, 4 ** 10 + 4 ** 11],
  ["an inverted box", [10, 47, 9, 46], 12, 0],
])("counts the tiles of %s", (_, bbox, maxZoom, expected) => {
  expect(sizeOf(planRectangle(bbox, maxZoom).tiles)).toBe(expected);
});

it("unites, intersects and subtracts as plain lists do", () => {
  const tiles = fc.array(
    fc.record({
      z: fc.integer({ min: 10, max: 11 }),
      x: fc.nat(12),
      y: fc.nat(1),
    }),
    { maxLength: 40, size: "max" },
  );
  check(
    fc.property(tiles, tiles, fc.nat(30), (a, b, count) => {
      const [setA, setB] = [a, b].map(collectTiles);
      const isInB = (tile) => b.map(keyOf).includes(keyOf(tile));
      expect(listTiles(setA).map(keyOf).sort()).toEqual(
        [...new Set(a.map(keyOf))].sort(),
      );
      expect(a.map((tile) => hasTile(setB, tile))).toEqual(a.map(isInB));
      expect(uniteTiles([setA, setB, setA])).toEqual(
        collectTiles([...a, ...b]),
      );
      expect(tilesWithin(setA, setB)).toEqual(collectTiles(a.filter(isInB)));
      expect(tilesOutside(setA, setB)).toEqual(
        collectTiles(a.filter((tile) => !isInB(tile))),
      );
      expect(listTiles(firstTiles(setA, count))).toEqual(
        listTiles(setA).slice(0, count),
      );
    }),
  );
});

describe("a corridor", () => {
  const point = fc.record({
    lat: between(46.7, 46.73),
    lon: between(9.8, 9.84),
  });

  /** By walking the track in short steps. */
  function distancesTo(track) {
    const steps = track.flatMap((to, index) => {
      const from = track[index - 1] ?? to;
      return Array.from({ length: 201 }, (_, step) => [
        lonToTileX(from.lon + ((to.lon - from.lon) * step) / 200, 16),
        latToTileY(from.lat + ((to.lat - from.lat) * step) / 200, 16),
      ]);
    });
    const gap = (value, start) =>
      value < start ? start - value : value > start + 1 ? value - start - 1 : 0;
    return (tile) =>
      tileSideM(46.715, 16) *
      Math.sqrt(
        Math.min(
          ...steps.map(
            (step) => gap(step[0], tile.x) ** 2 + gap(step[1], tile.y) ** 2,
          ),
        ),
      );
  }

  it("holds the tiles within 500 m of the track, few others, and all their parents", () => {
    const around = listTiles(
      tilesAtZoom(planRectangle([9.785, 46.69, 9.855, 46.74], 16).tiles, 16),
    );
    const property = fc.property(
      fc.array(point, { minLength: 1, maxLength: 3 }),
      (track) => {
        const { tiles } = planCorridor([track]);
        const distanceM = distancesTo(track);
        expect(
          around.filter((tile) =>
            hasTile(tiles, tile)
              ? distanceM(tile) > 530
              : distanceM(tile) <= 500,
          ),
        ).toEqual([]);
        const withParents = listTiles(tilesAtZoom(tiles, 16)).flatMap(
          ({ x, y }) =>
            [0, 1, 2, 3, 4, 5, 6].map((up) => ({
              z: 16 - up,
              x: x >> up,
              y: y >> up,
            })),
        );
        expect(tiles).toEqual(collectTiles(withParents));
      },
    );
    const dueEast = [
      { lat: 46.71, lon: 9.8 },
      { lat: 46.71, lon: 9.84 },
    ];
    const dueNorth = [
      { lat: 46.7, lon: 9.82 },
      { lat: 46.73, lon: 9.82 },
    ];
    fc.assert(property, {
      seed: 6,
      numRuns: 60,
      examples: [[dueEast], [dueNorth]],
    });
  });

  it("leaves out the gap between two segments", () => {
    const [davos, arosa] = [
      { lat: 46.8, lon: 9.83 },
      { lat: 46.78, lon: 9.68 },
    ];
    expect(planCorridor([[davos], [arosa]]).tiles).toEqual(
      uniteTiles([
        planCorridor([[davos]]).tiles,
        planCorridor([[arosa]]).tiles,
      ]),
    );
    expect(sizeOf(planCorridor([[davos, arosa]]).tiles)).toBeGreaterThan(100);
  });

  it("is refused as too large for a track that jumps about the globe", () => {
    const track = Array.from({ length: 40_000 }, (_, index) => ({
      lat: index % 2 ? 90 : -90,
      lon: (index % 360) - 180,
    }));
    expect(sizeRefusal(planCorridor([track])).reason).toBe("tooLarge");
  });
});
