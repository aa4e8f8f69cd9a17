import type { ReactNode } from "react";
import { useStore } from "zustand";
import { Button, EmptyState } from "../components";
import { useLocale } from "../providers";
import { useKnowledgeStore } from "./store";

type NothingToReadProps = { missing: "category" | "article" };

export function NothingToRead({ missing }: NothingToReadProps): ReactNode {
  const { t } = useLocale();
  const { library } = useKnowledgeStore();
  const isBusy = useStore(library, (state) => state.isBusy);
  return (
    <EmptyState
      icon="book-outline"
      title={t(`knowledge.missing.${missing}.title`)}
      body={t(`knowledge.missing.${missing}.body`)}
    >
      <Button
        icon="refresh"
        label={t("knowledge.missing.check")}
        isBusy={isBusy}
        onPress={() => void library.retry()}
      />
    </EmptyState>
  );
}
