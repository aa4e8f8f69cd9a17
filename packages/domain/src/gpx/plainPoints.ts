import type { TrackPoint } from "./track";
import type { Cursor, Tag } from "./xml";

/** Appends the plain points at the cursor to a segment, and stops before anything else. */
export type PlainPointReader = (segment: TrackPoint[]) => void;

type PointMatch = [all: string, first: string, second: string, ele?: string];

const NUMBER = "(-?\\d{1,5}(?:\\.\\d+|))";

function literal(text: string): string {
  return text.replace(/\W/g, "\\$&");
}

/** Matches a point up to the end of its elevation, or all of it if it has none. */
function pointPattern(model: Tag, isLatFirst: boolean): RegExp {
  const name = literal(model.name);
  const prefix = literal(model.prefix);
  const value = model.attributes.includes("'") ? `'${NUMBER}'` : `"${NUMBER}"`;
  const place = isLatFirst
    ? `lat=${value} lon=${value}`
    : `lon=${value} lat=${value}`;
  const time = `<${prefix}time>[^<]*</${prefix}time>`;
  const ele = `<${prefix}ele>\\s*${NUMBER}</${prefix}ele>`;
  return new RegExp(
    `\\s*<${name} ${place}(?:>\\s*(?:|${time}\\s*)(?:${ele}|</${name}>)| ?/>)`,
    "y",
  );
}

/** Gives the next place of a character, and never searches the same stretch twice. */
function createFinder(cursor: Cursor, character: string): () => number {
  let foundAt = -1;
  return () => {
    if (foundAt < cursor.at)
      foundAt = cursor.text.indexOf(character, cursor.at);
    if (foundAt < 0) foundAt = cursor.text.length;
    return foundAt;
  };
}

/**
 * Nearly all of a file is points written like its first. Each of those takes one match and one
 * search here, which is several times quicker than going tag by tag, above all without a JIT.
 */
export function createPlainPointReader(
  cursor: Cursor,
  model: Tag,
): PlainPointReader {
  const { text } = cursor;
  const { name } = model;
  const endTag = `</${name}>`;
  const isLatFirst = model.attributes.startsWith(" lat");
  const pattern = pointPattern(model, isLatFirst);
  const latGroup = isLatFirst ? 1 : 2;
  const lonGroup = isLatFirst ? 2 : 1;
  const nextBang = createFinder(cursor, "!");
  const nextQuestionMark = createFinder(cursor, "?");

  return (segment) => {
    // An end tag that lies past "<!" or "<?" may be mere text in a comment.
    const plainUntil = Math.min(nextBang(), nextQuestionMark());
    let { at } = cursor;
    for (;;) {
      pattern.lastIndex = at;
      const match = pattern.exec(text) as PointMatch | null;
      if (match === null) break;
      const ele = match[3];
      if (ele === undefined) at = pattern.lastIndex;
      else {
        const endsAt = text.indexOf(name, pattern.lastIndex) - 2;
        if (endsAt > plainUntil || !text.startsWith(endTag, endsAt)) break;
        at = endsAt + endTag.length;
      }
      segment.push({
        lat: parseFloat(match[latGroup]),
        lon: parseFloat(match[lonGroup]),
        eleM: ele === undefined ? null : parseFloat(ele),
      });
    }
    cursor.at = at;
  };
}
