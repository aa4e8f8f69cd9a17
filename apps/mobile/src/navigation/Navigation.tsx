import { createBottomTabNavigator } from "@react-navigation/bottom-tabs";
import {
  DarkTheme,
  DefaultTheme,
  NavigationContainer,
} from "@react-navigation/native";
import { createNativeStackNavigator } from "@react-navigation/native-stack";
import type { ReactElement, ReactNode } from "react";
import { useReducedMotion } from "react-native-reanimated";
import { ScreenBoundary } from "../components";
import { DownloadProgress } from "../offline";
import { useTheme } from "../providers";
import * as screens from "../screens";
import type { StackRoutes, TabRoutes } from "./routes";
import { TabBar } from "./TabBar";

const Tab = createBottomTabNavigator<TabRoutes>();
const Stack = createNativeStackNavigator<StackRoutes>();

function guardScreen({ children }: { children: ReactNode }): ReactElement {
  return <ScreenBoundary>{children}</ScreenBoundary>;
}

function Tabs(): ReactNode {
  return (
    <Tab.Navigator
      tabBar={(props) => (
        <>
          <DownloadProgress
            onOpen={() => props.navigation.navigate("OfflineAreas")}
          />
          <TabBar {...props} />
        </>
      )}
      screenLayout={guardScreen}
      screenOptions={{ headerShown: false }}
    >
      <Tab.Screen name="Bulletin" component={screens.BulletinScreen} />
      <Tab.Screen name="Map" component={screens.MapScreen} />
      <Tab.Screen name="Tours" component={screens.ToursScreen} />
      <Tab.Screen name="Knowledge" component={screens.KnowledgeScreen} />
      <Tab.Screen name="More" component={screens.MoreScreen} />
    </Tab.Navigator>
  );
}

export function Navigation(): ReactNode {
  const { isDark, colors } = useTheme();
  const isMotionReduced = useReducedMotion();
  const base = isDark ? DarkTheme : DefaultTheme;
  return (
    <NavigationContainer
      documentTitle={{ enabled: false }}
      theme={{ ...base, colors: { ...base.colors, background: colors.ground } }}
    >
      <Stack.Navigator
        screenLayout={guardScreen}
        screenOptions={{
          headerShown: false,
          // Maps and charts take sideways drags, so only the screen's edge goes back.
          fullScreenGestureEnabled: false,
          animation: isMotionReduced ? "none" : "default",
        }}
      >
        <Stack.Screen name="Tabs" component={Tabs} />
        <Stack.Screen name="DangerMap" component={screens.DangerMapScreen} />
        <Stack.Screen
          name="RegionSearch"
          component={screens.RegionSearchScreen}
        />
        <Stack.Screen
          name="RegionDetail"
          component={screens.RegionDetailScreen}
        />
        <Stack.Screen name="Weather" component={screens.WeatherScreen} />
        <Stack.Screen name="Category" component={screens.CategoryScreen} />
        <Stack.Screen name="Article" component={screens.ArticleScreen} />
        <Stack.Screen name="Download" component={screens.DownloadScreen} />
        <Stack.Screen
          name="OfflineAreas"
          component={screens.OfflineAreasScreen}
        />
        <Stack.Screen name="Shop" component={screens.ShopScreen} />
        <Stack.Screen name="TourDetail" component={screens.TourDetailScreen} />
        <Stack.Screen
          name="PlanningCheck"
          component={screens.PlanningCheckScreen}
        />
        <Stack.Screen name="Storage" component={screens.StorageScreen} />
        <Stack.Screen name="Disclaimer" component={screens.DisclaimerScreen} />
        <Stack.Screen name="About" component={screens.AboutScreen} />
      </Stack.Navigator>
    </NavigationContainer>
  );
}
