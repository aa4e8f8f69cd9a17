import type { ReactNode } from "react";
import { View } from "react-native";
import {
  PinButton,
  RegionForecast,
  regionName,
  useMarkRegionSeen,
  useRegion,
} from "../bulletin";
import { Button, DetailScreen, ScreenBody } from "../components";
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
        onPress={() =>
          navigation.popTo("Tabs", { screen: "Map", params: { regionId } })
        }
      />
    </View>
  );

  return (
    <DetailScreen
      title={regionName(region, locale)}
      actions={<PinButton region={region} />}
    >
      <ScreenBody>
        <RegionForecast
          region={region}
          actions={actions}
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
      </ScreenBody>
    </DetailScreen>
  );
}
