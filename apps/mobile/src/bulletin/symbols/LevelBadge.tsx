import { ratingLabel, type Rating } from "@lavina/domain";
import type { ReactNode } from "react";
import { StyleSheet, View } from "react-native";
import Svg, { Defs, Rect } from "react-native-svg";
import { Icon, Text } from "../../components";
import { DangerColors, Palettes } from "../../constants";
import { useTheme } from "../../providers";
import { useBulletin } from "../BulletinProvider";
import { Chequer, Hatching, usePatternId } from "./patterns";

type LevelBadgeProps = {
  rating: Rating | null;
  size?: number;
  isHatched?: boolean;
};

/** A level of the scale, for legends and figures. A level from the bulletin takes `ForecastBadge`. */
export function LevelBadge({
  rating,
  size = 44,
  isHatched = false,
}: LevelBadgeProps): ReactNode {
  const { colors } = useTheme();
  const id = usePatternId();
  const isChequered = rating?.level === 5;
  const hasPattern = rating !== null && (isChequered || isHatched);
  const fontSize = Math.max(size * (hasPattern ? 0.44 : 0.54), 12);
  return (
    <View
      aria-hidden
      className="items-center justify-center overflow-hidden border border-black/20"
      style={{
        width: size,
        height: size,
        borderRadius: size * 0.26,
        backgroundColor: rating ? DangerColors[rating.level] : colors.unrated,
      }}
    >
      {hasPattern && (
        <Svg width={size} height={size} style={StyleSheet.absoluteFill}>
          <Defs>
            <Chequer id={`${id}five`} size={size / 3} />
            <Hatching
              id={`${id}old`}
              size={9}
              color={isChequered ? "white" : Palettes.light.ink}
            />
          </Defs>
          {isChequered && (
            <Rect width={size} height={size} fill={`url(#${id}five)`} />
          )}
          {isHatched && (
            <Rect width={size} height={size} fill={`url(#${id}old)`} />
          )}
        </Svg>
      )}
      <View
        className={hasPattern ? "bg-white" : ""}
        style={
          hasPattern && {
            borderRadius: size * 0.14,
            paddingHorizontal: size * 0.09,
          }
        }
      >
        <Text
          variant="title"
          tone={rating ? "black" : "muted"}
          allowFontScaling={false}
          style={{ fontSize, lineHeight: fontSize * 1.2 }}
        >
          {rating ? ratingLabel(rating) : "?"}
        </Text>
      </View>
    </View>
  );
}

/** A level from the bulletin: hatched once that is outdated, and with a clock while an update is due. */
export function ForecastBadge(
  props: Omit<LevelBadgeProps, "isHatched">,
): ReactNode {
  const { freshness } = useBulletin();
  return (
    <View>
      <LevelBadge {...props} isHatched={freshness === "outdated"} />
      {freshness === "updateDue" && props.rating && (
        <View className="absolute -right-1.5 -top-1.5 h-[20px] w-[20px] items-center justify-center rounded-full bg-card">
          <Icon name="time" size={18} />
        </View>
      )}
    </View>
  );
}
