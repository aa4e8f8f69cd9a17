import { summarizeForecast, type Period, type Region } from "@lavina/domain";
import { memo, useRef, type ReactNode, type RefObject } from "react";
import { View } from "react-native";
import { Chip, Icon, Text, Touchable } from "../../components";
import { useIsInView } from "../../hooks";
import { useLocale } from "../../providers";
import { useMarkRegionSeen, useRegionChanges } from "../changes/hooks";
import { useForecastFormat, useIsBulletinOutdated } from "../useForecastFormat";
import { capitalize, formatProblems, regionName } from "../wording";
import { appendAspects, CourseChip, ForecastRow } from "./ForecastRow";
import { useIsInViewport } from "./viewport";

type SeenMarkerProps = { regionId: string; rowRef: RefObject<View | null> };

/** Separate, so that scrolling and a change of the screen's focus render nothing else. */
function SeenMarker({ regionId, rowRef }: SeenMarkerProps): ReactNode {
  const isScreenInView = useIsInView();
  const isRowInViewport = useIsInViewport(rowRef);
  useMarkRegionSeen(regionId, isScreenInView && isRowInViewport);
  return null;
}

type RegionRowProps = {
  region: Region;
  period?: Period;
  isHere?: boolean;
  hasChevron?: boolean;
  onOpen: (id: string) => void;
};

export const RegionRow = memo(function RegionRow({
  region,
  period = "allDay",
  isHere = false,
  hasChevron = false,
  onOpen,
}: RegionRowProps): ReactNode {
  const locale = useLocale();
  const { formatSummary, markText, speakRegion } = useForecastFormat();
  // An outdated row omits lower problems and changes: they would make it look current, and would
  // push the next row off the first screen.
  const isOutdated = useIsBulletinOutdated();
  const latestChanges = useRegionChanges(region);
  const changes = isOutdated ? null : latestChanges;
  const contentRef = useRef<View>(null);
  const { forecast } = region;
  const summary = forecast && summarizeForecast(forecast, period);
  const problemLines = summary?.topProblems.map((problem) =>
    capitalize(
      appendAspects(formatProblems(problem, locale), problem, summary, locale),
    ),
  );
  const sentence = [
    speakRegion(region),
    changes?.text,
    isHere && locale.t("bulletin.mine.here"),
  ];

  return (
    <Touchable
      aria-label={sentence.filter(Boolean).join(", ")}
      onPress={() => onOpen(region.id)}
      className="min-h-[68px] flex-row items-center py-2 pl-3 pr-2"
    >
      {!isOutdated && <SeenMarker regionId={region.id} rowRef={contentRef} />}
      <View ref={contentRef} collapsable={false} className="flex-1">
        <ForecastRow
          summary={
            summary && isOutdated ? { ...summary, lowerProblems: [] } : summary
          }
          footer={
            changes && (
              <Chip
                className="mt-1 self-start"
                variant={changes.direction === "down" ? "plain" : "strong"}
                icon={changes.direction && `arrow-${changes.direction}`}
                text={changes.text}
              />
            )
          }
        >
          <View className="flex-row flex-wrap items-center gap-x-1.5 gap-y-0.5">
            <Text variant="label" className="max-w-full">
              {regionName(region, locale)}
            </Text>
            {isHere && <Icon name="navigate" size={16} tone="accent" />}
            {forecast && <CourseChip forecast={forecast} />}
          </View>
          <Text variant="caption">
            {problemLines?.length
              ? markText(problemLines.join("\n"))
              : formatSummary(region)}
          </Text>
        </ForecastRow>
      </View>
      {hasChevron && <Icon name="chevron-forward" size={18} tone="muted" />}
    </Touchable>
  );
});
