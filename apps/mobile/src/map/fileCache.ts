import * as v from "valibot";
import { defineRow, type StoreContext } from "../lib";

/** A grid has 49 KB and an image 33 KB, so the cache stays under 40 MB. */
export const MAX_CACHED_FILES = 800;

const MAP_CACHE_ROW = defineRow<[path: string, tag: number[]][]>()({
  name: "mapCache",
  version: 1,
  schema: v.array(v.tuple([v.string(), v.array(v.number())])),
  notSavedNotice: null,
});

/** A least-recently-used index of the files in `cacheFiles`. A tag describes its file's content. */
export type FileCache = {
  /** Null if the file is not indexed, or the system has purged it. */
  getTag(path: string): Promise<number[] | null>;
  /** Indexes a file that has been written, and evicts the least recently used. */
  addFile(path: string, tag?: number[]): Promise<void>;
  /** Removes the subdirectories of `directory`, except the one named `keptName`. */
  pruneDirectory(directory: string, keptName: string): Promise<void>;
  /** Stores the index, so that the files are reused and evicted after a restart too. */
  saveIndex(): Promise<void>;
};

export function createFileCache({
  storage,
  cacheFiles,
}: StoreContext): FileCache {
  const row = storage.openRow(MAP_CACHE_ROW);
  let loading: Promise<Map<string, number[]>> | undefined;
  let isSaved = true;

  /** A `Map` iterates in insertion order, so its first key is the least recently used. */
  function loadIndex(): Promise<Map<string, number[]>> {
    return (loading ??= row.read().then((entries) => new Map(entries)));
  }

  return {
    async getTag(path) {
      const index = await loadIndex();
      const tag = index.get(path);
      if (!tag) return null;
      index.delete(path);
      index.set(path, tag);
      if (await cacheFiles.exists(path)) return tag;
      // A later write may fail halfway, and its file must not inherit this tag.
      index.delete(path);
      isSaved = false;
      return null;
    },
    async addFile(path, tag = []) {
      const index = await loadIndex();
      index.delete(path);
      index.set(path, tag);
      isSaved = false;
      if (index.size <= MAX_CACHED_FILES) return;
      const evicted = [...index.keys()].slice(0, -MAX_CACHED_FILES);
      evicted.forEach((evictedPath) => index.delete(evictedPath));
      await cacheFiles.remove(evicted);
    },
    async pruneDirectory(directory, keptName) {
      const index = await loadIndex();
      const pruned = new Set<string>();
      for (const path of index.keys()) {
        const [root, name] = path.split("/", 2);
        if (root !== directory || name === keptName) continue;
        index.delete(path);
        pruned.add(`${root}/${name}`);
        isSaved = false;
      }
      await cacheFiles.remove([...pruned]);
    },
    async saveIndex() {
      if (isSaved) return;
      isSaved = true;
      // Storage logs a failed write, and the index in memory stays valid.
      await row.write([...(await loadIndex())]).catch(() => (isSaved = false));
    },
  };
}
