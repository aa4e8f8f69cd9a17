export type GpxPicker = object;
