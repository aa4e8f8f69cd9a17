import { startInstitute } from "../../../dev/institute";
import { climb, DAVOS } from "../../../test/support/tours";
import { createInstituteClient, REQUEST_TIMEOUT_MS } from "../src";

const CALL_ARGUMENTS = {
  getIssue: ["en"],
  getRegionShapes: [],
  getLakes: [],
  getWeather: [DAVOS],
  listArticles: ["en"],
  getArticle: ["en", { id: "wind-slab", version: 1 }],
  getTileCatalogue: ["en"],
  getTerrainAt: [DAVOS],
  getSharedTour: ["SKI4821"],
  getTrackTerrain: [[climb()]],
  confirmPurchase: [
    { storeTransactionId: "1", productId: "tiles500", receipt: "" },
  ],
};

const EXPECTED_REASON_BY_FAULT = {
  reset: "unreachable",
  notFound: "notFound",
  busy: "busy",
  error: "serverError",
  loginPage: "loginPage",
  truncated: "badReply",
  wrongShape: "badReply",
  huge: "badReply",
};

let institute;
beforeAll(async () => {
  institute = await startInstitute();
});
afterEach(() => jest.useRealTimers());
afterAll(() => institute.close());

describe.each(Object.entries(CALL_ARGUMENTS))("%s", (callName, args) => {
  it.each(Object.entries(EXPECTED_REASON_BY_FAULT))(
    "rejects on the fault %s with %s",
    async (fault, reason) => {
      institute.switches.fault = fault;
      const client = createInstituteClient({ baseUrl: institute.url });
      await expect(client[callName](...args)).rejects.toMatchObject({ reason });
    },
  );

  it("rejects with timeout when the request hangs", async () => {
    jest.useFakeTimers();
    const client = createInstituteClient({
      baseUrl: institute.url,
      fetch: () => new Promise(() => {}),
    });
    const result = client[callName](...args);
    jest.advanceTimersByTime(REQUEST_TIMEOUT_MS);
    await expect(result).rejects.toMatchObject({ reason: "timeout" });
  });
});
