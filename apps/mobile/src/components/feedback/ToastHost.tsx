import { useEffect, useId, type ReactNode } from "react";
import { AccessibilityInfo, View } from "react-native";
import { useSafeAreaInsets } from "react-native-safe-area-context";
import { createStore, useStore } from "zustand";
import { FloatingShadow } from "../../constants";
import { useNotices, type Notice } from "../../lib";
import { useLocale, type Locale } from "../../providers";
import { Text } from "../media";

const NOTICE_MS = 2000;
const READING_MS_PER_CHARACTER = 40;
/** At the bottom, this clears the tab bar. */
const CLEARANCE = { top: 8, bottom: 72 };

const hostIds = createStore<string[]>(() => []);

/** A sheet covers the whole app, so it brings a host of its own, and only the newest host shows. */
function useIsFrontmost(): boolean {
  const id = useId();
  useEffect(() => {
    hostIds.setState((ids) => [id, ...ids], true);
    return () =>
      hostIds.setState((ids) => ids.filter((other) => other !== id), true);
  }, [id]);
  return useStore(hostIds, (ids) => ids[0] === id);
}

/** Supplies `count` to the translation as `number` too, with thousands separators. */
function formatNotice({ key, values }: Notice, { t, format }: Locale): string {
  return typeof values?.count === "number"
    ? t(key, { ...values, number: format.number(values.count) })
    : t(key, values);
}

type ToastHostProps = { edge?: "top" | "bottom" };

export function ToastHost({ edge = "bottom" }: ToastHostProps): ReactNode {
  const locale = useLocale();
  const insets = useSafeAreaInsets();
  const notices = useNotices();
  const isFrontmost = useIsFrontmost();
  const notice = useStore(notices, (queue) => queue[0]);
  const text = isFrontmost && notice && formatNotice(notice, locale);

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
      style={[FloatingShadow, { [edge]: insets[edge] + CLEARANCE[edge] }]}
    >
      <Text tone="card">{text}</Text>
    </View>
  );
}
