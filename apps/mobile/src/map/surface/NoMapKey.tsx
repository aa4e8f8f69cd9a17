import type { ReactNode } from "react";
import { View } from "react-native";
import { EmptyState, Icon, ScreenBody, Text } from "../../components";
import { useLocale } from "../../providers";

type NoMapKeyProps = { hasRoom: boolean };

export function NoMapKey({ hasRoom }: NoMapKeyProps): ReactNode {
  const { t } = useLocale();
  return hasRoom ? (
    <ScreenBody>
      <EmptyState
        icon="map-outline"
        title={t("map.noKey.title")}
        body={t("map.noKey.body")}
      />
    </ScreenBody>
  ) : (
    <View className="flex-1 items-center justify-center gap-2 p-4">
      <Icon name="map-outline" size={28} tone="muted" />
      <Text tone="muted" className="text-center">
        {t("map.noKey.title")}
      </Text>
    </View>
  );
}
