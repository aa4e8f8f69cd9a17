import fc from "fast-check";
import { setImmediate as flushPromises } from "node:timers/promises";
import { memoryStore } from "../../../../../test/support/phone";
import { createChunkedStore, MAX_CHUNK_LENGTH } from "../storage/chunkedStore";

const ANDROID_MAX_ROW_BYTES = 2_000_000;
const TEXTS = [
  "short",
  "b".repeat(MAX_CHUNK_LENGTH + 1),
  "c".repeat(3 * MAX_CHUNK_LENGTH),
];

it("stores no value that Android cannot read", async () => {
  const backend = memoryStore();
  await createChunkedStore(backend).setItem("key", "€".repeat(2_000_000));
  const sizes = [...backend.rows.values()].map((text) =>
    Buffer.byteLength(text),
  );
  expect(Math.max(...sizes)).toBeLessThan(ANDROID_MAX_ROW_BYTES);
});

it("keeps a surrogate pair in one chunk", async () => {
  const backend = memoryStore();
  await createChunkedStore(backend).setItem(
    "key",
    `${"a".repeat(MAX_CHUNK_LENGTH - 1)}🏔`,
  );
  expect([...backend.rows.values()]).toContain("🏔");
});

it("removes a value's chunks with it", async () => {
  const backend = memoryStore();
  await createChunkedStore(backend).setItem("key", TEXTS[2]);
  await createChunkedStore(backend).removeItem("key");
  expect(backend.rows.size).toBe(0);
});

describe("over random kills and failed writes", () => {
  const interruptedWrites = fc.array(
    fc.record({
      textIndex: fc.nat(TEXTS.length - 1),
      allowedCount: fc.nat(7),
      fault: fc.constantFrom("kill", "diskFull"),
    }),
  );

  /** Starts a process whose mutations stop working after `allowedCount`. */
  async function writeUntilFault(backend, { textIndex, allowedCount, fault }) {
    const limitCalls =
      (mutate) =>
      (...args) => {
        if (allowedCount-- > 0) return mutate(...args);
        return fault === "kill"
          ? new Promise(() => {})
          : Promise.reject(new Error(fault));
      };
    const store = createChunkedStore({
      ...backend,
      setItem: limitCalls(backend.setItem),
      removeItem: limitCalls(backend.removeItem),
    });
    await Promise.race([
      Promise.allSettled([store.setItem("key", TEXTS[textIndex])]),
      flushPromises(),
    ]);
  }

  it("reads either the old value or the new one", () =>
    fc.assert(
      fc.asyncProperty(interruptedWrites, async (writes) => {
        const backend = memoryStore(new Map([["key", TEXTS[0]]]));
        let storedIndex = 0;
        for (const write of writes) {
          await writeUntilFault(backend, write);
          const readIndex = TEXTS.indexOf(
            await createChunkedStore(backend).getItem("key"),
          );
          expect([storedIndex, write.textIndex]).toContain(readIndex);
          storedIndex = readIndex;
        }
      }),
      { seed: 12 },
    ));

  it("leaves no orphaned chunk after the next write", () =>
    fc.assert(
      fc.asyncProperty(interruptedWrites, async (writes) => {
        const backend = memoryStore();
        for (const write of writes) await writeUntilFault(backend, write);
        await createChunkedStore(backend).setItem("key", "short");
        expect([...backend.rows.keys()]).toEqual(["key"]);
      }),
      { seed: 12 },
    ));
});
