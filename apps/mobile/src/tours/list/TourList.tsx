import { useScrollToTop } from "@react-navigation/native";
import { useRef, type ReactNode } from "react";
import { FlatList, View } from "react-native";
import { useStore } from "zustand";
import { BulletinStatus } from "../../bulletin";
import { Banner, EmptyState, ScreenBody, Skeleton } from "../../components";
import { useLocale } from "../../providers";
import { useToursStore } from "../store";
import { ImportButtons } from "./ImportButtons";
import { TourCard } from "./TourCard";

type TourListProps = { onOpen: (tourId: string) => void };

export function TourList({ onOpen }: TourListProps): ReactNode {
  const { t } = useLocale();
  const { repository, activeId } = useToursStore();
  const { tours, status } = useStore(repository);
  const firstId = useStore(activeId);
  const listRef = useRef<FlatList>(null);
  useScrollToTop(listRef);

  if (status === "loading") {
    return (
      <ScreenBody>
        <Skeleton heights={[50, 160, 160, 160]} />
      </ScreenBody>
    );
  }
  if (status === "ready" && tours.length === 0) {
    return (
      <ScreenBody>
        <EmptyState
          icon="trail-sign-outline"
          title={t("tours.empty.title")}
          body={t("tours.empty.body")}
        >
          <ImportButtons isMainAction onImported={onOpen} />
        </EmptyState>
      </ScreenBody>
    );
  }
  return (
    <FlatList
      ref={listRef}
      data={[
        ...tours.filter(({ id }) => id === firstId),
        ...tours.filter(({ id }) => id !== firstId),
      ]}
      initialNumToRender={3}
      maxToRenderPerBatch={3}
      windowSize={5}
      // The share code's sheet is a child of this list, and its button must work with the keyboard open.
      keyboardShouldPersistTaps="handled"
      contentContainerStyle={{ paddingHorizontal: 16, paddingBottom: 12 }}
      ListHeaderComponent={
        <View className="gap-3 pb-3 pt-1">
          <ImportButtons onImported={onOpen} />
          {status === "unreadable" && (
            <Banner
              icon="alert-circle"
              title={t("tours.unreadable")}
              body={t("common.failure.unreadable")}
            />
          )}
          <BulletinStatus />
        </View>
      }
      renderItem={({ item }) => <TourCard tour={item} onOpen={onOpen} />}
    />
  );
}
