import { HOUR_MS } from "@lavina/domain";
import fc from "fast-check";
import {
  hourlyWeather,
  WEATHER_START_MS,
} from "../../../../../test/support/weather";
import { createFormatter, createTranslate } from "../../i18n";
import { FRAME, plotOf } from "../charts/plot";
import { timeAxisOf } from "../charts/timeAxis";
import { CHART_ORDER, formatMeasure } from "../measures";
import { spokenSummary } from "../spokenSummary";

const t = createTranslate("en");
const metric = createFormatter("en", "metric", t);
const imperial = createFormatter("en", "imperial", t);
const hours = (at) => Array.from({ length: 72 }, (_, hour) => at(hour));
const plain = (text) => text.replaceAll("\u00A0", " ");

it("draws any series inside the frame, against distinct labels that have room", () => {
  const level = fc.option(fc.nat(500).map((tenths) => tenths / 10));
  const series = fc.oneof(
    level.map((value) => hours(() => value)),
    fc.array(level, { minLength: 72, maxLength: 72 }),
  );
  fc.assert(
    fc.property(
      fc.constantFrom(...CHART_ORDER),
      fc.constantFrom(metric, imperial),
      series,
      (measure, format, levels) => {
        const shift = measure === "tempC" ? -35 : 0;
        const values = levels.map((value) =>
          value === null ? null : value + shift,
        );
        const { ticks, heights, paths, freezing } = plotOf(
          measure,
          values,
          286,
          format,
        );
        const ys = [...heights, freezing?.y].filter((y) => y != null);
        expect(ys.every((y) => y >= FRAME.top && y <= FRAME.bottom)).toBe(true);
        expect(JSON.stringify(paths)).not.toMatch(/NaN|Infinity/);
        expect(new Set(ticks.map(({ label }) => label)).size).toBe(
          ticks.length,
        );
        expect(ticks[0].y - ticks[1].y).toBeGreaterThanOrEqual(12);
      },
    ),
    { seed: 4, numRuns: 300 },
  );
});

it.each(["snowfallCm", "snowDepthM", "windKmh"])(
  "lays an all-zero %s on the ground",
  (measure) => {
    const { heights, ticks } = plotOf(
      measure,
      hours(() => 0),
      356,
      metric,
    );
    expect(new Set(heights)).toEqual(new Set([FRAME.bottom]));
    expect(ticks[0]).toEqual({ y: FRAME.bottom, label: "0" });
  },
);

it("breaks the line at missing hours, and still shows a lone one", () => {
  const values = hours((hour) => ([10, 11, 13].includes(hour) ? null : 30));
  const { paths, gaps, loneHours } = plotOf("windKmh", values, 356, metric);
  expect(paths.line.match(/M/g)).toHaveLength(3);
  expect(gaps).toMatchObject([
    { from: 10, to: 12 },
    { from: 13, to: 14 },
  ]);
  expect(loneHours).toEqual([12]);
});

it("puts the freezing line at 32 °F", () => {
  const { freezing, heights } = plotOf(
    "tempC",
    hours((hour) => -hour / 4),
    356,
    imperial,
  );
  expect(freezing).toEqual({ y: heights[0], label: "32" });
});

it.each([
  ["2027-03-26T23:00:00Z", [24, 23, 24, 1]],
  ["2027-10-29T22:00:00Z", [24, 25, 23]],
])(
  "parts the days at Swiss midnight when the clocks change after %s",
  (start, lengths) => {
    const hourly = hourlyWeather({}, Date.parse(start));
    const { days } = timeAxisOf(
      { lat: 46.8, lon: 9.8, hourly },
      Date.parse(start),
    );
    expect(days.map(({ from, to }) => to - from)).toEqual(lengths);
  },
);

it.each([
  ["snowfallCm", 0.1, "0.1 cm", "0.04 in"],
  ["snowfallCm", 32.4, "32 cm", "13 in"],
  ["snowfallCm", 0, "0 cm", "0 in"],
  ["snowDepthM", 1.04, "104 cm", "41 in"],
])("writes a %s of %d as %s or %s", (measure, value, ...texts) => {
  expect(
    [metric, imperial].map((format) =>
      plain(formatMeasure(measure, value, format)),
    ),
  ).toEqual(texts);
});

it.each([
  [
    "tempC",
    2,
    "Temperature. Lowest −13 °C tomorrow at 05:00, highest −5 °C today at 11:00.",
  ],
  [
    "snowfallCm",
    2,
    "Snowfall. 71 cm in all, heaviest today at 14:00 with 2.0 cm an hour.",
  ],
  ["snowDepthM", 2, "Snow depth. Steady at 120 cm."],
  ["windKmh", 2, "Wind. 1 hour has no data. Steady at 20 km/h."],
  ["windKmh", 72, "Wind. No data for the hours to come."],
])("speaks %s after %d hours", (measure, hoursOn, text) => {
  const hourly = hourlyWeather({
    tempC: (hour) => ({ 0: -30, 20: -13 })[hour] ?? -5,
    snowfallCm: (hour) => (hour === 5 ? 2 : 1),
    windKmh: (hour) => (hour < 3 ? null : 20),
  });
  const nowMs = WEATHER_START_MS + hoursOn * HOUR_MS;
  expect(
    plain(spokenSummary(hourly, measure, nowMs, { t, format: metric })),
  ).toBe(text);
});
