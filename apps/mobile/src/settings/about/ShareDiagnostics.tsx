import Constants from "expo-constants";
import type { ReactNode } from "react";
import { Platform } from "react-native";
import { ListRow, RowGroup } from "../../components";
import { useShareText } from "../../hooks";
import { useLocale, useServices } from "../../providers";

export function ShareDiagnostics(): ReactNode {
  const { t } = useLocale();
  const { logger } = useServices();
  const shareText = useShareText();

  async function shareLog(): Promise<void> {
    const header = `Lavina ${Constants.expoConfig?.version}, ${Platform.OS} ${Platform.Version}`;
    shareText(`${header}\n${(await logger.exportText()) || "No entries."}`);
  }

  return (
    <RowGroup>
      <ListRow
        icon="share-outline"
        title={t("more.about.diagnostics")}
        subtitle={t("more.about.diagnosticsContents")}
        onPress={() => void shareLog()}
      />
    </RowGroup>
  );
}
