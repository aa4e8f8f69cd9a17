import { isUnderWay, type Area } from "@lavina/domain";
import type { ReactNode } from "react";
import { View } from "react-native";
import { Icon, Text, Touchable } from "../../components";
import { useLocale } from "../../providers";
import { useWallet } from "../../shop";
import { useOfflineArea, useProgress } from "./hooks";
import { ProgressBar } from "./ProgressBar";
import { statusText } from "./wording";

type DownloadProgressProps = { onOpen: () => void };

function Strip({
  area,
  onOpen,
}: DownloadProgressProps & { area: Area }): ReactNode {
  const locale = useLocale();
  const described = useOfflineArea(area);
  const progress = useProgress(described);
  const waitingCount = useWallet(
    (wallet) => wallet.areas.filter(isUnderWay).length - 1,
  );
  const title =
    waitingCount > 0
      ? locale.t("offline.andMore", { name: area.name, number: waitingCount })
      : area.name;
  return (
    <Touchable
      aria-label={`${title}, ${statusText(described, progress, locale)}`}
      onPress={() => onOpen()}
      className="min-h-[48px] flex-row items-center gap-3 border-t border-line bg-card px-4 py-1.5"
    >
      <Icon name="download-outline" tone="accent" />
      <View aria-hidden className="flex-1 gap-1 pb-1">
        <View className="flex-row gap-2">
          <Text variant="note" numberOfLines={1} className="flex-1">
            {title}
          </Text>
          <Text variant="note" tone="muted">
            {locale.format.percent(progress)}
          </Text>
        </View>
        <ProgressBar label={area.name} progress={progress} />
      </View>
      <Icon name="chevron-forward" size={18} tone="muted" />
    </Touchable>
  );
}

/** The running download, above the tab bar. */
export function DownloadProgress({ onOpen }: DownloadProgressProps): ReactNode {
  const area = useWallet((wallet) => wallet.areas.find(isUnderWay));
  return area && <Strip area={area} onOpen={onOpen} />;
}
