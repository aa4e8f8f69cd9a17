import type { ReactNode } from "react";
import { View } from "react-native";
import { useStore } from "zustand";
import { Banner, Button, QueryPlaceholder, Text } from "../components";
import { useLocale } from "../providers";
import { useKnowledgeStore } from "./store";

type LibraryGateProps = { skeleton: number[]; children: ReactNode };

/** Shows its children once articles are cached. */
export function LibraryGate({
  skeleton,
  children,
}: LibraryGateProps): ReactNode {
  const { t } = useLocale();
  const { library } = useKnowledgeStore();
  const isCached = useStore(library, ({ cached }) => cached !== null);
  return isCached ? (
    children
  ) : (
    <QueryPlaceholder
      query={library}
      failedTitle={t("knowledge.failed")}
      skeleton={skeleton}
    />
  );
}

/** Promises offline reading only when every article has arrived and is stored. */
export function LibraryStatus(): ReactNode {
  const { t, lang } = useLocale();
  const store = useKnowledgeStore();
  const { cached, isBusy } = useStore(store.library);
  const hasFailedToSave = useStore(store.hasFailedToSave);
  if (!cached) return null;

  const { articles, pendingCount } = cached.value;
  const progress =
    pendingCount > 0
      ? t("knowledge.pending", { count: pendingCount })
      : t("knowledge.saved");
  return (
    <>
      <View className="-mt-1 flex-row flex-wrap items-center justify-end gap-x-2">
        <Text variant="caption" tone="muted" className="min-w-[40%] flex-1">
          {hasFailedToSave ? t("knowledge.notSaved") : progress}
        </Text>
        {pendingCount > 0 && (
          <Button
            variant="plain"
            label={t("common.retry")}
            isBusy={isBusy}
            onPress={() => void store.library.retry()}
            className="-my-1 -mr-4"
          />
        )}
      </View>
      {articles.some((article) => article.lang !== lang) && (
        <Banner icon="language" title={t("knowledge.otherLanguage")} />
      )}
    </>
  );
}
