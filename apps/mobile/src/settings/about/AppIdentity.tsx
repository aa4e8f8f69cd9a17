import Constants from "expo-constants";
import type { ReactNode } from "react";
import { Image, View } from "react-native";
import icon from "../../../assets/images/icon.png";
import { Text } from "../../components";
import { useLocale } from "../../providers";

const ICON_SIZE = { width: 84, height: 84 };

export function AppIdentity(): ReactNode {
  const { t } = useLocale();
  const version = Constants.expoConfig?.version;
  return (
    <View className="items-center py-2">
      <View
        aria-hidden
        className="mb-2 overflow-hidden rounded-[20px] border border-line"
      >
        <Image source={icon} style={ICON_SIZE} />
      </View>
      <Text variant="display">Lavina</Text>
      {version ? (
        <Text variant="caption" tone="muted">
          {t("more.about.version", { version })}
        </Text>
      ) : null}
      <Text className="pt-2 text-center">{t("more.about.purpose")}</Text>
    </View>
  );
}
