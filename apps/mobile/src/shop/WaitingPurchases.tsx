import { PACK_TILES } from "@lavina/domain";
import type { ReactNode } from "react";
import { useStore } from "zustand";
import { Banner } from "../components";
import { useLocale } from "../providers";
import { useShopStore, useWallet } from "./store";
import { tilesText } from "./wording";

type WaitingBannerProps = {
  tiles: number;
  waitingFor: "payment" | "confirmation" | "storage";
};

function WaitingBanner({ tiles, waitingFor }: WaitingBannerProps): ReactNode {
  const locale = useLocale();
  return (
    <Banner
      icon="hourglass-outline"
      title={locale.t("shop.waiting.title", {
        tiles: tilesText(tiles, locale),
      })}
      body={locale.t(`shop.waiting.${waitingFor}`)}
    />
  );
}

export function WaitingPurchases(): ReactNode {
  const purchases = useWallet((wallet) => wallet.purchases);
  const unrecorded = useStore(useShopStore().unrecorded);
  const unrecordedIds = unrecorded.map(
    ({ storeTransactionId }) => storeTransactionId,
  );
  const unverified = purchases.filter(
    ({ verified, storeTransactionId }) =>
      !verified && !unrecordedIds.includes(storeTransactionId),
  );
  return (
    <>
      {unverified.map(({ id, tiles, isPending }) => (
        <WaitingBanner
          key={id}
          tiles={tiles}
          waitingFor={isPending ? "payment" : "confirmation"}
        />
      ))}
      {unrecorded.map(({ storeTransactionId, productId, isPending }) => (
        <WaitingBanner
          key={storeTransactionId}
          tiles={PACK_TILES[productId]}
          waitingFor={isPending ? "payment" : "storage"}
        />
      ))}
    </>
  );
}
