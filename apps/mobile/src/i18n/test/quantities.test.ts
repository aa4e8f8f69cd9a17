import { createFormatter, createTranslate } from "..";

it.each([
  ["metric", "above", "2200 m"],
  ["imperial", "above", "7,200 ft"],
  ["imperial", "below", "7,300 ft"],
])("formats the %s bound %s 2200 m as %s", (units, side, expected) => {
  const format = createFormatter("en", units, createTranslate("en"));
  expect(format.zoneBound(2200, side)).toBe(expected.replace(" ", "\u00A0"));
});
