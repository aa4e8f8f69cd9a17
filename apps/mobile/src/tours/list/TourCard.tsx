import {
  dangerOnTheWay,
  headlineRating,
  type DangerOnTheWay,
  type Tour,
} from "@lavina/domain";
import { memo, type ReactNode } from "react";
import { View } from "react-native";
import { ForecastBadge, useBulletin, useForecastFormat } from "../../bulletin";
import {
  Card,
  Chip,
  Flanked,
  Icon,
  Text,
  Touchable,
  type IconName,
} from "../../components";
import { useLocale } from "../../providers";
import { useIsActive } from "../activeTour";
import { useToursStore } from "../store";
import { heightText } from "../wording";
import { TrackShape } from "./TrackShape";

/** Null without a bulletin, and while the tour's regions are not known under today's borders. */
function useDangerOnTheWay({ crossing }: Tour): DangerOnTheWay | null {
  const { survey } = useToursStore();
  const { issue, regionById } = useBulletin();
  return issue && crossing && crossing.bordersId === survey.bordersId()
    ? dangerOnTheWay(crossing, regionById)
    : null;
}

type FigureProps = { icon: IconName; text: string };

function Figure({ icon, text }: FigureProps): ReactNode {
  return (
    <View className="flex-row items-center gap-1">
      <Icon name={icon} size={16} tone="muted" />
      <Text variant="strong">{text}</Text>
    </View>
  );
}

type TourCardProps = { tour: Tour; onOpen: (tourId: string) => void };

export const TourCard = memo(function TourCard({
  tour,
  onOpen,
}: TourCardProps): ReactNode {
  const locale = useLocale();
  const { t, format } = locale;
  const { formatLevel, speakLevel } = useForecastFormat();
  const isActive = useIsActive(tour);
  const danger = useDangerOnTheWay(tour);
  const rating = danger?.highest ? headlineRating(danger.highest) : null;

  const activity = t(`tours.activity.${tour.activity}`);
  const distance = format.distance(tour.distanceM);
  const ascent = heightText(tour, "ascentM", locale);
  const descent = heightText(tour, "descentM", locale);
  const isDownhill = tour.activity === "freeride" && tour.heights !== null;
  const noLevel = t(`tours.card.${danger ? "noBulletin" : "levelUnknown"}`);
  const highest = (level: string): string => t("tours.card.highest", { level });
  const gap = rating && danger?.hasGap && t("tours.card.partlyNoBulletin");
  const sentence = [
    tour.name,
    isActive && t("tours.active.label"),
    activity,
    distance,
    tour.heights && `${t("tours.stats.ascent")} ${ascent}`,
    isDownhill && `${t("tours.stats.descent")} ${descent}`,
    rating ? speakLevel(rating, highest) : noLevel,
    gap,
  ];

  return (
    <Touchable
      aria-label={sentence.filter(Boolean).join(", ")}
      onPress={() => onOpen(tour.id)}
      className="mb-3"
    >
      <Card>
        <View className="p-3">
          <Flanked
            leading={<TrackShape outline={tour.outline} />}
            trailing={<Icon name="chevron-forward" size={18} tone="muted" />}
          >
            <View className="flex-row flex-wrap items-center gap-x-2">
              <Text variant="note" tone="muted">
                {activity}
              </Text>
              {isActive && (
                <Chip variant="accent" text={t("tours.active.label")} />
              )}
            </View>
            <Text variant="heading" numberOfLines={3}>
              {tour.name}
            </Text>
            <View className="flex-row flex-wrap gap-x-3 pt-1">
              <Figure icon="swap-horizontal" text={distance} />
              <Figure icon="arrow-up" text={ascent} />
              {isDownhill && <Figure icon="arrow-down" text={descent} />}
            </View>
          </Flanked>
        </View>
        <View className="border-t border-line px-3 py-2.5">
          <Flanked leading={<ForecastBadge rating={rating} size={36} />}>
            <Text variant="note">
              {rating ? formatLevel(rating, highest) : noLevel}
            </Text>
            {gap ? <Text variant="caption">{gap}</Text> : null}
          </Flanked>
        </View>
      </Card>
    </Touchable>
  );
});
