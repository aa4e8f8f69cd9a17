import { Failure, tileXToLon, tileYToLat } from "@lavina/domain";

export const IMAGE = Uint8Array.from(
  Buffer.from("89504e470d0a1a0a0000000049454e44ae426082", "hex"),
);

/** Elevation 2000 m plus the row, and a slope of half the column. The first cell has no data. */
export const GRID = (() => {
  const bytes = Buffer.alloc(4 + 3 * 128 * 128);
  bytes.write("LVG1");
  for (let cell = 0; cell < 128 * 128; cell++) {
    bytes.writeInt16LE(cell === 0 ? -32768 : 2000 + (cell >> 7), 4 + 2 * cell);
    bytes[4 + 2 * 128 * 128 + cell] = cell === 0 ? 255 : (cell % 128) >> 1;
  }
  return Uint8Array.from(bytes);
})();

export function catalogueOf(layerVersion) {
  const ids = [
    "base",
    "topo",
    "slope",
    ...(layerVersion > 1 ? ["skiRoutes", "snowshoeRoutes"] : []),
  ];
  return {
    layerVersion,
    topoMaps: [],
    layers: ids.map((id) => ({ id, typicalBytes: 20_000 })),
  };
}

/** The box around a block of tiles. */
export function bboxOfBlock(zoom, x, y, width, height) {
  return [
    tileXToLon(x + 0.25, zoom),
    tileYToLat(y + height - 0.25, zoom),
    tileXToLon(x + width - 0.25, zoom),
    tileYToLat(y + 0.25, zoom),
  ];
}

/** The tile folder in a Map. `serve(url, signal)` gives a reply's bytes, or throws. */
export function memoryTileFiles(disk, serve) {
  const listFiles = (path) =>
    path.includes(".")
      ? [path]
      : [...disk.keys()].filter((key) => key.startsWith(`${path}/`));
  return {
    urlOf: (path) => `file:///tiles/${path}`,
    imageUri: async () => null,
    async download({ url, path, isWhole }, signal) {
      const bytes = await serve(url, signal);
      if (!isWhole(bytes)) throw new Failure("badReply");
      disk.set(path, bytes);
      return bytes.length;
    },
    read: async (path) => disk.get(path) ?? null,
    hasDirectory: async (path) => listFiles(path).length > 0,
    exists: async (path) => disk.has(path),
    write: async (path, bytes) => void disk.set(path, bytes),
    remove: async (paths) =>
      paths.flatMap(listFiles).forEach((file) => disk.delete(file)),
    getFreeBytes: () => 64e9,
  };
}
