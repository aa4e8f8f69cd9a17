import { SLOPE_CLASSES } from "@lavina/domain";
import type { ReactNode } from "react";
import { View } from "react-native";
import type { IconName } from "../../components";
import { Palettes, SlopeColors } from "../../constants";
import { useLocale } from "../../providers";
import type { MapGap, SlopeGap } from "../plan/gaps";
import { FloatingCard } from "./FloatingCard";
import { MapText } from "./MapText";
import { MapNote } from "./MapNote";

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
            className="h-3.5 w-3.5 rounded-[4px] border border-black/20"
            style={{ backgroundColor: SWATCHES[slopeClass] }}
          />
          <MapText variant="note">{t(`map.slopeClass.${slopeClass}`)}</MapText>
        </View>
      ))}
    </View>
  );
}

type LegendProps = {
  hasSlope: boolean;
  hasRoutes: boolean;
  hasUnknownTrackSlope: boolean;
  mapGap: MapGap | null;
  slopeGap: SlopeGap | null;
};

/** Explains the colours, and says where they are missing. */
export function Legend({
  hasSlope,
  hasRoutes,
  hasUnknownTrackSlope,
  mapGap,
  slopeGap,
}: LegendProps): ReactNode {
  const { t } = useLocale();
  if (!hasSlope && !hasRoutes && !mapGap && !slopeGap) return null;
  return (
    <FloatingCard className="gap-1.5 px-3 py-2.5">
      {/* Zoomed out, the key would call the whole clear map "under 30°". */}
      {hasSlope && slopeGap !== "zoomedOut" && <SlopeClasses />}
      {mapGap && mapGap !== slopeGap && (
        <MapNote icon={GAP_ICONS[mapGap]} text={t(`map.mapGap.${mapGap}`)} />
      )}
      {slopeGap && (
        <MapNote
          icon={GAP_ICONS[slopeGap]}
          text={t(`map.slopeGap.${slopeGap}`)}
        />
      )}
      {hasUnknownTrackSlope && (
        <MapNote icon="help-circle" text={t("map.unknownTrackSlope")} />
      )}
      {hasRoutes && (
        <MapText variant="caption" tone="muted">
          {t("map.routes.legend")}
        </MapText>
      )}
    </FloatingCard>
  );
}
