import type { GpxPicker } from "@lavina/mobile/src/providers";

export function createGpxPicker(): GpxPicker {
  return {};
}
