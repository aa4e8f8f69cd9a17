import { Failure } from "@lavina/domain";
import { classifyStatus, describeFileRequest } from "@lavina/institute";
import type { TileFiles } from "@lavina/mobile/src/providers";
import { clear, createStore, get, promisifyRequest, set } from "idb-keyval";
import type { StoreApi } from "zustand";
import type { Switches } from "../switches";

const ROOT = "file:///tiles/";
const files = createStore("lavina-tiles", "files");

async function fetchBytes(
  url: string,
  signal: AbortSignal,
): Promise<Uint8Array> {
  const operation = describeFileRequest(url);
  try {
    const response = await fetch(url, { signal });
    if (!response.ok)
      throw new Failure(
        classifyStatus(response.status),
        `${operation}: status ${response.status}`,
      );
    return new Uint8Array(await response.arrayBuffer());
  } catch (error) {
    throw error instanceof Failure
      ? error
      : new Failure("unreachable", `${operation}: connection failed`, error);
  }
}

/** Each cache file's key starts with this. */
export const CACHE_PREFIX = "cache/";

function getDirectoryRange(key: string): IDBKeyRange {
  return IDBKeyRange.bound(`${key}/`, `${key}/\uffff`);
}

function hasKey(query: string | IDBKeyRange): Promise<boolean> {
  return files(
    "readonly",
    async (store) =>
      (await promisifyRequest(store.getKey(query))) !== undefined,
  );
}

function removeKeys(keys: string[]): Promise<void> {
  return files("readwrite", (store) => {
    for (const key of keys) {
      store.delete(key);
      store.delete(getDirectoryRange(key));
    }
    return promisifyRequest(store.transaction);
  });
}

/** A directory of the phone, in IndexedDB. A file's key is `prefix` and its path. */
export function createTileFiles(
  switches: StoreApi<Switches>,
  prefix = "",
): TileFiles {
  const readFile = async (path: string): Promise<Uint8Array | null> =>
    (await get<Uint8Array>(prefix + path, files)) ?? null;
  const writeFile = (path: string, bytes: Uint8Array): Promise<void> =>
    set(prefix + path, bytes, files);
  return {
    urlOf: (path) => ROOT + prefix + path,
    async download({ url, path, isWhole }, signal) {
      const { fileDelayMs } = switches.getState();
      if (fileDelayMs > 0)
        await new Promise((resolve) => setTimeout(resolve, fileDelayMs));
      const operation = describeFileRequest(url);
      const bytes = await fetchBytes(url, signal);
      if (!isWhole(bytes))
        throw new Failure(
          "badReply",
          `${operation}: invalid or incomplete file`,
        );
      await writeFile(path, bytes).catch((error: unknown) => {
        throw new Failure("notSaved", `${operation}: file write failed`, error);
      });
      return bytes.length;
    },
    read: readFile,
    write: writeFile,
    async imageUri(path) {
      const bytes = await readFile(path);
      if (!bytes) return null;
      const text = Array.from(bytes, (byte) => String.fromCharCode(byte)).join(
        "",
      );
      return `data:image/png;base64,${btoa(text)}`;
    },
    hasDirectory: (path) => hasKey(getDirectoryRange(prefix + path)),
    exists: (path) => hasKey(prefix + path),
    remove: (paths) => removeKeys(paths.map((path) => prefix + path)),
    getFreeBytes: () => switches.getState().freeMegabytes * 1e6,
  };
}

/** A downloaded file, by a URL made from one of our "file:" templates. */
export async function readTileFile(url: string): Promise<Blob | undefined> {
  const bytes = await get<Uint8Array<ArrayBuffer>>(
    url.slice(ROOT.length),
    files,
  );
  return bytes && new Blob([bytes], { type: "image/png" });
}

export function clearTileFiles(): Promise<void> {
  return clear(files);
}
