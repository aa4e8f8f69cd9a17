import { DANGER_LEVELS } from "@lavina/domain";
import type { ReactNode } from "react";
import { StyleSheet, View } from "react-native";
import Svg, { Defs, LinearGradient, Path, Rect, Stop } from "react-native-svg";
import { LevelBadge } from "../../bulletin";
import { Text, Touchable } from "../../components";
import { Palettes } from "../../constants";

const { light, dark } = Palettes;

/** A range at night, the same in both themes. */
function NightRange(): ReactNode {
  return (
    <View aria-hidden className="absolute inset-0 items-end justify-end">
      <Svg width="100%" height="100%" style={StyleSheet.absoluteFill}>
        <Defs>
          <LinearGradient id="nightSky" x1={0} y1={0} x2={0} y2={1}>
            <Stop offset={0} stopColor={light.accent} stopOpacity={0} />
            <Stop offset={1} stopColor={light.accent} stopOpacity={0.55} />
          </LinearGradient>
        </Defs>
        <Rect width="100%" height="100%" fill="url(#nightSky)" />
      </Svg>
      <View>
        <Svg width={221} height={127.5} viewBox="0 0 260 150">
          <Path d="M0 151 103 52l30 25 57-73 71 80v67z" fill={dark.water} />
          <Path
            d="M190 4l71 80v67h-58l-20-62 6-41zM103 52l30 25-16 36-18-28z"
            fill={light.ink}
            opacity={0.25}
          />
          <Path d="M190 4l-28 36 17-7 10 15 11-18 23 11z" fill={light.card} />
          <Path d="M54 151l89-58 44 24 74-42v76z" fill={dark.tint} />
        </Svg>
      </View>
    </View>
  );
}

type ScaleCardProps = { title: string; subtitle: string; onPress: () => void };

export function ScaleCard({
  title,
  subtitle,
  onPress,
}: ScaleCardProps): ReactNode {
  return (
    <Touchable
      aria-label={`${title}, ${subtitle}`}
      onPress={onPress}
      className="overflow-hidden rounded-2xl dark:border dark:border-line"
      style={{ backgroundColor: light.ink }}
    >
      <NightRange />
      {/* The gap and the margin keep white text off the snow cap. */}
      <View className="gap-[52px] p-4">
        <View>
          <Text variant="display" tone="white">
            {title}
          </Text>
          <Text tone="white" className="mr-[72px] opacity-90">
            {subtitle}
          </Text>
        </View>
        <View className="flex-row gap-1">
          {DANGER_LEVELS.map((level) => (
            <LevelBadge
              key={level}
              size={34}
              rating={{ level, subdivision: null }}
            />
          ))}
        </View>
      </View>
    </Touchable>
  );
}
