const CODE = /^[A-Z0-9]{4,32}$/;
/** Spaces, underscores, and the dashes and invisible marks that messengers put in. */
const FILLERS = /[\s_\-\u00AD\u200B-\u2015\u2212]|%20/g;

/** A link names its code in `?code=`, or as the last part of its path. */
function codeInLink(link: string): string {
  const [path = ""] = link.replace(/^.*?:\/\//, "").split(/[?#]/);
  const code =
    /[?&#]code=([^&#]*)/i.exec(link)?.[1] ??
    path.split("/").slice(1).filter(Boolean).at(-1) ??
    "";
  return code.replace(/[.,;!)>"']{1,3}$/, "");
}

/** The code in what was typed or pasted, or null if there is none. */
export function readShareCode(text: string): string | null {
  const link = text.split(/\s/).find((word) => /\.[a-z]+\/|:\/\//i.test(word));
  const code = (link ? codeInLink(link) : text)
    .replace(FILLERS, "")
    .toUpperCase();
  return CODE.test(code) ? code : null;
}
