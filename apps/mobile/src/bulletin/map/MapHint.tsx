import type { ReactNode } from "react";
import { View } from "react-native";
import { useStore } from "zustand";
import { IconButton, Text } from "../../components";
import { useLocale } from "../../providers";
import { useBulletinStore } from "../BulletinProvider";
import { useOverviewStore } from "../overviewStore";

/** Shown from the first launch until it is dismissed or a region is starred. */
export function MapHint(): ReactNode {
  const { t } = useLocale();
  const { isHintDismissed } = useOverviewStore();
  const hasPins = useStore(
    useBulletinStore().pinned,
    (pins) => pins.length > 0,
  );
  if (useStore(isHintDismissed) || hasPins) return null;
  return (
    <View className="flex-row items-center rounded-2xl bg-tint py-0.5 pl-3.5">
      <Text variant="note" className="flex-1 py-1.5">
        {t("bulletin.hint.text")}
      </Text>
      <IconButton
        icon="close"
        label={t("bulletin.hint.dismiss")}
        onPress={() => void isHintDismissed.update(() => true)}
      />
    </View>
  );
}
