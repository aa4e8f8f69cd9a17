import { unpackCruxes } from "@lavina/domain";
import { memoryStore, storeContext } from "../../../../../test/support/phone";
import { climb, gpx } from "../../../../../test/support/tours";
import { createBulletinStore } from "../../bulletin/store";
import { createSettingsStore } from "../../settings/store";
import { createToursStore } from "../store";
import { createFakeInstitute } from "./fakeInstitute";

export const EVENING_MS = Date.parse("2027-01-06T19:00:00Z");
export const OTHER_GPX = gpx({
  name: "Other",
  segments: [climb({ stepM: 50 })],
});

export async function waitUntilIdle() {
  for (let turn = 0; turn < 10; turn++) await new Promise(setImmediate);
}

let stop;
beforeEach(() => jest.spyOn(Date, "now").mockReturnValue(EVENING_MS));
afterEach(() => stop());

/** Stops the store that was started last. */
export async function startStore(store) {
  stop?.();
  stop = store.start();
  await waitUntilIdle();
}

export const getCruxes = ({ analysis }) => unpackCruxes(analysis.cruxes, []);

export async function launchStore({
  keyValueStore = memoryStore(),
  disk = new Map(),
  isOnline = true,
} = {}) {
  const server = createFakeInstitute({ isOnline });
  const gpxPicker = {};
  const context = storeContext({
    keyValueStore,
    gpxPicker,
    fetch: server.fetch,
    tileFiles: server.createTileFiles(disk),
  });
  const settings = createSettingsStore(context);
  const bulletin = createBulletinStore(context, { settings });
  const weather = { setTourPoint: jest.fn() };
  const store = createToursStore(context, { bulletin, weather });
  await bulletin.restore();
  await bulletin.refresh();
  await startStore(store);
  return {
    ...context,
    store,
    bulletin,
    server,
    settings,
    weather,
    disk,
    tours: () => store.repository.getState().tours,
    tourKeys: () =>
      [...keyValueStore.rows.keys()].filter((key) =>
        key.startsWith("lavina/tour"),
      ),
    toasts: () => context.notices.getState().map(({ key }) => key),
    async pick(text = gpx(), fields = {}) {
      const bytes = new TextEncoder().encode(text);
      gpxPicker.pick = async () => ({
        name: "From file.GPX",
        sizeBytes: bytes.length,
        read: async () => bytes,
        release() {},
        ...fields,
      });
      const result = await store.importGpx();
      await waitUntilIdle();
      return result;
    },
  };
}
