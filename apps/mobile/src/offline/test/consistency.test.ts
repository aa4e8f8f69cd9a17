import { listTiles } from "@lavina/domain";
import { block, offlinePhone } from "../../../../../test/support/offline";
import { catalogueOf } from "../../../../../test/support/tileFiles";

jest.useFakeTimers({
  doNotFake: ["setImmediate", "nextTick", "queueMicrotask"],
});

const DAVOS = block(0, 0, 8, 8);
const DISTANT_AREA = block(64, 64, 4, 4);

let phone;
beforeEach(async () => {
  jest.clearAllTimers();
  phone = await offlinePhone().launch();
  await phone.shop.buy("tiles500");
  await phone.download(DAVOS);
});

function getStoredLayers(plan) {
  return phone.getLayers(listTiles(plan.tiles).at(-1));
}

it("refuses a free re-download whose area is deleted during the catalogue request", async () => {
  const expectedBalance = phone.balance();
  phone.getCatalogue = () =>
    new Promise((resolve) => setTimeout(resolve, 6000, catalogueOf(3)));
  const refusal = phone.offline.download(DAVOS, "Davos");
  await phone.offline.remove(phone.area("Davos").id);
  await phone.wait(7);
  expect(await refusal).toEqual({ reason: "superseded" });
  expect(phone.balance()).toBe(expectedBalance);
});

it("refuses an order whose price rises during the catalogue request", async () => {
  phone.getCatalogue = () =>
    new Promise((resolve) => setTimeout(resolve, 6000, catalogueOf(2)));
  const refusal = phone.offline.download(block(4, 0, 8, 8), "Overlapping");
  await phone.offline.remove(phone.area("Davos").id);
  await phone.wait(7);
  expect(await refusal).toEqual({ reason: "costIncreased" });
});

it("keeps an area's layers when another is downloaded with fewer at the same layerVersion", async () => {
  phone.getCatalogue = async () => ({ ...catalogueOf(1), layerVersion: 2 });
  await phone.download(DISTANT_AREA, "Distant");
  expect(getStoredLayers(DAVOS)).toContain("skiRoutes");
  expect(getStoredLayers(DISTANT_AREA)).toEqual(["base", "topo", "slope"]);
});

it("retries the check for missing files when its write fails at launch", async () => {
  phone.disk.clear();
  phone.keyValueStore.failsToWrite = true;
  await phone.launch();
  phone.keyValueStore.failsToWrite = false;
  await phone.wait(30);
  expect(phone.area("Davos").isLost).toBe(true);
});
