import {
  bboxContains,
  type AreaPlan,
  type BBox,
  type Quote,
} from "@lavina/domain";
import type { ReactNode } from "react";
import { Button, Stats, Text } from "../../components";
import { useLocale } from "../../providers";
import { tilesText, useBalance } from "../../shop";
import { useCatalogue, type Order } from "./hooks";

function covers(outer: BBox, [west, south, east, north]: BBox): boolean {
  return (
    bboxContains(outer, { lon: west, lat: south }) &&
    bboxContains(outer, { lon: east, lat: north })
  );
}

type QuoteSummaryProps = { plan: AreaPlan; quote: Quote };

export function QuoteSummary({ plan, quote }: QuoteSummaryProps): ReactNode {
  const { t, format } = useLocale();
  const balance = useBalance();
  const catalogue = useCatalogue();
  const freeCount = quote.tileCount - quote.costTiles;
  const lacksSlope =
    catalogue !== null && !covers(catalogue.slopeCoverage, plan.bbox);

  function note(): string {
    if (lacksSlope) return t("offline.quote.noSlope");
    if (quote.isHeld) return t("offline.quote.allHeld");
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
        variant={lacksSlope ? "note" : "caption"}
        tone={lacksSlope ? "ink" : "muted"}
        className="px-0.5"
      >
        {note()}
      </Text>
    </>
  );
}

type OrderButtonProps = { quote: Quote; order: Order };

export function OrderButton({ quote, order }: OrderButtonProps): ReactNode {
  const locale = useLocale();
  const { t } = locale;
  const freeLabel = t(
    quote.isHeld ? "offline.quote.keep" : "offline.quote.confirmFree",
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
      isDisabled={order.refusal?.reason === "tooLarge"}
      onPress={order.place}
    />
  );
}
