import * as v from "valibot";
import { defineRow, dropInvalidItems } from "..";
import { memoryStore, storeContext } from "../../../../../test/support/phone";

const Item = v.object({ id: v.string() });
const USER_ROW = defineRow()({
  name: "pinnedRegions",
  version: 3,
  migrations: { 1: (id) => [id], 2: (ids) => ids.map((id) => ({ id })) },
  schema: v.array(Item),
  salvageSchema: dropInvalidItems(Item),
});
const CACHE_ROW = {
  ...USER_ROW,
  name: "bulletin",
  salvageSchema: undefined,
  notSavedNotice: "common.notSaved.bulletin",
};

function openStoredRow(definition, format, data) {
  const text = JSON.stringify({ format, data });
  const keyValueStore = memoryStore(
    new Map([[`lavina/${definition.name}`, text]]),
  );
  const { storage, notices, logger } = storeContext({ keyValueStore });
  return {
    text,
    keyValueStore,
    logger,
    row: storage.openRow(definition),
    getStoredTexts: () => [...keyValueStore.rows.values()],
    getNoticeKeys: () => notices.getState().map(({ key }) => key),
  };
}

describe("migration", () => {
  it.each([
    [1, "a"],
    [2, ["a"]],
    [3, [{ id: "a" }]],
  ])("reads version %d", async (format, data) => {
    const { row } = openStoredRow(USER_ROW, format, data);
    expect(await row.read()).toEqual([{ id: "a" }]);
  });

  it("needs no write", async () => {
    const { row, keyValueStore, getStoredTexts, text } = openStoredRow(
      CACHE_ROW,
      1,
      "a",
    );
    keyValueStore.failsToWrite = true;
    expect(await row.read()).toEqual([{ id: "a" }]);
    expect(getStoredTexts()).toEqual([text]);
  });

  it("stores the current version at the next write", async () => {
    const { row, getStoredTexts } = openStoredRow(USER_ROW, 1, "a");
    await row.write(await row.read());
    expect(getStoredTexts()).toEqual(['{"format":3,"data":[{"id":"a"}]}']);
  });

  it("is required from each earlier version", () => {
    expect(() => defineRow()({ ...USER_ROW, version: 4 })).toThrow(
      "no migration from version 3",
    );
  });
});

describe.each([USER_ROW, CACHE_ROW])(
  "row $name from a newer version",
  (definition) => {
    it("is neither overwritten nor removed", async () => {
      const { row, getStoredTexts, text } = openStoredRow(definition, 4, {});
      await Promise.allSettled([row.read()]);
      await expect(row.write([])).rejects.toMatchObject({
        reason: "newerVersion",
      });
      await expect(row.remove()).rejects.toMatchObject({
        reason: "newerVersion",
      });
      expect(getStoredTexts()).toEqual([text]);
    });

    it("is reported to the user", async () => {
      const { row, getNoticeKeys } = openStoredRow(definition, 4, {});
      await Promise.allSettled([row.read()]);
      expect(getNoticeKeys()).toEqual(["common.failure.newerVersion"]);
    });
  },
);

describe("a damaged row", () => {
  const DAMAGED = [{ id: "a" }, { id: 7 }];

  it("keeps its valid parts", async () => {
    const { row } = openStoredRow(USER_ROW, 3, DAMAGED);
    expect(await row.read()).toEqual([{ id: "a" }]);
  });

  it("is quarantined once, with a notice", async () => {
    const { row, text, getStoredTexts, getNoticeKeys } = openStoredRow(
      USER_ROW,
      3,
      DAMAGED,
    );
    await row.read();
    await row.read();
    expect(getStoredTexts()).toEqual([
      '{"format":3,"data":[{"id":"a"}]}',
      text,
    ]);
    expect(getNoticeKeys()).toEqual(["common.quarantined"]);
  });

  it("is quarantined if its migration throws", async () => {
    const { row, keyValueStore } = openStoredRow(USER_ROW, 2, null);
    expect(await row.read()).toBeNull();
    expect([...keyValueStore.rows.keys()]).toEqual([
      expect.stringMatching(/^damaged\//),
    ]);
  });

  it("stays in place while it cannot be quarantined", async () => {
    const { row, keyValueStore, getStoredTexts, text } = openStoredRow(
      USER_ROW,
      3,
      DAMAGED,
    );
    keyValueStore.failsToWrite = true;
    await expect(row.read()).rejects.toMatchObject({ reason: "unreadable" });
    expect(getStoredTexts()).toEqual([text]);
  });

  it("is dropped without a notice if it is a cache", async () => {
    const { row, getStoredTexts, getNoticeKeys } = openStoredRow(
      CACHE_ROW,
      3,
      DAMAGED,
    );
    expect(await row.read()).toBeNull();
    expect([getStoredTexts(), getNoticeKeys()]).toEqual([[], []]);
  });

  it("is logged with its failing field", async () => {
    const { row, logger } = openStoredRow(CACHE_ROW, 3, DAMAGED);
    await row.read();
    expect(await logger.exportText()).toContain(
      'Row bulletin: field 1.id (number) fails check "string"',
    );
  });
});

it("says what a failed write leaves missing offline", async () => {
  const { row, keyValueStore, getNoticeKeys } = openStoredRow(CACHE_ROW, 3, []);
  keyValueStore.failsToWrite = true;
  await expect(row.write([])).rejects.toMatchObject({ reason: "notSaved" });
  expect(getNoticeKeys()).toEqual(["common.notSaved.bulletin"]);
});
