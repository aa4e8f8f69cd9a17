import { compareWithBaselines } from "@lavina/domain";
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

describe("an issue stored by release 1.0.0", () => {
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
    rows.set(
      "lavina/bulletin",
      rows.get("lavina/bulletin").replace(search, replacement),
    );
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
