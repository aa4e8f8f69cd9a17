import { bboxOfShape } from "@lavina/domain";
import type { ReactNode } from "react";
import { useBulletin } from "../bulletin";
import { MapTab } from "../map";
import type { TabProps } from "../navigation/routes";

export function MapScreen({ route, navigation }: TabProps<"Map">): ReactNode {
  const { params } = route;
  const region = useBulletin().regionById.get(params?.regionId ?? "") ?? null;

  return (
    <MapTab
      frame={region?.polygon ? bboxOfShape(region.polygon) : null}
      reframeOn={params}
      outlined={region}
      tour={null}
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
