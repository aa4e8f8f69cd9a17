import { Failure } from "@lavina/domain";
import { createQuery, startAutoRefresh } from "..";
import { controlAppState } from "../../../../../test/support/appState";
import { storeContext } from "../../../../../test/support/phone";

const advanceSeconds = (seconds) =>
  jest.advanceTimersByTimeAsync(seconds * 1000);
const failRequest = () =>
  Promise.reject(new Failure("unreachable", "No signal"));

let stop;
afterEach(() => stop());

async function startQuery(respond, getDueAtMs = undefined) {
  jest.useFakeTimers({
    now: 0,
    doNotFake: ["nextTick", "queueMicrotask", "setImmediate"],
  });
  const setAppState = controlAppState();
  const { connectivity, logger, switches } = storeContext();
  const requestSeconds = [];
  const query = createQuery({
    logger,
    async fetchValue() {
      requestSeconds.push(Date.now() / 1000);
      return respond();
    },
  });
  stop = startAutoRefresh(query, connectivity, getDueAtMs);
  await advanceSeconds(0);
  return { requestSeconds, setAppState, switches };
}

it("refreshes at once, and then every hour", async () => {
  const { requestSeconds } = await startQuery(() => "value");
  await advanceSeconds(7200);
  expect(requestSeconds).toEqual([0, 3600, 7200]);
});

it("doubles the retry delay up to ten minutes", async () => {
  const { requestSeconds } = await startQuery(failRequest);
  await advanceSeconds(2145);
  expect(requestSeconds).toEqual([0, 15, 45, 105, 225, 465, 945, 1545, 2145]);
});

it("refreshes at the due time, and retries while the value is overdue", async () => {
  const { requestSeconds } = await startQuery(
    () => "value",
    () => 100_000,
  );
  await advanceSeconds(145);
  expect(requestSeconds).toEqual([0, 100, 115, 145]);
});

it("refreshes on a return to the foreground", async () => {
  const { requestSeconds, setAppState } = await startQuery(() => "value");
  await setAppState("background");
  await advanceSeconds(600);
  await setAppState("active");
  expect(requestSeconds).toEqual([0, 600]);
});

it("replaces a hanging request on a reconnect", async () => {
  const { requestSeconds, switches } = await startQuery(
    () => new Promise(() => {}),
  );
  switches.setState({ airplaneMode: true });
  await advanceSeconds(3);
  switches.setState({ airplaneMode: false });
  await advanceSeconds(0);
  expect(requestSeconds).toEqual([0, 3]);
});

it("makes no request after it is stopped", async () => {
  const { requestSeconds } = await startQuery(failRequest);
  stop();
  await advanceSeconds(7200);
  expect(requestSeconds).toEqual([0]);
});
