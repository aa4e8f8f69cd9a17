import { searchRegions } from "@lavina/domain";
import { useState, type ReactNode } from "react";
import { FlatList, KeyboardAvoidingView, View } from "react-native";
import { EmptyState, TextField } from "../../components";
import { useLocale } from "../../providers";
import { BulletinStatus } from "../status/BulletinStatus";
import { CardSlice } from "./CardSlice";
import { RegionRow } from "./RegionRow";
import { useListedRegions } from "./useListedRegions";

type RegionSearchProps = { onOpenRegion: (id: string) => void };

export function RegionSearch({ onOpenRegion }: RegionSearchProps): ReactNode {
  const { t } = useLocale();
  const [query, setQuery] = useState("");
  const matches = searchRegions(useListedRegions(), query);
  return (
    <KeyboardAvoidingView behavior="padding" className="flex-1">
      <FlatList
        data={matches}
        keyboardDismissMode="on-drag"
        keyboardShouldPersistTaps="handled"
        contentContainerClassName="px-4 pb-6"
        ListHeaderComponent={
          <View className="gap-3 pb-3">
            <TextField
              autoFocus
              autoCorrect={false}
              returnKeyType="search"
              label={t("bulletin.search.field")}
              value={query}
              onChangeText={setQuery}
            />
            <BulletinStatus />
          </View>
        }
        ListEmptyComponent={
          <EmptyState
            icon="search"
            title={t("bulletin.search.noMatch")}
            body={t("bulletin.search.hint")}
          />
        }
        renderItem={({ item, index }) => (
          <CardSlice index={index} count={matches.length}>
            <RegionRow region={item} onOpen={onOpenRegion} />
          </CardSlice>
        )}
      />
    </KeyboardAvoidingView>
  );
}
