import { MINUTE_MS } from "@lavina/domain";
import { bulletin, feature } from "../../../../../test/support/caaml";
import { memoryStore, storeContext } from "../../../../../test/support/phone";
import {
  hourlyWeather,
  WEATHER_START_MS,
} from "../../../../../test/support/weather";
import { createBulletinStore } from "../../bulletin/store";
import { createSettingsStore } from "../../settings/store";
import { createWeatherStore } from "../store";

const VALLEY = { regionId: "CH-1111" };
/** A U, whose centroid lies outside it, between the arms. */
// prettier-ignore
const BENT_VALLEY = [[8, 46], [9, 46], [9, 47], [8.9, 47], [8.9, 46.2], [8.1, 46.2], [8.1, 47], [8, 47], [8, 46]];
const point = (index) => ({ lat: 46, lon: (700 + index) / 100 });
const pass = (ms) => jest.advanceTimersByTimeAsync(ms);

beforeEach(() =>
  jest.useFakeTimers({
    now: WEATHER_START_MS,
    doNotFake: ["nextTick", "queueMicrotask", "setImmediate"],
  }),
);
afterEach(() => jest.useRealTimers());

async function launch(keyValueStore = memoryStore()) {
  const server = {
    asked: [],
    reply: () => Response.json({ elevationM: 2000, hourly: hourlyWeather() }),
  };
  async function fetch(url) {
    if (url.includes("caaml"))
      return Response.json({ bulletins: [bulletin()] });
    if (!url.includes("weather"))
      return Response.json({
        features: [feature({ id: "CH-1111" }, BENT_VALLEY)],
      });
    server.asked.push(new URL(url).searchParams);
    return server.reply();
  }
  const context = storeContext({ fetch, keyValueStore });
  const regions = createBulletinStore(context, {
    settings: createSettingsStore(context),
  });
  await regions.restore();
  await regions.refresh();
  const store = createWeatherStore(context, { bulletin: regions });
  return {
    ...context,
    store,
    server,
    pin: (...ids) =>
      regions.pinned.update(() => ids.map((id) => ({ id, name: id }))),
    async visit(from, to) {
      for (let index = from; index <= to; index++) {
        await pass(1000);
        await store.at(point(index)).refresh();
      }
    },
    async placesAfterRestart() {
      const restarted = await launch(memoryStore(keyValueStore.rows));
      const places = [
        VALLEY,
        ...Array.from({ length: 100 }, (_, index) => point(index)),
      ];
      await Promise.all(
        places.map((place) => restarted.store.at(place).restore()),
      );
      return places.filter(
        (place) => restarted.store.at(place).getState().cached,
      );
    },
  };
}

it("asks for a point inside a bent region", async () => {
  const { store, server } = await launch();
  await store.at(VALLEY).refresh();
  expect(Number(server.asked[0].get("lat"))).toBeCloseTo(46.1, 1);
});

it("shows the stored snapshot at once while the institute hangs, and says so after 10 s", async () => {
  const first = await launch();
  await first.store.at(VALLEY).refresh();
  const { store, server } = await launch(first.keyValueStore);
  server.reply = () => new Promise(() => {});
  const query = store.at(VALLEY);
  void query.refresh();
  await pass(1);
  const cached = {
    fetchedAtMs: WEATHER_START_MS,
    value: { hourly: hourlyWeather() },
  };
  expect(query.getState()).toMatchObject({ cached, failure: null });
  await pass(10_000);
  expect(query.getState()).toMatchObject({ cached, failure: "timeout" });
});

it("keeps the 50 places fetched last", async () => {
  const app = await launch();
  await app.visit(0, 49);
  const restarted = await launch(app.keyValueStore);
  await restarted.visit(0, 0);
  await restarted.visit(50, 51);
  const places = await restarted.placesAfterRestart();
  expect(places).toHaveLength(50);
  expect(places).toEqual(expect.arrayContaining([0, 3, 51].map(point)));
  expect(places).not.toContainEqual(point(2));
});

it("keeps the newest place when the phone’s clock was put back", async () => {
  const app = await launch();
  await app.visit(0, 49);
  jest.setSystemTime(WEATHER_START_MS - MINUTE_MS);
  await app.visit(50, 50);
  expect(await app.placesAfterRestart()).toContainEqual(point(50));
});

it("keeps a region besides the 50 for as long as it is pinned", async () => {
  const app = await launch();
  await app.pin("CH-1111");
  await app.store.prefetch();
  await app.visit(0, 54);
  expect(await app.placesAfterRestart()).toHaveLength(51);
  expect(await app.placesAfterRestart()).toContainEqual(VALLEY);
  await app.pin();
  await app.visit(55, 55);
  expect(await app.placesAfterRestart()).not.toContainEqual(VALLEY);
});

it("catches up after a kill between storing a place and dropping the oldest", async () => {
  const app = await launch();
  app.keyValueStore.removeItem = () => Promise.reject(new Error("Killed"));
  await app.visit(0, 51);
  const restarted = await launch(memoryStore(app.keyValueStore.rows));
  await restarted.visit(52, 52);
  expect(await restarted.placesAfterRestart()).toHaveLength(50);
});

it("fetches each pinned region once a minute at most, whatever becomes of the others", async () => {
  const { store, server, pin } = await launch();
  await pin("CH-without-shape", "CH-1111");
  await Promise.all([store.prefetch(), store.prefetch()]);
  await store.prefetch();
  expect(server.asked).toHaveLength(1);
  await pass(MINUTE_MS);
  await store.prefetch();
  expect(server.asked).toHaveLength(2);
});

it("shows fresh weather that it cannot store, and says so", async () => {
  const { store, keyValueStore, notices } = await launch();
  keyValueStore.failsToWrite = true;
  await store.at(VALLEY).refresh();
  expect(store.at(VALLEY).getState().cached.value.elevationM).toBe(2000);
  expect(notices.getState()).toMatchObject([
    { key: "common.notSaved.weather" },
  ]);
});

it.each([
  ["cannot be read", (phone) => (phone.failsToRead = true)],
  [
    "is cut short",
    ({ rows }, key) => rows.set(key, rows.get(key).slice(0, 99)),
  ],
  [
    "has lost an hour",
    ({ rows }, key) => rows.set(key, rows.get(key).replace("-5,", "")),
  ],
])("fetches anew when the stored snapshot %s", async (_, damage) => {
  const first = await launch();
  await first.visit(0, 0);
  const { store, visit } = await launch(first.keyValueStore);
  damage(first.keyValueStore, "lavina/weather/46,7");
  expect(await store.findBestCached(point(0), Date.now())).toBeNull();
  await visit(0, 0);
  expect(store.at(point(0)).getState().cached.value.hourly).toEqual(
    hourlyWeather(),
  );
});

it("clears all weather, a reply on its way included, and nothing else", async () => {
  const first = await launch();
  await first.pin("CH-1111");
  const others = await first.keyValueStore.getAllKeys();
  await first.store.prefetch();
  const { store, server, keyValueStore } = await launch(first.keyValueStore);
  const reply = server.reply();
  server.reply = () =>
    new Promise((resolve) => setTimeout(resolve, 500, reply));
  void store.at(point(1)).refresh();
  await pass(100);
  await store.clear();
  await pass(1000);
  expect(await keyValueStore.getAllKeys()).toEqual(others);
});

it("keeps its snapshot when a response is wholly in the past", async () => {
  const { store, server } = await launch();
  await store.at(VALLEY).refresh();
  const { cached } = store.at(VALLEY).getState();
  server.reply = () =>
    Response.json({
      elevationM: 2000,
      hourly: hourlyWeather({}, Date.parse("2027-01-01T00:00Z")),
    });
  await store.at(VALLEY).refresh();
  expect(store.at(VALLEY).getState()).toMatchObject({
    cached,
    failure: "badReply",
  });
});

it("finds a region's best snapshot at a distant point within it", async () => {
  const { store } = await launch();
  const summit = { lat: 46.9, lon: 8.05 };
  await store.at(summit).refresh();
  expect(await store.findBestCached(VALLEY, Date.now())).toMatchObject({
    place: summit,
    isSamePlace: false,
  });
});

it("finds no snapshot that is distant and outside the region", async () => {
  const { store } = await launch();
  await store.at({ lat: 47.5, lon: 7 }).refresh();
  expect(await store.findBestCached(VALLEY, Date.now())).toBeNull();
});

it("prefetches the tour's point, and never evicts it", async () => {
  const { store, visit, placesAfterRestart } = await launch();
  store.setTourPoint(point(0));
  await visit(1, 55);
  expect(await placesAfterRestart()).toContainEqual(point(0));
});

it("fetches the pinned regions again after clearing", async () => {
  const { store, pin, visit, placesAfterRestart } = await launch();
  await pin(VALLEY.regionId);
  await visit(1, 2);
  await store.clear();
  await pass(0);
  expect(await placesAfterRestart()).toEqual([VALLEY]);
});
