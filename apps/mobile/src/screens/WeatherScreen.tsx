import type { ReactNode } from "react";
import { useStore } from "zustand";
import { DetailScreen, IconButton } from "../components";
import type { StackProps } from "../navigation/routes";
import { useLocale } from "../providers";
import { useFreshWeather, usePlaceRegion, WeatherReport } from "../weather";

export function WeatherScreen({
  route: { params: place },
  navigation,
}: StackProps<"Weather">): ReactNode {
  const { t } = useLocale();
  const name = usePlaceRegion(place)?.name;
  const query = useFreshWeather(place);
  const isBusy = useStore(query, (state) => state.isBusy);
  return (
    <DetailScreen
      title={name ? t("weather.titleAt", { name }) : t("weather.title")}
      actions={
        <IconButton
          icon="refresh"
          label={t("weather.refresh")}
          isBusy={isBusy}
          onPress={() => void query.retry()}
        />
      }
    >
      <WeatherReport
        place={place}
        query={query}
        onOpenNearby={(nearby) => navigation.replace("Weather", nearby)}
        onPickPoint={(regionId) =>
          navigation.popTo("Tabs", {
            screen: "Map",
            params: { regionId, hint: "weatherPoint" },
          })
        }
      />
    </DetailScreen>
  );
}
