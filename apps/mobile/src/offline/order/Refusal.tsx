import { MAX_AREA_TILES, SPARE_BYTES } from "@lavina/domain";
import type { ReactNode } from "react";
import { Banner, Button, Sheet, Text } from "../../components";
import { useIosAnnouncement } from "../../hooks";
import { useLocale } from "../../providers";
import { tilesText, useBalance } from "../../shop";
import type { Order, ShownRefusal } from "./hooks";

function useWording(
  refusal: ShownRefusal | null,
): { title: string; body: string } | null {
  const locale = useLocale();
  const { t, format } = locale;
  const balance = useBalance();
  if (!refusal) return null;

  if (refusal.reason === "tooLarge")
    return {
      title: t("offline.refusal.tooLarge"),
      body: t("offline.refusal.tooManyTiles", {
        number: format.number(refusal.tileCount),
        limit: format.number(MAX_AREA_TILES),
      }),
    };
  if (refusal.reason === "noSpace")
    return {
      title: t("offline.refusal.noSpace"),
      body: t("offline.refusal.spaceFigures", {
        needed: format.bytes(refusal.neededBytes),
        spare: format.bytes(SPARE_BYTES),
        free: format.bytes(refusal.freeBytes),
      }),
    };
  const cause =
    refusal.reason === "noConnection" ? refusal.cause : refusal.reason;
  const causeText =
    cause === "costIncreased"
      ? t("offline.refusal.costIncreased")
      : t(`common.failure.${cause}`);
  const unchanged = t("offline.refusal.unchanged", {
    tiles: tilesText(balance, locale),
  });
  return {
    title: t("offline.refusal.notStarted"),
    body: `${causeText} ${unchanged}`,
  };
}

type RefusalProps = { order: Order };

export function RefusalBanner({ order }: RefusalProps): ReactNode {
  const wording = useWording(order.refusal);
  useIosAnnouncement(wording && `${wording.title}. ${wording.body}`);
  return (
    wording && <Banner isUrgent icon="alert-circle-outline" {...wording} />
  );
}

/** For where a banner would cover the map. */
export function RefusalSheet({ order }: RefusalProps): ReactNode {
  const { t } = useLocale();
  const wording = useWording(order.refusal);
  return (
    wording && (
      <Sheet title={wording.title} onClose={order.dismiss}>
        <Text className="pb-2">{wording.body}</Text>
        <Button label={t("offline.refusal.dismiss")} onPress={order.dismiss} />
      </Sheet>
    )
  );
}
