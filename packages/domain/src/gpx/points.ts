import { createPlainPointReader, type PlainPointReader } from "./plainPoints";
import type { TrackPoint } from "./track";
import {
  attributeOf,
  fieldName,
  nextChild,
  readText,
  skipContent,
  type Cursor,
  type Tag,
} from "./xml";

/** Appends the point whose start tag was just read to a segment, and the plain points after it. */
export type PointReader = (point: Tag, segment: TrackPoint[]) => void;

const DECIMAL = /^[+-]?(?:\d+(?:\.\d*)?|\.\d+)(?:[eE][+-]?\d+)?$/;

/** `Number` alone would read "" as 0 and "0x2E" as 46. */
function decimal(text: string): number {
  return DECIMAL.test(text.trim()) ? Number(text) : NaN;
}

function readPoint(cursor: Cursor, point: Tag): TrackPoint {
  let eleM = NaN;
  for (let child; (child = nextChild(cursor, point));) {
    if (fieldName(child, point) === "ele" && Number.isNaN(eleM)) {
      eleM = decimal(readText(cursor, child));
    } else skipContent(cursor, child);
  }
  return {
    lat: decimal(attributeOf(point, "lat")),
    lon: decimal(attributeOf(point, "lon")),
    eleM: Number.isFinite(eleM) ? eleM : null,
  };
}

export function createPointReader(cursor: Cursor): PointReader {
  let readPlainPoints: PlainPointReader | undefined;
  return (point, segment) => {
    segment.push(readPoint(cursor, point));
    readPlainPoints ??= createPlainPointReader(cursor, point);
    readPlainPoints(segment);
  };
}
