import { memoryStore, storeContext } from "../../../../../test/support/phone";
import { createSettingsStore } from "../../settings/store";
import { createMapStore } from "../store";
import { FIRST_VIEW } from "../view";
import { after, CATALOGUE, stopTheClock, tileServer } from "./fixtures";

const ZERMATT = { lat: 46.02, lon: 7.75, zoom: 14.5 };
const pass = (ms = 0) => jest.advanceTimersByTimeAsync(ms);

let stop = () => undefined;
stopTheClock();
afterEach(() => stop());

async function launch(keyValueStore = memoryStore(), server = tileServer()) {
  stop();
  const context = storeContext({ fetch: server.fetch, keyValueStore });
  const settings = createSettingsStore(context);
  const map = createMapStore(context, { settings, bulletin: {} });
  stop = map.start();
  await pass();
  return { ...context, ...map, settings, server, serverStatus: map.server };
}

it("keeps the camera, the layers and the catalogue for a launch with no signal", async () => {
  const first = await launch();
  await first.rememberCamera(ZERMATT);
  await first.chooseLayers({ slope: false });

  const next = await launch(
    first.keyValueStore,
    Object.assign(tileServer(), { replies: {} }),
  );
  expect(next.view.getState()).toMatchObject({
    camera: ZERMATT,
    choices: { topo: true, slope: false },
  });
  expect(next.catalogue.getState().cached.value).toMatchObject(CATALOGUE);
  expect(next.serverStatus.getState().status).toBe("unanswered");
});

it.each([
  ["damaged", (store) => store.rows.set("lavina/mapView", '{"format":1,"da')],
  ["unreadable", (store) => (store.failsToRead = true)],
])("opens on the first view when the stored one is %s", async (_, spoil) => {
  const first = await launch();
  await first.rememberCamera(ZERMATT);
  spoil(first.keyValueStore);
  const next = await launch(first.keyValueStore);
  expect(next.view.getState()).toEqual(FIRST_VIEW);
  expect(next.notices.getState()).toHaveLength(1);
});

it("complains of a full phone once, not on each move", async () => {
  const { keyValueStore, notices, rememberCamera } = await launch();
  keyValueStore.failsToWrite = true;
  await rememberCamera(ZERMATT);
  expect(notices.getState()).toMatchObject([
    { key: "common.failure.notSaved" },
  ]);
  notices.dismiss();
  await rememberCamera({ ...ZERMATT, zoom: 12 });
  expect(notices.getState()).toEqual([]);
});

it("fetches the maps' names in a new language", async () => {
  const { settings, server } = await launch();
  await settings.change({ lang: "it" });
  await pass();
  expect(server.urls.at(-1)).toMatch(/catalogue\?lang=it$/);
});

it("counts a recovery when the institute answers after a failure", async () => {
  const server = tileServer();
  const { replies } = server;
  server.replies = {};
  const { serverStatus } = await launch(memoryStore(), server);
  server.replies = replies;
  await pass(15_000);
  expect(serverStatus.getState()).toEqual({
    status: "online",
    recoveryCount: 1,
  });
});

it("warns after 10 s on a slow line, and lets the slow tiles finish", async () => {
  const server = tileServer();
  server.replies["/catalogue"] = after(13_000, server.replies["/catalogue"]);
  const { serverStatus } = await launch(memoryStore(), server);
  await pass(10_000);
  expect(serverStatus.getState().status).toBe("unanswered");
  await pass(3000);
  expect(serverStatus.getState()).toEqual({
    status: "online",
    recoveryCount: 0,
  });
});

it("follows airplane mode at once", async () => {
  const { serverStatus, switches } = await launch();
  switches.setState({ airplaneMode: true });
  expect(serverStatus.getState().status).toBe("disconnected");
  switches.setState({ airplaneMode: false });
  expect(serverStatus.getState()).toMatchObject({
    status: "online",
    recoveryCount: 1,
  });
});
