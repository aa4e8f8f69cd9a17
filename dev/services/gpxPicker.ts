import type { GpxPicker, PickedFile } from "@lavina/mobile/src/providers";

export function toPickedFile(file: File): PickedFile {
  return {
    name: file.name,
    sizeBytes: file.size,
    read: async () => new Uint8Array(await file.arrayBuffer()),
    release: () => undefined,
  };
}

/** The browser's own file dialog. */
export function createGpxPicker(): GpxPicker {
  // An input that nothing refers to may be collected while its dialog is open.
  let input: HTMLInputElement;
  return {
    pick: () =>
      new Promise((resolve) => {
        input = document.createElement("input");
        input.type = "file";
        input.onchange = input.oncancel = () => {
          const file = input.files?.[0];
          resolve(file ? toPickedFile(file) : null);
        };
        input.click();
      }),
  };
}
