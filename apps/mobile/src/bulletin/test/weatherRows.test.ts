import { createFormatter, createTranslate } from "../../i18n";
import { getWeatherRows } from "../detail/weather/tableRows";

function getRows(newSnow, units = "metric") {
  const t = createTranslate("en");
  const period = {
    newSnow: [{ elevationM: 2000, ...newSnow }],
    wind: null,
    maxTemperature: null,
    maxSnowfallLimitM: null,
  };
  return getWeatherRows([period], {
    t,
    format: createFormatter("en", units, t),
  });
}

it.each([
  [{ snowCm: null, precipitation: null }, undefined],
  [{ snowCm: 0, precipitation: null }, "0\u00A0cm"],
  [{ snowCm: null, precipitation: "rain" }, "Rain"],
  [{ snowCm: 4, precipitation: "rain" }, "4\u00A0cm and rain"],
])("formats the new snow %j as %s", (newSnow, expected) => {
  expect(getRows(newSnow)[0].cells[0]?.text).toBe(expected);
});

it("does not round a centimetre of snow to zero inches", () => {
  expect(getRows({ snowCm: 1 }, "imperial")[0].cells[0].text).toBe(
    "0.4\u00A0in",
  );
});

it("keeps only the snow row when every figure is unknown", () => {
  expect(getRows({ snowCm: null }).map(({ label }) => label)).toEqual([
    "New snow 2000\u00A0m",
  ]);
});

it("rounds a row's elevation to a hundred feet", () => {
  expect(getRows({ snowCm: 1 }, "imperial")[0].label).toBe(
    "New snow 6,600\u00A0ft",
  );
});
