import type { TileFiles } from "@lavina/mobile/src/providers";
import type { StoreApi } from "zustand";
import type { Switches } from "../switches";

export function createTileFiles(_switches: StoreApi<Switches>): TileFiles {
  return {};
}

/** A downloaded file, by a URL made from one of our "file:" templates. */
export async function readTileFile(_url: string): Promise<Blob | undefined> {
  return undefined;
}

export async function clearTileFiles(): Promise<void> {}
