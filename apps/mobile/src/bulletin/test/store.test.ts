import {
  bulletin,
  feature,
  problem,
  rating,
  weatherPeriod,
} from "../../../../../test/support/caaml";
import { memoryStore, storeContext } from "../../../../../test/support/phone";
import { createSettingsStore } from "../../settings/store";
import { createBulletinStore } from "../store";

const issueOf =
  (...bulletins) =>
  () =>
    Response.json({ bulletins });
const after = (ms, reply) => (url) =>
  new Promise((resolve) => setTimeout(() => resolve(reply(url)), ms));
const pass = (ms = 0) => jest.advanceTimersByTimeAsync(ms);
const MORNING = bulletin({
  publicationTime: "2027-01-07T06:30:00Z",
  nextUpdate: "2027-01-07T16:00:00Z",
  dangerRatings: [rating(4)],
});

let stop;
beforeEach(() =>
  jest.useFakeTimers({
    now: Date.parse("2027-01-07T06:30:00Z"),
    doNotFake: ["nextTick", "queueMicrotask", "setImmediate"],
  }),
);
afterEach(() => {
  stop();
  jest.useRealTimers();
});

async function launch(
  reply = issueOf(bulletin()),
  keyValueStore = memoryStore(),
) {
  const urls = [];
  const server = { reply };
  const fetch = async (url) => {
    urls.push(url);
    return url.includes("caaml")
      ? server.reply(url)
      : Response.json({ features: [feature({ id: "CH-1111" })] });
  };
  const context = storeContext({ fetch, keyValueStore });
  const settings = createSettingsStore(context);
  const store = createBulletinStore(context, { settings });
  await store.restore();
  stop?.();
  stop = store.start();
  await pass();
  return {
    ...context,
    store,
    settings,
    server,
    calls: (part = "caaml") => urls.filter((url) => url.includes(part)).length,
    state: () => store.issue.getState(),
    level: () => store.issue.getState().cached?.value.regions[0]?.dangerLevel,
  };
}

it.each([
  ["a login page", () => new Response("<html>Sign in</html>"), "badReply"],
  [
    "a truncated body",
    () => new Response(JSON.stringify({ bulletins: [MORNING] }).slice(0, -9)),
    "badReply",
  ],
  [
    "an older issue",
    issueOf(
      bulletin({
        publicationTime: "2027-01-06T07:00:00Z",
        dangerRatings: [rating(1)],
      }),
    ),
  ],
  ["an empty reply", issueOf()],
  [
    "tomorrow's issue",
    issueOf({
      ...MORNING,
      validTime: {
        startTime: "2027-01-07T16:00:00Z",
        endTime: "2027-01-08T16:00:00Z",
      },
    }),
  ],
])(
  "keeps a valid bulletin against %s, which does not count as a check",
  async (_, reply, failure = "staleReply") => {
    const app = await launch();
    const { cached } = app.state();
    app.server.reply = reply;
    await pass(1000);
    await app.store.refresh();
    expect(app.state()).toMatchObject({ cached, failure });
  },
);

it("takes an empty reply for the off season once a bulletin with no successor has expired", async () => {
  const app = await launch(issueOf(bulletin({ nextUpdate: null })));
  app.server.reply = issueOf();
  jest.setSystemTime(Date.parse("2027-01-07T16:00:00Z"));
  await app.store.refresh();
  expect(app.state().cached.value.validity).toBeNull();
});

it("shows the stored bulletin at once, says offline after 10 s, and still takes the slow answer", async () => {
  const app = await launch(
    after(40_000, issueOf(MORNING)),
    (await launch()).keyValueStore,
  );
  await pass(9_999);
  expect([app.level(), app.state().failure]).toEqual([3, null]);
  await pass(1);
  expect(app.state().failure).toBe("timeout");
  await pass(30_000);
  expect([app.level(), app.state().failure]).toEqual([4, null]);
});

it("retries after an empty response between two issues", async () => {
  const app = await launch(issueOf());
  app.server.reply = issueOf(MORNING);
  await pass(15_000);
  expect(app.level()).toBe(4);
});

it("accepts a successor that was published before the stored correction", async () => {
  const app = await launch(
    issueOf(bulletin({ publicationTime: "2027-01-07T15:40:00Z" })),
  );
  app.server.reply = issueOf(
    bulletin({
      publicationTime: "2027-01-07T15:26:00Z",
      validTime: {
        startTime: "2027-01-07T16:00:00Z",
        endTime: "2027-01-08T16:00:00Z",
      },
      dangerRatings: [rating(4)],
    }),
  );
  jest.setSystemTime(Date.parse("2027-01-08T05:00:00Z"));
  await app.store.refresh();
  expect(app.level()).toBe(4);
});

it("replaces a request whose timeout elapsed while the phone slept", async () => {
  const app = await launch(() => new Promise(() => {}));
  app.server.reply = issueOf(MORNING);
  jest.setSystemTime(Date.now() + 600_000);
  await app.store.refresh();
  expect(app.level()).toBe(4);
});

it("drops a late reply in the previous language", async () => {
  const app = await launch((url) =>
    (url.includes("/de/")
      ? issueOf(bulletin({ lang: "de" }))
      : after(5000, issueOf(bulletin())))(),
  );
  await app.settings.change({ lang: "de" });
  await pass(20_000);
  expect(app.state()).toMatchObject({
    cached: { value: { lang: "de" } },
    failure: null,
  });
});

it("asks at the next update, and on until the new issue is out", async () => {
  const app = await launch();
  await pass(30 * 60_000 - 1);
  expect(app.calls()).toBe(1);
  await pass(1);
  expect(app.calls()).toBe(2);
  app.server.reply = issueOf(MORNING);
  await pass(15_000);
  expect(app.level()).toBe(4);
});

it("backs off after failures, and sends one request for many reasons at once", async () => {
  const app = await launch(() => new Response("", { status: 500 }));
  await pass(15_000 + 30_000 + 60_000 + 119_000);
  expect(app.calls()).toBe(4);
  app.switches.setState({ airplaneMode: true });
  app.switches.setState({ airplaneMode: false });
  expect(app.state().isRefreshing).toBe(true);
  await Promise.all([app.store.refresh(), app.store.refresh()]);
  expect(app.calls()).toBe(5);
});

it("fetches shapes again only after a week, or for an unknown region", async () => {
  const app = await launch(undefined, (await launch()).keyValueStore);
  expect(app.calls("warningregion")).toBe(0);
  jest.setSystemTime(Date.now() + 7 * 86_400_000);
  await app.store.refresh();
  expect(app.calls("warningregion")).toBe(1);
  app.server.reply = issueOf(bulletin({ regions: [{ regionID: "CH-7777" }] }));
  await app.store.refresh();
  expect(app.calls("warningregion")).toBe(2);
});

it("stores a full v5 issue in under 1 MB and reads it back whole", async () => {
  const figures = (id) =>
    Array.from(
      { length: 24 },
      (_, line) => `<li>New snow at ${line}00 m in this region: ${id} cm</li>`,
    ).join("");
  const bulletins = Array.from({ length: 149 }, (_, id) =>
    bulletin({
      regions: [{ regionID: `CH-${id}`, name: `Region ${id}` }],
      avalancheProblems: ["new_snow", "wind_slab", "wet_snow"].map((type) =>
        problem(type, 3, { comment: `Text ${id % 12}. `.repeat(100) }),
      ),
      snowpackStructure: { comment: "Snowpack. ".repeat(400) },
      weatherForecast: { comment: figures(id) },
      customData: {
        CH: {
          weather: ["05", "06"].map((day) =>
            weatherPeriod({}, `2027-01-${day}T16:00:00Z`),
          ),
        },
      },
    }),
  );
  const app = await launch(issueOf(...bulletins));
  expect(
    Buffer.byteLength(app.keyValueStore.rows.get("lavina/bulletin")),
  ).toBeLessThan(600_000);
  const restarted = await launch(() => Response.error(), app.keyValueStore);
  expect(restarted.state().cached).toEqual(app.state().cached);
});

it.each(["{", '{"format":1,"data":{"value":{"issue":7},"fetchedAtMs":1}}'])(
  "drops the corrupt row %s",
  async (row) => {
    const app = await launch(
      undefined,
      memoryStore(new Map([["lavina/bulletin", row]])),
    );
    expect(app.level()).toBe(3);
  },
);
