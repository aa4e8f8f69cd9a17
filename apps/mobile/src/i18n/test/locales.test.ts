import { createFormatter, createTranslate } from "..";
import { de } from "../locales/de";
import { en } from "../locales/en";
import { fr } from "../locales/fr";
import { it as italian } from "../locales/it";

function placeholders(strings) {
  if (typeof strings === "string")
    return strings && (strings.match(/{{\w+}}/g) ?? []).sort();
  return Object.fromEntries(
    Object.entries(strings).map(([key, value]) => [key, placeholders(value)]),
  );
}

it.each(Object.entries({ de, fr, it: italian }))(
  "%s has the keys and placeholders of English",
  (_, strings) => {
    expect(placeholders(strings)).toEqual(placeholders(en));
  },
);

it("writes Swiss German without ß", () => {
  expect(JSON.stringify(de)).not.toContain("ß");
});

it.each([
  ["metric", "elevationM", 2200, "2200 m"],
  ["imperial", "elevationM", 2200, "7218 ft"],
  ["metric", "tempC", -0.2, "0 °C"],
  ["imperial", "tempC", -20, "−4 °F"],
  ["imperial", "distanceM", 4100, "2.5 mi"],
  ["imperial", "snowCm", 254, "100 in"],
  ["imperial", "windKmh", 80, "50 mph"],
])("formats %s %s", (units, quantity, value, text) => {
  expect(
    createFormatter("en", units, createTranslate("en")).quantity(
      quantity,
      value,
    ),
  ).toBe(text.replace(" ", "\u00A0"));
});

it("names the year of a time from another winter", () => {
  const format = createFormatter("en", "metric", createTranslate("en"));
  expect(
    format.dateTime("2026-01-07T16:00:00Z", Date.parse("2027-01-07T12:00:00Z")),
  ).toBe("Wed 7 Jan 2026, 17:00");
});
