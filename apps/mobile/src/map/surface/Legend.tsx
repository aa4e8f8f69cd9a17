import { SLOPE_CLASSES } from "@lavina/domain";
import type { ReactNode } from "react";
import { View } from "react-native";
import { Icon, Text, type IconName } from "../../components";
import { Palettes, SlopeColors } from "../../constants";
import { useLocale } from "../../providers";
import type { MapGap, SlopeGap } from "../plan/gaps";
import { FloatingCard, MAX_TEXT_SCALE } from "./FloatingCard";

const SWATCHES = { under30: Palettes.light.card, ...SlopeColors };

const GAP_ICONS: Record<SlopeGap, IconName> = {
  disconnected: "cloud-offline",
  unanswered: "cloud-offline",
  loading: "hourglass",
  switchedOff: "eye-off",
  zoomedOut: "alert-circle",
  notCovered: "alert-circle",
};

function SlopeClasses(): ReactNode {
  const { t } = useLocale();
  return (
    <View
      role="group"
      aria-label={t("map.layers.slope")}
      className="flex-row flex-wrap justify-between gap-x-2 gap-y-1"
    >
      {SLOPE_CLASSES.map((slopeClass) => (
        <View key={slopeClass} className="flex-row items-center gap-[5px]">
          <View
            className="h-[14px] w-[14px] rounded-[4px] border border-black/20"
            style={{ backgroundColor: SWATCHES[slopeClass] }}
          />
          <Text variant="note" maxFontSizeMultiplier={MAX_TEXT_SCALE}>
            {t(`map.slopeClass.${slopeClass}`)}
          </Text>
        </View>
      ))}
    </View>
  );
}

type GapNoteProps = { gap: SlopeGap; text: string };

function GapNote({ gap, text }: GapNoteProps): ReactNode {
  return (
    <View
      role="status"
      aria-live="polite"
      className="flex-row items-center gap-[8px]"
    >
      <Icon name={GAP_ICONS[gap]} size={20} />
      <Text
        variant="note"
        maxFontSizeMultiplier={MAX_TEXT_SCALE}
        className="flex-1"
      >
        {text}
      </Text>
    </View>
  );
}

type LegendProps = {
  hasSlope: boolean;
  hasRoutes: boolean;
  mapGap: MapGap | null;
  slopeGap: SlopeGap | null;
};

/** Explains the colours, and says where they are missing. */
export function Legend({
  hasSlope,
  hasRoutes,
  mapGap,
  slopeGap,
}: LegendProps): ReactNode {
  const { t } = useLocale();
  if (!hasSlope && !hasRoutes && !mapGap && !slopeGap) return null;
  return (
    <FloatingCard className="gap-[6px] px-[12px] py-[10px]">
      {/* Zoomed out, the key would call the whole clear map "under 30°". */}
      {hasSlope && slopeGap !== "zoomedOut" && <SlopeClasses />}
      {mapGap && mapGap !== slopeGap && (
        <GapNote gap={mapGap} text={t(`map.mapGap.${mapGap}`)} />
      )}
      {slopeGap && (
        <GapNote gap={slopeGap} text={t(`map.slopeGap.${slopeGap}`)} />
      )}
      {hasRoutes && (
        <Text
          variant="caption"
          tone="muted"
          maxFontSizeMultiplier={MAX_TEXT_SCALE}
        >
          {t("map.routes.legend")}
        </Text>
      )}
    </FloatingCard>
  );
}
