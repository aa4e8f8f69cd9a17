import { useEffect, useState, type ReactNode } from "react";
import { AccessibilityInfo, View } from "react-native";
import { Banner, Button, Text } from "../../components";
import { useIsInView } from "../../hooks";
import type { TranslationKey } from "../../i18n";
import { useLocale } from "../../providers";
import { useToursStore } from "../store";
import { ShareCodeSheet } from "./ShareCodeSheet";

type ImportButtonsProps = {
  isMainAction?: boolean;
  onImported: (tourId: string) => void;
};

export function ImportButtons({
  isMainAction = false,
  onImported,
}: ImportButtonsProps): ReactNode {
  const { t } = useLocale();
  const store = useToursStore();
  const [asksForCode, setAsksForCode] = useState(false);
  const [isBusy, setBusy] = useState(false);
  const [error, setError] = useState<TranslationKey | null>(null);
  const isInView = useIsInView();
  useEffect(() => (isInView ? () => setError(null) : undefined), [isInView]);

  async function importGpx(): Promise<void> {
    setError(null);
    setBusy(true);
    const result = await store.importGpx();
    setBusy(false);
    if (!result) return;
    if ("tourId" in result) return onImported(result.tourId);
    setError(result.error);
    AccessibilityInfo.announceForAccessibility(t(result.error));
  }

  return (
    <View className="gap-3">
      {error && (
        <Banner
          isUrgent
          icon="alert-circle"
          title={t("tours.import.failed")}
          body={t(error)}
        />
      )}
      <View className={`gap-2 ${isMainAction ? "" : "flex-row flex-wrap"}`}>
        <Button
          className="max-w-full grow"
          variant={isMainAction ? "primary" : "secondary"}
          icon={isMainAction ? "link" : "add"}
          label={t(`tours.import.${isMainAction ? "enterCode" : "code"}`)}
          onPress={() => setAsksForCode(true)}
        />
        <Button
          className="max-w-full grow"
          variant="secondary"
          icon={isMainAction ? "document-outline" : "add"}
          label={t(`tours.import.${isMainAction ? "pickGpx" : "gpx"}`)}
          isBusy={isBusy}
          onPress={() => void importGpx()}
        />
      </View>
      <Text
        variant="caption"
        tone="muted"
        className={isMainAction ? "text-center" : "-mt-1 px-0.5"}
      >
        {t("tours.import.sentToInstitute")}
      </Text>

      {asksForCode && (
        <ShareCodeSheet
          onImported={onImported}
          onClose={() => setAsksForCode(false)}
        />
      )}
    </View>
  );
}
