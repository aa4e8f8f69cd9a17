import type { ProblemType } from "@lavina/domain";
import type { BottomTabScreenProps } from "@react-navigation/bottom-tabs";
import type {
  CompositeScreenProps,
  NavigatorScreenParams,
} from "@react-navigation/native";
import type { NativeStackScreenProps } from "@react-navigation/native-stack";

type MapParams = {
  /** Shows the region, with the Bulletin layer on. */
  regionId?: string;
  /** With `regionId`: the Bulletin layer paints only problems of this type. */
  problemType?: ProblemType;
  tourId?: string;
  areaId?: string;
  /** Asks the user to long-press a point for its weather. */
  hint?: "weatherPoint";
};

export type TabRoutes = {
  Bulletin: undefined;
  Map: MapParams | undefined;
  Tours: undefined;
  Knowledge: undefined;
  More: undefined;
};

export type StackRoutes = {
  Tabs: NavigatorScreenParams<TabRoutes> | undefined;
  /** With `areaRegionId`, it opens on that region's forecast area. */
  DangerMap: { areaRegionId: string } | undefined;
  RegionSearch: undefined;
  RegionDetail: { regionId: string };
  Weather: { regionId: string } | { lat: number; lon: number };
  Category: { category: string };
  Article: { articleId: string };
  Download: undefined;
  OfflineAreas: undefined;
  Shop: { neededTiles: number; forName: string } | undefined;
  TourDetail: { tourId: string };
  TourMap: { tourId: string; cruxNumber?: number };
  PlanningCheck: { tourId: string };
  Emergency: undefined;
  Storage: undefined;
  Disclaimer: undefined;
  About: undefined;
};

export type StackProps<Name extends keyof StackRoutes> = NativeStackScreenProps<
  StackRoutes,
  Name
>;

export type TabProps<Name extends keyof TabRoutes> = CompositeScreenProps<
  BottomTabScreenProps<TabRoutes, Name>,
  StackProps<keyof StackRoutes>
>;
