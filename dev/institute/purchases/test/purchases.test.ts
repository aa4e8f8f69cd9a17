import { createInstituteClient } from "@lavina/institute";
import { startInstitute } from "../..";
import { receiptFor } from "../receipt";

const SALE = {
  store: "google",
  storeTransactionId: "sale-1",
  productId: "tiles500",
  receipt: receiptFor("sale-1", "tiles500"),
};

let institute;
let client;
beforeAll(async () => {
  institute = await startInstitute();
  client = createInstituteClient({ baseUrl: institute.url });
});
afterAll(() => institute.close());
afterEach(() => {
  institute.switches.fault = "none";
  jest.useRealTimers();
});

it("confirms a receipt only for the pack that it was given for", async () => {
  expect(await client.confirmPurchase(SALE)).toBe(true);
  expect(
    await client.confirmPurchase({ ...SALE, productId: "tiles4000" }),
  ).toBe(false);
});

it("does not accept the confirmation of another transaction", async () => {
  const fetch = async () =>
    Response.json({
      ...SALE,
      storeTransactionId: "sale-2",
      status: "confirmed",
    });
  await expect(
    createInstituteClient({ baseUrl: institute.url, fetch }).confirmPurchase(
      SALE,
    ),
  ).rejects.toMatchObject({ reason: "badReply" });
});
