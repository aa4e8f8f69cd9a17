import { getDocumentAsync } from "expo-document-picker";
import { File } from "expo-file-system";
import type { GpxPicker } from "../providers";

export function createGpxPicker(): GpxPicker {
  return {
    async pick() {
      // Neither system knows a type for GPX, so any file may be chosen and its content decides.
      const { assets } = await getDocumentAsync({
        type: "*/*",
        copyToCacheDirectory: true,
      });
      const asset = assets?.[0];
      if (!asset) return null;
      const copy = new File(asset.uri);
      return {
        name: asset.name,
        // The picker's own figure can be missing, or 0.
        sizeBytes: copy.size,
        read: () => copy.bytes(),
        release() {
          if (copy.exists) copy.delete();
        },
      };
    },
  };
}
