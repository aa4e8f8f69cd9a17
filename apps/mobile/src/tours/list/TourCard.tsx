import {
  dangerOnTheWay,
  headlineRating,
  isFullyExamined,
  SLOPE_CLASS_MIN_DEG,
  slopeClassOf,
  type Crux,
  type Tour,
} from "@lavina/domain";
import { memo, type ReactNode } from "react";
import { View } from "react-native";
import Svg, { Path } from "react-native-svg";
import { ForecastBadge, useBulletin, useForecastFormat } from "../../bulletin";
import {
  Chip,
  Flanked,
  Icon,
  Text,
  Touchable,
  type IconName,
} from "../../components";
import { Palettes, SlopeColors } from "../../constants";
import { useLocale, type Locale } from "../../providers";
import { useIsActive } from "../activeTour";
import { useCruxes } from "../cruxes/useCruxes";
import { formatCruxSummary, hasMatch } from "../cruxes/wording";
import { useCrossing } from "../hooks";
import { formatHeight, formatTourDistance } from "../wording";
import { TrackShape } from "./TrackShape";

type FigureProps = { icon: IconName; text: string };

function Figure({ icon, text }: FigureProps): ReactNode {
  return (
    <View className="flex-row items-center gap-1">
      <Icon name={icon} size={16} tone="muted" />
      <Text variant="strong">{text}</Text>
    </View>
  );
}

type SteepestClassProps = { color: string; text: string };

function describeSteepestClass(
  tour: Tour,
  cruxes: Crux[],
  { t }: Locale,
): SteepestClassProps | null {
  const slopeClass = slopeClassOf(
    cruxes.reduce(
      (maxDeg, { steepestDeg }) => Math.max(maxDeg, steepestDeg),
      0,
    ),
  );
  if (slopeClass === "under30") return null;
  const slope = isFullyExamined(tour)
    ? t(`map.slopeClass.${slopeClass}`)
    : `≥${SLOPE_CLASS_MIN_DEG[slopeClass]}°`;
  const isOnTrack = cruxes.some(
    ({ steepestDeg, placement }) =>
      placement === "on" && slopeClassOf(steepestDeg) === slopeClass,
  );
  return {
    color: SlopeColors[slopeClass],
    text: isOnTrack ? slope : t("tours.card.nearby", { slope }),
  };
}

/** A wedge, not a square, so that it is not taken for a danger level. */
function SteepestClass({ color, text }: SteepestClassProps): ReactNode {
  return (
    <View className="max-w-full flex-row items-center gap-1">
      <Svg aria-hidden width={18} height={16}>
        <Path
          d="M1 14H17V2Z"
          fill={color}
          stroke={Palettes.light.ink}
          strokeOpacity={0.35}
          strokeLinejoin="round"
        />
      </Svg>
      <Text variant="strong" className="shrink">
        {text}
      </Text>
    </View>
  );
}

type TourCardProps = { tour: Tour; onOpen: (tourId: string) => void };

export const TourCard = memo(function TourCard({
  tour,
  onOpen,
}: TourCardProps): ReactNode {
  const locale = useLocale();
  const { t } = locale;
  const { formatLevel, speakLevel } = useForecastFormat();
  const isActive = useIsActive(tour);
  const { regionById } = useBulletin();
  const crossing = useCrossing(tour);
  const { cruxes } = useCruxes(tour);
  const danger = crossing && dangerOnTheWay(crossing, regionById);
  const rating = danger?.highest ? headlineRating(danger.highest) : null;

  const activity = t(`tours.activity.${tour.activity}`);
  const distance = formatTourDistance(tour, locale);
  const ascent = formatHeight(tour, "ascentM", locale);
  const descent = formatHeight(tour, "descentM", locale);
  const isDownhill = tour.activity === "freeride" && tour.heights !== null;
  const noLevel = t(`tours.card.${danger ? "noBulletin" : "levelUnknown"}`);
  const highest = (level: string): string => t("tours.card.highest", { level });
  const gap = rating && danger?.hasGap && t("tours.card.partlyNoBulletin");
  const steepest = describeSteepestClass(tour, cruxes, locale);
  const cruxSummary = [
    formatCruxSummary(tour, cruxes, locale),
    hasMatch(cruxes, "noZone") && t("tours.card.noZone"),
  ]
    .filter(Boolean)
    .join(" · ");
  const sentence = [
    tour.name,
    isActive && t("tours.active.label"),
    activity,
    distance,
    tour.heights && `${t("tours.stats.ascent")} ${ascent}`,
    isDownhill && `${t("tours.stats.descent")} ${descent}`,
    rating ? speakLevel(rating, highest) : noLevel,
    gap,
    steepest && t("tours.card.steepest", { slope: steepest.text }),
    cruxSummary,
  ];

  return (
    <Touchable
      aria-label={sentence.filter(Boolean).join(", ")}
      onPress={() => onOpen(tour.id)}
      className="mb-3 rounded-2xl border border-line bg-card"
    >
      <Flanked
        className="p-3"
        leading={<TrackShape outline={tour.outline} />}
        trailing={<Icon name="chevron-forward" size={18} tone="muted" />}
      >
        <View className="flex-row flex-wrap items-center gap-x-2">
          <Text variant="note" tone="muted">
            {activity}
          </Text>
          {isActive && <Chip variant="accent" text={t("tours.active.label")} />}
        </View>
        <Text variant="heading" numberOfLines={3}>
          {tour.name}
        </Text>
        <View className="flex-row flex-wrap gap-x-3 pt-1">
          <Figure icon="swap-horizontal" text={distance} />
          <Figure icon="arrow-up" text={ascent} />
          {isDownhill && <Figure icon="arrow-down" text={descent} />}
          {steepest && <SteepestClass {...steepest} />}
        </View>
      </Flanked>
      <Flanked
        className="border-t border-line px-3 py-2.5"
        leading={<ForecastBadge rating={rating} size={36} />}
      >
        <Text variant="note">
          {rating ? formatLevel(rating, highest) : noLevel}
        </Text>
        <Text variant="caption">{cruxSummary}</Text>
        {gap ? <Text variant="caption">{gap}</Text> : null}
      </Flanked>
    </Touchable>
  );
});
