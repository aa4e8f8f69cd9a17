import { SLOPE_CLASSES } from "@lavina/domain";
import type { ReactNode } from "react";
import { Palettes, SlopeColors } from "../../constants";
import { useLocale } from "../../providers";
import { MapColors } from "../colors";
import type { Gaps } from "../plan/gaps";
import { LegendKey } from "./LegendKey";
import { MapText } from "./MapText";

const COLORS = { under30: Palettes.light.card, ...SlopeColors };

type SlopeKeyProps = { gap: Gaps["slope"] };

/** Where no slope is drawn it says why, since the key would call the whole map "under 30°". */
export function SlopeKey({ gap }: SlopeKeyProps): ReactNode {
  const { t } = useLocale();
  if (gap === "switchedOff" || gap === "zoomedOut")
    return (
      <MapText role="status" variant="note">
        {t(`map.slopeGap.${gap}`)}
      </MapText>
    );
  const classes = SLOPE_CLASSES.map((slopeClass) => ({
    color: COLORS[slopeClass],
    text: t(`map.slopeClass.${slopeClass}`),
  }));
  const notLoaded = { color: MapColors.unknown, text: t("map.notLoaded") };
  return (
    <LegendKey label={t("map.layers.slope")} items={[...classes, notLoaded]} />
  );
}
