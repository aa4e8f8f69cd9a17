import { compareWithBaselines, isAwaited, recordIssue } from "@lavina/domain";
import { memoryStore, storeContext } from "../../../../../test/support/phone";
import fixture from "../../../test/storedData/1.0.0.json";
import { HISTORY_ROW } from "../changes/historyRow";
import { openIssueRow } from "../storedIssue";

let rows, storage;
beforeEach(() => {
  rows = new Map(Object.entries(fixture.rows));
  ({ storage } = storeContext({ keyValueStore: memoryStore(rows) }));
});

const readIssue = async () => (await openIssueRow(storage).read())?.value;

function editRow(search, replacement) {
  rows.set(
    "lavina/bulletin",
    rows.get("lavina/bulletin").replaceAll(search, replacement),
  );
}

describe("an issue stored by release 1.0.0", () => {
  it("loses its ETag, so that the next reply is read in full", async () => {
    editRow('"etag":null', '"etag":"abc"');
    expect((await readIssue()).etag).toBeNull();
  });

  it("does not count if it is a tendency bulletin", async () => {
    editRow(/"wind_slab"|"wet_snow"/g, '"other"');
    editRow('"issuedAt":"2027-01-06', '"issuedAt":"2027-01-05');
    expect(isAwaited(await readIssue())).toBe(true);
  });

  it("is a full baseline for the next issue", async () => {
    const issue = await readIssue();
    const history = recordIssue(
      await storage.openRow(HISTORY_ROW).read(),
      issue,
    );
    editRow('"above":2200', '"above":1800');
    const next = { ...(await readIssue()), id: "next" };
    const seenHistory = { ...history, seenRegionIds: ["CH-1111"] };
    const { baselines } = recordIssue(seenHistory, next);
    expect(
      compareWithBaselines(baselines, "CH-1111", next.regions[0]).changes,
    ).toMatchObject([{ type: "elevation", direction: "up" }]);
  });

  it("keeps its weather text", async () => {
    expect((await readIssue()).regions[0].weatherForecast).toMatchObject([
      { text: "Sunny." },
    ]);
  });

  it("has no changes but those that the old history can prove", async () => {
    const { baselines } = await storage.openRow(HISTORY_ROW).read();
    const [forecast] = (await readIssue()).regions;
    expect(
      compareWithBaselines(baselines, forecast.id, forecast).changes,
    ).toMatchObject([
      { scope: "region", from: { level: 2 }, to: { level: 3 } },
    ]);
  });
});

describe("a damaged issue", () => {
  async function damageRow(search, replacement) {
    const row = openIssueRow(storage);
    await row.write(await row.read());
    editRow(search, replacement);
  }

  it("keeps its levels if only the weather is unreadable", async () => {
    await damageRow('"weatherJson":"[]"', '"weatherJson":"[{"');
    expect((await readIssue()).regions).toMatchObject([
      { dangerLevel: 3, weatherPeriods: [] },
    ]);
  });

  it("is dropped if a region points to no assessment", async () => {
    await damageRow('"assessment":0', '"assessment":7');
    expect(await readIssue()).toBeUndefined();
  });
});
