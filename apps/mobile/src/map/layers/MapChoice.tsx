import type { TileLayer } from "@lavina/domain";
import type { ReactNode } from "react";
import { View } from "react-native";
import { Icon, Text, Touchable } from "../../components";
import { useIsCramped, useLocale } from "../../providers";
import { LayerPreview } from "./LayerPreview";

export const MAPS: TileLayer[] = ["topo", "base"];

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
            <Text
              variant="strong"
              tone={isChosen ? "accent" : "ink"}
              className="p-2 text-center"
            >
              {t(`map.layers.${map}`)}
            </Text>
            {isChosen && (
              <View className="absolute right-2 top-2 h-6 w-6 items-center justify-center rounded-full bg-accent">
                <Icon name="checkmark" size={18} tone="card" />
              </View>
            )}
          </Touchable>
        );
      })}
    </View>
  );
}
