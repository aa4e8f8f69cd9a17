import { useEffect, useRef, useState, type ReactNode } from "react";
import { Banner, Button, Sheet, Text } from "../../components";
import { useIosAnnouncement } from "../../hooks";
import type { TranslationKey } from "../../i18n";
import { useLocale } from "../../providers";
import { useToursStore } from "../../tours";

type TourLinkSheetProps = {
  code: string;
  onImported: (tourId: string) => void;
  onClose: () => void;
};

/** Any web page can open a link, so nothing is requested or stored until the user agrees. */
export function TourLinkSheet({
  code,
  onImported,
  onClose,
}: TourLinkSheetProps): ReactNode {
  const { t } = useLocale();
  const tours = useToursStore();
  const [errorKey, setErrorKey] = useState<TranslationKey | null>(null);
  const [isBusy, setBusy] = useState(false);
  const request = useRef<AbortController>(null);
  useEffect(() => () => request.current?.abort(), []);
  useIosAnnouncement(errorKey && t(errorKey));

  async function importTour(): Promise<void> {
    request.current = new AbortController();
    setErrorKey(null);
    setBusy(true);
    const result = await tours.importCode(code, request.current.signal);
    setBusy(false);
    if (!result) return;
    if ("error" in result) setErrorKey(result.error);
    else onImported(result.tourId);
  }

  return (
    <Sheet title={t("links.importTour", { code })} onClose={onClose}>
      <Text className="pb-2">{t("tours.import.sentToInstitute")}</Text>
      {errorKey && <Banner icon="alert-circle-outline" title={t(errorKey)} />}
      <Button
        label={t("tours.code.submit")}
        isBusy={isBusy}
        onPress={() => void importTour()}
      />
      <Button
        variant="secondary"
        label={t("common.cancel")}
        onPress={onClose}
      />
    </Sheet>
  );
}
