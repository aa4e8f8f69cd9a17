import type { ReactNode } from "react";
import { DetailScreen } from "../components";
import type { StackProps } from "../navigation/routes";
import { AreaPicker } from "../offline";
import { useLocale } from "../providers";

export function DownloadScreen({
  navigation,
}: StackProps<"Download">): ReactNode {
  const { t } = useLocale();
  return (
    <DetailScreen title={t("offline.picker.title")}>
      <AreaPicker
        onShortfall={(shortfall) => navigation.navigate("Shop", shortfall)}
        // Goes back to the list, or puts the list in this screen's place.
        onOpenAreas={() => navigation.popTo("OfflineAreas")}
      />
    </DetailScreen>
  );
}
