import { HOUR_MS, isoTime, MINUTE_MS } from "@lavina/domain";
import fc from "fast-check";
import { launchBulletinStore } from "../../../../../test/support/bulletinStore";
import { bulletin, problem, rating } from "../../../../../test/support/caaml";

const START_MS = Date.parse("2027-01-06T16:00:00Z");
const REGION_IDS = ["CH-1111", "CH-2222"];

/** Even issues start at 17:00 Swiss time, and odd ones at 08:00. */
function getStartMs(issueIndex) {
  return (
    START_MS +
    (Math.floor(issueIndex / 2) * 24 + (issueIndex % 2) * 15) * HOUR_MS
  );
}
const getLevel = (issueIndex) => (issueIndex % 5) + 1;

function findIssueInEffect(timeMs) {
  let issueIndex = 0;
  while (getStartMs(issueIndex + 1) <= timeMs) issueIndex++;
  return issueIndex;
}

function createIssue(issueIndex, fields = {}) {
  return REGION_IDS.map((regionID) =>
    bulletin({
      regions: [{ regionID }],
      publicationTime: isoTime(getStartMs(issueIndex)),
      validTime: {
        startTime: isoTime(getStartMs(issueIndex)),
        endTime: isoTime(getStartMs(issueIndex + 2 - (issueIndex % 2))),
      },
      nextUpdate: isoTime(getStartMs(issueIndex + 1)),
      dangerRatings: [rating(getLevel(issueIndex))],
      ...fields,
    }),
  );
}

const createPrevious = (issueIndex, fields) =>
  createIssue(Math.max(issueIndex - 1, 0), fields);

/** By the index of the issue in effect and the true time. */
const REPLIES = {
  correct: (index) => createIssue(index),
  empty: () => [],
  previous: (index) => createPrevious(index),
  first: () => createIssue(0),
  republished: (index, timeMs) =>
    createPrevious(index, { publicationTime: isoTime(timeMs) }),
  republishedBeside: (index, timeMs) => [
    ...REPLIES.republished(index, timeMs),
    ...createIssue(index),
  ],
  halfUpdated: (index) => [createPrevious(index)[0], createIssue(index)[1]],
  halfUpcoming: (index) => [createIssue(index)[0], createIssue(index + 1)[1]],
  misdated: (index, timeMs) =>
    createIssue(index, { publicationTime: isoTime(timeMs + 24 * HOUR_MS) }),
  tendency: (index) =>
    createIssue(index, {
      publicationTime: isoTime(getStartMs(index) - 24 * HOUR_MS),
      nextUpdate: isoTime(getStartMs(index) - 9 * HOUR_MS),
      dangerRatings: [rating(getLevel(index + 3))],
      avalancheProblems: [problem(undefined, 1)],
    }),
};

const anyStep = fc.oneof(
  {
    weight: 4,
    arbitrary: fc.record({ reply: fc.constantFrom(...Object.keys(REPLIES)) }),
  },
  {
    weight: 3,
    arbitrary: fc.record({
      outageMinutes: fc.constantFrom(2, 538, 540, 898, 900, 3000),
    }),
  },
  {
    weight: 2,
    arbitrary: fc.record({
      clockErrorHours: fc.constantFrom(-30, -3, 0, 3, 30),
    }),
  },
  { weight: 1, arbitrary: fc.constant({ restarts: true }) },
);

/** Calls `check(app, step)` after each step of many random sequences. */
function checkSequences(check) {
  async function runSequence(steps) {
    const app = await launchBulletinStore(isoTime(START_MS));
    try {
      for (const step of steps) {
        const timeMs = app.getTrueTimeMs();
        if ("reply" in step)
          await app.receive(
            ...REPLIES[step.reply](findIssueInEffect(timeMs), timeMs),
          );
        if ("outageMinutes" in step)
          app.setTrueTime(timeMs + step.outageMinutes * MINUTE_MS);
        if ("clockErrorHours" in step)
          app.setClockError(step.clockErrorHours * HOUR_MS);
        if ("restarts" in step) await app.restart();
        // The app is open, so its minute timer runs between two steps.
        await jest.advanceTimersByTimeAsync(MINUTE_MS);
        check(app, step);
      }
    } finally {
      app.stop();
    }
  }
  return fc.assert(
    fc.asyncProperty(
      fc.array(anyStep, { maxLength: 25, size: "max" }),
      runSequence,
    ),
    { seed: 13, numRuns: 60 },
  );
}

it("never shows a superseded level as current", () =>
  checkSequences((app) => {
    if (app.store.freshness.getState() !== "current") return;
    const indexInEffect = findIssueInEffect(app.getTrueTimeMs());
    for (const { validFrom, dangerLevel } of app.getIssue().regions) {
      const shownIndex = findIssueInEffect(Date.parse(validFrom));
      expect(shownIndex).toBeGreaterThanOrEqual(indexInEffect);
      expect(dangerLevel).toBe(getLevel(shownIndex));
    }
  }));

it("shows the issue in effect after a correct reply, whatever came before", () =>
  checkSequences((app, { reply }) => {
    if (reply !== "correct") return;
    const level = getLevel(findIssueInEffect(app.getTrueTimeMs() - MINUTE_MS));
    expect(REGION_IDS.map((id) => app.getShown(id)[0])).toEqual([level, level]);
  }));
