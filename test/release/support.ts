import { spawnSync } from "node:child_process";
import { cpSync, mkdtempSync, rmSync, symlinkSync } from "node:fs";
import { tmpdir } from "node:os";
import path from "node:path";
import { after } from "node:test";
import { OFFLINE, ROOT } from "../../dev/scripts/expo";

export const APP_DIRECTORY = path.join(ROOT, "apps/mobile");

const RELEASE_SETTINGS = {
  EXPO_PUBLIC_INSTITUTE_URL: "https://institute.example",
  GOOGLE_MAPS_ANDROID_KEY: "android-test-key",
  GOOGLE_MAPS_IOS_KEY: "ios-test-key",
};

const LOCAL_ONLY_FILE = /^(node_modules|dist|android|ios|\..*)$/;

/** Throws with the CLI's output if the command fails. */
export function runExpoSync(cwd: string, command: string, settings = {}) {
  const { status, stdout, stderr } = spawnSync(
    process.execPath,
    [require.resolve("expo/bin/cli"), ...command.split(" ")],
    {
      cwd,
      env: {
        ...process.env,
        ...OFFLINE,
        CI: "1",
        ...RELEASE_SETTINGS,
        ...settings,
      },
      encoding: "utf8",
    },
  );
  if (status !== 0)
    throw new Error(`expo ${command} failed:\n${stdout}${stderr}`);
}

/** A copy of the app that shares the installed packages. It is deleted after the tests. */
export function createTemporaryApp() {
  const root = mkdtempSync(path.join(tmpdir(), "lavina-"));
  after(() => rmSync(root, { recursive: true }));
  const directory = path.join(root, "mobile");
  cpSync(APP_DIRECTORY, directory, {
    recursive: true,
    filter: (source) =>
      !LOCAL_ONLY_FILE.test(path.relative(APP_DIRECTORY, source)),
  });
  for (const [source, target] of [
    [ROOT, root],
    [APP_DIRECTORY, directory],
  ])
    symlinkSync(
      path.join(source, "node_modules"),
      path.join(target, "node_modules"),
      "junction",
    );
  return directory;
}
