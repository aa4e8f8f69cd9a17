import type { ReactNode } from "react";
import { Banner } from "../components";
import { useLocale } from "../providers";
import { useWallet } from "./store";
import { tilesText } from "./wording";

export function WaitingPurchases(): ReactNode {
  const locale = useLocale();
  const purchases = useWallet((wallet) => wallet.purchases);
  return purchases
    .filter((purchase) => !purchase.verified)
    .map(({ id, tiles, isPending }) => (
      <Banner
        key={id}
        icon="hourglass-outline"
        title={locale.t("shop.waiting.title", {
          tiles: tilesText(tiles, locale),
        })}
        body={locale.t(
          isPending ? "shop.waiting.payment" : "shop.waiting.confirmation",
        )}
      />
    ));
}
