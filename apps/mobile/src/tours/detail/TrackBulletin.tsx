import { headlineRating, NEAR_PROBLEM_M, type RegionLeg } from "@lavina/domain";
import type { ReactNode } from "react";
import { View } from "react-native";
import {
  BulletinStatus,
  ForecastBadge,
  IssueTimes,
  regionName,
  useForecastFormat,
} from "../../bulletin";
import { ListRow, RowGroup, Text } from "../../components";
import { useLocale } from "../../providers";
import type { RatedGround } from "../hooks";
import { MissingBulletinRow, useHasBulletin } from "../MissingBulletinRow";
import { lengthsText } from "../wording";

type LegRowProps = {
  leg: RegionLeg;
  isSampled: boolean;
  onOpenRegion: (regionId: string) => void;
};

export function LegRow({
  leg,
  isSampled,
  onOpenRegion,
}: LegRowProps): ReactNode {
  const locale = useLocale();
  const { t } = locale;
  const { formatLevel, speakLevel } = useForecastFormat();
  const { region } = leg;
  const rating = region?.forecast ? headlineRating(region.forecast) : null;

  const name = region ? regionName(region, locale) : t("tours.onTrack.outside");
  const subtitle = lengthsText(leg, isSampled, locale);
  return (
    <ListRow
      leading={<ForecastBadge rating={rating} />}
      title={
        rating ? formatLevel(rating, (level) => `${name} · ${level}`) : name
      }
      subtitle={subtitle}
      label={`${rating ? speakLevel(rating, (level) => `${name}, ${level}`) : name}, ${subtitle}`}
      onPress={region ? () => onOpenRegion(region.id) : undefined}
    />
  );
}

type TrackBulletinProps = Pick<LegRowProps, "onOpenRegion"> & {
  ground: RatedGround;
};

/** Each region on the way, with how much of its steep track the problems touch. */
export function TrackBulletin({
  ground: { legs, total, isSampled },
  onOpenRegion,
}: TrackBulletinProps): ReactNode {
  const locale = useLocale();
  const { t, format } = locale;
  const hasBulletin = useHasBulletin();

  return (
    <View className="gap-3">
      <BulletinStatus />
      <RowGroup>
        {!hasBulletin && <MissingBulletinRow />}
        {hasBulletin &&
          legs.map((leg) => (
            <LegRow
              key={leg.region?.id ?? ""}
              leg={leg}
              isSampled={isSampled}
              onOpenRegion={onOpenRegion}
            />
          ))}
        {(legs.length > 1 || !hasBulletin) && (
          <ListRow
            icon="analytics-outline"
            title={t("tours.onTrack.whole")}
            subtitle={lengthsText(total, isSampled, locale)}
          />
        )}
        {hasBulletin && (
          <View className="gap-1 px-3.5 py-3">
            <Text variant="caption">
              {t("tours.onTrack.noVerdict", {
                margin: format.quantity("elevationM", NEAR_PROBLEM_M),
              })}
            </Text>
            <IssueTimes />
          </View>
        )}
      </RowGroup>
    </View>
  );
}
