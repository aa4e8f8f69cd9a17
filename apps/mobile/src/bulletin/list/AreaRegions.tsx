import { groupByCountryPart, type Region } from "@lavina/domain";
import type { ReactNode } from "react";
import { View } from "react-native";
import { Button, Text, Touchable } from "../../components";
import { useLocale } from "../../providers";
import { useOverviewStore } from "../overviewStore";
import { useForecastFormat } from "../useForecastFormat";
import { regionName } from "../wording";
import { useListedRegions } from "./useListedRegions";

export type AreaActions = {
  onOpenRegion: (id: string) => void;
  /** Takes any one of the area's regions. */
  onShowOnMap: (regionId: string) => void;
};

type AreaRegionsProps = AreaActions & { regionIds: string[] };

/** An area's regions by part of the country. They share one forecast, so each shows only its name. */
export function AreaRegions({
  regionIds,
  onOpenRegion,
  onShowOnMap,
}: AreaRegionsProps): ReactNode {
  const locale = useLocale();
  const { t } = locale;
  const { selection } = useOverviewStore();
  const { speakRegion } = useForecastFormat();
  const regions = useListedRegions();
  const mappedRegion = regions.find(
    ({ id, polygon }) => polygon && regionIds.includes(id),
  );

  function showOnMap({ id }: Region): void {
    selection.setState({ view: "danger" });
    onShowOnMap(id);
  }

  return (
    <View className="gap-2 border-t border-line p-3">
      {mappedRegion && (
        <Button
          variant="secondary"
          icon="map-outline"
          label={t("common.showOnMap")}
          onPress={() => showOnMap(mappedRegion)}
        />
      )}
      {groupByCountryPart(regionIds).map((group) => (
        <View key={group.part}>
          {group.part && (
            <Text role="heading" variant="note" tone="muted" className="pt-1">
              {t(`bulletin.part.${group.part}`)}
            </Text>
          )}
          <View className="flex-row flex-wrap gap-x-[8px]">
            {regions
              .filter(({ id }) => group.regionIds.includes(id))
              .map((region) => (
                <Touchable
                  key={region.id}
                  aria-label={speakRegion(region)}
                  onPress={() => onOpenRegion(region.id)}
                  className="max-w-full py-[4px]"
                >
                  <View className="min-h-[40px] justify-center rounded-xl border border-line bg-ground px-[12px]">
                    <Text>{regionName(region, locale)}</Text>
                  </View>
                </Touchable>
              ))}
          </View>
        </View>
      ))}
    </View>
  );
}
