import { readShareCode } from "@lavina/domain";

const APP_URL = /^lavina:\/\/./i;
const DEEP_LINK = /^lavina:\/\/(tour|region)\/([\w-]{1,40})\/?(?:[?#].*)?$/i;

export type DeepLink =
  | { kind: "tour"; code: string }
  | { kind: "region"; regionId: string }
  | { kind: "invalid" };

/** Null for a URL that only launches the app, such as the development client's. */
export function parseDeepLink(url: string): DeepLink | null {
  if (!APP_URL.test(url)) return null;
  const [, host = "", value = ""] = DEEP_LINK.exec(url) ?? [];
  if (host.toLowerCase() === "region")
    return { kind: "region", regionId: value.toUpperCase() };
  const code = readShareCode(value);
  return code ? { kind: "tour", code } : { kind: "invalid" };
}
