import type { GpxPicker } from "../providers";

export function createGpxPicker(): GpxPicker {
  return {};
}
