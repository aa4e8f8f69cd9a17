import type { ReactNode } from "react";
import { View } from "react-native";
import { Text } from "../../components";
import { useLocale } from "../../providers";
import { LevelBadge } from "../symbols/LevelBadge";
import { formatSnowFigure, getSnowClass } from "./snowScale";

type SnowBadgeProps = { snowCm: number | null; size: number };

/** Round, so that 3 cm is not taken for level 3. */
export function SnowBadge({ snowCm, size }: SnowBadgeProps): ReactNode {
  const locale = useLocale();
  if (snowCm === null) return <LevelBadge rating={null} size={size} />;
  const { color, isDark } = getSnowClass(snowCm);
  const fontSize = Math.max(size * 0.46, 12);
  return (
    <View
      aria-hidden
      className="items-center justify-center rounded-full border border-black/20 dark:border-white/30"
      style={{ width: size, height: size, backgroundColor: color }}
    >
      <Text
        variant="title"
        tone={isDark ? "white" : "black"}
        allowFontScaling={false}
        style={{ fontSize, lineHeight: fontSize * 1.2 }}
      >
        {formatSnowFigure(snowCm, locale)}
      </Text>
    </View>
  );
}
