import { Failure, quoteFor } from "@lavina/domain";
import { activateKeepAwakeAsync, deactivateKeepAwake } from "expo-keep-awake";
import { AppState } from "react-native";
import { block, offlinePhone } from "../../../../../test/support/offline";
import { catalogueOf } from "../../../../../test/support/tileFiles";

jest.mock("expo-keep-awake", () => ({
  activateKeepAwakeAsync: jest.fn(async () => undefined),
  deactivateKeepAwake: jest.fn(async () => undefined),
}));
jest.useFakeTimers({
  doNotFake: ["setImmediate", "nextTick", "queueMicrotask"],
});

/** 87 tiles. */
const DAVOS = block(0, 0, 8, 8);
/** 88 tiles, of which 45 are also in DAVOS. */
const FLUELA = block(4, 0, 8, 8);

let phone;
const listDeltas = () => phone.wallet().ledger.map(({ delta }) => delta);
const cancelDavos = () => phone.offline.cancel(phone.area("Davos").id);

function delayCatalogue(delayMs = 6000) {
  phone.getCatalogue = () =>
    new Promise((resolve) => setTimeout(resolve, delayMs, catalogueOf(2)));
}

beforeEach(async () => {
  jest.clearAllTimers();
  jest.clearAllMocks();
  phone = await offlinePhone().launch();
  await phone.shop.buy("tiles500");
  await phone.allow(0);
  await phone.download(DAVOS);
});

describe("tiles that a running download has debited", () => {
  it("are not quoted again", () => {
    expect(quoteFor(phone.wallet(), FLUELA, null).costTiles).toBe(43);
  });

  it("are not debited again", async () => {
    await phone.download(FLUELA, "Flüela");
    await phone.allow(Infinity);
    expect(listDeltas()).toEqual([500, -87, -43]);
  });

  it("stay debited on Cancel if a queued download needs them", async () => {
    await phone.download(FLUELA, "Flüela");
    await cancelDavos();
    await phone.allow(Infinity);
    expect(phone.area("Flüela").status).toBe("complete");
    expect(listDeltas()).toEqual([500, -87, -43, 42]);
  });
});

it("drops a Resume whose area is deleted before the server answers", async () => {
  await cancelDavos();
  delayCatalogue();
  void phone.download(phone.area("Davos"));
  await phone.offline.remove(phone.area("Davos").id);
  await phone.wait(7);
  expect([phone.areas(), phone.balance()]).toEqual([[], 500]);
});

it("accepts an order whose catalogue takes 13 s to arrive", async () => {
  await cancelDavos();
  delayCatalogue(13_000);
  const refusal = phone.download(FLUELA, "Flüela");
  await phone.wait(13);
  expect(await refusal).toBeNull();
});

it("keeps an area's name and outline when the same tiles are ordered again", async () => {
  await phone.allow(Infinity);
  await phone.download({ ...DAVOS, bbox: [9, 46, 10, 47] }, "Second");
  expect(phone.areas()).toMatchObject([{ name: "Davos", bbox: DAVOS.bbox }]);
});

it("keeps the screen awake until the download has ended", async () => {
  expect(activateKeepAwakeAsync).toHaveBeenCalledTimes(1);
  expect(deactivateKeepAwake).not.toHaveBeenCalled();
  await phone.allow(Infinity);
  expect(deactivateKeepAwake).toHaveBeenCalledTimes(1);
});

describe("a download that loses the signal", () => {
  function setSignal(hasSignal) {
    const requireSignal = () => {
      if (!hasSignal) throw new Failure("unreachable");
    };
    phone.onFile = requireSignal;
    phone.getCatalogue = async () => requireSignal() ?? catalogueOf(2);
  }

  function returnToForeground() {
    AppState.currentState = "active";
    AppState.addEventListener.mock.calls.forEach(([, listener]) => listener());
  }

  function reconnect() {
    phone.switches.setState({ airplaneMode: true });
    phone.switches.setState({ airplaneMode: false });
  }

  beforeEach(async () => {
    await phone.allow(320);
    setSignal(false);
    await phone.allow(Infinity);
    await phone.wait(25);
  });

  it("waits, with its unfetched tiles credited back", () => {
    const { id, doneCount } = phone.area("Davos");
    expect(phone.offline.waitingIds.getState()).toEqual([id]);
    expect(phone.balance()).toBe(500 - doneCount);
  });

  it.each([
    ["by itself", () => phone.wait(20)],
    ["on reconnect", reconnect],
    ["on a return to the foreground", returnToForeground],
  ])("goes on %s, for the confirmed price", async (_, trigger) => {
    setSignal(true);
    await trigger();
    await phone.wait();
    expect([phone.area("Davos").status, phone.balance()]).toEqual([
      "complete",
      413,
    ]);
  });

  it.each([
    ["failed", "eleven minutes", () => phone.wait(660)],
    ["failed", "a restart", () => phone.launch()],
    ["cancelled", "Cancel", cancelDavos],
  ])("stays %s after %s", async (expected, _, action) => {
    await action();
    setSignal(true);
    reconnect();
    await phone.wait(60);
    expect(phone.area("Davos").status).toBe(expected);
  });

  it("stays cancelled if Cancel comes while it asks the server", async () => {
    setSignal(true);
    delayCatalogue();
    reconnect();
    await cancelDavos();
    await phone.wait(7);
    expect(phone.area("Davos").status).toBe("cancelled");
  });

  it("stops trying if the catalogue answers and the tiles never do", async () => {
    phone.getCatalogue = async () => catalogueOf(2);
    await phone.wait(700);
    const expectedRequestCount = phone.requests.length;
    await phone.wait(200);
    expect(phone.requests).toHaveLength(expectedRequestCount);
  });
});
