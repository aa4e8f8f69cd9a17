import { headlineRating, type LatLon } from "@lavina/domain";
import type { ReactNode } from "react";
import { View } from "react-native";
import {
  ForecastBadge,
  regionName,
  useBulletin,
  useForecastFormat,
  useIsBulletinOutdated,
} from "../../bulletin";
import { Icon, IconButton, Touchable } from "../../components";
import { useLocale } from "../../providers";
import { MapText } from "../surface/MapText";
import { PanelButton } from "../surface/PanelButton";
import { PointProblems } from "./PointProblems";
import { TerrainFigures } from "./TerrainFigures";
import { useTerrainAt } from "./useTerrainAt";

const DANGER_ROW =
  "flex-1 flex-row items-center gap-[10px] py-[8px] pl-[12px] pr-[4px]";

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
  const forecast = useBulletin().regionAt(point)?.forecast;
  const isOutdated = useIsBulletinOutdated();
  return (
    <>
      <View className="flex-row items-start pb-[8px] pl-[12px] pt-[6px]">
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
      {forecast &&
        !isOutdated &&
        answer.status === "known" &&
        !answer.isCellLoading && (
          <PointProblems forecast={forecast} terrain={answer} />
        )}
      <View className="flex-row items-center border-t border-line pr-[6px]">
        <DangerAt point={point} onOpenRegion={onOpenRegion} />
        <PanelButton
          icon="partly-sunny-outline"
          text={t("map.point.weather")}
          label={t("common.weatherHere")}
          onPress={() => onOpenWeather(point)}
        />
      </View>
    </>
  );
}
