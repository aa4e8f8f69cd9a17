import { HOUR_MS, WEATHER_HOURS } from "@lavina/domain";
import type { ReactNode } from "react";
import { View } from "react-native";
import { IconButton, Text } from "../../components";
import { useIosAnnouncement } from "../../hooks";
import { useIsCramped, useLocale } from "../../providers";
import type { TimeAxis } from "./timeAxis";

type HourStepperProps = {
  axis: TimeAxis;
  hour: number;
  onPickHour: (hour: number) => void;
};

/** Names the cursor's hour, and moves it for gloves and screen readers. */
export function HourStepper({
  axis,
  hour,
  onPickHour,
}: HourStepperProps): ReactNode {
  const { t, format } = useLocale();
  const isCramped = useIsCramped();
  const timeMs = axis.startMs + hour * HOUR_MS;
  const timeText = `${format.weekday(timeMs)} ${format.clock(timeMs)}`;
  useIosAnnouncement(timeText);
  const isPast = hour < axis.pastHours;
  const isNow = axis.now !== null && hour === Math.floor(axis.now);
  return (
    <View className="flex-row items-center bg-ground pl-0.5">
      <View
        accessible
        aria-live="polite"
        className={`flex-1 ${isCramped ? "" : "flex-row items-baseline gap-2"}`}
      >
        <Text variant="heading">{timeText}</Text>
        {/* Always one line, or the charts would jump under the finger. */}
        <Text
          variant="caption"
          tone="muted"
          numberOfLines={1}
          className="shrink"
        >
          {isPast || isNow
            ? t(isPast ? "weather.past" : "weather.now")
            : "\u00A0"}
        </Text>
      </View>
      <IconButton
        isRepeatable
        icon="caret-back"
        label={t("weather.hourEarlier")}
        isDisabled={hour === 0}
        onPress={() => onPickHour(hour - 1)}
      />
      <IconButton
        isRepeatable
        icon="caret-forward"
        label={t("weather.hourLater")}
        isDisabled={hour === WEATHER_HOURS - 1}
        onPress={() => onPickHour(hour + 1)}
      />
    </View>
  );
}
