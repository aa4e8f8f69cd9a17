import { feature, morningBulletin } from "../../../../../test/support/caaml";
import { resolveRegion } from "../BulletinProvider";
import { app, EVENING, NEBENTAL, receiveAt } from "./eveningStore";

describe("a starred region", () => {
  const PIN = { id: "CH-1110", name: "Hochtal" };
  async function receiveWithPin(pin) {
    await app.store.pinned.update(() => [pin]);
    await app.receive(EVENING);
    await app.restart();
    return app.store.pinned.getState();
  }

  it("follows its name to a new id", async () => {
    expect(await receiveWithPin(PIN)).toEqual([
      { id: "CH-1111", name: "Hochtal" },
    ]);
  });

  it("does not move to a namesake while both have a shape", async () => {
    app.server.features.push(feature({ id: PIN.id }));
    await app.receive(EVENING);
    expect(await receiveWithPin(PIN)).toEqual([PIN]);
  });

  it("is reported as removed when nothing has its id or name", async () => {
    const pins = await receiveWithPin({ ...PIN, name: "Altes Tal" });
    expect(
      resolveRegion(PIN.id, app.store.index.getState().regionById, pins),
    ).toMatchObject({
      name: "Altes Tal",
      unratedReason: "removed",
    });
  });
});

it("remembers a region's name for a day on which it is not rated", async () => {
  await app.receive(EVENING);
  await receiveAt("07T08:01", morningBulletin(NEBENTAL));
  await app.restart();
  expect(app.getRegion()).toMatchObject({ name: "Hochtal", forecast: null });
});
