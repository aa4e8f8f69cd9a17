import { areaOfPlan } from "@lavina/domain";
import { useState, type ReactNode } from "react";
import { ListRow } from "../../components";
import { useLocale } from "../../providers";
import { tilesText, useWallet } from "../../shop";
import { UnfinishedRow, type AreaLinks } from "../areas/UnfinishedRow";
import { useDownloadStatus, useQuote, type OrderOptions } from "./hooks";
import { QuoteSheet } from "./QuoteSheet";

type DownloadRowProps = Pick<OrderOptions, "plan" | "name"> &
  AreaLinks & { title: string };

/** Offers a tour's corridor, follows its download, and says when it is on the phone. */
export function DownloadRow({
  plan,
  name,
  title,
  ...links
}: DownloadRowProps): ReactNode {
  const locale = useLocale();
  const { t, format } = locale;
  const { costTiles, bytes } = useQuote(plan);
  const status = useDownloadStatus(plan);
  const area = useWallet((wallet) => areaOfPlan(wallet, plan));
  const [isQuoteOpen, setQuoteOpen] = useState(false);

  function renderRow(): ReactNode {
    if (status === "downloaded")
      return (
        <ListRow
          icon="checkmark-circle-outline"
          title={t("offline.tourMap")}
          subtitle={t("offline.status.complete")}
          onPress={links.onOpenAreas}
        />
      );
    if (area && status !== "missing")
      return (
        <UnfinishedRow area={area} title={t("offline.tourMap")} {...links} />
      );
    const price =
      costTiles > 0 ? tilesText(costTiles, locale) : t("offline.quote.free");
    return (
      <ListRow
        icon="download-outline"
        title={title}
        subtitle={bytes === null ? price : `${price} · ${format.bytes(bytes)}`}
        onPress={() => setQuoteOpen(true)}
      />
    );
  }

  return (
    <>
      {renderRow()}
      {isQuoteOpen && (
        <QuoteSheet
          plan={plan}
          name={name}
          title={title}
          onShortfall={links.onShortfall}
          onClose={() => setQuoteOpen(false)}
        />
      )}
    </>
  );
}
