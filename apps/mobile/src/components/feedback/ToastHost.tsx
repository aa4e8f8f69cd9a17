import { useEffect, type ReactNode } from "react";
import { AccessibilityInfo, View } from "react-native";
import { useSafeAreaInsets } from "react-native-safe-area-context";
import { useStore } from "zustand";
import { FloatingShadow } from "../../constants";
import { useNotices } from "../../lib";
import { useLocale } from "../../providers";
import { Text } from "../media";

const NOTICE_MS = 2000;
const READING_MS_PER_CHARACTER = 40;
const TAB_BAR_CLEARANCE = 72;

export function ToastHost(): ReactNode {
  const { t } = useLocale();
  const { bottom } = useSafeAreaInsets();
  const notices = useNotices();
  const notice = useStore(notices, (queue) => queue[0]);
  const text = notice && t(notice.key, notice.values);

  useEffect(() => {
    if (!text) return;
    AccessibilityInfo.announceForAccessibility(text);
    const timer = setTimeout(
      () => notices.dismiss(),
      NOTICE_MS + text.length * READING_MS_PER_CHARACTER,
    );
    return () => clearTimeout(timer);
  }, [notices, notice, text]);

  if (!text) return null;
  return (
    <View
      role="status"
      className="pointer-events-none absolute left-4 right-4 rounded-2xl bg-ink px-4 py-3"
      style={[FloatingShadow, { bottom: bottom + TAB_BAR_CLEARANCE }]}
    >
      <Text tone="card">{text}</Text>
    </View>
  );
}
