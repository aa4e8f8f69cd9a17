import type { OfflineArea } from "@lavina/domain";
import type { ReactNode } from "react";
import { Button, Text } from "../../components";
import { useLocale, type Locale } from "../../providers";
import { tilesText, type Shortfall } from "../../shop";
import { useCatalogue, useOrder } from "../order/hooks";
import { RefusalBanner } from "../order/Refusal";

type Offer = { label: string; why?: string };

function offerFor(
  area: OfflineArea,
  hasOldLayers: boolean,
  locale: Locale,
): Offer | null {
  const { t } = locale;
  if (area.isLost)
    return {
      label: t("offline.areas.fetchAgain"),
      why: t("offline.areas.lost"),
    };
  if (area.status === "complete")
    return hasOldLayers
      ? {
          label: t("offline.areas.redownload"),
          why: t("offline.areas.newLayers"),
        }
      : null;
  const label = area.paid
    ? t("offline.areas.resumeFree")
    : t("offline.areas.resume", { tiles: tilesText(area.costTiles, locale) });
  if (area.status === "cancelled") return { label };
  return {
    label,
    why: t(
      area.failure
        ? `common.failure.${area.failure}`
        : "offline.areas.interrupted",
    ),
  };
}

type AreaActionProps = {
  area: OfflineArea;
  onShortfall: (shortfall: Shortfall) => void;
};

/** What an area at rest needs next, if anything: to be resumed, or fetched anew. */
export function AreaAction({ area, onShortfall }: AreaActionProps): ReactNode {
  const locale = useLocale();
  const catalogue = useCatalogue();
  const order = useOrder({
    plan: area,
    name: area.name,
    onShortfall,
  });

  const offer = offerFor(
    area,
    area.layerVersion < (catalogue?.layerVersion ?? 0),
    locale,
  );
  return (
    offer && (
      <>
        {offer.why ? <Text variant="caption">{offer.why}</Text> : null}
        <RefusalBanner order={order} />
        <Button
          variant="secondary"
          icon="download-outline"
          label={offer.label}
          isBusy={order.isBusy}
          onPress={order.place}
        />
      </>
    )
  );
}
