import type { ReactNode } from "react";
import { DetailScreen, ScreenBody } from "../components";
import { useKnowledgeStore } from "../knowledge";
import type { StackProps } from "../navigation/routes";
import { useOfflineUsage } from "../offline";
import { useLocale } from "../providers";
import { StorageReport } from "../settings";
import { useToursStore } from "../tours";
import { useWeatherStore } from "../weather";

export function StorageScreen({
  navigation,
}: StackProps<"Storage">): ReactNode {
  const { t } = useLocale();
  const { bytes } = useOfflineUsage();
  const { analysis } = useToursStore();
  const clearable = [useWeatherStore(), useKnowledgeStore()];
  return (
    <DetailScreen title={t("more.storage.title")}>
      <ScreenBody>
        <StorageReport
          tileFileBytes={bytes}
          tourGrids={analysis}
          clearable={clearable}
          onOpenAreas={() => navigation.navigate("OfflineAreas")}
        />
      </ScreenBody>
    </DetailScreen>
  );
}
