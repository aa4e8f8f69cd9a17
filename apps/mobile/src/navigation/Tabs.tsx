import {
  BottomTabBar,
  createBottomTabNavigator,
  type BottomTabBarButtonProps,
  type BottomTabBarProps,
  type BottomTabNavigationOptions,
} from "@react-navigation/bottom-tabs";
import type { ReactNode } from "react";
import { useSafeAreaInsets } from "react-native-safe-area-context";
import { Deferred, Icon, ScreenBoundary, Touchable } from "../components";
import { FontSizes } from "../constants";
import { DownloadProgress } from "../offline";
import { useLocale, useTheme } from "../providers";
import { BulletinScreen } from "../screens/BulletinScreen";
import { KnowledgeScreen } from "../screens/KnowledgeScreen";
import { MapScreen } from "../screens/MapScreen";
import { MoreScreen } from "../screens/MoreScreen";
import { ToursScreen } from "../screens/ToursScreen";
import type { TabRoutes } from "./routes";

const TAB_BAR_HEIGHT_PT = 57;
const [fontSize, lineHeight] = FontSizes.xs;

const TABS = {
  Bulletin: { icon: "warning", label: "common.tabs.bulletin" },
  Map: { icon: "map", label: "common.tabs.map" },
  Tours: { icon: "trail-sign", label: "common.tabs.tours" },
  Knowledge: { icon: "book", label: "common.tabs.knowledge" },
  More: { icon: "ellipsis-horizontal-circle", label: "common.tabs.more" },
} as const;

const Tab = createBottomTabNavigator<TabRoutes>();

function renderTabBar(props: BottomTabBarProps): ReactNode {
  return (
    <Deferred>
      <DownloadProgress
        showsWaiting={props.state.routes[props.state.index]?.name !== "More"}
        onOpen={() => props.navigation.navigate("OfflineAreas")}
      />
      <BottomTabBar {...props} />
    </Deferred>
  );
}

/** A `Touchable`, because a closing screen can leave the tab bar under a double tap. */
function renderTabButton({
  ref: _ref,
  href: _href,
  style,
  ...props
}: BottomTabBarButtonProps): ReactNode {
  return <Touchable {...props} style={[style, { paddingHorizontal: 0 }]} />;
}

export function Tabs(): ReactNode {
  const { t } = useLocale();
  const { colors } = useTheme();
  const { bottom } = useSafeAreaInsets();

  function getOptions(name: keyof TabRoutes): BottomTabNavigationOptions {
    const { icon, label } = TABS[name];
    return {
      title: t(label),
      headerShown: false,
      // On iOS the default adds "tab, 1 of 5" in English.
      tabBarAccessibilityLabel: t(label),
      // Five labels share the width, so they keep their size, as in the systems' own tab bars.
      tabBarAllowFontScaling: false,
      tabBarButton: renderTabButton,
      tabBarIcon: ({ focused }) => (
        <Icon
          name={focused ? icon : `${icon}-outline`}
          size={24}
          tone={focused ? "accent" : "muted"}
        />
      ),
      tabBarInactiveTintColor: colors.muted,
      tabBarLabelStyle: { fontSize, lineHeight },
      tabBarStyle: { height: TAB_BAR_HEIGHT_PT + bottom, elevation: 0 },
    };
  }

  // The navigator calls a `screenOptions` function on each navigation, and its new closures would
  // render every scene and tab button again. These objects change only when `Tabs` renders.
  return (
    <Tab.Navigator
      tabBar={renderTabBar}
      screenLayout={({ children }) => (
        <ScreenBoundary>{children}</ScreenBoundary>
      )}
    >
      <Tab.Screen
        name="Bulletin"
        getComponent={() => BulletinScreen}
        options={getOptions("Bulletin")}
      />
      <Tab.Screen
        name="Map"
        getComponent={() => MapScreen}
        options={getOptions("Map")}
      />
      <Tab.Screen
        name="Tours"
        getComponent={() => ToursScreen}
        options={getOptions("Tours")}
      />
      <Tab.Screen
        name="Knowledge"
        getComponent={() => KnowledgeScreen}
        options={getOptions("Knowledge")}
      />
      <Tab.Screen
        name="More"
        getComponent={() => MoreScreen}
        options={getOptions("More")}
      />
    </Tab.Navigator>
  );
}
