export {
  BulletinProvider,
  useBulletin,
  useBulletinNow,
  useRegion,
} from "./BulletinProvider";
export { useMarkRegionSeen } from "./changes";
export { RegionForecast } from "./detail/RegionForecast";
export { NationalTexts } from "./detail/NationalTexts";
export { ShareButton } from "./detail/ShareButton";
export { BulletinWeather } from "./detail/weather/BulletinWeather";
export { PinButton } from "./detail/PinButton";
export { BulletinScrollView } from "./list/BulletinScrollView";
export { ForecastAreas } from "./list/ForecastAreas";
export { MyRegions } from "./list/MyRegions";
export { RegionRow } from "./list/RegionRow";
export { RegionSearch } from "./list/RegionSearch";
export { DangerOverview } from "./map/DangerOverview";
export { FullScreenMap } from "./map/FullScreenMap";
export { useBulletinTitle } from "./map/titles";
export { useMyRegions } from "./myRegions";
export {
  createOverviewStore,
  OverviewProvider,
  type OverviewStore,
} from "./overviewStore";
export { BulletinGate } from "./status/BulletinGate";
export { BulletinStatus, useUpdateDueText } from "./status/BulletinStatus";
export { IssueTimes } from "./status/IssueTimes";
export { RefreshButton } from "./status/RefreshButton";
export { createBulletinStore, type BulletinStore } from "./store";
export { CompassRose } from "./symbols/CompassRose";
export { ElevationMountain } from "./symbols/ElevationMountain";
export { ForecastBadge, LevelBadge } from "./symbols/LevelBadge";
export { ProblemPictogram } from "./symbols/ProblemPictogram";
export { useForecastFormat, useIsBulletinOutdated } from "./useForecastFormat";
export { useSlopeMatchFormat } from "./useSlopeMatchFormat";
export { aspectsText, regionName } from "./wording";
export type { Topic } from "./detail/Explanation";
export { Hatching, usePatternId } from "./symbols/patterns";
export { SLF, SourceCredit } from "./status/SourceCredit";
