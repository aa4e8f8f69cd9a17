import {
  balanceOf,
  changeArea,
  creditPurchase,
  EMPTY_WALLET,
  endDownload,
  filesOf,
  queueDownload,
  recordFetched,
  sizeOf,
} from "@lavina/domain";
import { catalogueOf } from "./tileFiles";

const AT = "2027-01-07T12:00:00.000Z";
/** As long as Google's purchase tokens. */
const TRANSACTION_ID_LENGTH = 190;

/** A wallet in which each plan was cancelled some times and then downloaded. It brings no files. */
export function walletWith({
  plans,
  cancelsPerArea = 0,
  spareTiles = 0,
  name = "Area",
}) {
  const neededTiles = plans.reduce(
    (sum, plan) => sum + sizeOf(plan.tiles),
    spareTiles,
  );
  let wallet = EMPTY_WALLET;
  while (balanceOf(wallet) < neededTiles) {
    const storeTransactionId = `${wallet.nextId}`.padEnd(
      TRANSACTION_ID_LENGTH,
      "x",
    );
    wallet = creditPurchase(
      wallet,
      { storeTransactionId, productId: "tiles4000", isPending: false },
      AT,
    );
  }
  for (const [index, plan] of plans.entries()) {
    const order = {
      plan,
      name: `${name} ${index + 1}`,
      catalogue: catalogueOf(2),
    };
    wallet = queueDownload(wallet, order, AT);
    const { id } = wallet.areas.at(-1);
    for (let cancels = 0; cancels < cancelsPerArea; cancels++)
      wallet = queueDownload(
        endDownload(wallet, id, { status: "cancelled" }, AT),
        order,
        AT,
      );
    wallet = changeArea(wallet, id, { status: "downloading" });
    wallet = recordFetched(
      wallet,
      id,
      filesOf(plan),
      sizeOf(plan.tiles) * 70_000,
    );
    wallet = endDownload(wallet, id, { status: "complete" }, AT);
  }
  return wallet;
}
