import { Failure } from "@lavina/domain";
import { createQuery, refreshIfOlder } from "..";

const advanceTime = (ms = 0) => jest.advanceTimersByTimeAsync(ms);

let query, requests, row, logger;
beforeEach(() => {
  jest.useFakeTimers({ now: 100_000 });
  requests = [];
  logger = { warn: jest.fn() };
  row = {
    read: async () => ({ value: "cached", fetchedAtMs: 0 }),
    write: jest.fn(async () => undefined),
    remove: async () => undefined,
  };
  query = createQuery({
    row,
    logger,
    fetchValue: (_, signal) =>
      new Promise((resolve, reject) =>
        requests.push({ resolve, reject, signal }),
      ),
  });
});

describe("with a running request", () => {
  beforeEach(async () => {
    void query.refresh();
    await advanceTime();
  });

  it("shows the cached value", () => {
    expect(query.getState()).toMatchObject({
      cached: { value: "cached" },
      isBusy: true,
      failure: null,
    });
  });

  it("stores the response under the request's start time", async () => {
    await advanceTime(5000);
    requests[0].resolve("fresh");
    await advanceTime();
    expect(row.write).toHaveBeenCalledWith({
      value: "fresh",
      fetchedAtMs: 100_000,
    });
  });

  it("shows a response that it cannot store", async () => {
    row.write.mockRejectedValue(new Failure("notSaved", "Disk full"));
    requests[0].resolve("fresh");
    await advanceTime();
    expect(query.getState().cached.value).toBe("fresh");
  });

  it("keeps the cached value after a failure", async () => {
    requests[0].reject(new Failure("busy", "Status 429"));
    await advanceTime();
    expect(query.getState()).toMatchObject({
      cached: { value: "cached" },
      failure: "busy",
    });
  });

  it("logs an unexpected error", async () => {
    const error = new TypeError("undefined is not a function");
    requests[0].reject(error);
    await advanceTime();
    expect(logger.warn).toHaveBeenCalledWith("Refresh failed", error);
  });

  it("reports a timeout and stops being busy after 10 s", async () => {
    await advanceTime(10_000);
    expect(query.getState()).toMatchObject({
      isRefreshing: true,
      isBusy: false,
      failure: "timeout",
    });
  });

  it.each([
    ["refresh", 59_999, [false]],
    ["refresh", 60_000, [true, false]],
    ["retry", 9_999, [false]],
    ["retry", 10_000, [true, false]],
    ["restart", 0, [true, false]],
  ])(
    "%s after %d ms leaves the requests aborted as %j",
    async (method, ageMs, expected) => {
      await advanceTime(ageMs);
      void query[method]();
      await advanceTime();
      expect(requests.map(({ signal }) => signal.aborted)).toEqual(expected);
    },
  );

  it("ignores the late response to a replaced request", async () => {
    void query.restart();
    await advanceTime();
    requests[1].resolve("new");
    requests[0].resolve("old");
    await advanceTime();
    expect(query.getState().cached.value).toBe("new");
  });

  it("stores nothing after clear", async () => {
    await query.clear();
    requests[0].resolve("late");
    await advanceTime();
    expect(query.getState().cached).toBeNull();
    expect(row.write).not.toHaveBeenCalled();
  });
});

it.each([
  [100_001, 0],
  [100_000, 1],
])(
  "refreshIfOlder than %d ms makes %d requests",
  async (maxAgeMs, expectedCount) => {
    void refreshIfOlder(query, maxAgeMs);
    await advanceTime();
    expect(requests).toHaveLength(expectedCount);
  },
);
