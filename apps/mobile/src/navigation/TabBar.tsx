import type { BottomTabBarProps } from "@react-navigation/bottom-tabs";
import type { ReactNode } from "react";
import { Platform, View } from "react-native";
import { Icon, Text, Touchable } from "../components";
import { FontSizes } from "../constants";
import { useLocale } from "../providers";
import type { TabRoutes } from "./routes";

const TABS = {
  Bulletin: { icon: "warning", label: "common.tabs.bulletin" },
  Map: { icon: "map", label: "common.tabs.map" },
  Tours: { icon: "trail-sign", label: "common.tabs.tours" },
  Knowledge: { icon: "book", label: "common.tabs.knowledge" },
  More: { icon: "ellipsis-horizontal-circle", label: "common.tabs.more" },
} as const;

// iOS maps the role "tab" to no accessibility trait.
const TAB_ROLE = Platform.OS === "ios" ? "button" : "tab";

// Five labels share the width, so they keep their size, as in the systems' own tab bars.
const [fontSize, lineHeight] = FontSizes.xs;

export function TabBar({
  state,
  navigation,
  insets,
}: BottomTabBarProps): ReactNode {
  const { t } = useLocale();
  return (
    <View
      role="tablist"
      className="flex-row border-t border-line bg-card"
      style={{ paddingBottom: insets.bottom }}
    >
      {state.routes.map(({ key, name }, index) => {
        const { icon, label } = TABS[name as keyof TabRoutes];
        const isActive = index === state.index;
        const tone = isActive ? "accent" : "muted";
        return (
          <Touchable
            key={key}
            role={TAB_ROLE}
            aria-selected={isActive}
            accessibilityShowsLargeContentViewer
            accessibilityLargeContentTitle={t(label)}
            onPress={() => navigation.navigate(name)}
            className="h-[56px] flex-1 items-center justify-center gap-[2px]"
          >
            <Icon
              name={isActive ? icon : `${icon}-outline`}
              size={24}
              tone={tone}
            />
            <Text
              variant="axis"
              tone={tone}
              allowFontScaling={false}
              style={{ fontSize, lineHeight }}
            >
              {t(label)}
            </Text>
          </Touchable>
        );
      })}
    </View>
  );
}
