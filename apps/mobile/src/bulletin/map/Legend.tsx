import { DANGER_LEVELS } from "@lavina/domain";
import { useState, type ReactNode } from "react";
import { View } from "react-native";
import { Icon, Text, Touchable } from "../../components";
import { SnowClasses } from "../../constants";
import { useIsCramped, useLocale } from "../../providers";
import { LevelBadge } from "../symbols/LevelBadge";
import { DotsSwatch, LegendSheet } from "./LegendSheet";
import { SnowBadge } from "./SnowBadge";
import { useMapSelection } from "./useMapSelection";

const SWATCH_SIZE = 22;

function SnowLegend(): ReactNode {
  const { t } = useLocale();
  return (
    <View
      aria-hidden
      className="min-h-[28px] flex-row flex-wrap items-center gap-[4px]"
    >
      {SnowClasses.map(({ fromCm }) => (
        <SnowBadge key={fromCm} snowCm={fromCm} size={SWATCH_SIZE + 2} />
      ))}
      <View className="grow flex-row items-center justify-end gap-[6px]">
        <SnowBadge snowCm={null} size={SWATCH_SIZE} />
        <Text variant="caption" tone="muted">
          {t("bulletin.snow.unknown")}
        </Text>
      </View>
    </View>
  );
}

function LevelLegend(): ReactNode {
  const { t } = useLocale();
  const isCramped = useIsCramped();
  const [isOpen, setOpen] = useState(false);
  return (
    <>
      <Touchable
        aria-label={t("bulletin.legend.title")}
        onPress={() => setOpen(true)}
        className="z-10 -my-[10px] min-h-[48px] flex-row items-center gap-[4px]"
      >
        {DANGER_LEVELS.map((level) => (
          <LevelBadge
            key={level}
            size={SWATCH_SIZE}
            rating={{ level, subdivision: null }}
          />
        ))}
        <View className="flex-1 flex-row items-center gap-[6px] pl-[6px]">
          <DotsSwatch size={SWATCH_SIZE} />
          <Text variant="caption" tone="muted" className="shrink">
            {isCramped ? "+" : t("bulletin.legend.upperEnd")}
          </Text>
        </View>
        <Icon name="information-circle-outline" tone="accent" />
      </Touchable>
      {isOpen && <LegendSheet onClose={() => setOpen(false)} />}
    </>
  );
}

/** One line under the map. For levels, it opens the whole legend. */
export function Legend(): ReactNode {
  return useMapSelection().view === "newSnow" ? (
    <SnowLegend />
  ) : (
    <LevelLegend />
  );
}
