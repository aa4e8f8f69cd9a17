import { headlineRating, type LatLon } from "@lavina/domain";
import type { ReactNode } from "react";
import { View } from "react-native";
import {
  ForecastBadge,
  regionName,
  useBulletin,
  useForecastFormat,
  useUpdateDueText,
} from "../../bulletin";
import { Icon, IconButton, IconTile, Touchable } from "../../components";
import { useLocale } from "../../providers";
import { FloatingCard } from "../surface/FloatingCard";
import { MapNote } from "../surface/MapNote";
import { MapText } from "../surface/MapText";
import { TerrainFigures } from "./TerrainFigures";
import { useTerrainAt } from "./useTerrainAt";

const DANGER_ROW = "flex-1 flex-row items-center gap-2.5 py-2 pl-3";

type DangerAtProps = { point: LatLon; onOpenRegion: (id: string) => void };

function DangerAt({ point, onOpenRegion }: DangerAtProps): ReactNode {
  const locale = useLocale();
  const { t } = locale;
  const { regionAt } = useBulletin();
  const { formatLevel, formatSummary, speakRegion } = useForecastFormat();
  const region = regionAt(point);
  if (!region)
    return (
      <View className={DANGER_ROW}>
        <ForecastBadge rating={null} />
        <MapText variant="note" className="flex-1">
          {t("map.point.noRegion")}
        </MapText>
      </View>
    );

  const rating = region.forecast && headlineRating(region.forecast);
  return (
    <Touchable
      aria-label={speakRegion(region)}
      onPress={() => onOpenRegion(region.id)}
      className={DANGER_ROW}
    >
      <ForecastBadge rating={rating} />
      <View className="shrink">
        <MapText variant="strong" numberOfLines={2}>
          {regionName(region, locale)}
        </MapText>
        <MapText variant="note">
          {rating ? formatLevel(rating) : formatSummary(region)}
        </MapText>
      </View>
      <Icon name="chevron-forward" size={18} tone="muted" />
    </Touchable>
  );
}

type PointCardProps = DangerAtProps & {
  onOpenWeather: (point: LatLon) => void;
  onClose: () => void;
};

/** What is known of the point that was long-pressed. */
export function PointCard({
  point,
  onOpenRegion,
  onOpenWeather,
  onClose,
}: PointCardProps): ReactNode {
  const { t } = useLocale();
  const answer = useTerrainAt(point);
  const updateDueText = useUpdateDueText();
  return (
    <FloatingCard>
      <View className="flex-row items-center gap-1 border-b border-line py-2 pl-3 pr-2.5">
        <View aria-live="polite" className="flex-1">
          <TerrainFigures answer={answer} />
        </View>
        <IconButton
          icon="close"
          tone="muted"
          label={t("map.point.close")}
          onPress={onClose}
        />
      </View>
      <View className="flex-row">
        <DangerAt point={point} onOpenRegion={onOpenRegion} />
        <Touchable
          aria-label={t("common.weatherHere")}
          onPress={() => onOpenWeather(point)}
          className="justify-center px-3"
        >
          <IconTile name="partly-sunny-outline" />
        </Touchable>
      </View>
      {updateDueText && (
        <View className="px-3 pb-2.5">
          <MapNote icon="time" text={updateDueText} />
        </View>
      )}
    </FloatingCard>
  );
}
