import { createFormatter, createTranslate } from "..";

it.each([
  ["metric", "above", "2200 m"],
  ["imperial", "above", "7,200 ft"],
  ["imperial", "below", "7,300 ft"],
  ["imperial", "at", "7,200 ft"],
])("formats the %s elevation %s 2200 m as %s", (units, side, expected) => {
  const format = createFormatter("en", units, createTranslate("en"));
  expect(format.bulletinElevation(2200, side)).toBe(
    expected.replace(" ", "\u00A0"),
  );
});
