import type { TextBlock } from "@lavina/domain";
import { Parser } from "htmlparser2";

const BREAKING_TAGS = /^(h[1-6]|p|li|ul|ol|br|div|tr)$/;
const HIDDEN_TAGS = /^(script|style)$/;

function blockTypeWithin(openTags: string[]): TextBlock["type"] {
  if (openTags.includes("h1")) return "heading";
  if (openTags.some((tag) => /^h[2-6]$/.test(tag))) return "subheading";
  return openTags.includes("li") ? "listItem" : "paragraph";
}

/** Bulletin HTML as plain text blocks. Older issues break their lines with "\n". */
export function htmlToBlocks(html: string): TextBlock[] {
  const blocks: TextBlock[] = [];
  const openTags: string[] = [];
  let pending = "";

  function endBlock(): void {
    for (const line of pending.split("\n")) {
      const text = line.replace(/[ \t\r]+/g, " ").trim();
      if (text) blocks.push({ type: blockTypeWithin(openTags), text });
    }
    pending = "";
  }

  new Parser({
    onopentagname(tag) {
      if (BREAKING_TAGS.test(tag)) endBlock();
      openTags.push(tag);
    },
    ontext(text) {
      if (!HIDDEN_TAGS.test(openTags.at(-1) ?? "")) pending += text;
    },
    onclosetag(tag) {
      if (BREAKING_TAGS.test(tag)) endBlock();
      openTags.pop();
    },
    onend: endBlock,
  }).end(html);
  return blocks;
}
