import { clearStaleChecks, EMPTY_CHECKLIST, toggleCheck } from "../src";

const ISSUE = {
  id: "evening",
  validUntil: "2027-01-09T16:00:00.000Z",
};

const createContext = (swissTime, issue = ISSUE) => ({
  nowMs: Date.parse(`${swissTime}+01:00`),
  issue,
});
const FRIDAY_EVENING = createContext("2027-01-08T20:00");
const CORRECTION = createContext("2027-01-08T21:00", {
  ...ISSUE,
  id: "corrected",
});

function tickItems(context, ...items) {
  return items.reduce(
    (checklist, item) => toggleCheck(checklist, item, context),
    EMPTY_CHECKLIST,
  );
}

describe("ticks made on Friday evening", () => {
  const checklist = tickItems(FRIDAY_EVENING, "bulletin", "route", "equipment");

  it.each([
    ["2027-01-09T16:59", ["bulletin", "route", "equipment"]],
    ["2027-01-09T17:00", ["route", "equipment"]],
    ["2027-01-09T23:59", ["route", "equipment"]],
    ["2027-01-10T00:00", ["route"]],
    ["2028-01-10T00:00", ["route"]],
  ])("at %s are %j", (time, expected) => {
    expect(clearStaleChecks(checklist, createContext(time)).ticked).toEqual(
      expected,
    );
  });

  it("lose the conditions to a correction under the same publication time", () => {
    expect(clearStaleChecks(checklist, CORRECTION)).toMatchObject({
      ticked: ["route", "equipment"],
      clearReason: "newIssue",
    });
  });

  it("stay the same object while nothing is stale", () => {
    expect(clearStaleChecks(checklist, FRIDAY_EVENING)).toBe(checklist);
  });

  it("are not carried over by a new tick", () => {
    const nextWeek = createContext("2027-01-15T20:00");
    expect(toggleCheck(checklist, "group", nextWeek).ticked).toEqual([
      "route",
      "group",
    ]);
  });

  it.each([
    ["traps", "newIssue"],
    ["weather", null],
  ])(
    "after a new issue and a tick of %s give the reason %s",
    (item, expected) => {
      expect(toggleCheck(checklist, item, CORRECTION).clearReason).toBe(
        expected,
      );
    },
  );
});

it("ends a morning's ticks with that day", () => {
  const checklist = tickItems(createContext("2027-01-09T06:00"), "contact");
  expect(
    clearStaleChecks(checklist, createContext("2027-01-10T06:00")).ticked,
  ).toEqual([]);
});

it("accepts a new tick under an expired bulletin", () => {
  const sunday = createContext("2027-01-10T06:00");
  expect(clearStaleChecks(tickItems(sunday, "weather"), sunday).ticked).toEqual(
    ["weather"],
  );
});

it("clears conditions that were ticked before any bulletin arrived", () => {
  const checklist = tickItems({ ...FRIDAY_EVENING, issue: null }, "bulletin");
  expect(clearStaleChecks(checklist, FRIDAY_EVENING).ticked).toEqual([]);
});

describe("ticks from release 1.0.0", () => {
  const migrated = {
    ...EMPTY_CHECKLIST,
    ticked: ["bulletin", "contact"],
    issueId: ISSUE.id,
  };

  it("become like ticks made at their first launch", () => {
    expect(clearStaleChecks(migrated, FRIDAY_EVENING)).toEqual(
      tickItems(FRIDAY_EVENING, "bulletin", "contact"),
    );
  });

  it("lose the conditions if their bulletin has expired", () => {
    expect(
      clearStaleChecks(migrated, createContext("2027-01-12T06:00")).ticked,
    ).toEqual(["contact"]);
  });
});
