import {
  AndroidHaptics,
  impactAsync,
  ImpactFeedbackStyle,
  performAndroidHapticsAsync,
} from "expo-haptics";
import { Platform } from "react-native";
import type { Haptics } from "../providers";

export const haptics: Haptics = {
  play(effect) {
    const isLongPress = effect === "longPress";
    // Unlike `impactAsync`, Android's own effects need no VIBRATE permission.
    return Platform.OS === "android"
      ? performAndroidHapticsAsync(
          isLongPress
            ? AndroidHaptics.Long_Press
            : AndroidHaptics.Context_Click,
        )
      : impactAsync(
          isLongPress ? ImpactFeedbackStyle.Medium : ImpactFeedbackStyle.Light,
        );
  },
};
