import { useCallback, useEffect, useMemo, type ReactNode } from "react";
import { useBulletin } from "../bulletin";
import { FullMap, getRegionCloseUp, getRegionFrame, useMapStore } from "../map";
import type { TabProps } from "../navigation/routes";
import { useAreaBBox } from "../offline";
import { useActiveTourOverlay } from "../tours";

export function MapScreen({ route, navigation }: TabProps<"Map">): ReactNode {
  const { params } = route;
  const { regionId = "", problemType, areaId, tourId, hint } = params ?? {};
  const polygon = useBulletin().regionById.get(regionId)?.polygon;
  const regionFrame = useMemo(
    () => polygon && (problemType ? getRegionCloseUp : getRegionFrame)(polygon),
    [polygon, problemType],
  );
  const areaBBox = useAreaBBox(areaId);
  const openTour = useCallback(
    (id: string, cruxNumber?: number) =>
      cruxNumber
        ? navigation.navigate("TourMap", { tourId: id, cruxNumber })
        : navigation.navigate("TourDetail", { tourId: id }),
    [navigation],
  );
  const tour = useActiveTourOverlay(openTour);
  const tourBBox = tour && tour.id === tourId ? tour.bbox : null;

  const map = useMapStore();
  useEffect(() => {
    if (params?.tourId) void map.chooseLayers({ tour: true });
    if (params?.regionId && !params.hint)
      void map.chooseLayers({ bulletin: true });
  }, [map, params]);
  useEffect(
    () =>
      hint &&
      navigation.addListener("blur", () => navigation.replaceParams({})),
    [hint, navigation],
  );

  return (
    <FullMap
      frame={regionFrame ?? areaBBox ?? tourBBox}
      reframeOn={params}
      focus={
        polygon && {
          polygon,
          problemType,
          onClear: () => navigation.replaceParams({}),
        }
      }
      isPickingWeather={hint === "weatherPoint"}
      tour={tour}
      onDownload={() => navigation.navigate("Download")}
      onOpenEmergency={() => navigation.navigate("Emergency")}
      onOpenAreas={() => navigation.navigate("OfflineAreas")}
      onOpenRegion={(id) =>
        navigation.navigate("RegionDetail", { regionId: id })
      }
      onOpenWeather={(point) => navigation.navigate("Weather", point)}
    />
  );
}
