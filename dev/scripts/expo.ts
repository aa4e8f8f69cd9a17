import { spawn, type ChildProcess } from "node:child_process";
import path from "node:path";

export const ROOT = path.join(__dirname, "../..");

/** Without these the Expo CLI downloads tools and announces itself on the local network. */
export const OFFLINE = {
  EXPO_OFFLINE: "1",
  EXPO_NO_TELEMETRY: "1",
  EXPO_UNSTABLE_HEADLESS: "1",
};

export function runExpo(
  project: string,
  args: string[],
  env: Record<string, string> = {},
): ChildProcess {
  return spawn(process.execPath, [require.resolve("expo/bin/cli"), ...args], {
    cwd: path.join(ROOT, project),
    env: { ...process.env, ...OFFLINE, ...env },
    stdio: "inherit",
  });
}
