import which from "which";

export function findChromium() {
  const names = process.env.CHROMIUM_PATH
    ? [process.env.CHROMIUM_PATH]
    : ["chromium", "chromium-browser", "google-chrome", "chrome"];
  const found = names
    .map((name) => which.sync(name, { nothrow: true }))
    .find(Boolean);
  if (!found)
    throw new Error(
      "Chromium was not found. Put it on your PATH, or set CHROMIUM_PATH to its executable.",
    );
  return found;
}
