import type { ReactNode } from "react";
import {
  PinButton,
  RegionForecast,
  regionName,
  useMarkSeen,
  useRegion,
} from "../bulletin";
import { DetailScreen, ScreenBody } from "../components";
import type { StackProps } from "../navigation/routes";
import { useLocale } from "../providers";

export function RegionDetailScreen({
  route,
}: StackProps<"RegionDetail">): ReactNode {
  const locale = useLocale();
  const region = useRegion(route.params.regionId);
  useMarkSeen();
  return (
    <DetailScreen
      title={regionName(region, locale)}
      actions={<PinButton region={region} />}
    >
      <ScreenBody>
        <RegionForecast region={region} />
      </ScreenBody>
    </DetailScreen>
  );
}
