import { compareWithBaselines } from "@lavina/domain";
import {
  morningBulletin,
  nextEveningBulletin,
} from "../../../../../test/support/caaml";
import { app, atLevel, EVENING, MORNING, receiveAt } from "./eveningStore";

describe("a region's change", () => {
  function getLeadingChange() {
    const { baselines } = app.store.history.getState();
    return compareWithBaselines(baselines, "CH-1111", app.getRegion().forecast)
      ?.changes[0];
  }
  beforeEach(async () => {
    await app.receive(EVENING);
    await receiveAt("07T08:01", MORNING);
  });

  it("outlives the next issue and a restart while the region is unseen", async () => {
    app.store.history.markSeen("CH-2222");
    await receiveAt("07T17:01", nextEveningBulletin(atLevel(3)));
    await app.restart();
    expect(getLeadingChange()).toMatchObject({ from: { level: 2 } });
  });

  it("stays for the rest of the issue once it is seen", () => {
    app.store.history.markSeen("CH-1111");
    expect(getLeadingChange()).toMatchObject({ from: { level: 2 } });
  });

  it("ends with the next issue once it is seen", async () => {
    app.store.history.markSeen("CH-1111");
    await receiveAt("07T17:01", nextEveningBulletin(atLevel(3)));
    expect(getLeadingChange()).toBeUndefined();
  });

  it("is a rise from the previous issue, even if that was never seen", async () => {
    app.store.history.markSeen("CH-1111");
    await receiveAt("07T09:00", morningBulletin(atLevel(1)));
    await receiveAt("07T17:01", nextEveningBulletin(atLevel(2)));
    expect(getLeadingChange()).toMatchObject({
      direction: "up",
      from: { level: 1 },
    });
  });
});
