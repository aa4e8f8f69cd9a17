import type { ReactNode } from "react";
import { FullScreenMap } from "../bulletin";
import type { StackProps } from "../navigation/routes";
import { useActiveTourRegionIds } from "../tours";

export function DangerMapScreen({
  route,
  navigation,
}: StackProps<"DangerMap">): ReactNode {
  return (
    <FullScreenMap
      areaRegionId={route.params?.areaRegionId}
      alsoIds={useActiveTourRegionIds()}
      onOpenRegion={(regionId) =>
        navigation.navigate("RegionDetail", { regionId })
      }
      onBack={() => navigation.goBack()}
    />
  );
}
