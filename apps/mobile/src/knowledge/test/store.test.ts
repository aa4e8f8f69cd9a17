import { article } from "../../../../../test/support/knowledge";
import { memoryStore, storeContext } from "../../../../../test/support/phone";
import { createSettingsStore } from "../../settings/store";
import { createKnowledgeStore } from "../store";

const pass = (ms = 0) => jest.advanceTimersByTimeAsync(ms);
const status = (code) => () => new Response("", { status: code });
const hang = () => new Promise(() => {});

const FAULTS = [
  ["a hang", hang, "timeout"],
  ["a reset", () => Promise.reject(new TypeError("reset")), "unreachable"],
  ["a 404", status(404), "notFound"],
  ["a 429", status(429), "busy"],
  ["a 500", status(500), "serverError"],
  ["a login page", () => new Response("<html>Sign in</html>"), "badReply"],
  [
    "a truncated body",
    (reply) => new Response(JSON.stringify(reply).slice(0, -5)),
    "badReply",
  ],
  ["a wrong shape", () => Response.json({ message: "Moved" }), "badReply"],
  [
    "a huge body",
    (reply) => Response.json({ ...reply, padding: "x".repeat(17e6) }),
    "badReply",
  ],
];

let stop;
let server;
beforeEach(() => {
  jest.useFakeTimers({
    doNotFake: ["nextTick", "queueMicrotask", "setImmediate"],
  });
  server = { versions: { a: 1, b: 1, c: 1 }, faults: {}, asked: [] };
});
afterEach(() => {
  stop();
  jest.useRealTimers();
});

async function fetch(url) {
  const [lang, id = "list"] = new URL(url).pathname.split("/").slice(5);
  const articles = Object.entries(server.versions).map(([id, version]) => ({
    id,
    version,
  }));
  const reply =
    id === "list"
      ? { articles }
      : article({ id, lang, version: server.versions[id] });
  server.asked.push(id);
  return server.faults[id]?.(reply) ?? Response.json(reply);
}

async function launch(keyValueStore = memoryStore()) {
  const context = storeContext({ fetch, keyValueStore });
  const settings = createSettingsStore(context);
  const store = createKnowledgeStore(context, { settings });
  await settings.restore();
  stop?.();
  server.asked = [];
  stop = store.start();
  await pass();
  const state = () => store.library.getState();
  return {
    ...context,
    store,
    settings,
    state,
    cached: () =>
      state().cached?.value.articles.map(
        ({ id, version, lang }) => `${id}${version} ${lang}`,
      ),
    restart: () => launch(keyValueStore),
  };
}

it("fetches every article at first launch, and later only the list", async () => {
  const phone = await launch();
  expect(phone.cached()).toEqual(["a1 en", "b1 en", "c1 en"]);
  await phone.restart();
  expect(server.asked).toEqual(["list"]);
});

it("fetches what is new or revised, and drops what is withdrawn", async () => {
  const first = await launch();
  server.versions = { d: 1, a: 1, b: 2 };
  const phone = await first.restart();
  expect(server.asked).toEqual(["list", "d", "b"]);
  expect(phone.cached()).toEqual(["d1 en", "a1 en", "b2 en"]);
});

describe.each(FAULTS)("%s", (_, fault, cause) => {
  it("in place of the list keeps the articles, without waiting for it", async () => {
    const first = await launch();
    server.faults = { list: fault };
    const phone = await first.restart();
    expect(phone.cached()).toEqual(first.cached());
    await pass(60_000);
    expect(phone.state()).toMatchObject({
      failure: cause,
      cached: first.state().cached,
    });
  });

  it("in place of one article keeps its old version, and stores the others", async () => {
    const first = await launch();
    server.versions = { a: 2, b: 2 };
    server.faults = { b: fault };
    await first.restart();
    if (fault === hang) await pass(60_000);
    server.faults = { list: hang };
    const phone = await first.restart();
    expect(phone.cached()).toEqual(["a2 en", "b1 en", "c1 en"]);
    expect(phone.state().cached.value.pendingCount).toBe(1);
  });
});

it("finishes a partial sync by itself", async () => {
  server.faults = { b: status(500) };
  const phone = await launch();
  expect(phone.cached()).toEqual(["a1 en", "c1 en"]);
  Object.assign(server, { faults: {}, asked: [] });
  await pass(15_000);
  expect(server.asked).toEqual(["list", "b"]);
  expect(phone.cached()).toEqual(["a1 en", "b1 en", "c1 en"]);
});

it("stops asking a busy server, and says why there is nothing to read", async () => {
  const ids = [..."abcdefghij"];
  server.versions = Object.fromEntries(ids.map((id) => [id, 1]));
  server.faults = Object.fromEntries(ids.map((id) => [id, status(429)]));
  const phone = await launch();
  expect(server.asked).toEqual(["list", ..."abcd"]);
  expect(phone.state()).toMatchObject({ cached: null, failure: "busy" });
});

it("keeps each article in the old language until its translation arrives", async () => {
  const phone = await launch();
  server.faults = { b: status(500) };
  await phone.settings.change({ lang: "fr" });
  await pass();
  expect(phone.cached()).toEqual(["a1 fr", "b1 en", "c1 fr"]);
});

it("ignores a late reply in a language that is no longer wanted", async () => {
  const phone = await launch();
  server.faults = {
    a: (reply) =>
      new Promise((resolve) =>
        setTimeout(() => resolve(Response.json(reply)), 5000),
      ),
  };
  await phone.settings.change({ lang: "fr" });
  await pass();
  server.faults = {};
  await phone.settings.change({ lang: "it" });
  await pass(6000);
  expect(phone.cached()).toEqual(["a1 it", "b1 it", "c1 it"]);
});

it("fetches the articles anew after they are cleared", async () => {
  const phone = await launch();
  server.asked = [];
  await phone.store.clear();
  await pass();
  expect(server.asked).toEqual(["list", ..."abc"]);
  expect(phone.keyValueStore.rows.has("lavina/articles")).toBe(true);
});

it("brings back articles that were cleared without signal", async () => {
  const phone = await launch();
  server.faults = { list: status(500) };
  await phone.store.clear();
  await pass();
  expect(phone.keyValueStore.rows.has("lavina/articles")).toBe(false);
  server.faults = {};
  await pass(15_000);
  expect(phone.cached()).toHaveLength(3);
});

it("shows articles that it could not store, and says so until it can", async () => {
  const phone = await launch(
    Object.assign(memoryStore(), { failsToWrite: true }),
  );
  expect(phone.cached()).toHaveLength(3);
  expect(phone.store.hasFailedToSave.getState()).toBe(true);
  phone.keyValueStore.failsToWrite = false;
  await phone.store.library.refresh();
  expect(phone.store.hasFailedToSave.getState()).toBe(false);
  server.faults = { list: hang };
  expect((await phone.restart()).cached()).toHaveLength(3);
});

it.each([
  [
    "is damaged",
    () =>
      memoryStore(new Map([["lavina/articles", '{"format":1,"data":{"val']])),
  ],
  ["cannot be read", () => Object.assign(memoryStore(), { failsToRead: true })],
])("syncs afresh if what was stored %s", async (_, keyValueStore) =>
  expect((await launch(keyValueStore())).cached()).toHaveLength(3),
);

it("still has the old library after a kill in the middle of a sync", async () => {
  const first = await launch();
  server.versions = { a: 2, b: 2 };
  server.faults = { b: hang };
  await first.restart();
  server.faults = { list: hang };
  expect((await first.restart()).cached()).toEqual(["a1 en", "b1 en", "c1 en"]);
});
