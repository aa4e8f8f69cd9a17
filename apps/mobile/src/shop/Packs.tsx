import {
  PACK_TILES,
  PRODUCT_IDS,
  tileSideM,
  type ProductId,
} from "@lavina/domain";
import { useEffect, type ReactNode } from "react";
import { View } from "react-native";
import { useStore } from "zustand";
import { Banner, Button, Flanked, Section, Text } from "../components";
import { useLocale } from "../providers";
import { TileMosaic } from "./pictures";
import { useBalance, useShopStore, useWallet } from "./store";
import { tilesText } from "./wording";

const EXAMPLE_ZOOM = 15;
/** The corridor of a track of about 6 km. */
const TILES_PER_DAY_TOUR = 100;
const ALPS_LAT = 46.5;
/** Each zoom level has a quarter of the tiles of the next. */
const SHARE_AT_HIGHEST_ZOOM = 3 / 4;
const MOSAIC_SIDES: Record<ProductId, number> = { tiles500: 3, tiles4000: 6 };

/** The side of a square that a pack pays for, less the tiles that overhang its edges. */
function coveredSideM(tiles: number): number {
  return (
    (Math.sqrt(tiles * SHARE_AT_HIGHEST_ZOOM) - 1.5) *
    tileSideM(ALPS_LAT, EXAMPLE_ZOOM)
  );
}

type PackCardProps = { productId: ProductId; isSuggested: boolean };

function PackCard({ productId, isSuggested }: PackCardProps): ReactNode {
  const locale = useLocale();
  const { t, format } = locale;
  const shop = useShopStore();
  const { cached, failure } = useStore(shop.prices);
  const buying = useStore(shop.buying);
  // Someone who has paid and sees no tiles yet must not pay again by mistake.
  const isAwaited = useWallet(({ purchases }) =>
    purchases.some(
      (purchase) =>
        purchase.productId === productId &&
        !purchase.verified &&
        !purchase.isPending,
    ),
  );
  const price = cached?.value[productId];
  const tiles = PACK_TILES[productId];
  const sideM = coveredSideM(tiles);
  const noPrice = cached || failure ? "shop.notAvailable" : "shop.loadingPrice";

  return (
    <View
      className={`gap-3 rounded-2xl bg-card ${isSuggested ? "border-2 border-accent p-[13px]" : "border border-line p-[14px]"}`}
    >
      <Flanked leading={<TileMosaic side={MOSAIC_SIDES[productId]} />}>
        <Text variant="title">{tilesText(tiles, locale)}</Text>
        <Text>
          {t("shop.dayTours", { number: tiles / TILES_PER_DAY_TOUR })}
        </Text>
        <Text variant="caption" tone="muted">
          {t("shop.covers", {
            width: format.figure(format.convert("distanceM", sideM)),
            height: format.quantity("distanceM", sideM, 0),
            zoom: EXAMPLE_ZOOM,
          })}
        </Text>
      </Flanked>
      <Button
        variant={isSuggested ? "primary" : "secondary"}
        label={price ? t("shop.buy", { price }) : t(noPrice)}
        isBusy={buying === productId}
        isDisabled={buying ? buying !== productId : !price || isAwaited}
        onPress={() => void shop.buy(productId)}
      />
    </View>
  );
}

type PacksProps = { neededTiles?: number };

export function Packs({ neededTiles }: PacksProps): ReactNode {
  const { t } = useLocale();
  const { prices } = useShopStore();
  const { failure, isBusy } = useStore(prices);
  useEffect(() => void prices.refresh(), [prices]);

  const balance = useBalance();
  const missing = (neededTiles ?? 0) - balance;
  const isCovered = neededTiles !== undefined && missing <= 0;
  const suggested = missing > PACK_TILES.tiles500 ? "tiles4000" : "tiles500";

  return (
    <Section title={t("shop.packs")}>
      {failure && (
        <>
          <Banner
            icon="cloud-offline-outline"
            title={t("shop.noStore.title")}
            body={t("shop.noStore.body")}
          />
          <Button
            variant="secondary"
            icon="refresh"
            label={t("common.retry")}
            isBusy={isBusy}
            onPress={() => void prices.retry()}
          />
        </>
      )}
      {PRODUCT_IDS.map((productId) => (
        <PackCard
          key={productId}
          productId={productId}
          isSuggested={!isCovered && productId === suggested}
        />
      ))}
    </Section>
  );
}
