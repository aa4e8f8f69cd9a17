import type { ReactNode } from "react";
import {
  BulletinGate,
  BulletinStatus,
  DangerOverview,
  IssueTimes,
} from "../bulletin";
import { DetailScreen, ScreenBody } from "../components";
import type { StackProps } from "../navigation/routes";
import { useLocale } from "../providers";

export function DangerMapScreen({
  navigation,
}: StackProps<"DangerMap">): ReactNode {
  const { t } = useLocale();
  return (
    <DetailScreen title={t("bulletin.map.title")}>
      <ScreenBody alwaysBounceVertical={false}>
        <IssueTimes />
        <BulletinStatus />
        <BulletinGate>
          <DangerOverview
            onOpenRegion={(regionId) =>
              navigation.navigate("RegionDetail", { regionId })
            }
          />
        </BulletinGate>
      </ScreenBody>
    </DetailScreen>
  );
}
