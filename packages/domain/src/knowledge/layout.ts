import type { ArticleBlock } from "./article";

export const ARTICLE_FIGURES = [
  "scale",
  "rose",
  "slope",
  "threeByThree",
  "search",
  "survival",
] as const;
export type ArticleFigure = (typeof ARTICLE_FIGURES)[number];

/** What the reader draws. */
export type ArticlePart =
  | { kind: "lead" | "paragraph" | "heading"; text: string }
  | { kind: "note" | "warning"; text: string }
  | { kind: "list"; items: string[] }
  | { kind: "steps"; firstNumber: number; items: string[] }
  | { kind: "calls"; items: PhoneCall[] }
  | { kind: "figure"; figure: ArticleFigure; text: string };

type PhoneCall = { number: string; title: string; subtitle: string };

const PLAIN_KINDS = ["heading", "note", "warning"] as const;
const CALL_SEPARATOR = " · ";
/** Digits only, so that a text cannot smuggle a service code such as *21*…# into the dialler. */
const PHONE_NUMBER = /^\+?\d[\d ]{2,19}$/;

function readCall(text: string): PhoneCall | null {
  const [number = "", title, ...rest] = text.split(CALL_SEPARATOR);
  return PHONE_NUMBER.test(number) && title
    ? { number, title, subtitle: rest.join(CALL_SEPARATOR) }
    : null;
}

/**
 * Gathers neighbouring items into lists, and numbers the steps from each heading on. A block that
 * is not understood becomes a paragraph, so no text is lost.
 */
export function layOutArticle(blocks: ArticleBlock[]): ArticlePart[] {
  const parts: ArticlePart[] = [];
  let stepNumber = 0;
  for (const { type, text } of blocks) {
    const last = parts.at(-1);
    const call = type === "call" && readCall(text);
    const figure = ARTICLE_FIGURES.find((name) => type === `figure:${name}`);
    if (type === "heading") stepNumber = 0;

    if (figure) {
      parts.push({ kind: "figure", figure, text });
    } else if (call) {
      if (last?.kind === "calls") last.items.push(call);
      else parts.push({ kind: "calls", items: [call] });
    } else if (type === "listItem") {
      if (last?.kind === "list") last.items.push(text);
      else parts.push({ kind: "list", items: [text] });
    } else if (type === "step") {
      stepNumber += 1;
      if (last?.kind === "steps") last.items.push(text);
      else
        parts.push({ kind: "steps", firstNumber: stepNumber, items: [text] });
    } else {
      const kind = PLAIN_KINDS.find((name) => name === type);
      const isLead = !last && type === "paragraph";
      parts.push({ kind: kind ?? (isLead ? "lead" : "paragraph"), text });
    }
  }
  return parts;
}

/** Splits a text at its **strong** passages, the only markup there is. */
export function textRuns(text: string): { text: string; isStrong: boolean }[] {
  return text
    .split(/\*\*([^*]+)\*\*/)
    .map((run, index) => ({ text: run, isStrong: index % 2 === 1 }))
    .filter((run) => run.text !== "");
}

/** The opening paragraph, for lists of articles. */
export function teaserOf(blocks: ArticleBlock[]): string {
  const opening = blocks.find((block) => block.type === "paragraph");
  return textRuns(opening?.text ?? "")
    .map((run) => run.text)
    .join("");
}
