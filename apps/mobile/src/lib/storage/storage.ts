import { Failure } from "@lavina/domain";
import type { TranslationKey } from "../../i18n";
import type { KeyValueStore } from "../../providers";
import type { Stop } from "../lifecycle";
import { createChunkedStore } from "./chunkedStore";
import { parseRow, serializeRow } from "./parseRow";
import type { RowDefinition } from "./rowDefinition";
import { StorageRows, type RowName } from "./rowNames";

const QUARANTINE_PREFIX = "damaged/";

export type Row<Value> = {
  /**
   * Null if absent or damaged beyond salvage. A "user" row rejects with "unreadable" or
   * "newerVersion"; a "cache" row is null then.
   */
  read(): Promise<Value | null>;
  /** Rejects with "notSaved" or "newerVersion", leaving the stored value. */
  write(value: Value): Promise<void>;
  remove(): Promise<void>;
};

export type Storage = {
  openRow<Value>(definition: RowDefinition<Value>, id?: string): Row<Value>;
  listIds(name: RowName): Promise<string[]>;
  listQuarantinedIds(name: RowName): Promise<string[]>;
  measureBytes(name: RowName): Promise<number>;
  /** Calls `listener` after each row that was written or removed. */
  onWrite(listener: (name: RowName) => void): Stop;
};

/** `notice` is the text for the user, or null if the failure only needs logging. */
export type StorageErrorHandler = (
  failure: Failure,
  notice: TranslationKey | null,
) => void;

type Codec<Value, Stored> = {
  encode(value: Value): Stored;
  decode(stored: Stored): Value;
};

/** Adapts a row that stores its value in a more compact form. */
export function mapRow<Value, Stored>(
  row: Row<Stored>,
  { encode, decode }: Codec<Value, Stored>,
): Row<Value> {
  return {
    ...row,
    async read() {
      const stored = await row.read();
      return stored === null ? null : decode(stored);
    },
    write: (value) => row.write(encode(value)),
  };
}

function getKey(name: RowName, id?: string): string {
  return id === undefined ? `lavina/${name}` : `lavina/${name}/${id}`;
}

/** Every failure goes to `onError`, so that callers only have to stay consistent. */
export function createStorage(
  keyValueStore: KeyValueStore,
  onError: StorageErrorHandler,
): Storage {
  const store = createChunkedStore(keyValueStore);
  const newerVersionFailures = new Map<string, Failure>();
  const writeListeners = new Set<(name: RowName) => void>();

  // Messages omit the row's id, which can be a position.
  async function guardRead<Result>(
    name: RowName,
    notice: TranslationKey | null,
    read: () => Promise<Result>,
  ): Promise<Result> {
    try {
      return await read();
    } catch (error) {
      if (error instanceof Failure) throw error;
      const message = `Row ${name}: read failed`;
      const failure = new Failure("unreadable", message, error);
      onError(failure, notice);
      throw failure;
    }
  }

  async function listKeySuffixes(prefix: string): Promise<string[]> {
    return (await store.getAllKeys())
      .filter((key) => key.startsWith(prefix))
      .map((key) => key.slice(prefix.length));
  }

  function openRow<Value>(
    definition: RowDefinition<Value>,
    id?: string,
  ): Row<Value> {
    const { name, notSavedNotice = "common.failure.notSaved" } = definition;
    const key = getKey(name, id);
    const isUserData = StorageRows[name] === "user";

    async function readValue(): Promise<Value | null> {
      const text = await store.getItem(key);
      if (text === null) return null;
      const parsed = parseRow(definition, text);
      if (parsed.status === "valid") return parsed.value;
      if (parsed.status === "newer") {
        if (!newerVersionFailures.has(key) || isUserData)
          onError(parsed.failure, "common.failure.newerVersion");
        newerVersionFailures.set(key, parsed.failure);
        throw parsed.failure;
      }

      if (isUserData)
        await store.setItem(`${QUARANTINE_PREFIX}${key}/${Date.now()}`, text);
      onError(parsed.failure, isUserData ? "common.quarantined" : null);
      if (parsed.salvaged === null) await store.removeItem(key);
      else await store.setItem(key, serializeRow(definition, parsed.salvaged));
      return parsed.salvaged;
    }

    async function guardWrite(
      notice: TranslationKey | null,
      write: () => Promise<void>,
    ): Promise<void> {
      const newerVersionFailure = newerVersionFailures.get(key);
      if (newerVersionFailure) throw newerVersionFailure;
      try {
        await write();
      } catch (error) {
        const message = `Row ${name}: write failed`;
        const failure = new Failure("notSaved", message, error);
        onError(failure, notice);
        throw failure;
      }
      for (const listener of writeListeners) listener(name);
    }

    return {
      read: () =>
        isUserData
          ? guardRead(name, "common.failure.unreadable", readValue)
          : guardRead(name, null, readValue).catch(() => null),
      write: (value) =>
        guardWrite(notSavedNotice, () =>
          store.setItem(key, serializeRow(definition, value)),
        ),
      remove: () =>
        guardWrite("common.failure.notSaved", () => store.removeItem(key)),
    };
  }

  return {
    openRow,
    listIds: (name) =>
      guardRead(name, "common.failure.unreadable", () =>
        listKeySuffixes(getKey(name, "")),
      ),
    listQuarantinedIds: (name) =>
      guardRead(name, "common.failure.unreadable", async () => {
        const prefix = QUARANTINE_PREFIX + getKey(name, "");
        return (await listKeySuffixes(prefix)).map((idAndTime) =>
          idAndTime.slice(0, idAndTime.lastIndexOf("/")),
        );
      }),
    measureBytes: (name) =>
      guardRead(name, "common.failure.unreadable", async () => {
        let byteCount = 0;
        for (const key of await store.getAllKeys()) {
          if (!`${key}/`.startsWith(getKey(name, ""))) continue;
          const text = (await store.getItem(key)) ?? "";
          byteCount += new TextEncoder().encode(text).length;
        }
        return byteCount;
      }),
    onWrite(listener) {
      writeListeners.add(listener);
      return () => void writeListeners.delete(listener);
    },
  };
}
