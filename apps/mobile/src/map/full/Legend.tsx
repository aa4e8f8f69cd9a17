import { LAYERS, type ProblemType } from "@lavina/domain";
import type { ReactNode } from "react";
import { View } from "react-native";
import { useLocale } from "../../providers";
import { SlopeMatchKey } from "../bulletin/SlopeMatchKey";
import type { BulletinLayerMode } from "../bulletin/useBulletinLayer";
import type { Gaps } from "../plan/gaps";
import type { Viewport } from "../plan/viewport";
import { useMapStore } from "../store";
import { MapText } from "../surface/MapText";
import { PanelButton } from "../surface/PanelButton";
import { SlopeKey } from "../surface/SlopeKey";
import { useMapSources } from "../useMapSources";

type LegendProps = {
  mode: BulletinLayerMode;
  viewport: Viewport;
  problemType?: ProblemType;
  slopeGap: Gaps["slope"];
};

function ColorKey({ mode, slopeGap, ...props }: LegendProps): ReactNode {
  const { t } = useLocale();
  if (mode === "slopes") return <SlopeMatchKey {...props} />;
  if (mode === "areas")
    return <MapText variant="note">{t("map.bulletin.areas")}</MapText>;
  return <SlopeKey gap={slopeGap} />;
}

/** Explains the colours, and switches between the bulletin's and the slope classes. */
export function Legend(props: LegendProps): ReactNode {
  const { t } = useLocale();
  const store = useMapStore();
  const hasRoutes = useMapSources().layers.some(
    (layer) => LAYERS[layer].isRoute,
  );
  const { mode } = props;
  return (
    <View className="gap-[2px] p-[6px] pl-[12px]">
      <View className="flex-row items-center gap-[4px]">
        <View className="flex-1">
          <ColorKey {...props} />
        </View>
        {mode === "off" ? (
          <PanelButton
            icon="swap-horizontal"
            text={t("map.layers.bulletin")}
            label={t("map.bulletin.show")}
            onPress={() => void store.chooseLayers({ bulletin: true })}
          />
        ) : (
          <PanelButton
            icon="swap-horizontal"
            text={t("map.point.slope")}
            label={t("map.bulletin.hide")}
            onPress={() =>
              void store.chooseLayers({ bulletin: false, slope: true })
            }
          />
        )}
      </View>
      {mode === "slopes" && (
        <MapText variant="caption" tone="muted">
          {t("map.bulletin.notSafe")}
        </MapText>
      )}
      {hasRoutes && (
        <MapText variant="caption" tone="muted">
          {t("map.routes.legend")}
        </MapText>
      )}
    </View>
  );
}
