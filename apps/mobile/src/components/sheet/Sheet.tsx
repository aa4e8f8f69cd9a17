import {
  NavigationContext,
  NavigationRouteContext,
  useIsFocused,
} from "@react-navigation/native";
import {
  useContext,
  useId,
  useLayoutEffect,
  useState,
  type ReactNode,
} from "react";
import { useLocale } from "../../providers";
import { ScreenBoundary } from "../feedback";
import { Button } from "../forms";
import { Text } from "../media";
import { removeSheet, upsertSheet } from "./sheetStack";

type DiscardQuestionProps = { onKeep: () => void; onDiscard: () => void };

function DiscardQuestion({
  onKeep,
  onDiscard,
}: DiscardQuestionProps): ReactNode {
  const { t } = useLocale();
  return (
    <>
      <Text className="pb-2">{t("common.discard.question")}</Text>
      <Button label={t("common.discard.keep")} onPress={onKeep} />
      <Button
        variant="secondary"
        label={t("common.discard.confirm")}
        onPress={onDiscard}
      />
    </>
  );
}

type SheetProps = {
  title: string;
  onClose: () => void;
  /** While true, the backdrop is disabled, and a drag or Android's back button asks for confirmation. */
  hasUnsavedText?: boolean;
  children: ReactNode;
};

/**
 * A panel from the bottom of the screen, open while it is mounted and its screen is focused.
 * `SheetHost` renders `children`, so they receive the app's contexts and the screen's navigation only.
 */
export function Sheet({
  title,
  onClose,
  hasUnsavedText = false,
  children,
}: SheetProps): ReactNode {
  const id = useId();
  const navigation = useContext(NavigationContext);
  const route = useContext(NavigationRouteContext);
  const isFocused = useIsFocused();
  const [isConfirmingDiscard, setConfirmingDiscard] = useState(false);

  const content = (
    <NavigationContext value={navigation}>
      <NavigationRouteContext value={route}>
        <ScreenBoundary>
          {isConfirmingDiscard ? (
            <DiscardQuestion
              onKeep={() => setConfirmingDiscard(false)}
              onDiscard={onClose}
            />
          ) : (
            children
          )}
        </ScreenBoundary>
      </NavigationRouteContext>
    </NavigationContext>
  );
  const onDismissAttempt = hasUnsavedText
    ? () => setConfirmingDiscard(!isConfirmingDiscard)
    : onClose;

  useLayoutEffect(() => {
    if (isFocused)
      upsertSheet({
        id,
        title,
        content,
        hasUnsavedText,
        onClose,
        onDismissAttempt,
      });
  });
  useLayoutEffect(() => () => removeSheet(id), [id, isFocused]);
  return null;
}
