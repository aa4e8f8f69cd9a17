import fc from "fast-check";
import { hourlyWeather, WEATHER_START_MS } from "../../../test/support/weather";
import {
  canReplaceWeather,
  countPastHours,
  DAY_MS,
  HOUR_MS,
  isoTime,
  MINUTE_MS,
  nightsBetween,
  selectBestWeather,
  summariseHours,
  weatherPoint,
} from "../src";

const after = (hours) => WEATHER_START_MS + hours * HOUR_MS;

it.each([
  [-5, 0],
  [0.99, 0],
  [1, 1],
  [71.99, 71],
  [500, 72],
])("%d hours after the start, %d are past", (hours, past) => {
  expect(countPastHours(hourlyWeather(), after(hours))).toBe(past);
});

it("summarises only the hours in the range", () => {
  const hourly = hourlyWeather({
    windKmh: (hour) => ({ 9: 120, 30: 45, 31: 90 })[hour] ?? 10,
  });
  expect(
    summariseHours(hourly, "windKmh", { from: 10, to: 31 }).highest,
  ).toEqual({
    time: "2027-01-08T14:00:00.000Z",
    value: 45,
  });
});

describe("selectBestWeather", () => {
  const createCandidate = ({ ageHours, distanceM }) => ({
    distanceM,
    snapshot: {
      fetchedAt: isoTime(after(-ageHours)),
      hourly: hourlyWeather({}, after(-ageHours)),
    },
  });

  it("prefers today's snapshot to an older, nearer one", () => {
    const [older, newer] = [
      createCandidate({ ageHours: 30, distanceM: 100 }),
      createCandidate({ ageHours: 1, distanceM: 9000 }),
    ];
    expect(selectBestWeather([older, newer], after(0))).toBe(newer);
  });

  it("prefers the nearer of two snapshots of about the same age", () => {
    const [near, far] = [
      createCandidate({ ageHours: 3, distanceM: 100 }),
      createCandidate({ ageHours: 1, distanceM: 9000 }),
    ];
    expect(selectBestWeather([far, near], after(0))).toBe(near);
  });

  it("never selects an expired snapshot", () => {
    expect(
      selectBestWeather(
        [createCandidate({ ageHours: 72, distanceM: 0 })],
        after(0),
      ),
    ).toBeNull();
  });
});

it("never takes a missing hour for zero", () => {
  fc.assert(
    fc.property(
      fc.uniqueArray(fc.nat(71), { maxLength: 72, size: "max" }),
      fc.nat(71),
      (missing, past) => {
        const hourly = hourlyWeather({
          tempC: (hour) => (missing.includes(hour) ? null : 7),
        });
        const summary = summariseHours(hourly, "tempC", { from: past, to: 72 });
        const missingHours = missing.filter((hour) => hour >= past).length;
        if (missingHours === 72 - past) expect(summary).toBeNull();
        else
          expect(summary).toMatchObject({ lowest: { value: 7 }, missingHours });
      },
    ),
    { seed: 4 },
  );
});

it("gives points a few metres apart the same id", () => {
  expect(weatherPoint({ lat: 46.80012, lon: 9.83049 })).toEqual(
    weatherPoint({ lat: 46.79991, lon: 9.83021 }),
  );
});

it.each([
  ["2026-12-21T16:38+01:00", "2026-12-22T08:11+01:00"],
  ["2027-06-21T21:26+02:00", "2027-06-22T05:29+02:00"],
])("finds Zurich’s night from %s to %s", (sunset, sunrise) => {
  const fromMs = Date.parse(sunset) - 3 * HOUR_MS;
  const nights = nightsBetween(
    { lat: 47.377, lon: 8.54 },
    fromMs,
    fromMs + DAY_MS,
  );
  expect(nights).toHaveLength(1);
  expect(Math.abs(nights[0].sunsetMs - Date.parse(sunset))).toBeLessThan(
    3 * MINUTE_MS,
  );
  expect(Math.abs(nights[0].sunriseMs - Date.parse(sunrise))).toBeLessThan(
    3 * MINUTE_MS,
  );
});

it("finds three nights’ darkness in any 72 Alpine hours, and none outside them", () => {
  fc.assert(
    fc.property(fc.nat(24 * 365), (start) => {
      const nights = nightsBetween(
        { lat: 46.8, lon: 9.8 },
        after(start),
        after(start + 72),
      );
      const edges = [
        after(start),
        ...nights.flatMap((night) => [night.sunsetMs, night.sunriseMs]),
        after(start + 72),
      ];
      expect(edges).toEqual([...edges].sort((a, b) => a - b));
      const darkMs = nights.reduce(
        (sum, night) => sum + night.sunriseMs - night.sunsetMs,
        0,
      );
      expect(darkMs / 3 / HOUR_MS).toBeGreaterThan(8);
      expect(darkMs / 3 / HOUR_MS).toBeLessThan(15.6);
    }),
    { seed: 4 },
  );
});

describe("canReplaceWeather", () => {
  /** Has values for its first `valueCount` hours. The present is hour 0. */
  function createSnapshot(startHour, valueCount = 72) {
    const getValue = (hour) => (hour < valueCount ? 1 : null);
    const measures = {
      tempC: getValue,
      snowfallCm: getValue,
      snowDepthM: getValue,
      windKmh: getValue,
    };
    return { hourly: hourlyWeather(measures, after(startHour)) };
  }

  it.each([
    ["starts now", true, createSnapshot(0)],
    ["starts at the next hour", true, createSnapshot(1)],
    ["starts with the cached one", true, createSnapshot(-2)],
    ["starts before the cached one", false, createSnapshot(-60)],
    ["starts next week", false, createSnapshot(168)],
    ["has values for past hours only", false, createSnapshot(-2, 2)],
  ])("for a response that %s is %s", (_, expected, fetched) => {
    expect(canReplaceWeather(fetched, createSnapshot(-2), after(0))).toBe(
      expected,
    );
  });

  it("lets a current response replace a snapshot of next week", () => {
    expect(
      canReplaceWeather(createSnapshot(-6), createSnapshot(168), after(0)),
    ).toBe(true);
  });

  it("keeps taking responses on a phone whose clock is days behind", () => {
    expect(
      canReplaceWeather(createSnapshot(49), createSnapshot(48), after(0)),
    ).toBe(true);
  });
});
