import type { Article, ArticleBlock } from "@lavina/domain";

/** A line's pattern, then the block's type and text as replacements. */
const RULES: [line: RegExp, type: string, text: string][] = [
  [/^## (.+)/, "heading", "$1"],
  [/^- (.+)/, "listItem", "$1"],
  [/^\d+\. (.+)/, "step", "$1"],
  [/^> ! (.+)/, "warning", "$1"],
  [/^> (.+)/, "note", "$1"],
  [/^!\[(.+)\]\((figure:\w+)\)$/, "$2", "$1"],
  [/^\[(.+)\]\(tel:(\d+)\)$/, "call", "$2 · $1"],
];

function readBlock(line: string): ArticleBlock {
  const rule = RULES.find(([pattern]) => pattern.test(line));
  if (!rule) return { type: "paragraph", text: line };
  const [pattern, type, text] = rule;
  return {
    type: line.replace(pattern, type),
    text: line.replace(pattern, text),
  };
}

/** The first line is the title, and each further line is one block. */
export function readMarkdown(
  markdown: string,
): Pick<Article, "title" | "blocks"> {
  const [title = "", ...lines] = markdown.split(/\r?\n/).filter(Boolean);
  return { title: title.replace(/^# /, ""), blocks: lines.map(readBlock) };
}
