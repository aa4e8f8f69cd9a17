import type { Links } from "@lavina/mobile/src/providers";
import { toPickedFile } from "./gpxPicker";

/** A dropped file stands in for "Open in Lavina", and `/#lavina://…` for a link. */
export const links: Links = {
  subscribe(onLink) {
    function consumeHash(): void {
      const url = window.location.hash.slice(1);
      if (!url) return;
      window.history.replaceState(null, "", "/");
      onLink({ kind: "url", url });
    }

    function handleDrop(event: DragEvent): void {
      event.preventDefault();
      const file = event.dataTransfer?.files[0];
      if (file) onLink({ kind: "file", open: () => toPickedFile(file) });
    }

    const controller = new AbortController();
    const { signal } = controller;
    window.addEventListener("dragover", (event) => event.preventDefault(), {
      signal,
    });
    window.addEventListener("drop", handleDrop, { signal });
    window.addEventListener("hashchange", consumeHash, { signal });
    queueMicrotask(consumeHash);
    return () => controller.abort();
  },
};
