import { HOUR_MS, isoTime } from "@lavina/domain";

export const WEATHER_START_MS = Date.parse("2027-01-07T08:00:00Z");

/** 72 hours of weather. Each measure is given as a function of the hour. */
export function hourlyWeather(measures = {}, startMs = WEATHER_START_MS) {
  const all = {
    time: (hour) => isoTime(startMs + hour * HOUR_MS),
    tempC: () => -5,
    snowfallCm: () => 1,
    snowDepthM: () => 1.2,
    windKmh: () => 20,
    ...measures,
  };
  return Object.fromEntries(
    Object.entries(all).map(([name, at]) => [
      name,
      Array.from({ length: 72 }, (_, hour) => at(hour)),
    ]),
  );
}

/** Changes a setting on the More tab, which must be open. */
export async function choose(app, page, setting, choice) {
  await app.button(new RegExp(`^${setting}`)).click();
  await page.getByRole("radio", { name: choice }).click();
  await page.getByRole("dialog").waitFor({ state: "hidden" });
}
