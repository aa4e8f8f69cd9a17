import { areaOfPlan, isUnderWay, type Area } from "@lavina/domain";
import { useState, type ReactNode } from "react";
import { ListRow } from "../../components";
import { useLocale } from "../../providers";
import { tilesText, useWallet } from "../../shop";
import { useOfflineArea, useProgress } from "../areas/hooks";
import { statusText } from "../areas/wording";
import { useQuote, type OrderOptions } from "./hooks";
import { QuoteSheet } from "./QuoteSheet";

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
      {isAsking && (
        <QuoteSheet
          {...options}
          title={title}
          onClose={() => setAsking(false)}
        />
      )}
    </>
  );
}
