import { createBulletinStore } from "../../apps/mobile/src/bulletin/store";
import { createSettingsStore } from "../../apps/mobile/src/settings/store";
import { feature } from "./caaml";
import { memoryStore, storeContext } from "./phone";

/**
 * The bulletin store under fake timers, with a server that the test controls. The true time starts
 * at `startTime` and is the server's. Call `stop` at the end of the test.
 */
export async function launchBulletinStore(startTime) {
  jest.useFakeTimers({
    now: Date.parse(startTime),
    doNotFake: ["nextTick", "queueMicrotask", "setImmediate"],
  });
  const keyValueStore = memoryStore();
  let clockErrorMs = 0;

  async function fetch(url) {
    if (!app.server.bulletins) throw new Error("No signal");
    if (!url.includes("caaml"))
      return Response.json({ features: app.server.features });
    app.server.requestCount++;
    const serverTimeMs = app.getTrueTimeMs() + app.server.clockErrorMs;
    const headers = { Date: new Date(serverTimeMs).toUTCString() };
    return Response.json({ bulletins: app.server.bulletins }, { headers });
  }

  const app = {
    /** `bulletins` is null while there is no signal. */
    server: {
      bulletins: null,
      features: [feature({ id: "CH-1111" })],
      requestCount: 0,
      clockErrorMs: 0,
    },
    rows: keyValueStore.rows,
    stop: () => undefined,
    async restart() {
      await jest.advanceTimersByTimeAsync(0);
      app.stop();
      const context = storeContext({ fetch, keyValueStore });
      app.settings = createSettingsStore(context);
      app.store = createBulletinStore(context, { settings: app.settings });
      await app.store.restore();
      app.stop = app.store.start();
      await app.store.refresh();
    },
    /** Serves one reply, after which there is no signal. */
    async receive(...bulletins) {
      app.server.bulletins = bulletins;
      await app.store.refresh();
      app.server.bulletins = null;
    },
    getTrueTimeMs: () => Date.now() - clockErrorMs,
    setTrueTime: (time) =>
      jest.setSystemTime(new Date(time).getTime() + clockErrorMs),
    /** Positive for a phone whose clock is fast. */
    setClockError(errorMs) {
      jest.setSystemTime(app.getTrueTimeMs() + errorMs);
      clockErrorMs = errorMs;
    },
    getIssue: () => app.store.issue.getState().cached?.value,
    getRegion: (id = "CH-1111") =>
      app.store.index.getState().regionById.get(id),
    /** The region's level and the bulletin's freshness. */
    getShown: (id) => [
      app.getRegion(id)?.forecast?.dangerLevel,
      app.store.freshness.getState(),
    ],
  };
  await app.restart();
  return app;
}
