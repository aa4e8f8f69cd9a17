import { bboxOfShape } from "@lavina/domain";
import { useCallback, useEffect, type ReactNode } from "react";
import { useBulletin } from "../bulletin";
import { FullMap, useMapStore } from "../map";
import type { TabProps } from "../navigation/routes";
import { useAreaBBox } from "../offline";
import { useActiveTourOverlay } from "../tours";

export function MapScreen({ route, navigation }: TabProps<"Map">): ReactNode {
  const { params } = route;
  const region = useBulletin().regionById.get(params?.regionId ?? "") ?? null;
  const regionBBox = region?.polygon ? bboxOfShape(region.polygon) : null;
  const areaBBox = useAreaBBox(params?.areaId);
  const openTour = useCallback(
    (tourId: string, cruxNumber?: number) =>
      cruxNumber
        ? navigation.navigate("TourMap", { tourId, cruxNumber })
        : navigation.navigate("TourDetail", { tourId }),
    [navigation],
  );
  const tour = useActiveTourOverlay(openTour);
  const tourBBox = tour && tour.id === params?.tourId ? tour.bbox : null;

  const map = useMapStore();
  useEffect(() => {
    if (params?.tourId) void map.chooseLayer("tour", true);
  }, [map, params]);

  return (
    <FullMap
      frame={regionBBox ?? areaBBox ?? tourBBox}
      reframeOn={params}
      outlined={region}
      tour={tour}
      onClearOutline={() => navigation.setParams({ regionId: undefined })}
      onDownload={() => navigation.navigate("Download")}
      onOpenAreas={() => navigation.navigate("OfflineAreas")}
      onOpenRegion={(regionId) =>
        navigation.navigate("RegionDetail", { regionId })
      }
      onOpenWeather={(point) => navigation.navigate("Weather", point)}
    />
  );
}
