import {
  areaOfPlan,
  CORRIDOR_REACH_M,
  isUnderWay,
  type Area,
} from "@lavina/domain";
import { useState, type ReactNode } from "react";
import { ListRow, Sheet, Text } from "../../components";
import { useIsInView } from "../../hooks";
import { useLocale } from "../../providers";
import { tilesText, useWallet } from "../../shop";
import { useOfflineArea, useProgress } from "../areas/hooks";
import { statusText } from "../areas/wording";
import { useOrder, useQuote, type OrderOptions } from "./hooks";
import { OrderButton, QuoteSummary } from "./QuoteSummary";
import { RefusalBanner } from "./Refusal";

type QuoteSheetProps = OrderOptions & { title: string; onClose: () => void };

function QuoteSheet({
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

type RunningRowProps = { area: Area; title: string; onPress: () => void };

function RunningRow({ area, title, onPress }: RunningRowProps): ReactNode {
  const described = useOfflineArea(area);
  const status = statusText(described, useProgress(described), useLocale());
  return (
    <ListRow
      icon="download-outline"
      title={title}
      subtitle={status}
      onPress={onPress}
    />
  );
}

type DownloadRowProps = Omit<OrderOptions, "onStarted"> & {
  title: string;
  onOpenAreas: () => void;
};

/** Offers a tour's corridor, follows its download, and says when it is on the phone. */
export function DownloadRow({
  title,
  onOpenAreas,
  ...options
}: DownloadRowProps): ReactNode {
  const locale = useLocale();
  const { t, format } = locale;
  const { costTiles, bytes, isHeld } = useQuote(options.plan);
  const area = useWallet((wallet) => areaOfPlan(wallet, options.plan));
  const [isAsking, setAsking] = useState(false);
  // The sheet makes way for the Shop, and is back after it.
  const isInView = useIsInView();

  function row(): ReactNode {
    if (area && isUnderWay(area))
      return <RunningRow area={area} title={title} onPress={onOpenAreas} />;
    if (isHeld)
      return (
        <ListRow
          icon="checkmark-circle-outline"
          title={t("offline.corridorHeld")}
          subtitle={t("offline.status.complete")}
          onPress={onOpenAreas}
        />
      );
    const price =
      costTiles > 0 ? tilesText(costTiles, locale) : t("offline.quote.free");
    const subtitle =
      bytes === null ? price : `${price} · ${format.bytes(bytes)}`;
    return (
      <ListRow
        icon="download-outline"
        title={title}
        subtitle={subtitle}
        onPress={() => setAsking(true)}
      />
    );
  }

  return (
    <>
      {row()}
      {isAsking && isInView && (
        <QuoteSheet
          {...options}
          title={title}
          onClose={() => setAsking(false)}
        />
      )}
    </>
  );
}
