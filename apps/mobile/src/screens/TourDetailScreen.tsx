import type { ReactNode } from "react";
import { DetailScreen } from "../components";
import type { StackProps } from "../navigation/routes";
import {
  RenameTourButton,
  TourDetail,
  useTour,
  type TourLinks,
} from "../tours";

export function tourLinks({
  route,
  navigation,
}: StackProps<"TourDetail" | "PlanningCheck">): TourLinks {
  const { tourId } = route.params;
  return {
    onOpenRegion: (regionId) =>
      navigation.navigate("RegionDetail", { regionId }),
    onOpenTourMap: (cruxNumber) =>
      navigation.navigate("TourMap", { tourId, cruxNumber }),
    onShortfall: (params) => navigation.navigate("Shop", params),
    onOpenAreas: () => navigation.navigate("OfflineAreas"),
  };
}

export function TourDetailScreen(props: StackProps<"TourDetail">): ReactNode {
  const { navigation, route } = props;
  const tour = useTour(route.params.tourId);
  return (
    tour && (
      <DetailScreen
        title={tour.name}
        actions={<RenameTourButton tour={tour} />}
      >
        <TourDetail
          tour={tour}
          links={tourLinks(props)}
          onOpenCheck={() => navigation.navigate("PlanningCheck", route.params)}
          onOpenMapTab={() =>
            navigation.popTo("Tabs", {
              screen: "Map",
              params: { tourId: tour.id },
            })
          }
          onDeleted={() => navigation.popTo("Tabs", { screen: "Tours" })}
        />
      </DetailScreen>
    )
  );
}
