import { headlineRating, type LatLon } from "@lavina/domain";
import type { ReactNode } from "react";
import { View } from "react-native";
import {
  ForecastBadge,
  regionName,
  spokenRegion,
  useBulletin,
} from "../../bulletin";
import { Icon, IconButton, IconTile, Text, Touchable } from "../../components";
import { useLocale } from "../../providers";
import { FloatingCard, MAX_TEXT_SCALE } from "../surface/FloatingCard";
import { TerrainFigures } from "./TerrainFigures";
import { useTerrainAt } from "./useTerrainAt";

const DANGER_ROW = "flex-1 flex-row items-center gap-[10px] py-[8px] pl-[12px]";

type DangerAtProps = { point: LatLon; onOpenRegion: (id: string) => void };

function DangerAt({ point, onOpenRegion }: DangerAtProps): ReactNode {
  const locale = useLocale();
  const { t } = locale;
  const { regionAt, freshness } = useBulletin();
  const region = regionAt(point);
  if (!region)
    return (
      <View className={DANGER_ROW}>
        <ForecastBadge rating={null} />
        <Text
          variant="note"
          maxFontSizeMultiplier={MAX_TEXT_SCALE}
          className="flex-1"
        >
          {t("map.point.noRegion")}
        </Text>
      </View>
    );

  const rating = region.forecast && headlineRating(region.forecast);
  const isOutdated = freshness === "outdated";
  const level = region.forecast
    ? t(`bulletin.level.${headlineRating(region.forecast).level}`)
    : t(`bulletin.unrated.${region.unratedReason}`);
  return (
    <Touchable
      aria-label={spokenRegion(region, freshness, locale)}
      onPress={() => onOpenRegion(region.id)}
      className={DANGER_ROW}
    >
      <ForecastBadge rating={rating} />
      <View className="shrink">
        <Text
          variant="strong"
          numberOfLines={2}
          maxFontSizeMultiplier={MAX_TEXT_SCALE}
        >
          {regionName(region, locale)}
        </Text>
        <Text
          variant={isOutdated ? "note" : "caption"}
          tone={isOutdated ? "ink" : "muted"}
          maxFontSizeMultiplier={MAX_TEXT_SCALE}
        >
          {isOutdated ? `${t("bulletin.outdated.short")} · ${level}` : level}
        </Text>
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
  return (
    <FloatingCard>
      <View className="flex-row items-center gap-[4px] border-b border-line py-[8px] pl-[12px] pr-[10px]">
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
          className="justify-center px-[12px]"
        >
          <IconTile name="partly-sunny-outline" />
        </Touchable>
      </View>
    </FloatingCard>
  );
}
