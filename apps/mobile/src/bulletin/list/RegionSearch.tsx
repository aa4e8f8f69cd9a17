import { searchRegions } from "@lavina/domain";
import { useState, type ReactNode } from "react";
import { FlatList, KeyboardAvoidingView, View } from "react-native";
import { ListRow, RowGroup, Section, Text, TextField } from "../../components";
import { useLocale } from "../../providers";
import { BulletinStatus } from "../status/BulletinStatus";
import { CardSlice } from "./CardSlice";
import { OwnRegion } from "./OwnRegion";
import { RegionRow } from "./RegionRow";
import { useListedRegions } from "./useListedRegions";

type RegionSearchProps = {
  onOpenRegion: (id: string) => void;
  onOpenMap: () => void;
};

export function RegionSearch({
  onOpenRegion,
  onOpenMap,
}: RegionSearchProps): ReactNode {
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
              placeholder={t("bulletin.search.placeholder")}
              value={query}
              onChangeText={setQuery}
            />
            <BulletinStatus />
          </View>
        }
        ListEmptyComponent={
          // No picture: with the keyboard open, it would push the two actions out of view.
          <Section title={t("bulletin.search.noMatch")}>
            <Text tone="muted" className="px-0.5">
              {t("bulletin.search.hint")}
            </Text>
            <RowGroup>
              <ListRow
                icon="map-outline"
                title={t("bulletin.search.openMap")}
                onPress={onOpenMap}
              />
              <OwnRegion onOpenRegion={onOpenRegion} />
            </RowGroup>
          </Section>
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
