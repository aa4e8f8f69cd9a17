// Tracks, samples and cruxes as short texts. As in Google's encoded polylines, each figure is stored
// as its difference from the one before, five bits to a character.
import { ASPECTS } from "../bulletin";
import type { LatLon } from "../geo";
import type { TrackPoint } from "../gpx";
import { SLOPE_CLASSES } from "../terrain";
import {
  CRUX_PLACEMENTS,
  type Crux,
  type CruxFace,
  type TrackSample,
} from "./types";

/** About a metre. */
const STEPS_PER_DEGREE = 1e5;
const STEPS_PER_METRE = 1000;
const FIRST_CHARACTER = 63;
const MORE_BITS = 32;
const SEGMENT_BREAK = " ";

export const PACKED_PATTERN = /^[ ?-~]*$/;

type Figures = (number | null)[];

function pack<Item>(
  segments: Item[][],
  figuresOf: (item: Item) => Figures,
): string {
  const last: number[] = [];
  function packItem(item: Item): string {
    let text = "";
    figuresOf(item).forEach((figure, column) => {
      let bits = 0;
      if (figure !== null) {
        const change = Math.round(figure) - (last[column] ?? 0);
        last[column] = Math.round(figure);
        // Zero stands for null, odd numbers for rises and even ones for falls.
        bits = change < 0 ? -change * 2 : change * 2 + 1;
      }
      for (; bits >= MORE_BITS; bits >>= 5)
        text += String.fromCharCode(FIRST_CHARACTER + MORE_BITS + (bits & 31));
      text += String.fromCharCode(FIRST_CHARACTER + bits);
    });
    return text;
  }
  return segments
    .map((items) => items.map(packItem).join(""))
    .join(SEGMENT_BREAK);
}

function unpack<Item>(
  packed: string,
  columns: number,
  itemOf: (figures: Figures) => Item,
): Item[][] {
  const last: number[] = [];
  const figures: Figures = [];
  return packed.split(SEGMENT_BREAK).map((text) => {
    const items: Item[] = [];
    for (let at = 0, column = 0, bits = 0, shift = 0; at < text.length; at++) {
      const code = text.charCodeAt(at) - FIRST_CHARACTER;
      bits |= (code & 31) << shift;
      shift += 5;
      if (code >= MORE_BITS) continue;
      const figure = (last[column] ?? 0) + (bits & 1 ? 1 : -1) * (bits >> 1);
      last[column] = figure;
      figures[column] = bits === 0 ? null : figure;
      bits = shift = 0;
      column = (column + 1) % columns;
      if (column === 0) items.push(itemOf(figures));
    }
    return items;
  });
}

export function packTrack(segments: TrackPoint[][]): string {
  return pack(segments, ({ lat, lon, eleM }) => [
    lat * STEPS_PER_DEGREE,
    lon * STEPS_PER_DEGREE,
    eleM,
  ]);
}

export function unpackTrack(packed: string): TrackPoint[][] {
  return unpack(packed, 3, (figures) => ({
    lat: (figures[0] ?? 0) / STEPS_PER_DEGREE,
    lon: (figures[1] ?? 0) / STEPS_PER_DEGREE,
    eleM: figures[2] ?? null,
  }));
}

export function packSamples(segments: TrackSample[][]): string {
  return pack(segments, ({ lat, lon, eleM, lengthM, slope, aspect }) => [
    lat * STEPS_PER_DEGREE,
    lon * STEPS_PER_DEGREE,
    eleM,
    lengthM * STEPS_PER_METRE,
    slope && SLOPE_CLASSES.indexOf(slope),
    aspect && ASPECTS.indexOf(aspect),
  ]);
}

export function unpackSamples(packed: string): TrackSample[][] {
  return unpack(packed, 6, (figures) => ({
    lat: (figures[0] ?? 0) / STEPS_PER_DEGREE,
    lon: (figures[1] ?? 0) / STEPS_PER_DEGREE,
    eleM: figures[2] ?? null,
    lengthM: (figures[3] ?? 0) / STEPS_PER_METRE,
    slope: SLOPE_CLASSES[figures[4] ?? -1] ?? null,
    aspect: ASPECTS[figures[5] ?? -1] ?? null,
  }));
}

/** One segment for each crux and one item for each face. A region is its index in `regionIds`. */
export function packCruxes(cruxes: Crux[], regionIds: string[]): string {
  const items = cruxes.map((crux) =>
    crux.faces.map((face) => ({ crux, face })),
  );
  return pack(items, ({ crux, face }) => [
    crux.fromM,
    crux.toM,
    crux.steepestDeg,
    Number(crux.isLowerBound),
    CRUX_PLACEMENTS.indexOf(crux.placement),
    face.regionId === null ? null : regionIds.indexOf(face.regionId),
    face.aspect && ASPECTS.indexOf(face.aspect),
    face.elevation?.lowM ?? null,
    face.elevation?.highM ?? null,
  ]);
}

export function unpackCruxes(packed: string, regionIds: string[]): Crux[] {
  function unpackFace(figures: Figures): CruxFace {
    const [regionIndex, sector, lowM = null, highM = null] = figures.slice(5);
    return {
      regionId: regionIds[regionIndex ?? -1] ?? null,
      aspect: ASPECTS[sector ?? -1] ?? null,
      elevation: lowM === null || highM === null ? null : { lowM, highM },
    };
  }
  return unpack(packed, 9, (figures) => [...figures])
    .filter((items) => items.length > 0)
    .map((items) => {
      const [fromM, toM, steepestDeg, isLowerBound, placement] = items[0] ?? [];
      return {
        fromM: fromM ?? 0,
        toM: toM ?? 0,
        steepestDeg: steepestDeg ?? 0,
        isLowerBound: Boolean(isLowerBound),
        placement: CRUX_PLACEMENTS[placement ?? 0] ?? "on",
        faces: items.map(unpackFace),
      };
    });
}

/** A 64-bit hash, as letters and digits, of coordinates to the nearest metre. */
export function fingerprint(degrees: number[]): string {
  let first = 0x811c9dc5;
  let second = 0x9e3779b9;
  for (const value of degrees) {
    const steps = Math.round(value * STEPS_PER_DEGREE);
    first = Math.imul(first ^ steps, 0x85ebca6b);
    first ^= first >>> 13;
    second = Math.imul(second ^ steps, 0xc2b2ae35);
    second ^= second >>> 16;
  }
  return [first, second]
    .map((half) => (half >>> 0).toString(36).padStart(7, "0"))
    .join("");
}

/** Outside the range of any coordinate. */
const SEGMENT_SEPARATOR_DEG = 360;

/** The same line gets the same id, whatever its name, elevations or file. */
export function trackId(segments: LatLon[][]): string {
  const degrees: number[] = [];
  for (const [index, points] of segments.entries()) {
    if (index > 0) degrees.push(SEGMENT_SEPARATOR_DEG);
    for (const { lat, lon } of points) degrees.push(lat, lon);
  }
  return fingerprint(degrees);
}
