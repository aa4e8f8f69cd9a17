import type { ReactNode } from "react";
import { DetailScreen, ScreenBody } from "../components";
import { useKnowledgeStore } from "../knowledge";
import { useOfflineUsage } from "../offline";
import { useLocale } from "../providers";
import { StorageReport } from "../settings";
import { useWeatherStore } from "../weather";

export function StorageScreen(): ReactNode {
  const { t } = useLocale();
  const { bytes } = useOfflineUsage();
  const clearable = [useWeatherStore(), useKnowledgeStore()];
  return (
    <DetailScreen title={t("more.storage.title")}>
      <ScreenBody>
        <StorageReport tileFileBytes={bytes} clearable={clearable} />
      </ScreenBody>
    </DetailScreen>
  );
}
