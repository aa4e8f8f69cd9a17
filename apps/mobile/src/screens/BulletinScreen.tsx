import { useCallback, type ReactNode } from "react";
import {
  BulletinGate,
  BulletinScrollView,
  BulletinStatus,
  DangerOverview,
  ForecastAreas,
  IssueTimes,
  MyRegions,
  NationalTexts,
  RefreshButton,
  SourceCredit,
  useBulletin,
  useBulletinTitle,
} from "../bulletin";
import { Deferred, IconButton, TabScreen } from "../components";
import type { TabProps } from "../navigation/routes";
import { useLocale } from "../providers";
import { useActiveTourRegionIds } from "../tours";

export function BulletinScreen({
  navigation,
}: TabProps<"Bulletin">): ReactNode {
  const { t } = useLocale();
  const title = useBulletinTitle();
  const hasIssue = useBulletin().issue !== null;
  const openRegion = useCallback(
    (regionId: string) => navigation.navigate("RegionDetail", { regionId }),
    [navigation],
  );
  const showArea = useCallback(
    (areaRegionId: string) =>
      navigation.navigate("DangerMap", { areaRegionId }),
    [navigation],
  );
  const search = (): void => navigation.navigate("RegionSearch");
  const tourRegionIds = useActiveTourRegionIds();

  return (
    <TabScreen
      title={title}
      actions={
        <Deferred>
          <RefreshButton />
          {hasIssue && (
            <IconButton
              variant="card"
              icon="search"
              label={t("bulletin.search.title")}
              onPress={search}
            />
          )}
        </Deferred>
      }
    >
      <BulletinScrollView>
        <IssueTimes />
        <BulletinStatus />
        <BulletinGate>
          <DangerOverview
            onOpenRegion={openRegion}
            onExpand={() => navigation.navigate("DangerMap")}
          />
        </BulletinGate>
        <Deferred>
          {hasIssue && (
            <MyRegions
              alsoIds={tourRegionIds}
              onOpenRegion={openRegion}
              onSearch={search}
            />
          )}
          <Deferred>
            <ForecastAreas onOpenRegion={openRegion} onShowOnMap={showArea} />
            <NationalTexts />
            <SourceCredit />
          </Deferred>
        </Deferred>
      </BulletinScrollView>
    </TabScreen>
  );
}
