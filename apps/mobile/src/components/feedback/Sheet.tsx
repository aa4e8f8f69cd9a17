import { useState, type ReactNode } from "react";
import { KeyboardAvoidingView, Modal, Pressable, View } from "react-native";
import { useReducedMotion } from "react-native-reanimated";
import { useSafeAreaInsets } from "react-native-safe-area-context";
import { useLocale } from "../../providers";
import { Button, IconButton } from "../forms";
import { ScreenBody } from "../layout";
import { Text } from "../media";
import { ToastHost } from "./ToastHost";

type SheetProps = {
  title: string;
  onClose: () => void;
  /** While true, the backdrop is disabled and Android's back button asks for confirmation. */
  hasUnsavedText?: boolean;
  children: ReactNode;
};

/** A panel from the bottom of the screen. It is open for as long as it is mounted. */
export function Sheet({
  title,
  onClose,
  hasUnsavedText = false,
  children,
}: SheetProps): ReactNode {
  const { t } = useLocale();
  const { top, bottom } = useSafeAreaInsets();
  const isMotionReduced = useReducedMotion();
  const [isConfirmingDiscard, setConfirmingDiscard] = useState(false);
  return (
    <Modal
      transparent
      statusBarTranslucent
      navigationBarTranslucent
      aria-label={title}
      animationType={isMotionReduced ? "none" : "fade"}
      onRequestClose={
        hasUnsavedText
          ? () => setConfirmingDiscard(!isConfirmingDiscard)
          : onClose
      }
    >
      <KeyboardAvoidingView behavior="padding" className="flex-1 bg-black/50">
        <Pressable
          aria-hidden
          tabIndex={-1}
          disabled={hasUnsavedText}
          onPress={onClose}
          className="grow"
          style={{ minHeight: top + 24 }}
        />
        <View
          className="shrink rounded-t-3xl border-t border-line bg-ground"
          style={{ paddingBottom: bottom }}
        >
          <View className="flex-row items-center gap-2 pb-1 pl-4 pr-2 pt-3">
            <Text role="heading" variant="title" className="flex-1">
              {title}
            </Text>
            <IconButton
              icon="close"
              tone="muted"
              label={t("common.close")}
              onPress={onClose}
            />
          </View>
          <ScreenBody key={title}>
            {isConfirmingDiscard ? (
              <>
                <Text className="pb-2">{t("common.discard.question")}</Text>
                <Button
                  label={t("common.discard.keep")}
                  onPress={() => setConfirmingDiscard(false)}
                />
                <Button
                  variant="secondary"
                  label={t("common.discard.confirm")}
                  onPress={onClose}
                />
              </>
            ) : (
              children
            )}
          </ScreenBody>
        </View>
      </KeyboardAvoidingView>
      <ToastHost edge="top" />
    </Modal>
  );
}
