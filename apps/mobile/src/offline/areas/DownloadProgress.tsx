import { isUnderWay, type Area } from "@lavina/domain";
import type { ReactNode } from "react";
import { View } from "react-native";
import { useStore } from "zustand";
import { Icon, Text, Touchable } from "../../components";
import { useLocale } from "../../providers";
import { useWallet } from "../../shop";
import { useOfflineStore } from "../store";
import { useOfflineArea, useProgress, useStatusText } from "./hooks";
import { ProgressBar } from "./ProgressBar";
import { formatNameAndCount } from "./wording";

type StripProps = { area: Area; onOpen: () => void };

function Strip({ area, onOpen }: StripProps): ReactNode {
  const locale = useLocale();
  const described = useOfflineArea(area);
  const progress = useProgress(described);
  const statusText = useStatusText(described);
  const isWaiting = !isUnderWay(area);
  const areaCount = useWallet(
    (wallet) => wallet.areas.filter(isUnderWay).length,
  );
  const title = formatNameAndCount(area.name, areaCount, locale);
  return (
    <Touchable
      aria-label={`${title}, ${statusText}`}
      onPress={() => onOpen()}
      className="min-h-[48px] flex-row items-center gap-3 border-t border-line bg-card px-4 py-1.5"
    >
      <Icon
        name={isWaiting ? "cloud-offline-outline" : "download-outline"}
        tone="accent"
      />
      <View aria-hidden className="flex-1 gap-1 pb-1">
        <View className="flex-row gap-2">
          <Text variant="note" numberOfLines={1} className="flex-1">
            {title}
          </Text>
          <Text variant="note" tone="muted" className="max-w-[70%]">
            {isWaiting ? statusText : locale.format.percent(progress)}
          </Text>
        </View>
        <ProgressBar label={area.name} progress={progress} />
      </View>
      <Icon name="chevron-forward" size={18} tone="muted" />
    </Touchable>
  );
}

type DownloadProgressProps = {
  /** False on a screen that shows `FailedDownloads`. */
  showsWaiting: boolean;
  onOpen: () => void;
};

/** The download that is running or waiting for signal, above the tab bar. */
export function DownloadProgress({
  showsWaiting,
  onOpen,
}: DownloadProgressProps): ReactNode {
  const [waitingId] = useStore(useOfflineStore().waitingIds);
  const area = useWallet(
    ({ areas }) =>
      areas.find(isUnderWay) ??
      areas.find(({ id }) => showsWaiting && id === waitingId),
  );
  return area && <Strip area={area} onOpen={onOpen} />;
}
