// The whole app on the phone's code path, against the stand-in institute and its sample data.
import { act, fireEvent, screen } from "@testing-library/react-native";
import { storesFor } from "../../apps/mobile/src/stores";
import { startInstitute } from "../../dev/institute";
import { controlAppState } from "./appState";
import { mountApp, phoneServices, press } from "./nativeApp";
import { memoryStore } from "./phone";

export const DAVOS = { id: "CH-5085", name: "Davos" };

const START_TIME = "2027-01-07T09:00:00Z";
const TIMER_STEP_MS = 100;

/** Registers the hooks that give each test its own institute, storage and clock. */
export function setUpSampleApp() {
  const pendingResponses = new Set();
  let institute, setAppState;

  async function fetchWholeBody(url, init) {
    const response = await fetch(url, init);
    return new Response(response.body && (await response.blob()), response);
  }

  function trackFetch(url, init) {
    const response = fetchWholeBody(url, init);
    pendingResponses.add(response);
    return response.finally(() => pendingResponses.delete(response));
  }

  async function waitUntilIdle() {
    do {
      await act(async () => {
        await Promise.allSettled(pendingResponses);
        await jest.advanceTimersByTimeAsync(TIMER_STEP_MS);
      });
    } while (pendingResponses.size > 0);
  }

  const app = {
    keyValueStore: null,
    services: null,

    /** Starts the app, or restarts it with what it has stored. */
    async launch({ pins, ...switches } = {}) {
      if (app.services) screen.unmount();
      app.services = phoneServices({
        baseUrl: institute.url,
        fetch: trackFetch,
        keyValueStore: app.keyValueStore,
      });
      app.services.switches.setState({
        ...Object.assign(institute.switches, switches),
      });
      if (pins)
        await storesFor(app.services).bulletin.pinned.update(() => pins);
      setAppState = controlAppState();
      await mountApp(app.services);
      await waitUntilIdle();
    },

    /** Sets switches in the institute and on the phone. */
    async setSwitches(switches) {
      Object.assign(institute.switches, switches);
      await act(async () => app.services.switches.setState(switches));
      await waitUntilIdle();
    },

    /** Presses buttons, tabs and radio buttons in turn. */
    async press(...names) {
      for (const name of names) {
        await press(name, /^(button|radio)$/);
        await waitUntilIdle();
      }
    },

    async searchRegions(query) {
      await app.press("Find a region");
      fireEvent.changeText(screen.getByLabelText("Region name"), query);
      await waitUntilIdle();
    },

    async returnToForeground(time) {
      await setAppState("background");
      if (time) jest.setSystemTime(Date.parse(time));
      await setAppState("active");
      await waitUntilIdle();
    },
  };

  beforeEach(async () => {
    jest.useFakeTimers({
      now: Date.parse(START_TIME),
      doNotFake: ["nextTick", "queueMicrotask", "setImmediate"],
    });
    institute = await startInstitute();
    institute.switches.storeDelayMs = 0;
    app.keyValueStore = memoryStore();
    app.services = null;
  });
  afterEach(() => institute.close());

  return app;
}
