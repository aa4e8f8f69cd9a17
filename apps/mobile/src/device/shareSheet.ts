import { Share } from "react-native";
import type { ShareSheet } from "../providers";

export const shareSheet: ShareSheet = {
  async shareText(message) {
    await Share.share({ message });
  },
};
