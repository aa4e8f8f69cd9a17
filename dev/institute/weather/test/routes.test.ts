import { createInstituteClient } from "@lavina/institute";
import { startInstitute } from "../..";
import { DEFAULT_SWITCHES } from "../../../switches";
import { WEATHER_DAYS } from "../../bulletin/weather";
import { sampleRegions } from "../../geography";
import { terrainAt } from "../../terrain/model";
import { sampleWeather } from "../sample";

const DAVOS = { lat: 46.8, lon: 9.83 };
const NOW_MS = Date.parse("2027-01-07T08:20:00Z");

let institute, client;
beforeEach(async () => {
  institute = await startInstitute();
  institute.switches.nowMs = NOW_MS;
  client = createInstituteClient({ baseUrl: institute.url });
});
afterEach(() => institute.close());

it("serves 72 hours from the current one, at the terrain’s elevation", async () => {
  const { elevationM, hourly } = await client.getWeather(DAVOS);
  expect(elevationM).toBe(Math.round(terrainAt(DAVOS).elevationM));
  expect(hourly.time[0]).toBe("2027-01-07T08:00:00.000Z");
  expect(Object.values(hourly).flat()).not.toContain(null);
});

it("has no weather outside the terrain model", async () => {
  await expect(client.getWeather({ lat: 60, lon: 10 })).rejects.toMatchObject({
    reason: "notFound",
  });
});

it.each([
  ["normal", 10, 30],
  ["spring", 0, 0],
  ["level5", 50, 80],
])(
  "agrees with the forecast in the %s bulletin",
  (bulletin, minSnowCm, maxSnowCm) => {
    const { maxC, windKmh } = WEATHER_DAYS[bulletin].at(-1);
    for (const { lat, lon } of sampleRegions) {
      const hourly = sampleWeather(
        { lat, lon, elevationM: 2000 },
        { ...DEFAULT_SWITCHES, bulletin },
        NOW_MS,
      );
      const snowCm = Math.round(hourly.snowfallCm.reduce((a, b) => a + b));
      expect(snowCm).toBeGreaterThanOrEqual(minSnowCm);
      expect(snowCm).toBeLessThanOrEqual(maxSnowCm);
      expect(Math.max(...hourly.tempC)).toBe(maxC);
      expect(Math.max(...hourly.windKmh)).toBe(windKmh);
    }
  },
);
