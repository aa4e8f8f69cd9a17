import { useEffect, useRef } from "react";
import { AccessibilityInfo, Platform } from "react-native";

/** Announces each change of `text` to VoiceOver, since iOS ignores `aria-live`. */
export function useIosAnnouncement(text: string | null | undefined): void {
  const previousText = useRef(text);
  useEffect(() => {
    if (Platform.OS === "ios" && text && text !== previousText.current)
      AccessibilityInfo.announceForAccessibility(text);
    previousText.current = text;
  }, [text]);
}
