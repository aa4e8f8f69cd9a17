import { Failure } from "@lavina/domain";
import * as v from "valibot";
import type { KeyValueStore } from "../providers";
import { STORAGE_FORMAT, StorageRows, type RowName } from "./storageKeys";

/** Android writes rows of over 2 MB without complaint, and then cannot read them. */
export const MAX_ROW_BYTES = 1_000_000;

export const StoredTime = v.pipe(v.string(), v.isoTimestamp());

export type Row<Value> = {
  /** Null if absent or damaged. Rejects with "unreadable" if the user's own data is out of reach. */
  read(): Promise<Value | null>;
  /** Rejects with "notSaved", leaving what was there. */
  write(value: Value): Promise<void>;
  remove(): Promise<void>;
};

export type Storage = {
  row<Value>(
    name: RowName,
    schema: v.GenericSchema<unknown, Value>,
    id?: string,
  ): Row<Value>;
  /** The ids of the rows under a name. */
  ids(name: RowName): Promise<string[]>;
  /** The ids of the rows under `name` that failed validation and have a `damaged/` backup. */
  listDamagedIds(name: RowName): Promise<string[]>;
  bytesUsed(names: RowName[]): Promise<number>;
};

export type StorageTrouble = "notSaved" | "unreadable" | "keptAside";

function byteLength(text: string): number {
  return new TextEncoder().encode(text).length;
}

/** `report` tells the user of any trouble, so that callers only have to stay consistent. */
export function createStorage(
  store: KeyValueStore,
  report: (trouble: StorageTrouble) => void,
): Storage {
  const keyOf = (name: RowName, id?: string): string =>
    id === undefined ? `lavina/${name}` : `lavina/${name}/${id}`;

  async function attempt<Result>(
    trouble: "notSaved" | "unreadable",
    action: () => Promise<Result>,
  ): Promise<Result> {
    try {
      return await action();
    } catch (error) {
      report(trouble);
      throw new Failure(trouble, error);
    }
  }

  async function keysUnder(name: RowName): Promise<string[]> {
    return (await store.getAllKeys()).filter((key) =>
      `${key}/`.startsWith(keyOf(name, "")),
    );
  }

  function row<Value>(
    name: RowName,
    schema: v.GenericSchema<unknown, Value>,
    id?: string,
  ): Row<Value> {
    const key = keyOf(name, id);
    const isOwn = StorageRows[name] === "own";
    const Stored = v.pipe(
      v.string(),
      v.parseJson(),
      v.object({ format: v.literal(STORAGE_FORMAT), data: v.unknown() }),
      v.transform(({ data }) => data),
      schema,
    );

    async function load(): Promise<Value | null> {
      const text = await store.getItem(key);
      if (text === null) return null;
      const parsed = v.safeParse(Stored, text, { abortEarly: true });
      if (parsed.success) return parsed.output;
      if (isOwn) {
        await store.setItem(`damaged/${key}/${Date.now()}`, text);
        report("keptAside");
      }
      await store.removeItem(key);
      return null;
    }

    return {
      read: () =>
        isOwn ? attempt("unreadable", load) : load().catch(() => null),
      write: (data) =>
        attempt("notSaved", () => {
          const text = JSON.stringify({ format: STORAGE_FORMAT, data });
          // No character takes more than three bytes, so short rows need no count.
          if (
            text.length * 3 > MAX_ROW_BYTES &&
            byteLength(text) > MAX_ROW_BYTES
          )
            throw new RangeError(`${key} is too large.`);
          return store.setItem(key, text);
        }),
      remove: () => attempt("notSaved", () => store.removeItem(key)),
    };
  }

  return {
    row,
    ids: (name) =>
      attempt("unreadable", async () =>
        (await keysUnder(name))
          .map((key) => key.slice(keyOf(name, "").length))
          .filter(Boolean),
      ),
    listDamagedIds: (name) =>
      attempt("unreadable", async () => {
        const prefix = `damaged/${keyOf(name, "")}`;
        return (await store.getAllKeys())
          .filter((key) => key.startsWith(prefix))
          .map((key) => key.slice(prefix.length, key.lastIndexOf("/")));
      }),
    bytesUsed: (names) =>
      attempt("unreadable", async () => {
        let bytes = 0;
        for (const name of names) {
          for (const key of await keysUnder(name))
            bytes += byteLength((await store.getItem(key)) ?? "");
        }
        return bytes;
      }),
  };
}
