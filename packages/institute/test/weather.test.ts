import fc from "fast-check";
import { hourlyWeather } from "../../../test/support/weather";
import { createInstituteClient } from "../src";

const DAVOS = { lat: 46.80012, lon: 9.83049 };

function ask(reply, fetch = async () => Response.json(reply)) {
  return createInstituteClient({
    baseUrl: "http://institute.test",
    fetch,
  }).getWeather(DAVOS);
}
const mapLists = (hourly, change) =>
  Object.fromEntries(
    Object.entries(hourly).map(([name, list]) => [name, change(list)]),
  );

it("asks for the rounded point, past the phone’s own HTTP cache", async () => {
  const reply = { elevationM: 2140, hourly: hourlyWeather() };
  const fetch = jest.fn(async () => Response.json(reply));
  expect(await ask(reply, fetch)).toMatchObject({
    ...reply,
    lat: 46.8,
    lon: 9.83,
  });
  expect(fetch).toHaveBeenCalledWith(
    "http://institute.test/api/app/v1/weather?lat=46.8&lon=9.83",
    expect.objectContaining({ headers: { "Cache-Control": "no-cache" } }),
  );
});

it("keeps each value at its hour, whichever are skipped and however they are ordered", async () => {
  const whole = hourlyWeather({ windKmh: (hour) => hour });
  const laterHours = whole.windKmh.slice(1);
  await fc.assert(
    fc.asyncProperty(fc.shuffledSubarray(laterHours), async (later) => {
      const sent = [...later, 0];
      const { hourly } = await ask({
        hourly: mapLists(whole, (list) => sent.map((hour) => list[hour])),
      });
      expect(hourly.time).toEqual(whole.time);
      expect(hourly.windKmh).toEqual(
        whole.windKmh.map((hour) => (sent.includes(hour) ? hour : null)),
      );
    }),
    { seed: 4, numRuns: 30 },
  );
});

it("makes a gap of a value that cannot be true", async () => {
  const values = [null, -9999, "3", 1e9, 0];
  const { hourly, elevationM } = await ask({
    elevationM: "high",
    hourly: hourlyWeather({ snowfallCm: (hour) => values[hour % 5] }),
  });
  expect(hourly.snowfallCm.slice(0, 5)).toEqual([null, null, null, null, 0]);
  expect(elevationM).toBeNull();
});

it.each([
  ["lists of unequal length", { ...hourlyWeather(), windKmh: [5] }],
  ["no hours", mapLists(hourlyWeather(), () => [])],
  ["times without a zone", hourlyWeather({ time: () => "2027-01-07T09:00" })],
  [
    "no value at all",
    {
      ...mapLists(hourlyWeather(), (list) => list.fill(null)),
      time: hourlyWeather().time,
    },
  ],
])("refuses %s", async (_, hourly) => {
  await expect(ask({ hourly })).rejects.toMatchObject({ reason: "badReply" });
});
