import { createNativeStackNavigator } from "@react-navigation/native-stack";
import type { ReactNode } from "react";
import { useReducedMotion } from "react-native-reanimated";
import { ScreenBoundary } from "../components";
import { useTheme } from "../providers";
import { AboutScreen } from "../screens/AboutScreen";
import { ArticleScreen } from "../screens/ArticleScreen";
import { CategoryScreen } from "../screens/CategoryScreen";
import { DangerMapScreen } from "../screens/DangerMapScreen";
import { DisclaimerScreen } from "../screens/DisclaimerScreen";
import { DownloadScreen } from "../screens/DownloadScreen";
import { EmergencyScreen } from "../screens/EmergencyScreen";
import { OfflineAreasScreen } from "../screens/OfflineAreasScreen";
import { PlanningCheckScreen } from "../screens/PlanningCheckScreen";
import { RegionDetailScreen } from "../screens/RegionDetailScreen";
import { RegionSearchScreen } from "../screens/RegionSearchScreen";
import { ShopScreen } from "../screens/ShopScreen";
import { StorageScreen } from "../screens/StorageScreen";
import { TourDetailScreen } from "../screens/TourDetailScreen";
import { TourMapScreen } from "../screens/TourMapScreen";
import { WeatherScreen } from "../screens/WeatherScreen";
import { HEADER_OPTIONS } from "./headerOptions";
import type { StackRoutes } from "./routes";
import { Tabs } from "./Tabs";

const Stack = createNativeStackNavigator<StackRoutes>();

/** With Metro's inline requires, `getComponent` evaluates a screen when it first opens. */
export function RootStack(): ReactNode {
  const { colors } = useTheme();
  const isMotionReduced = useReducedMotion();
  return (
    <Stack.Navigator
      screenLayout={({ children }) => (
        <ScreenBoundary>{children}</ScreenBoundary>
      )}
      screenOptions={{
        ...HEADER_OPTIONS,
        headerStyle: { backgroundColor: colors.ground },
        // Maps and charts take sideways drags, so only the screen's edge goes back.
        fullScreenGestureEnabled: false,
        animation: isMotionReduced ? "none" : "default",
      }}
    >
      <Stack.Screen
        name="Tabs"
        component={Tabs}
        options={{ headerShown: false }}
      />
      <Stack.Screen
        name="DangerMap"
        getComponent={() => DangerMapScreen}
        options={{ headerShown: false }}
      />
      <Stack.Screen
        name="RegionSearch"
        getComponent={() => RegionSearchScreen}
      />
      <Stack.Screen
        name="RegionDetail"
        getComponent={() => RegionDetailScreen}
      />
      <Stack.Screen name="Weather" getComponent={() => WeatherScreen} />
      <Stack.Screen name="Category" getComponent={() => CategoryScreen} />
      <Stack.Screen name="Article" getComponent={() => ArticleScreen} />
      <Stack.Screen name="Download" getComponent={() => DownloadScreen} />
      <Stack.Screen
        name="OfflineAreas"
        getComponent={() => OfflineAreasScreen}
      />
      <Stack.Screen name="Shop" getComponent={() => ShopScreen} />
      <Stack.Screen name="TourDetail" getComponent={() => TourDetailScreen} />
      <Stack.Screen name="TourMap" getComponent={() => TourMapScreen} />
      <Stack.Screen
        name="PlanningCheck"
        getComponent={() => PlanningCheckScreen}
      />
      <Stack.Screen name="Emergency" getComponent={() => EmergencyScreen} />
      <Stack.Screen name="Storage" getComponent={() => StorageScreen} />
      <Stack.Screen name="Disclaimer" getComponent={() => DisclaimerScreen} />
      <Stack.Screen name="About" getComponent={() => AboutScreen} />
    </Stack.Navigator>
  );
}
