import { HOUR_MS, isAwaited } from "@lavina/domain";
import {
  bulletin,
  morningBulletin,
  nextEveningBulletin,
  problem,
  tendencyBulletin,
} from "../../../../../test/support/caaml";
import {
  app,
  atLevel,
  EVENING,
  MORNING,
  NEBENTAL,
  receiveAt,
} from "./eveningStore";

describe("an announced update", () => {
  beforeEach(() => app.receive(EVENING));

  it("stays due after a check that still returns the evening issue", async () => {
    await receiveAt("07T08:02", EVENING);
    app.setTrueTime("2027-01-07T14:00+01:00");
    expect(app.getShown()).toEqual([2, "updateDue"]);
  });

  const REPUBLISHED = { ...EVENING, publicationTime: "2027-01-07T07:05:00Z" };
  it.each([
    ["alone", [REPUBLISHED]],
    ["before it", [REPUBLISHED, MORNING]],
    ["after it", [MORNING, REPUBLISHED]],
  ])("outranks the evening issue republished %s", async (_, bulletins) => {
    await receiveAt("07T08:01", MORNING);
    await receiveAt("07T08:06", ...bulletins);
    expect(app.getShown()).toEqual([3, "current"]);
  });

  it("is kept when it arrives early and the evening issue is served again", async () => {
    await receiveAt("07T07:30", MORNING);
    await receiveAt("07T07:40", EVENING);
    expect(app.getShown()).toEqual([3, "current"]);
  });
});

describe("empty replies", () => {
  beforeEach(async () => {
    await receiveAt("07T08:01", MORNING);
    await receiveAt("07T17:00");
  });

  it("leave the bulletin as outdated", async () => {
    await app.restart();
    expect(app.getShown()).toEqual([3, "outdated"]);
  });

  it("end the bulletin once they span two days, across a restart", async () => {
    await receiveAt("09T16:59");
    expect(app.getIssue().validity).not.toBeNull();
    await app.restart();
    await receiveAt("09T17:00");
    expect(app.getIssue().validity).toBeNull();
  });

  it("are counted anew after a reply that is not empty", async () => {
    await receiveAt("08T12:00", tendencyBulletin());
    await receiveAt("09T17:00");
    expect(app.getShown()).toEqual([3, "outdated"]);
  });

  it("are not timed by the phone's clock", async () => {
    app.setClockError(72 * HOUR_MS);
    await receiveAt("07T17:05");
    expect(app.getShown()).toEqual([3, "outdated"]);
  });
});

describe("one wrong Date header", () => {
  async function receiveMisdated(errorHours, swissTime, ...bulletins) {
    app.server.clockErrorMs = errorHours * HOUR_MS;
    await receiveAt(swissTime, ...bulletins);
    app.server.clockErrorMs = 0;
  }

  it("does not erase a valid bulletin on an empty reply", async () => {
    await app.receive({ ...EVENING, nextUpdate: null });
    await receiveMisdated(72, "06T19:00");
    expect(app.getIssue().validity).not.toBeNull();
  });

  it("does not make two empty replies span two days", async () => {
    await receiveAt("07T08:01", MORNING);
    await receiveMisdated(-72, "07T17:00");
    await receiveAt("07T17:01");
    expect(app.getShown()).toEqual([3, "outdated"]);
  });

  it("does not block the correction of an issue that is misdated with it", async () => {
    await receiveMisdated(12, "06T18:00", {
      ...EVENING,
      publicationTime: "2027-01-07T04:00:00Z",
    });
    await receiveAt("06T19:00", bulletin(atLevel(4)));
    expect(app.getShown()).toEqual([4, "current"]);
  });

  it("leaves a valid bulletin outdated only until the next check", async () => {
    await receiveMisdated(9000, "06T18:00", EVENING);
    await receiveAt("06T18:01", EVENING);
    expect(app.getShown()).toEqual([2, "current"]);
  });
});

describe("an issue that starts in a year", () => {
  const FAR_FUTURE = bulletin({
    ...atLevel(1),
    publicationTime: "2028-01-07T16:00:00Z",
    validTime: {
      startTime: "2028-01-07T16:00:00Z",
      endTime: "2028-01-08T16:00:00Z",
    },
    nextUpdate: "2028-01-08T07:00:00Z",
  });

  it("does not replace an outdated one", async () => {
    await receiveAt("07T08:01", MORNING);
    await receiveAt("07T17:01", FAR_FUTURE);
    expect(app.getShown()).toEqual([3, "outdated"]);
  });

  it("means that the bulletin has not come yet, if none is stored", async () => {
    await app.receive(FAR_FUTURE);
    expect(isAwaited(app.getIssue())).toBe(true);
  });
});

describe("a region whose bulletin has expired beside the next issue", () => {
  beforeEach(async () => {
    await receiveAt("07T08:01", MORNING, morningBulletin(NEBENTAL));
    await receiveAt("07T17:01", MORNING, nextEveningBulletin(NEBENTAL));
  });

  it("has no bulletin yet, which is not the same as no rating", () => {
    expect(app.getRegion()).toMatchObject({
      forecast: null,
      unratedReason: "notIssued",
    });
  });

  it("is requested again", async () => {
    app.server.bulletins = [nextEveningBulletin(atLevel(4))];
    await jest.advanceTimersByTimeAsync(120_000);
    expect(app.getShown()).toEqual([4, "current"]);
  });
});

describe("after a restart that lost a correction to a failed write", () => {
  beforeEach(async () => {
    await app.receive(EVENING);
    const storedIssue = app.rows.get("lavina/bulletin");
    await receiveAt("06T19:00", bulletin(atLevel(4)));
    app.rows.set("lavina/bulletin", storedIssue);
    await app.restart();
  });

  it("the superseded issue is not current", () => {
    expect(app.getShown()).toEqual([2, "updateDue"]);
  });

  it("the superseded issue is not recorded as a fall", () => {
    expect(app.store.history.getState().issueId).not.toBe(app.getIssue().id);
  });

  it("the correction is current once it arrives again", async () => {
    await app.receive(bulletin(atLevel(4)));
    expect(app.getShown()).toEqual([4, "current"]);
  });
});

describe("a correction", () => {
  const CORRECTED = bulletin({
    ...atLevel(4),
    publicationTime: "2027-01-06T18:00:00Z",
  });

  it("replaces a bulletin whose publication time is a day ahead", async () => {
    await app.receive(
      { ...EVENING, publicationTime: "2027-01-07T16:00:00Z" },
      bulletin(NEBENTAL),
    );
    await receiveAt("06T19:05", CORRECTED, bulletin(NEBENTAL));
    expect(app.getShown()).toEqual([4, "current"]);
  });

  it("is taken with a publication time a day ahead, after a late original", async () => {
    const late = { publicationTime: "2027-01-06T16:05:00Z" };
    const unchanged = bulletin({ ...NEBENTAL, ...late });
    await app.receive({ ...EVENING, ...late }, unchanged);
    await app.receive(
      { ...CORRECTED, publicationTime: "2027-01-07T17:00:00Z" },
      unchanged,
    );
    expect(app.getShown()).toEqual([4, "current"]);
  });

  it("is not undone by the original", async () => {
    await receiveAt("06T19:05", CORRECTED);
    await receiveAt("06T19:10", EVENING);
    expect(app.getShown()).toEqual([4, "current"]);
  });

  it("does not keep the superseded level of a region that it makes unreadable", async () => {
    await app.receive(EVENING, bulletin(NEBENTAL));
    await receiveAt(
      "06T19:05",
      { ...CORRECTED, ...atLevel("?") },
      { ...CORRECTED, ...NEBENTAL },
    );
    expect(app.getRegion()).toMatchObject({
      forecast: null,
      unratedReason: "unreadable",
    });
  });
});

describe("tendency bulletins", () => {
  it("leave the old issue as outdated", async () => {
    await receiveAt("07T08:01", MORNING);
    await receiveAt("07T17:02", tendencyBulletin());
    expect(app.getShown()).toEqual([3, "outdated"]);
  });

  it("mean that the bulletin has not come yet, if none is stored", async () => {
    await receiveAt("07T17:02", tendencyBulletin());
    expect(isAwaited(app.getIssue())).toBe(true);
  });

  it.each([[[MORNING]], [[]]])(
    "do not stop the app from asking",
    async (stored) => {
      await receiveAt("07T08:01", ...stored);
      await receiveAt("07T17:02", tendencyBulletin());
      app.server.bulletins = [nextEveningBulletin(atLevel(4))];
      await jest.advanceTimersByTimeAsync(120_000);
      expect(app.getShown()).toEqual([4, "current"]);
    },
  );
});

describe("beside one valid bulletin", () => {
  it.each([
    ["upcoming", nextEveningBulletin(atLevel(1))],
    ["a tendency", tendencyBulletin()],
    ["unreadable", morningBulletin(atLevel("?"))],
  ])(
    "a region whose bulletin is %s keeps its valid level",
    async (_, other) => {
      await receiveAt("07T08:01", MORNING, morningBulletin(NEBENTAL));
      await receiveAt(
        "07T16:30",
        other,
        morningBulletin({ ...NEBENTAL, ...atLevel(4) }),
      );
      expect([app.getShown(), app.getShown("CH-2222")]).toEqual([
        [3, "current"],
        [4, "current"],
      ]);
    },
  );

  it("a bulletin with no dangerRatings is not rated", async () => {
    await app.receive(
      bulletin({ dangerRatings: undefined }),
      bulletin(NEBENTAL),
    );
    expect(app.getRegion()).toMatchObject({
      forecast: null,
      unratedReason: "noRating",
    });
  });
});

describe("clocks", () => {
  beforeEach(() => app.receive(EVENING));

  it("takes the morning issue on a phone that is three hours slow", async () => {
    app.setClockError(-3 * HOUR_MS);
    await receiveAt("07T08:05", MORNING);
    expect(app.getShown()).toEqual([3, "current"]);
  });

  it.each([
    ["slow", -3, "17:00"],
    ["fast", 3, "14:00"],
  ])(
    "expires by the later clock on a %s phone, after a restart",
    async (_, hours, time) => {
      app.setClockError(hours * HOUR_MS);
      await receiveAt("07T08:05", MORNING);
      app.setTrueTime(`2027-01-07T${time}+01:00`);
      await app.restart();
      expect(app.getShown()).toEqual([3, "outdated"]);
    },
  );

  it("asks for the update at the server's 08:00 on a slow phone", async () => {
    app.setClockError(-3 * HOUR_MS);
    await receiveAt("07T07:50", EVENING);
    app.server.bulletins = [MORNING];
    await jest.advanceTimersByTimeAsync(10 * 60_000);
    expect(app.getShown()).toEqual([3, "current"]);
  });

  it("returns to the valid issue after a fast clock took tomorrow's and was corrected", async () => {
    app.setClockError(24 * HOUR_MS);
    await app.receive(nextEveningBulletin(atLevel(1)));
    app.setClockError(0);
    await app.receive(EVENING);
    expect(app.getShown()).toEqual([2, "current"]);
  });

  it("is not current once the clock was set back while the app was closed", async () => {
    app.stop();
    app.setTrueTime("2027-01-08T06:00+01:00");
    app.setClockError(-1000 * HOUR_MS);
    await app.restart();
    expect(app.getShown()).toEqual([2, "updateDue"]);
  });

  describe("set back after the bulletin was outdated", () => {
    beforeEach(async () => {
      app.setClockError(48 * HOUR_MS);
      await app.restart();
      app.setClockError(0);
      await app.restart();
    });

    it("stays outdated offline", () => {
      expect(app.getShown()).toEqual([2, "outdated"]);
    });

    it("is current again after a successful check", async () => {
      await app.receive(EVENING);
      expect(app.getShown()).toEqual([2, "current"]);
    });
  });
});

describe("an issue's id", () => {
  const withText = (comment, fields = {}) =>
    bulletin({
      avalancheProblems: [problem("wind_slab", 3, { comment })],
      ...fields,
    });

  it.each([
    ["a refetch", withText("Drifts.")],
    [
      "a republication",
      withText("Drifts.", { publicationTime: "2027-01-06T16:30:00Z" }),
    ],
    [
      "a translation published earlier",
      withText("Triebschnee.", {
        lang: "de",
        publicationTime: "2027-01-06T15:30:00Z",
      }),
    ],
  ])("stays the same for %s", async (_, next) => {
    await app.receive(withText("Drifts."));
    const { id } = app.getIssue();
    await app.receive(next);
    expect(app.getIssue()).toMatchObject({ id, lang: next.lang });
  });

  it.each([
    ["level", withText("Drifts.", atLevel(4))],
    ["text", withText("Large drifts.")],
  ])(
    "changes for a corrected %s under the same publication time",
    async (_, next) => {
      await app.receive(withText("Drifts."));
      const { id } = app.getIssue();
      await app.receive(next);
      expect(app.getIssue().id).not.toBe(id);
    },
  );
});
