const CODE = /^[A-Z0-9]{4,32}$/;
/** The shape that tells a code from the other words of a message. Alone, any `CODE` is taken. */
const USUAL_CODE = /^[A-Z]{3}\d{4}$/;
const SPACED_CODE = /\b[A-Z]{3} \d{4}\b/gi;
/** Anything but a letter, a digit, or a separator that can be inside a code. */
const WORD_BOUNDARY = /[^\w\-\u00AD\u00C0-\u017F\u200B-\u2015\u2060\u2212]/;
/** Spaces (also URL-encoded), underscores, dashes and invisible format characters. */
const SEPARATORS =
  /[\s_+\-\u00AD\u200B-\u2015\u202A-\u202E\u2060-\u2069\u2212]|%20/g;
/** Quotes, brackets, emphasis and sentence punctuation that get copied with a code. */
const PUNCTUATION = /["'«»‹›„“”‘’()<>[\]*.,;!#]/g;
const LINK = /\.[a-z]+\/|:\/\/|\?code=/i;

/** A link names its code in `?code=`, or as the last segment of its path or hash route. */
function getCodeFromLink(link: string): string {
  const [path = ""] = link
    .replace(/^.*?:\/\//, "")
    .replace("#/", "/")
    .split(/[?#]/);
  return (
    /[?&#]code=([^&#]*)/i.exec(link)?.[1] ??
    path.split("/").slice(1).filter(Boolean).at(-1) ??
    ""
  );
}

/** Removes a prefix such as "Code:". */
function stripLabel(text: string): string {
  return text.slice(text.lastIndexOf(":") + 1);
}

function normalizeCode(text: string): string {
  return text.replace(SEPARATORS, "").replace(PUNCTUATION, "").toUpperCase();
}

/** The code in what was typed or pasted, or null if there is none. */
export function readShareCode(text: string): string | null {
  const words = text.split(/\s/);
  const link = words.find((word) => LINK.test(word));
  const message = words.filter((word) => !LINK.test(word)).join(" ");
  const linkCode = link && getCodeFromLink(link);

  const candidates = [
    linkCode ?? "",
    ...message.split(WORD_BOUNDARY),
    ...(message.match(SPACED_CODE) ?? []),
  ].map(normalizeCode);
  const code =
    candidates.find((candidate) => USUAL_CODE.test(candidate)) ??
    normalizeCode(linkCode ?? stripLabel(text));
  return CODE.test(code) ? code : null;
}
