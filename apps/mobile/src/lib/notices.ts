import { createStore } from "zustand";
import type { TranslationKey } from "../i18n";
import { requiredContext } from "../providers";
import type { ReadonlyStore } from "./persistedStore";

export type Notice = {
  key: TranslationKey;
  values?: Record<string, string | number>;
};

/** Results and errors, shown one after another as toasts. */
export type Notices = ReadonlyStore<Notice[]> & {
  show(key: Notice["key"], values?: Notice["values"]): void;
  dismiss(): void;
};

export function createNotices(): Notices {
  const { setState, ...store } = createStore<Notice[]>(() => []);
  return {
    ...store,
    show: (key, values) =>
      setState(
        (queue) => [
          ...queue.filter((notice) => notice.key !== key),
          { key, values },
        ],
        true,
      ),
    dismiss: () => setState((queue) => queue.slice(1), true),
  };
}

export const [NoticesProvider, useNotices] =
  requiredContext<Notices>("Notices");
