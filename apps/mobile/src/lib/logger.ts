import { isoTime } from "@lavina/domain";
import pLimit from "p-limit";
import * as v from "valibot";
import type { KeyValueStore, Logger } from "../providers";
import { describeError } from "./describeError";
import { createStorage, defineRow, StoredTime } from "./storage";

export const MAX_LOG_ENTRIES = 300;
const MAX_ENTRY_LENGTH = 800;
/** Android's share intent fails on a much longer text. */
const MAX_EXPORT_LENGTH = 100_000;

const StoredEntry = v.object({
  text: v.string(),
  firstAt: StoredTime,
  lastAt: StoredTime,
  count: v.number(),
});
type LogEntry = v.InferOutput<typeof StoredEntry>;

const LOG_ROW = defineRow<LogEntry[]>()({
  name: "log",
  version: 1,
  schema: v.array(StoredEntry),
});

/** Newest first. Repeats are counted, so that a day of retries does not evict other entries. */
function addEntry(entries: LogEntry[], text: string, at: string): LogEntry[] {
  const repeated = entries.find((entry) => entry.text === text);
  const added = repeated
    ? { ...repeated, lastAt: at, count: repeated.count + 1 }
    : { text, firstAt: at, lastAt: at, count: 1 };
  const others = entries.filter((entry) => entry !== repeated);
  return [added, ...others].slice(0, MAX_LOG_ENTRIES);
}

function formatEntry({ text, firstAt, lastAt, count }: LogEntry): string {
  return count > 1
    ? `${lastAt} (${count} times since ${firstAt}) ${text}`
    : `${lastAt} ${text}`;
}

/** Keeps its entries in memory while `store` fails, since those failures are logged too. */
export function createLogger(store: KeyValueStore): Logger {
  const row = createStorage(store, () => undefined).openRow(LOG_ROW);
  const runSerially = pLimit(1);
  let entries: LogEntry[] | undefined;

  async function loadEntries(): Promise<LogEntry[]> {
    return (entries ??= (await row.read()) ?? []);
  }

  function log(level: string, message: string, error: unknown): void {
    const at = isoTime(Date.now());
    const detail = error === undefined ? "" : `: ${describeError(error)}`;
    const text = `${level} ${message}${detail}`.slice(0, MAX_ENTRY_LENGTH);
    void runSerially(async () => {
      entries = addEntry(await loadEntries(), text, at);
      await row.write(entries).catch(() => undefined);
    });
  }

  return {
    warn: (message, error) => log("WARN", message, error),
    error: (message, error) => log("ERROR", message, error),
    async exportText() {
      const lines = (await runSerially(loadEntries)).map(formatEntry);
      return lines.join("\n").slice(0, MAX_EXPORT_LENGTH);
    },
  };
}
