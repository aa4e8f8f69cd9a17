import fc from "fast-check";
import { hourlyWeather, WEATHER_START_MS } from "../../../test/support/weather";
import { HOUR_MS, keepEarlierSnowfall, listPastSnowfall } from "../src";

const getTimeMs = (hour) => WEATHER_START_MS + hour * HOUR_MS;

/** `startHour` and the argument of `getSnowfallCm` count from `WEATHER_START_MS`. */
function createSnapshot(startHour, getSnowfallCm = () => 0) {
  const snowfallCm = (index) => getSnowfallCm(startHour + index);
  return { hourly: hourlyWeather({ snowfallCm }, getTimeMs(startHour)) };
}

const STORM = createSnapshot(0, (hour) => (hour === 2 || hour === 3 ? 20 : 0));

it("lists the hours from the first snow", () => {
  expect(listPastSnowfall(STORM, getTimeMs(5))).toEqual([20, 20, 0]);
});

it("leaves out the current hour", () => {
  expect(listPastSnowfall(STORM, getTimeMs(2.9))).toEqual([]);
});

it("keeps leading unknown hours, which may have had snow", () => {
  const snapshot = createSnapshot(0, (hour) => (hour < 2 ? null : 1));
  expect(listPastSnowfall(snapshot, getTimeMs(3))).toEqual([null, null, 1]);
});

it("lists nothing before the snapshot starts", () => {
  expect(listPastSnowfall(STORM, getTimeMs(-5))).toEqual([]);
});

it("forgets snow after three days", () => {
  const snapshot = keepEarlierSnowfall(createSnapshot(48), STORM);
  expect(listPastSnowfall(snapshot, getTimeMs(76))).toEqual([]);
});

it("takes the newer snapshot's value for an hour that both have", () => {
  const snapshot = keepEarlierSnowfall(
    createSnapshot(3, () => 1),
    STORM,
  );
  expect(listPastSnowfall(snapshot, getTimeMs(5))).toEqual([20, 1, 1]);
});

it("has unknown hours between an expired snapshot and the next", () => {
  const expired = createSnapshot(0, (hour) => (hour === 71 ? 5 : 0));
  const snapshot = keepEarlierSnowfall(createSnapshot(74), expired);
  expect(listPastSnowfall(snapshot, getTimeMs(75))).toEqual([5, null, null, 0]);
});

it("gives the same past snow however often an unchanged forecast is refreshed", () => {
  fc.assert(
    fc.property(
      fc.array(fc.option(fc.nat(3)), { minLength: 72, maxLength: 72 }),
      fc.array(fc.nat(72)),
      (valuesCm, refreshHours) => {
        const getSnowfallCm = (hour) => valuesCm[hour] ?? null;
        const original = createSnapshot(0, getSnowfallCm);
        let refreshed = original;
        for (const hour of refreshHours.toSorted((a, b) => a - b))
          refreshed = keepEarlierSnowfall(
            createSnapshot(hour, getSnowfallCm),
            refreshed,
          );
        expect(listPastSnowfall(refreshed, getTimeMs(72))).toEqual(
          listPastSnowfall(original, getTimeMs(72)),
        );
      },
    ),
    { seed: 72 },
  );
});
