import { createPointReader, type PointReader } from "./points";
import { GpxRefusal } from "./refusal";
import type { TrackPoint } from "./track";
import {
  damageAt,
  fieldName,
  nextChild,
  nextTag,
  readText,
  skipContent,
  type Cursor,
  type Tag,
} from "./xml";

type Labels = { name: string | null; type: string | null };

/** All of a file's tracks, or all of its routes. */
type Lines = Labels & {
  segments: TrackPoint[][];
  /** For each trk or rte, the index of its first segment. */
  startIndices: number[];
  readPoints: PointReader;
};

export type Contents = {
  metadata: Labels;
  tracks: Lines;
  routes: Lines;
  hasWaypoints: boolean;
};

function noLines(cursor: Cursor): Lines {
  const readPoints = createPointReader(cursor);
  return { name: null, type: null, segments: [], startIndices: [], readPoints };
}

/** Keeps the first name and the first type that are not blank, and skips any other child. */
function readLabel(
  cursor: Cursor,
  child: Tag,
  parent: Tag,
  labels: Labels,
): void {
  const field = fieldName(child, parent);
  if ((field === "name" || field === "type") && labels[field] === null) {
    labels[field] = readText(cursor, child).replace(/\s+/g, " ").trim() || null;
  } else skipContent(cursor, child);
}

/** Reads a trk, a trkseg or a rte. Some writers put points straight into the trk. */
function readLine(cursor: Cursor, line: Tag, lines: Lines): void {
  if (line.localName !== "trkseg")
    lines.startIndices.push(lines.segments.length);
  let segment: TrackPoint[] = [];
  for (let child; (child = nextChild(cursor, line));) {
    if (child.localName === "trkpt" || child.localName === "rtept") {
      if (segment.length === 0) lines.segments.push(segment);
      lines.readPoints(child, segment);
    } else if (child.localName === "trkseg") {
      if (line.localName === "trkseg") throw new GpxRefusal("notGpx");
      readLine(cursor, child, lines);
      segment = [];
    } else readLabel(cursor, child, line, lines);
  }
}

function readRoot(cursor: Cursor, root: Tag, contents: Contents): void {
  for (let child; (child = nextChild(cursor, root));) {
    switch (child.localName) {
      case "trk":
        readLine(cursor, child, contents.tracks);
        break;
      case "rte":
        readLine(cursor, child, contents.routes);
        break;
      case "wpt":
        contents.hasWaypoints = true;
        skipContent(cursor, child);
        break;
      case "metadata":
        for (let field; (field = nextChild(cursor, child));) {
          readLabel(cursor, field, child, contents.metadata);
        }
        break;
      default:
        // GPX 1.0 has its metadata in the root.
        readLabel(cursor, child, root, contents.metadata);
    }
  }
}

/** What a GPX text holds. A coordinate that is no number comes back as NaN. */
export function readContents(text: string): Contents {
  if (!/^\s*</.test(text)) throw new GpxRefusal("notGpx");
  const cursor: Cursor = { text, at: 0 };
  let root = nextTag(cursor);
  if (!root || root.kind === "broken") throw damageAt(cursor);
  if (!isGpxRoot(root)) throw new GpxRefusal("notGpx");

  const contents: Contents = {
    metadata: { name: null, type: null },
    tracks: noLines(cursor),
    routes: noLines(cursor),
    hasWaypoints: false,
  };
  // Files joined end to end have several roots. Anything else after the end is padding.
  for (; root && isGpxRoot(root); root = nextTag(cursor)) {
    readRoot(cursor, root, contents);
  }
  return contents;
}

function isGpxRoot(tag: Tag): boolean {
  return tag.localName === "gpx" && tag.kind !== "end";
}
