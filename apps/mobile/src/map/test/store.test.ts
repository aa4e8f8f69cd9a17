import { memoryStore, storeContext } from "../../../../../test/support/phone";
import { stopAll } from "../../lib";
import { createSettingsStore } from "../../settings/store";
import { createMapStore } from "../store";
import { FIRST_VIEW } from "../view";
import {
  after,
  CATALOGUE,
  createPngResponse,
  stopTheClock,
  tileServer,
} from "./fixtures";

const ZERMATT = { lat: 46.02, lon: 7.75, zoom: 14.5 };
const pass = (ms = 0) => jest.advanceTimersByTimeAsync(ms);

let stop = () => undefined;
stopTheClock();
afterEach(() => stop());

async function launch(keyValueStore = memoryStore(), server = tileServer()) {
  stop();
  const context = storeContext({ fetch: server.fetch, keyValueStore });
  const settings = createSettingsStore(context);
  const map = createMapStore(context, { settings });
  stop = stopAll(map.start(), map.reach.watch());
  await pass();
  return { ...context, ...map, settings, server };
}

it("keeps the camera, the layers and the catalogue for a launch with no signal", async () => {
  const first = await launch();
  await first.rememberCamera(ZERMATT);
  await first.chooseLayer("slope", false);

  const next = await launch(
    first.keyValueStore,
    Object.assign(tileServer(), { replies: {} }),
  );
  expect(next.view.getState()).toMatchObject({
    camera: ZERMATT,
    choices: { topo: true, slope: false },
  });
  expect(next.catalogue.getState().cached.value).toMatchObject(CATALOGUE);
  expect(next.reach.getState().status).toBe("unanswered");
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

it("notices slope tiles failing just after a move, and their return", async () => {
  const { reach, server } = await launch();
  reach.check();
  await pass();
  server.replies["/slope/"] = () => new Response(null, { status: 500 });
  await pass(11_000);
  expect(reach.getState()).toMatchObject({
    status: "unanswered",
    recoveries: 0,
  });

  server.replies["/slope/"] = createPngResponse;
  await pass(15_000);
  expect(reach.getState()).toMatchObject({ status: "online", recoveries: 1 });
});

it("warns after 10 s on a slow line, and lets the slow tiles finish", async () => {
  const server = tileServer();
  server.replies["/slope/"] = after(13_000, createPngResponse);
  const { reach } = await launch(memoryStore(), server);
  await pass(10_000);
  expect(reach.getState().status).toBe("unanswered");
  await pass(3000);
  expect(reach.getState()).toMatchObject({ status: "online", recoveries: 0 });
});

it("follows airplane mode at once", async () => {
  const { reach, switches } = await launch();
  switches.setState({ airplaneMode: true });
  expect(reach.getState().status).toBe("disconnected");
  switches.setState({ airplaneMode: false });
  expect(reach.getState()).toMatchObject({ status: "online", recoveries: 1 });
});
