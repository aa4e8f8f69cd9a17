import { GpxRefusal } from "./refusal";

/** A place in the text. It only moves forwards, which keeps reading linear. */
export type Cursor = { readonly text: string; at: number };

export type Tag = {
  kind: "start" | "end" | "empty" | "broken";
  /** As written, with its prefix. */
  name: string;
  prefix: string;
  localName: string;
  attributes: string;
  startsAt: number;
};

// No part of a tag matches "<", so a failed match never reads past the next tag.
// The bounded repeats keep the regex engine's stack small.
const TAG =
  /<(\/?)([^\s<>/"':]+:|)([^\s<>/"':]+)(?=[\s/>])([^<>"']*(?:(?:"[^<"]*"|'[^<']*')[^<>"']*){0,500})>/y;
// Ends at a DOCTYPE's "[", so that the declarations inside are skipped one by one.
const DECLARATION = /<![^<>["']*(?:(?:"[^"]*"|'[^']*')[^<>["']*){0,500}/y;
const ATTRIBUTE = /\s*([^\s=]+)\s*=\s*(?:"([^"]*)"|'([^']*)')/y;
const REFERENCE = /&(?:#(\d+|x[\da-fA-F]+)|(amp|lt|gt|quot|apos));/g;
const ENTITIES = { amp: "&", lt: "<", gt: ">", quot: '"', apos: "'" };
const LAST_CODE_POINT = 0x10ffff;
const CDATA_START = "<![CDATA[";
const CDATA_END = "]]>";
const SECTIONS = [
  ["<!--", "-->"],
  [CDATA_START, CDATA_END],
  ["<?", "?>"],
] as const;

/** Entities that the file declares itself stay as written. */
function resolveReferences(text: string): string {
  return text.replace(
    REFERENCE,
    (written, digits: string, entity?: keyof typeof ENTITIES) => {
      if (entity) return ENTITIES[entity];
      const code = Number(`0${digits}`);
      return code <= LAST_CODE_POINT ? String.fromCodePoint(code) : written;
    },
  );
}

/** The end of the comment, CDATA, instruction or declaration at `at`, if one starts there. */
function sectionEnd(text: string, at: number): number | null {
  const mark = text[at + 1];
  if (mark !== "!" && mark !== "?") return null;
  for (const [opening, closing] of SECTIONS) {
    if (!text.startsWith(opening, at)) continue;
    const closesAt = text.indexOf(closing, at + opening.length);
    return closesAt < 0 ? text.length : closesAt + closing.length;
  }
  DECLARATION.lastIndex = at;
  DECLARATION.test(text);
  return DECLARATION.lastIndex;
}

/** Moves past the next tag. Null at the end of the text. */
export function nextTag(cursor: Cursor): Tag | null {
  const { text } = cursor;
  for (;;) {
    const startsAt = text.indexOf("<", cursor.at);
    if (startsAt < 0) return null;
    const skipTo = sectionEnd(text, startsAt);
    if (skipTo !== null) {
      cursor.at = skipTo;
      continue;
    }
    TAG.lastIndex = startsAt;
    const match = TAG.exec(text);
    cursor.at = match ? TAG.lastIndex : startsAt + 1;
    const prefix = match?.[2] ?? "";
    const localName = match?.[3] ?? "";
    const attributes = match?.[4] ?? "";
    let kind: Tag["kind"] = "start";
    if (!match) kind = "broken";
    else if (match[1]) kind = "end";
    else if (attributes.endsWith("/")) kind = "empty";
    const name = prefix + localName;
    return { kind, name, prefix, localName, attributes, startsAt };
  }
}

/** Moves past the start tag of the next child, or past the parent's end tag and gives null. */
export function nextChild(cursor: Cursor, parent: Tag): Tag | null {
  if (parent.kind === "empty") return null;
  const tag = nextTag(cursor);
  if (tag?.kind === "start" || tag?.kind === "empty") return tag;
  if (tag?.name === parent.name) return null;
  throw damageAt(cursor);
}

/** Damage with no markup after it means that the file ends too early. */
export function damageAt({ text, at }: Cursor): GpxRefusal {
  return new GpxRefusal(text.includes("<", at) ? "notGpx" : "cutOff");
}

/**
 * Moves past the element's end tag, and gives the place where its content ends.
 * The content need not be well formed: descriptions often hold loose HTML.
 */
export function skipContent(cursor: Cursor, element: Tag): number {
  if (element.kind === "empty") return cursor.at;
  for (let depth = 1; ;) {
    const tag = nextTag(cursor);
    if (!tag) throw new GpxRefusal("cutOff");
    if (tag.name !== element.name) continue;
    if (tag.kind === "start") depth++;
    if (tag.kind === "end" && --depth === 0) return tag.startsAt;
  }
}

/** Moves past the element's end tag, and gives its text. */
export function readText(cursor: Cursor, element: Tag): string {
  const content = cursor.text.slice(cursor.at, skipContent(cursor, element));
  let text = "";
  let readTo = 0;
  for (let at = content.indexOf("<"); at >= 0;) {
    const end = sectionEnd(content, at);
    if (end !== null) {
      text += resolveReferences(content.slice(readTo, at));
      if (content.startsWith(CDATA_START, at)) {
        text += content.slice(at + CDATA_START.length, end - CDATA_END.length);
      }
      readTo = end;
    }
    at = content.indexOf("<", end ?? at + 1);
  }
  return text + resolveReferences(content.slice(readTo));
}

export function attributeOf({ attributes }: Tag, name: string): string {
  ATTRIBUTE.lastIndex = 0;
  for (let match; (match = ATTRIBUTE.exec(attributes));) {
    if (match[1] === name) return resolveReferences(match[2] ?? match[3] ?? "");
  }
  return "";
}

/** The child's local name, unless a prefix of its own marks it as another format's. */
export function fieldName(child: Tag, parent: Tag): string | null {
  const isForeign = child.prefix !== "" && child.prefix !== parent.prefix;
  return isForeign ? null : child.localName;
}
