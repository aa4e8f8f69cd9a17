import { Failure, type TextBlock } from "@lavina/domain";
import { Parser } from "htmlparser2";

const BREAKING_TAGS = /^(h[1-6]|p|li|ul|ol|br|div|tr)$/;
const HIDDEN_TAGS = /^(script|style)$/;

// SLF's longest text has 2,000 characters and two levels of tags. An issue's distinct texts have 110,000.
const MAX_TEXT_LENGTH = 50_000;
const MAX_TOTAL_LENGTH = 500_000;
/** Tags and line breaks, each of which can end a block. An issue has up to 7,000. */
const MAX_TOTAL_BREAKS = 30_000;
const MAX_TAG_DEPTH = 30;

function blockTypeWithin(openTags: string[]): TextBlock["type"] {
  if (openTags.includes("h1")) return "heading";
  if (openTags.some((tag) => /^h[2-6]$/.test(tag))) return "subheading";
  return openTags.includes("li") ? "listItem" : "paragraph";
}

/** Bulletin HTML as plain text blocks. Older issues break their lines with "\n". */
function htmlToBlocks(html: string): TextBlock[] {
  const blocks: TextBlock[] = [];
  const openTags: string[] = [];
  let pending = "";

  function endBlock(): void {
    if (pending === "") return;
    const type = blockTypeWithin(openTags);
    for (const line of pending.split("\n")) {
      const text = line.replace(/[ \t\r]{2,}|[\t\r]/g, " ").trim();
      if (text) blocks.push({ type, text });
    }
    pending = "";
  }

  new Parser({
    onopentagname(tag) {
      if (BREAKING_TAGS.test(tag)) endBlock();
      if (openTags.push(tag) > MAX_TAG_DEPTH)
        throw new Failure(
          "badReply",
          `Bulletin HTML is nested deeper than ${MAX_TAG_DEPTH} tags`,
        );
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

export type HtmlReader = (html: string | null | undefined) => TextBlock[];

/** For one reply: converts each distinct text once, and throws a `Failure` past the limits. */
export function createHtmlReader(): HtmlReader {
  const blocksByHtml = new Map<string, TextBlock[]>();
  let totalLength = 0;
  let totalBreaks = 0;
  return (html) => {
    if (!html) return [];
    const known = blocksByHtml.get(html);
    if (known) return known;
    totalLength += html.length;
    if (html.length > MAX_TEXT_LENGTH || totalLength > MAX_TOTAL_LENGTH)
      throw new Failure(
        "badReply",
        `Bulletin text is too long: ${html.length} characters, ${totalLength} in total`,
      );
    totalBreaks += html.split(/[<\n]/).length - 1;
    if (totalBreaks > MAX_TOTAL_BREAKS)
      throw new Failure(
        "badReply",
        `Bulletin texts have more than ${MAX_TOTAL_BREAKS} tags and line breaks`,
      );
    const blocks = htmlToBlocks(html);
    blocksByHtml.set(html, blocks);
    return blocks;
  };
}
