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
      tabBar={(props) => <TabBar {...props} />}
      screenLayout={guardScreen}
      screenOptions={{ headerShown: false }}
    >
      <Tab.Screen name="Bulletin" component={screens.BulletinScreen} />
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
          animation: isMotionReduced ? "none" : "default",
        }}
      >
        <Stack.Screen name="Tabs" component={Tabs} />
        <Stack.Screen
          name="DangerMap"
          component={screens.DangerMapScreen}
          options={{ fullScreenGestureEnabled: false }}
        />
        <Stack.Screen
          name="RegionSearch"
          component={screens.RegionSearchScreen}
        />
        <Stack.Screen
          name="RegionDetail"
          component={screens.RegionDetailScreen}
        />
      </Stack.Navigator>
    </NavigationContainer>
  );
}
