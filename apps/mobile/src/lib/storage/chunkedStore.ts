import pLimit, { type LimitFunction } from "p-limit";
import type { KeyValueStore } from "../../providers";

/** At most 1.5 MB in UTF-8. Android writes a value of over 2 MB, and then cannot read it. */
export const MAX_CHUNK_LENGTH = 500_000;
const CHUNK_KEY_PREFIX = "chunk/";
const POINTER_PATTERN = /^chunks:(\d+):(\d{1,3})$/;

/** A surrogate pair stays in one chunk, since half of one has no UTF-8 encoding. */
function splitText(text: string): string[] {
  const chunks: string[] = [];
  for (let start = 0; start < text.length;) {
    let end = start + MAX_CHUNK_LENGTH;
    if ((text.codePointAt(end - 1) ?? 0) > 0xffff) end--;
    chunks.push(text.slice(start, end));
    start = end;
  }
  return chunks;
}

function getChunkKey(key: string, generation: number, index: number): string {
  return `${CHUNK_KEY_PREFIX}${key}#${generation}.${index}`;
}

/**
 * Stores a long value as a new generation of chunks, and then points `key` at them. The pointer is
 * one write, so a kill or a failed write leaves either the old value or the new one.
 */
export function createChunkedStore(store: KeyValueStore): KeyValueStore {
  const queuesByKey = new Map<string, LimitFunction>();
  let knownChunkKeys: Set<string> | undefined;

  function getQueue(key: string): LimitFunction {
    const queue = queuesByKey.get(key) ?? pLimit(1);
    queuesByKey.set(key, queue);
    return queue;
  }

  async function loadChunkKeys(): Promise<Set<string>> {
    if (knownChunkKeys) return knownChunkKeys;
    const keys = await store.getAllKeys();
    return (knownChunkKeys ??= new Set(
      keys.filter((key) => key.startsWith(CHUNK_KEY_PREFIX)),
    ));
  }

  async function listChunkKeys(key: string): Promise<string[]> {
    const prefix = `${CHUNK_KEY_PREFIX}${key}#`;
    const chunkKeys = [...(await loadChunkKeys())];
    return chunkKeys.filter((chunkKey) => chunkKey.startsWith(prefix));
  }

  /** Never rejects. A chunk that remains is removed after the next write to its key. */
  async function removeChunks(chunkKeys: string[]): Promise<void> {
    await Promise.allSettled(
      chunkKeys.map(async (chunkKey) => {
        await store.removeItem(chunkKey);
        knownChunkKeys?.delete(chunkKey);
      }),
    );
  }

  /** Resolves to the pointer to the written chunks. */
  async function writeChunks(key: string, text: string): Promise<string> {
    const existingKeys = await loadChunkKeys();
    let generation = 0;
    while (existingKeys.has(getChunkKey(key, generation, 0))) generation++;
    const writtenKeys: string[] = [];
    try {
      for (const chunk of splitText(text)) {
        const chunkKey = getChunkKey(key, generation, writtenKeys.length);
        writtenKeys.push(chunkKey);
        existingKeys.add(chunkKey);
        await store.setItem(chunkKey, chunk);
      }
    } catch (error) {
      await removeChunks(writtenKeys);
      throw error;
    }
    return `chunks:${generation}:${writtenKeys.length}`;
  }

  /** Empty if `storedText` is a plain value. */
  function resolvePointer(key: string, storedText: string | null): string[] {
    const [, generation, count] = POINTER_PATTERN.exec(storedText ?? "") ?? [];
    return Array.from({ length: Number(count ?? 0) }, (_, index) =>
      getChunkKey(key, Number(generation), index),
    );
  }

  async function getItem(key: string): Promise<string | null> {
    const storedText = await store.getItem(key);
    const chunkKeys = resolvePointer(key, storedText);
    if (chunkKeys.length === 0) return storedText;
    const chunks = await Promise.all(
      chunkKeys.map((chunkKey) => store.getItem(chunkKey)),
    );
    // The pointer is not JSON, so a row with a missing chunk parses as damaged.
    return chunks.includes(null) ? storedText : chunks.join("");
  }

  async function setItem(key: string, text: string): Promise<void> {
    const previousKeys = await listChunkKeys(key);
    const storedText =
      text.length > MAX_CHUNK_LENGTH ? await writeChunks(key, text) : text;
    await store.setItem(key, storedText);
    const usedKeys = resolvePointer(key, storedText);
    await removeChunks(
      previousKeys.filter((chunkKey) => !usedKeys.includes(chunkKey)),
    );
  }

  async function removeItem(key: string): Promise<void> {
    const chunkKeys = await listChunkKeys(key);
    await store.removeItem(key);
    await removeChunks(chunkKeys);
  }

  return {
    getItem: (key) => getQueue(key)(getItem, key),
    setItem: (key, text) => getQueue(key)(setItem, key, text),
    removeItem: (key) => getQueue(key)(removeItem, key),
    getAllKeys: async () =>
      (await store.getAllKeys()).filter(
        (key) => !key.startsWith(CHUNK_KEY_PREFIX),
      ),
  };
}
