import { readFileSync } from "node:fs";
import path from "node:path";

export function recordingPath(name) {
  return path.join(process.env.LAVINA_RECORDINGS, name);
}

export function recording(name) {
  return readFileSync(recordingPath(name), "utf8");
}
