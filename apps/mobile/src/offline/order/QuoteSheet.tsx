import { CORRIDOR_REACH_M } from "@lavina/domain";
import type { ReactNode } from "react";
import { Sheet, Text } from "../../components";
import { useLocale } from "../../providers";
import { useOrder, useQuote, type OrderOptions } from "./hooks";
import { OrderButton, QuoteSummary } from "./QuoteSummary";
import { RefusalBanner } from "./Refusal";

type QuoteSheetProps = Omit<OrderOptions, "onStarted"> & {
  title: string;
  onClose: () => void;
};

/** Quotes a tour's corridor, and orders it. */
export function QuoteSheet({
  title,
  onClose,
  ...options
}: QuoteSheetProps): ReactNode {
  const { t, format } = useLocale();
  const { plan, name } = options;
  const quote = useQuote(plan);
  const order = useOrder({ ...options, onStarted: onClose });
  return (
    <Sheet title={title} onClose={onClose}>
      <Text>
        {t("offline.corridor", {
          name,
          reach: format.distance(CORRIDOR_REACH_M),
          zoom: plan.maxZoom,
        })}
      </Text>
      <QuoteSummary plan={plan} quote={quote} />
      <RefusalBanner order={order} />
      <OrderButton quote={quote} order={order} />
    </Sheet>
  );
}
