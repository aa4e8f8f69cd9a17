import { useCallback, type ReactNode } from "react";
import { DetailScreen } from "../components";
import type { StackProps } from "../navigation/routes";
import { TourMap, useTour } from "../tours";

export function TourMapScreen({
  navigation,
  route,
}: StackProps<"TourMap">): ReactNode {
  const tour = useTour(route.params.tourId);
  const selectCrux = useCallback(
    (cruxNumber: number) => navigation.setParams({ cruxNumber }),
    [navigation],
  );
  return (
    tour && (
      <DetailScreen title={tour.name}>
        <TourMap
          tour={tour}
          cruxNumber={route.params.cruxNumber}
          onSelectCrux={selectCrux}
          onOpenEmergency={() => navigation.navigate("Emergency")}
          onOpenAreas={() => navigation.navigate("OfflineAreas")}
          onOpenRegion={(regionId) =>
            navigation.navigate("RegionDetail", { regionId })
          }
          onOpenWeather={(point) => navigation.navigate("Weather", point)}
        />
      </DetailScreen>
    )
  );
}
