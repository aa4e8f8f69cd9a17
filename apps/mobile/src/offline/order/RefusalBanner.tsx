import { MAX_AREA_TILES, SPARE_BYTES } from "@lavina/domain";
import type { ReactNode } from "react";
import { Banner, type IconName } from "../../components";
import { useLocale } from "../../providers";
import { tilesText, useBalance } from "../../shop";
import type { ShownRefusal } from "./hooks";

const ICONS: Record<ShownRefusal["reason"], IconName> = {
  tooLarge: "resize-outline",
  noSpace: "phone-portrait-outline",
  noConnection: "cloud-offline-outline",
  notSaved: "alert-circle-outline",
};

type RefusalBannerProps = { refusal: ShownRefusal };

export function RefusalBanner({ refusal }: RefusalBannerProps): ReactNode {
  const locale = useLocale();
  const { t, format } = locale;
  const unchanged = t("offline.refusal.unchanged", {
    tiles: tilesText(useBalance(), locale),
  });

  function body(): string {
    switch (refusal.reason) {
      case "tooLarge":
        return t("offline.refusal.tooManyTiles", {
          number: format.number(refusal.tileCount),
          limit: format.number(MAX_AREA_TILES),
        });
      case "noSpace":
        return t("offline.refusal.spaceFigures", {
          needed: format.bytes(refusal.neededBytes),
          spare: format.bytes(SPARE_BYTES),
          free: format.bytes(refusal.freeBytes),
        });
      case "noConnection":
        return `${t(`common.failure.${refusal.cause}`)} ${unchanged}`;
      case "notSaved":
        return `${t("common.failure.notSaved")} ${unchanged}`;
    }
  }

  return (
    <Banner
      isUrgent
      icon={ICONS[refusal.reason]}
      title={t(`offline.refusal.${refusal.reason}`)}
      body={body()}
    />
  );
}
