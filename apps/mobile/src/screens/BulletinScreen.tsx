import { useCallback, type ReactNode } from "react";
import {
  AllRegions,
  BulletinGate,
  BulletinStatus,
  DangerOverview,
  IssueTimes,
  MyRegions,
  RefreshButton,
  useBulletin,
} from "../bulletin";
import { IconButton, TabScreen } from "../components";
import type { TabProps } from "../navigation/routes";
import { useLocale } from "../providers";
import { useActiveTourRegionIds } from "../tours";

export function BulletinScreen({
  navigation,
}: TabProps<"Bulletin">): ReactNode {
  const { t } = useLocale();
  const hasIssue = useBulletin().issue !== null;
  const openRegion = useCallback(
    (regionId: string) => navigation.navigate("RegionDetail", { regionId }),
    [navigation],
  );
  const search = (): void => navigation.navigate("RegionSearch");
  const tourRegionIds = useActiveTourRegionIds();

  return (
    <TabScreen
      title={t("bulletin.title")}
      actions={
        <>
          <RefreshButton />
          {hasIssue && (
            <IconButton
              variant="card"
              icon="search"
              label={t("bulletin.search.title")}
              onPress={search}
            />
          )}
        </>
      }
    >
      <AllRegions onOpenRegion={openRegion}>
        <IssueTimes />
        <BulletinStatus />
        <BulletinGate>
          <DangerOverview
            onOpenRegion={openRegion}
            onExpand={() => navigation.navigate("DangerMap")}
          />
        </BulletinGate>
        {hasIssue && (
          <MyRegions
            alsoIds={tourRegionIds}
            onOpenRegion={openRegion}
            onSearch={search}
          />
        )}
      </AllRegions>
    </TabScreen>
  );
}
