import type { ReactNode } from "react";
import { View } from "react-native";
import { Icon, Text, Touchable } from "../../components";
import { useIsCramped, useLocale } from "../../providers";
import { LayerPreview } from "./LayerPreview";

const MAPS = ["topo", "base"] as const;

type MapChoiceProps = { isTopo: boolean; onChange: (isTopo: boolean) => void };

export function MapChoice({ isTopo, onChange }: MapChoiceProps): ReactNode {
  const { t } = useLocale();
  const isCramped = useIsCramped();
  return (
    <View
      role="radiogroup"
      aria-label={t("common.tabs.map")}
      className={isCramped ? "gap-3" : "flex-row gap-3"}
    >
      {MAPS.map((map) => {
        const isChosen = (map === "topo") === isTopo;
        return (
          <Touchable
            key={map}
            role="radio"
            aria-checked={isChosen}
            onPress={() => onChange(map === "topo")}
            className={`overflow-hidden rounded-2xl border-2 bg-card ${isCramped ? "" : "flex-1"} ${isChosen ? "border-accent" : "border-line"}`}
          >
            <View className="h-[68px]">
              <LayerPreview layer={map} />
            </View>
            <View className="flex-row items-center flex-wrap gap-x-1.5 p-2">
              <Icon
                name={isChosen ? "radio-button-on" : "radio-button-off"}
                size={20}
                tone={isChosen ? "accent" : "muted"}
              />
              <Text variant="strong" className="shrink">
                {t(`map.layers.${map}`)}
              </Text>
            </View>
          </Touchable>
        );
      })}
    </View>
  );
}
