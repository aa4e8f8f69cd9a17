const CODE = /^[A-Z0-9]{4,32}$/;
/** Spaces (also URL-encoded), underscores, dashes and invisible format characters. */
const SEPARATORS =
  /[\s_+\-\u00AD\u200B-\u2015\u202A-\u202E\u2060-\u2069\u2212]|%20/g;
/** Quotes, brackets, emphasis and sentence punctuation that get copied with a code. */
const PUNCTUATION = /["'«»‹›„“”‘’()<>[\]*.,;!]/g;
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

/** The code in what was typed or pasted, or null if there is none. */
export function readShareCode(text: string): string | null {
  const link = text.split(/\s/).find((word) => LINK.test(word));
  const code = (link ? getCodeFromLink(link) : stripLabel(text))
    .replace(SEPARATORS, "")
    .replace(PUNCTUATION, "")
    .toUpperCase();
  return CODE.test(code) ? code : null;
}
