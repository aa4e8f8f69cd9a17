import { useLayoutEffect, type ReactNode } from "react";
import { FullScreenMap, useBulletinTitle } from "../bulletin";
import type { StackProps } from "../navigation/routes";
import { useActiveTourRegionIds } from "../tours";

export function DangerMapScreen({
  route,
  navigation,
}: StackProps<"DangerMap">): ReactNode {
  // The header is hidden, but the system still names the screen by its title.
  const title = useBulletinTitle();
  useLayoutEffect(() => navigation.setOptions({ title }), [navigation, title]);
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
