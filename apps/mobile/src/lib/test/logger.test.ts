import { Failure } from "@lavina/domain";
import { createInstituteClient, describeFileRequest } from "@lavina/institute";
import { createLogger, MAX_LOG_ENTRIES } from "..";
import { memoryStore } from "../../../../../test/support/phone";

async function logError(error) {
  const logger = createLogger(memoryStore());
  logger.warn("Failed", error);
  return logger.exportText();
}

async function logFailedCall(fetch, callName, ...args) {
  const client = createInstituteClient({
    baseUrl: "http://institute.test",
    fetch,
  });
  return logError(await client[callName](...args).catch((error) => error));
}

it("keeps its entries over a restart, newest first", async () => {
  const store = memoryStore();
  const first = createLogger(store);
  first.warn("First");
  await first.exportText();
  const second = createLogger(store);
  second.error("Second");
  expect(await second.exportText()).toMatch(
    /^\S+ ERROR Second\n\S+ WARN First$/,
  );
});

it("evicts the oldest entries", async () => {
  const logger = createLogger(memoryStore());
  for (let index = 0; index <= MAX_LOG_ENTRIES; index++)
    logger.warn(`Entry ${index}`);
  expect((await logger.exportText()).split("\n").at(-1)).toMatch(/Entry 1$/);
});

it("counts repeats in one entry", async () => {
  const logger = createLogger(memoryStore());
  ["A", "B", "A"].forEach((message) => logger.warn(message));
  expect(await logger.exportText()).toMatch(
    /^\S+ \(2 times since \S+ WARN A\n\S+ WARN B$/,
  );
});

it("keeps entries in memory while storage fails", async () => {
  const store = Object.assign(memoryStore(), {
    failsToRead: true,
    failsToWrite: true,
  });
  const logger = createLogger(store);
  logger.error("Storage failed");
  expect(await logger.exportText()).toContain("Storage failed");
});

it("records the method, path, status and failing field of a bad response", async () => {
  const fetch = async () => Response.json({ segments: [[[9, "north"]]] });
  expect(await logFailedCall(fetch, "getSharedTour", "SKI4821")).toContain(
    "GET /api/app/v1/tours/{code}: status 200, field segments.0.0.1 (string)",
  );
});

it("records the message and stack of a failure's cause", async () => {
  const cause = new TypeError("undefined is not a function");
  expect(
    await logError(new Failure("unexpected", "Parsing failed", cause)),
  ).toMatch(
    /caused by TypeError: undefined is not a function\n\s+at .*logger\.test/,
  );
});

describe("user data", () => {
  const POINT = { lat: 46.77, lon: 9.88 };
  const USER_DATA = /46\.77|9\.88|SECRET|Couloir|17281/i;
  const stripTimestamp = (text) => text.replace(/^\S+/, "");

  describe.each([
    ["getWeather", POINT],
    ["getTerrainAt", POINT],
    ["getTrackTerrain", [[POINT, POINT]]],
    ["getSharedTour", "SECRET"],
    ["confirmPurchase", { storeTransactionId: "secret", receipt: "secret" }],
  ])("of %s", (callName, argument) => {
    it.each([
      [
        "a network error",
        (request) => Promise.reject(new Error(`fetch failed: ${request}`)),
      ],
      ["an error status", (request) => new Response(request, { status: 500 })],
      ["invalid JSON", (request) => new Response(`SECRET ${request}`)],
      [
        "an invalid field",
        (request) =>
          Response.json({ segments: request, storeTransactionId: request }),
      ],
    ])("is not logged with %s that echoes the request", async (_, respond) => {
      const fetch = async (url, { body }) => respond(`${url} ${body}`);
      const text = await logFailedCall(fetch, callName, argument);
      expect(text).toContain("/api/app/v1/");
      expect(stripTimestamp(text)).not.toMatch(USER_DATA);
    });
  });

  it.each([
    "The file “North Couloir.gpx” couldn’t be opened",
    "ENOENT: /storage/Download/North Couloir.gpx",
    "Unable to write tiles/slope/15/17281/11561.png",
  ])("is cut from the native error: %s", async (message) => {
    expect(stripTimestamp(await logError(new Error(message)))).not.toMatch(
      USER_DATA,
    );
  });

  it("is absent from the description of a tile request", () => {
    expect(
      describeFileRequest(
        "https://institute.test/tiles/slope/15/17281/11561.png",
      ),
    ).toBe("GET /tiles/slope/{z}/{x}/{y}.png");
  });
});
