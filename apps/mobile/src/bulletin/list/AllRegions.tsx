import { useMemo, useState, type ReactNode } from "react";
import { RefreshControl, SectionList, View } from "react-native";
import { Section, Text } from "../../components";
import { useLocale, useTheme } from "../../providers";
import { useBulletin, useBulletinStore } from "../BulletinProvider";
import { CardSlice } from "./CardSlice";
import { RegionRow } from "./RegionRow";
import { useListedRegions } from "./useListedRegions";

const GROUPS = [5, 4, 3, 2, 1, undefined] as const;

type AllRegionsProps = {
  onOpenRegion: (id: string) => void;
  /** What scrolls above the list. */
  children: ReactNode;
};

/** The bulletin's scrolling page, which ends in every region, highest level first. */
export function AllRegions({
  onOpenRegion,
  children,
}: AllRegionsProps): ReactNode {
  const { t } = useLocale();
  const { colors } = useTheme();
  const store = useBulletinStore();
  const regions = useListedRegions();
  const { issue, freshness } = useBulletin();
  const hasBulletin = freshness !== null;
  const [isPulled, setPulled] = useState(false);

  const sections = useMemo(
    () =>
      GROUPS.map((level) => ({
        level,
        key: String(level),
        data: regions.filter(
          (region) => region.forecast?.dangerLevel === level,
        ),
      })).filter((section) => hasBulletin && section.data.length > 0),
    [regions, hasBulletin],
  );

  function pull(): void {
    setPulled(true);
    void store.retry().finally(() => setPulled(false));
  }

  return (
    <SectionList
      tabIndex={0}
      sections={sections}
      initialNumToRender={4}
      stickySectionHeadersEnabled={false}
      contentContainerStyle={{
        flexGrow: 1,
        paddingHorizontal: 16,
        paddingBottom: 24,
      }}
      ListHeaderComponentStyle={{ flexGrow: issue ? 0 : 1 }}
      refreshControl={
        <RefreshControl
          refreshing={isPulled}
          onRefresh={pull}
          tintColor={colors.muted}
        />
      }
      ListHeaderComponent={
        <View className="grow gap-3">
          {children}
          {sections.length > 0 && <Section title={t("bulletin.allRegions")} />}
        </View>
      }
      renderSectionHeader={({ section: { level, data } }) => (
        <Text
          role="heading"
          variant="note"
          tone="muted"
          className="px-0.5 pb-1.5 pt-3"
        >
          {level
            ? `${t(`bulletin.level.${level}`)} (${t("bulletin.levelNumber", { level })})`
            : t("bulletin.unrated.noRating")}{" "}
          · {t("bulletin.regionCount", { count: data.length })}
        </Text>
      )}
      renderItem={({ item, index, section }) => (
        <CardSlice index={index} count={section.data.length}>
          <RegionRow region={item} onOpen={onOpenRegion} />
        </CardSlice>
      )}
    />
  );
}
