import { readFileSync } from "node:fs";
import path from "node:path";
import { gunzipSync } from "node:zlib";

export function recordingPath(name) {
  return path.join(process.env.LAVINA_RECORDINGS, name);
}

export function recording(name) {
  return readFileSync(recordingPath(name), "utf8");
}

export const SEASON_MONTHS = ["2025-12", "2026-02", "2026-04"];

/** The bulletins of each issue of the month, in order. */
export function readSeason(month) {
  const file = readFileSync(
    recordingPath(`bulletins/season/${month}.ndjson.gz`),
  );
  const lines = gunzipSync(file).toString().trim().split("\n");
  return lines.map((line) => JSON.parse(line).bulletins);
}
