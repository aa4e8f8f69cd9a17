import { headlineRating, summarizeForecast, type Region } from "@lavina/domain";
import type { ReactNode } from "react";
import { View } from "react-native";
import {
  CompassRose,
  ForecastBadge,
  regionName,
  useForecastFormat,
} from "../../bulletin";
import { Touchable } from "../../components";
import { FloatingShadow } from "../../constants";
import { useIsCramped, useLocale } from "../../providers";
import { MapText } from "../surface/MapText";

type RegionChipProps = {
  region: Region;
  isNarrow: boolean;
  hasRose: boolean;
  onPress: () => void;
};

/** The region and its level at the map's centre. */
export function RegionChip({
  region,
  isNarrow,
  hasRose,
  onPress,
}: RegionChipProps): ReactNode {
  const locale = useLocale();
  const isCompact = useIsCramped() || isNarrow;
  const { formatLevel, formatSummary, speakRegion } = useForecastFormat();
  const { forecast } = region;
  const rating = forecast && headlineRating(forecast);
  return (
    <Touchable
      aria-label={speakRegion(region)}
      onPress={() => onPress()}
      style={FloatingShadow}
      className="max-w-full flex-row items-center gap-2.5 rounded-2xl border border-line bg-card p-2 pr-2.5"
    >
      <ForecastBadge rating={rating} size={40} />
      <View className="shrink">
        <MapText variant="strong" numberOfLines={2}>
          {regionName(region, locale)}
        </MapText>
        <MapText variant="caption" tone="muted" numberOfLines={2}>
          {rating && isCompact ? formatLevel(rating) : formatSummary(region)}
        </MapText>
      </View>
      {forecast && hasRose && !isCompact && (
        <View>
          <CompassRose
            aspects={summarizeForecast(forecast, "allDay").aspects}
            size={40}
          />
        </View>
      )}
    </Touchable>
  );
}
