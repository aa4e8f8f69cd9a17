import { createFormatter, createTranslate } from "../../i18n";
import { lengthsText } from "../wording";

const t = createTranslate("en");
const say = (lengths, isSampled = true) =>
  lengthsText(
    {
      lengthM: 4000,
      steepM: 0,
      criticalM: 0,
      unknownM: 0,
      unratedM: 0,
      ...lengths,
    },
    isSampled,
    { t, format: createFormatter("en", "metric", t) },
  ).replaceAll("\u00A0", " ");

it("gives the steep length and its critical part, and rounds neither away", () => {
  expect(say({ steepM: 978, criticalM: 3 })).toBe(
    "980 m over 30°, of which 10 m in or near the bulletin’s critical slopes.",
  );
});

it("follows each “none” with a caution", () => {
  expect(say({})).toMatch(/Slopes above it count too\.$/);
  expect(say({ steepM: 50 })).toMatch(/These can slide too\.$/);
});

it("does not say “nothing steep” while any slope is unknown", () => {
  expect(say({ unknownM: 20 })).toBe("Slope unknown on 20 m.");
  expect(say({ unknownM: 4000 }, false)).toBe("Slope not yet known on 4.0 km.");
});

it("does not say “not critical” where there is no bulletin", () => {
  expect(say({ steepM: 50, unratedM: 700 })).toBe(
    "No bulletin for 700 m of the track. 50 m over 30°.",
  );
});
