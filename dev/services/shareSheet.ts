import type { ShareSheet } from "@lavina/mobile/src/providers";

/** Shows the text that a phone would pass to its share sheet. */
export const shareSheet: ShareSheet = {
  async shareText(text) {
    const dialog = document.createElement("dialog");
    dialog.ariaLabel = "Share sheet";
    dialog.innerHTML = `<form method="dialog"><button>Done</button></form><pre style="white-space: pre-wrap; overflow-wrap: anywhere"></pre>`;
    dialog.lastElementChild?.append(text);
    dialog.addEventListener("close", () => dialog.remove());
    document.body.append(dialog);
    dialog.showModal();
  },
};
