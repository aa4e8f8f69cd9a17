import { useState, type ReactNode } from "react";
import { useLocale } from "../../providers";
import { Button, TextField } from "../forms";
import { Text } from "../media";
import { Sheet } from "./Sheet";

const MAX_NAME_LENGTH = 120;

type ConfirmSheetProps = {
  title: string;
  body: string;
  confirmLabel: string;
  onConfirm: () => void;
  onClose: () => void;
};

export function ConfirmSheet({
  title,
  body,
  confirmLabel,
  onConfirm,
  onClose,
}: ConfirmSheetProps): ReactNode {
  const { t } = useLocale();
  function confirm(): void {
    onClose();
    onConfirm();
  }
  return (
    <Sheet title={title} onClose={onClose}>
      <Text className="pb-2">{body}</Text>
      <Button label={confirmLabel} onPress={confirm} />
      <Button
        variant="secondary"
        label={t("common.cancel")}
        onPress={onClose}
      />
    </Sheet>
  );
}

type RenameSheetProps = {
  title: string;
  name: string;
  /** Resolves to whether the name was saved. If not, the sheet stays open with the text. */
  onSave: (name: string) => Promise<boolean>;
  onClose: () => void;
};

export function RenameSheet({
  title,
  name,
  onSave,
  onClose,
}: RenameSheetProps): ReactNode {
  const { t } = useLocale();
  const [draft, setDraft] = useState(name);
  const [error, setError] = useState<string | null>(null);

  async function save(): Promise<void> {
    if (draft.trim() === "") setError(t("common.nameMissing"));
    else if (await onSave(draft.trim())) onClose();
    else setError(t("common.failure.notSaved"));
  }

  return (
    <Sheet title={title} onClose={onClose} hasUnsavedText={draft !== name}>
      <TextField
        autoFocus
        selectTextOnFocus
        label={t("common.name")}
        value={draft}
        error={error}
        maxLength={MAX_NAME_LENGTH}
        returnKeyType="done"
        onChangeText={setDraft}
        onSubmitEditing={() => void save()}
      />
      <Button label={t("common.save")} onPress={() => void save()} />
    </Sheet>
  );
}
