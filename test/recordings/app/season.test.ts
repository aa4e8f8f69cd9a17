import {
  ASPECTS,
  compareForecasts,
  compareWithBaselines,
  isAwaited,
} from "@lavina/domain";
import { launchBulletinStore } from "../../support/bulletinStore";
import { readIssue } from "../../support/issues";
import { readSeason, recording, SEASON_MONTHS } from "../../support/recordings";

const LEVEL_WORDS = ["low", "moderate", "considerable", "high", "very_high"];
const toLevel = (word) => LEVEL_WORDS.indexOf(word) + 1;
const readBulletins = (name) =>
  JSON.parse(recording(`bulletins/${name}.json`)).bulletins;

function indexByRegion(bulletins) {
  return new Map(
    bulletins.flatMap((bulletin) =>
      bulletin.regions.map(({ regionID }) => [regionID, bulletin]),
    ),
  );
}

/** Read from the wire, independently of the domain: whether `problem` is worse than in `previous`. */
function isWorse(problem, previous) {
  if (problem.problemType === "no_distinct_avalanche_problem") return false;
  const before = previous.avalancheProblems.find(
    ({ problemType }) => problemType === problem.problemType,
  );
  const getBound = ({ elevation }, name, unbounded) =>
    Number(elevation?.[name] ?? unbounded);
  return (
    !before ||
    toLevel(problem.dangerRatingValue) > toLevel(before.dangerRatingValue) ||
    (before.aspects?.length > 0 &&
      (problem.aspects?.length ? problem.aspects : ASPECTS).some(
        (aspect) => !before.aspects.includes(aspect),
      )) ||
    getBound(problem, "lowerBound", 0) < getBound(before, "lowerBound", 0) ||
    getBound(problem, "upperBound", Infinity) >
      getBound(before, "upperBound", Infinity)
  );
}

let app;
beforeEach(async () => {
  app = await launchBulletinStore("2025-12-01T00:00Z");
});
afterEach(() => app.stop());

function publish(bulletins) {
  const [{ publicationTime, validTime }] = bulletins;
  app.setTrueTime(
    Math.max(Date.parse(publicationTime), Date.parse(validTime.startTime)),
  );
  return app.receive(...bulletins);
}

describe.each(SEASON_MONTHS)("replaying %s through the store", (month) => {
  const issues = readSeason(month);

  it("shows each issue as current, even after its predecessor and an empty reply", async () => {
    for (const [index, bulletins] of issues.entries()) {
      app.setTrueTime(bulletins[0].validTime.startTime);
      expect(app.store.freshness.getState()).not.toBe("current");

      await publish(bulletins);
      await app.receive(...(issues[index - 1] ?? []));
      await app.receive();
      await app.restart();
      expect(app.store.freshness.getState()).toBe("current");
      const levels = [...indexByRegion(bulletins)].map(
        ([id, { dangerRatings }]) => [
          id,
          Math.max(...dangerRatings.map(({ mainValue }) => toLevel(mainValue))),
        ],
      );
      expect(
        app.getIssue().regions.map(({ id, dangerLevel }) => [id, dangerLevel]),
      ).toEqual(levels);
    }
  });

  it("leads with a rise wherever a problem is new, higher or wider", async () => {
    let previous = new Map();
    const directions = [];
    for (const bulletins of issues) {
      await publish(bulletins);
      const { baselines } = app.store.history.getState();
      const current = indexByRegion(bulletins);
      for (const [id, { avalancheProblems }] of current) {
        if (
          previous.has(id) &&
          avalancheProblems.some((problem) =>
            isWorse(problem, previous.get(id)),
          )
        )
          directions.push(
            compareWithBaselines(baselines, id, app.getRegion(id).forecast)
              ?.changes[0].direction,
          );
      }
      previous = current;
    }
    expect(new Set(directions)).toEqual(new Set(["up"]));
  });
});

it("does not take real tendency bulletins for an issue", async () => {
  await publish(readBulletins("v5/tendency-2026-12-23-de"));
  expect(isAwaited(app.getIssue())).toBe(true);
});

it("restores SLF's full-size v5 sample whole", async () => {
  await publish(readBulletins("v5/preview-2026-09-10-en"));
  const fetched = app.getIssue();
  await app.restart();
  expect(app.getIssue().regions[0].weatherPeriods).toHaveLength(3);
  expect(app.getIssue()).toEqual(fetched);
});

const findIssue = (name) =>
  name.includes("T")
    ? readSeason(name.slice(0, 7)).find(([{ validTime }]) =>
        validTime.startTime.startsWith(name),
      )
    : readBulletins(`issues/${name}-en`);

it.each([
  ["Davos", "2026-04-05", "2026-04-08", [{ scope: "wet", to: { level: 3 } }]],
  [
    "Hohgant",
    "2026-03-27",
    "2026-04-04",
    [{ scope: "wet" }, { type: "problem", scope: "persistent_weak_layers" }],
  ],
  [
    "Münstertal",
    "2026-04-13T06",
    "2026-04-13T15",
    [{ scope: "dry", to: { level: 3 } }],
  ],
  [
    "Vouvry",
    "2026-02-16T07",
    "2026-02-16T16",
    [{ to: { above: 1800 } }, { changed: ["S", "SW"] }],
  ],
])(
  "reports the rises of %s from %s to %s first",
  async (name, from, to, rises) => {
    const [previous, current] = await Promise.all(
      [from, to].map(async (issue) =>
        (await readIssue(...findIssue(issue))).regions.find(
          (region) => region.name === name,
        ),
      ),
    );
    expect(
      compareForecasts(previous, current).slice(0, rises.length),
    ).toMatchObject(rises.map((rise) => ({ ...rise, direction: "up" })));
  },
);
