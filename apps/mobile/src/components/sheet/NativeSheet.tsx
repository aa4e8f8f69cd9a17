import {
  TrueSheet,
  TrueSheetOverlay,
  TrueSheetProvider,
} from "@lodev09/react-native-true-sheet";
import {
  useEffect,
  useEffectEvent,
  useLayoutEffect,
  useRef,
  useState,
  type ReactNode,
} from "react";
import { ScrollView, View } from "react-native";
import {
  useSafeAreaFrame,
  useSafeAreaInsets,
} from "react-native-safe-area-context";
import { useLocale, useServices, useTheme } from "../../providers";
import { ToastHost } from "../feedback";
import { IconButton } from "../forms";
import { Text } from "../media";
import { SheetPhaseContext, type SheetPhase } from "./sheetPhase";
import { removeSheet, type SheetEntry } from "./sheetStack";

const CORNER_RADIUS_PT = 24;
const MIN_BACKDROP_HEIGHT_PT = 24;

type SheetHeaderProps = { title: string; onClose: () => void };

function SheetHeader({ title, onClose }: SheetHeaderProps): ReactNode {
  const { t } = useLocale();
  return (
    <View className="rounded-t-3xl border-t border-line pb-1 pl-4 pr-2 pt-1.5">
      <View className="h-1 w-9 self-center rounded-full bg-muted opacity-40" />
      <View className="flex-row items-center gap-2">
        <Text role="heading" variant="title" className="flex-1 py-1">
          {title}
        </Text>
        <IconButton
          icon="close"
          tone="muted"
          label={t("common.close")}
          onPress={onClose}
        />
      </View>
    </View>
  );
}

type NativeSheetProps = {
  entries: SheetEntry[];
  frontEntry: SheetEntry;
  isOpen: boolean;
};

export function NativeSheet({
  entries,
  frontEntry,
  isOpen,
}: NativeSheetProps): ReactNode {
  const { title, hasUnsavedText, onClose, onDismissAttempt } = frontEntry;
  const { logger } = useServices();
  const { colors } = useTheme();
  const { height } = useSafeAreaFrame();
  const { top, bottom } = useSafeAreaInsets();
  const sheet = useRef<TrueSheet>(null);
  const scrollView = useRef<ScrollView>(null);

  // A transition cannot be interrupted, so the next one starts when it has ended.
  const [phase, setPhase] = useState<SheetPhase>("dismissed");
  if (isOpen && phase === "dismissed") setPhase("presenting");
  if (!isOpen && phase === "presented") setPhase("dismissing");

  function handleDismissed(): void {
    setPhase("dismissed");
    if (phase === "dismissing") return;
    removeSheet(frontEntry.id);
    onClose();
  }

  const handleError = useEffectEvent((error: unknown) => {
    logger.error(`Sheet transition failed: ${phase}`, error);
    handleDismissed();
  });
  // A layout effect, so that the transition starts in the frame of the tap.
  useLayoutEffect(() => {
    if (phase === "presenting") sheet.current?.present().catch(handleError);
    if (phase === "dismissing") sheet.current?.dismiss().catch(handleError);
  }, [phase]);

  useEffect(() => {
    scrollView.current?.scrollTo({ y: 0, animated: false });
  }, [title]);

  return (
    <TrueSheetProvider>
      <SheetPhaseContext value={isOpen ? phase : "dismissing"}>
        <TrueSheet
          ref={sheet}
          scrollableRef={scrollView}
          detents={["auto"]}
          maxContentHeight={height - top - bottom - MIN_BACKDROP_HEIGHT_PT}
          backgroundColor={colors.ground}
          backgroundStyle={{ backgroundColor: colors.ground }}
          cornerRadius={CORNER_RADIUS_PT}
          // The system's grabber offers to resize, and this sheet has one size.
          grabber={false}
          accessibilityOptions={{ paneTitle: title }}
          // While it presents, the second tap of a double tap may hit the backdrop.
          dismissible={phase === "presented" && !hasUnsavedText}
          dismissThreshold="short"
          header={<SheetHeader title={title} onClose={onClose} />}
          onDidPresent={() => setPhase("presented")}
          onDidDismiss={handleDismissed}
          onDismissAttempt={() => onDismissAttempt()}
        >
          <ScrollView ref={scrollView} keyboardShouldPersistTaps="handled">
            {entries.map((entry) => (
              <View
                key={entry.id}
                className={
                  entry === frontEntry ? "gap-3 px-4 pb-6 pt-1" : "hidden"
                }
              >
                {entry.content}
              </View>
            ))}
          </ScrollView>
        </TrueSheet>
      </SheetPhaseContext>
      {isOpen && (
        <TrueSheetOverlay>
          <ToastHost edge="top" />
        </TrueSheetOverlay>
      )}
    </TrueSheetProvider>
  );
}
