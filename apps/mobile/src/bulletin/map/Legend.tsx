import { DANGER_LEVELS } from "@lavina/domain";
import type { ReactNode } from "react";
import { View } from "react-native";
import { Text } from "../../components";
import { useLocale } from "../../providers";
import { LevelBadge } from "../symbols/LevelBadge";

export function Legend(): ReactNode {
  const { t } = useLocale();
  return (
    <View className="flex-row flex-wrap justify-center gap-x-3 gap-y-1.5">
      {[...DANGER_LEVELS, null].map((level) => (
        <View key={level} className="flex-row items-center gap-1">
          <LevelBadge
            size={20}
            rating={level && { level, subdivision: null }}
          />
          <Text variant="note" tone="muted">
            {t(level ? `bulletin.level.${level}` : "bulletin.unrated.noRating")}
          </Text>
        </View>
      ))}
    </View>
  );
}
