import {
  containsBBox,
  MAX_AREA_TILES,
  type AreaPlan,
  type Quote,
} from "@lavina/domain";
import type { ReactNode } from "react";
import { Button, Stats, Text } from "../../components";
import { useLocale } from "../../providers";
import { tilesText, useBalance } from "../../shop";
import { useCatalogue, type Order } from "./hooks";

type QuoteSummaryProps = { plan: AreaPlan; quote: Quote };

export function QuoteSummary({ plan, quote }: QuoteSummaryProps): ReactNode {
  const { t, format } = useLocale();
  const balance = useBalance();
  const catalogue = useCatalogue();
  const freeCount = quote.tileCount - quote.costTiles;

  function warning(): string | null {
    if (quote.tileCount > MAX_AREA_TILES)
      return t("offline.quote.tooLarge", {
        limit: format.number(MAX_AREA_TILES),
      });
    return catalogue && !containsBBox(catalogue.slopeCoverage, plan.bbox)
      ? t("offline.quote.noSlope")
      : null;
  }
  const warned = warning();

  function note(): string {
    if (quote.isDownloaded) return t("offline.quote.allHeld");
    if (quote.costTiles === 0) return t("offline.quote.allPaid");
    if (freeCount === 0) return t("offline.quote.everyLayer");
    return t("offline.quote.alreadyPaid", {
      count: freeCount,
      number: format.number(freeCount),
    });
  }

  return (
    <>
      <Stats
        items={[
          {
            label: t("offline.quote.tiles"),
            value: format.number(quote.costTiles),
          },
          { label: t("offline.quote.balance"), value: format.number(balance) },
          {
            label: t("offline.quote.storage"),
            value: quote.bytes === null ? "–" : format.bytes(quote.bytes),
          },
        ]}
      />
      <Text
        variant={warned ? "note" : "caption"}
        tone={warned ? "ink" : "muted"}
        className="px-0.5"
      >
        {warned ?? note()}
      </Text>
    </>
  );
}

type OrderButtonProps = { quote: Quote; order: Order };

export function OrderButton({ quote, order }: OrderButtonProps): ReactNode {
  const locale = useLocale();
  const { t } = locale;
  const freeLabel = t(
    quote.isDownloaded ? "offline.quote.keep" : "offline.quote.confirmFree",
  );
  return (
    <Button
      label={
        quote.costTiles > 0
          ? t("offline.quote.confirm", {
              tiles: tilesText(quote.costTiles, locale),
            })
          : freeLabel
      }
      isBusy={order.isBusy}
      onPress={order.place}
    />
  );
}
