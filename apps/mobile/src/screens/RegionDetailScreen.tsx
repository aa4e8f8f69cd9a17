import type { ProblemType } from "@lavina/domain";
import type { ReactNode } from "react";
import { View } from "react-native";
import {
  PinButton,
  RegionForecast,
  regionName,
  ShareButton,
  useMarkRegionSeen,
  useRegion,
} from "../bulletin";
import { Button, DetailScreen } from "../components";
import { useIsInView } from "../hooks";
import { FurtherReading } from "../knowledge";
import type { StackProps } from "../navigation/routes";
import { useLocale } from "../providers";

export function RegionDetailScreen({
  route,
  navigation,
}: StackProps<"RegionDetail">): ReactNode {
  const locale = useLocale();
  const { regionId } = route.params;
  const region = useRegion(regionId);
  useMarkRegionSeen(regionId, useIsInView());

  function showOnMap(problemType?: ProblemType): void {
    navigation.popTo("Tabs", {
      screen: "Map",
      params: { regionId, problemType },
    });
  }

  const actions = region.polygon && (
    <View className="flex-row flex-wrap gap-2">
      <Button
        className="max-w-full grow"
        icon="partly-sunny-outline"
        label={locale.t("common.weatherHere")}
        onPress={() => navigation.navigate("Weather", { regionId })}
      />
      <Button
        className="max-w-full grow"
        variant="secondary"
        icon="map-outline"
        label={locale.t("common.showOnMap")}
        onPress={() => showOnMap()}
      />
    </View>
  );

  return (
    <DetailScreen
      title={regionName(region, locale)}
      actions={
        <>
          <ShareButton region={region} />
          <PinButton region={region} />
        </>
      }
    >
      <RegionForecast
        region={region}
        actions={actions}
        onShowProblem={region.polygon ? showOnMap : undefined}
        renderFurtherReading={(topic, close) => (
          <FurtherReading
            topic={topic}
            onOpenArticle={(articleId) => {
              close();
              navigation.navigate("Article", { articleId });
            }}
          />
        )}
      />
    </DetailScreen>
  );
}
