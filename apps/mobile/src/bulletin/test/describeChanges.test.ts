import { ASPECTS, compareForecasts } from "@lavina/domain";
import {
  danger,
  problemFacts as problem,
} from "../../../../../test/support/issues";
import { createFormatter, createTranslate } from "../../i18n";
import { describeChanges } from "../changes/describeChanges";

const t = createTranslate("en");
const locale = { t, format: createFormatter("en", "metric", t) };
const slab = (rating, fields) => problem("wind_slab", rating, fields);
const wetLater = (rating) => problem("wet_snow", rating, { period: "later" });

function describeStep(previousProblems, problems, day = "2027-01-06") {
  const previous = previousProblems && danger(...previousProblems);
  const forecast = problems && danger(...problems);
  const changes =
    previous && forecast ? compareForecasts(previous, forecast) : [];
  return describeChanges(
    { day, previous, changes },
    { day: "2027-01-07", forecast },
    locale,
  );
}

it.each([
  ["up", "Higher, was 2+", [slab("2+")], [slab("3-")]],
  ["down", "Lower, was 3+", [slab("3+")], [slab("3-")]],
  [
    "up",
    "Wet avalanches: 3, was 2",
    [slab("3-"), wetLater("2")],
    [slab("2+"), wetLater("3")],
  ],
  [
    "up",
    "Wet avalanches: 3, was 2",
    [slab("3-"), wetLater("2")],
    [slab("3="), wetLater("3")],
  ],
  [
    "up",
    "Early in the day: 3, was 1",
    [slab("1"), wetLater("3")],
    [slab("1"), problem("wet_snow", "3")],
  ],
  [
    "up",
    "New problem: Weak layers",
    [slab("3+")],
    [problem("persistent_weak_layers", "2=")],
  ],
  [
    "up",
    "Now 200\u00A0m further down, on all aspects",
    [slab("4-", { aspects: ["N"], above: 2000 })],
    [slab("4-", { aspects: ASPECTS, above: 1800 })],
  ],
  [null, "Was 2", [slab("2")], null],
  [null, "Newly rated", null, [slab("2")]],
])(
  "gives a row the direction %s and the line '%s'",
  (direction, text, previous, current) => {
    expect(describeStep(previous, current)).toMatchObject({ direction, text });
  },
);

it("dates a level from before yesterday by the day it was for", () => {
  expect(describeStep([slab("3")], [slab("2")], "2027-01-03").text).toBe(
    "Lower, was 3 on Sun 3 Jan",
  );
});

it("writes a sentence for every change, the rises first", () => {
  const { sentences } = describeStep(
    [slab("3-", { aspects: ["N", "W"], above: 2400 }), wetLater("2")],
    [slab("2+", { aspects: ["N"], above: 2200 }), wetLater("3")],
  );
  expect(sentences.map(({ text }) => text.replaceAll("\u00A0", " "))).toEqual([
    "Wet avalanches later in the day: the level rose from 2 to 3.",
    "Dry avalanches: the critical elevation is now above 2200 m (was above 2400 m).",
    "Dry avalanches: the level fell from 3− to 2+.",
    "Dry avalanches: the critical aspects no longer include W.",
  ]);
});

it("does not call an unstated zone 'all aspects'", () => {
  const { sentences } = describeStep(
    [slab("2", { aspects: ["N"] })],
    [slab("2")],
  );
  expect(sentences).toEqual([
    {
      direction: "up",
      text: "The critical slopes are no longer narrowed down, so see the text.",
    },
  ]);
});
