import { Failure } from "@lavina/domain";
import { classifyStatus, describeFileRequest } from "@lavina/institute";
import type { TileFiles } from "@lavina/mobile/src/providers";
import { clear, createStore, delMany, get, set } from "idb-keyval";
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

/** The phone's tile folder, in IndexedDB. */
export function createTileFiles(switches: StoreApi<Switches>): TileFiles {
  return {
    urlOf: (path) => ROOT + path,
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
      await set(path, bytes, files).catch((error: unknown) => {
        throw new Failure("notSaved", `${operation}: file write failed`, error);
      });
      return bytes.length;
    },
    read: async (path) => (await get<Uint8Array>(path, files)) ?? null,
    async imageUri(path) {
      const bytes = await get<Uint8Array>(path, files);
      if (!bytes) return null;
      const text = Array.from(bytes, (byte) => String.fromCharCode(byte)).join(
        "",
      );
      return `data:image/png;base64,${btoa(text)}`;
    },
    exists: async (path) => (await get(path, files)) !== undefined,
    remove: (paths) => delMany(paths, files),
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
