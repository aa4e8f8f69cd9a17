import { NEXT_MORNING, test } from "./walk";

test("weather", async ({ app, walk }) => {
  async function openWeather(switches) {
    await walk.launch(switches);
    await walk.openRegion("Davos");
    await walk.tap("common.weatherHere");
  }
  await openWeather({ fault: "hang", faultPath: "weather" });
  await walk.stop("loading");
  await openWeather({ fault: "loginPage" });
  await walk.stop("failed", "weather.failed");
  await app.set({ fault: "none", weather: "missingHours" });
  await walk.tap("common.retry");
  await walk.stop("missing-hours", "weather.gaps.title");
  await app.set({ weather: "complete" });
  await walk.tap("weather.refresh");
  await app.text(walk.words("weather.gaps.title")).waitFor({ state: "hidden" });
  await walk.stop("forecast");
  await app.setTime(NEXT_MORNING);
  await openWeather({ airplaneMode: true });
  await walk.stop("next-morning", "weather.pastSnow.body");
  await app.setTime("2027-01-11T05:00:00Z");
  await openWeather({ airplaneMode: true });
  await walk.stop("outdated", "weather.outdated.title");
});
