import { useRef, useState, type ReactNode } from "react";
import { Button, Sheet, Text, TextField } from "../../components";
import type { TranslationKey } from "../../i18n";
import { useLocale } from "../../providers";
import { useToursStore } from "../store";

/** Room for a whole pasted message. */
const MAX_TEXT_LENGTH = 1000;

type ShareCodeSheetProps = {
  onImported: (tourId: string) => void;
  onClose: () => void;
};

export function ShareCodeSheet({
  onImported,
  onClose,
}: ShareCodeSheetProps): ReactNode {
  const { t } = useLocale();
  const store = useToursStore();
  const [text, setText] = useState("");
  const [error, setError] = useState<TranslationKey | null>(null);
  const [isBusy, setBusy] = useState(false);
  const request = useRef<AbortController>(null);

  async function submit(): Promise<void> {
    if (isBusy) return;
    request.current = new AbortController();
    setError(null);
    setBusy(true);
    const result = await store.importCode(text, request.current.signal);
    setBusy(false);
    if (!result) return;
    if ("error" in result) return setError(result.error);
    onClose();
    onImported(result.tourId);
  }

  function cancel(): void {
    request.current?.abort();
    onClose();
  }

  return (
    <Sheet
      title={t("tours.import.enterCode")}
      onClose={cancel}
      hasUnsavedText={text !== ""}
    >
      <Text tone="muted">{t("tours.code.hint")}</Text>
      <TextField
        autoFocus
        autoCapitalize="characters"
        autoComplete="off"
        autoCorrect={false}
        returnKeyType="go"
        blurOnSubmit={false}
        maxLength={MAX_TEXT_LENGTH}
        label={t("tours.code.field")}
        value={text}
        error={error && t(error)}
        onChangeText={setText}
        onSubmitEditing={() => void submit()}
      />
      <Button
        label={t("tours.code.submit")}
        isBusy={isBusy}
        onPress={() => void submit()}
      />
    </Sheet>
  );
}
