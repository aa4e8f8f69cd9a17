import type { OfflineArea } from "@lavina/domain";
import type { ReactNode } from "react";
import { Button, Text } from "../../components";
import { useLocale, type Locale } from "../../providers";
import { tilesText, type Shortfall } from "../../shop";
import { isSignalLoss } from "../autoResume";
import { useCatalogue, useOrder } from "../order/hooks";
import { RefusalBanner } from "../order/Refusal";
import { useIsWaitingForSignal, useMissingLayers } from "./hooks";
import { formatLayers } from "./wording";

type Offer = { label: string; reason?: string };

/** In the past tense, since it is still shown after its cause has gone. */
function formatFailure({ failure }: OfflineArea, { t }: Locale): string {
  if (failure === null) return t("offline.failure.interrupted");
  if (isSignalLoss(failure)) return t("offline.failure.signal");
  if (failure === "notSaved") return t("offline.failure.storage");
  return t("offline.failure.server");
}

function useOffer(area: OfflineArea): Offer | null {
  const locale = useLocale();
  const { t } = locale;
  const catalogue = useCatalogue();
  const missingLayers = useMissingLayers(area);
  const isWaiting = useIsWaitingForSignal(area);

  if (area.status !== "complete") {
    const label =
      area.costTiles === 0
        ? t("offline.areas.resumeFree")
        : t("offline.areas.resume", {
            tiles: tilesText(area.costTiles, locale),
          });
    if (area.status === "cancelled") return { label };
    return {
      label,
      reason: isWaiting
        ? t("offline.areas.resumesItself")
        : formatFailure(area, locale),
    };
  }
  if (area.isLost)
    return {
      label: t("offline.areas.fetchAgain"),
      reason: t("offline.areas.lost"),
    };
  if (catalogue && area.layerVersion < catalogue.layerVersion)
    return {
      label: t("offline.areas.redownload"),
      reason: t("offline.areas.newLayers"),
    };
  if (missingLayers.length === 0) return null;
  return {
    label: t("offline.areas.fetchMissing"),
    reason: t("offline.areas.missingLayers", {
      names: formatLayers(missingLayers, locale),
    }),
  };
}

type AreaActionProps = {
  area: OfflineArea;
  onShortfall: (shortfall: Shortfall) => void;
};

/** What an area at rest needs next, if anything: to be resumed, completed or fetched anew. */
export function AreaAction({ area, onShortfall }: AreaActionProps): ReactNode {
  const offer = useOffer(area);
  const order = useOrder({ plan: area, name: area.name, onShortfall });
  return (
    offer && (
      <>
        {offer.reason ? <Text variant="caption">{offer.reason}</Text> : null}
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
