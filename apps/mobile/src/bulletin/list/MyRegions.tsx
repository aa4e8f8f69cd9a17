import type { ReactNode } from "react";
import { ListRow, RowGroup, Section } from "../../components";
import { useLocale } from "../../providers";
import { useSectionTitle } from "../map/titles";
import { useMyRegions } from "../myRegions";
import { OwnRegion } from "./OwnRegion";
import { RegionRow } from "./RegionRow";

type MyRegionsProps = {
  alsoIds?: string[];
  onOpenRegion: (id: string) => void;
  onSearch: () => void;
};

export function MyRegions({
  alsoIds,
  onOpenRegion,
  onSearch,
}: MyRegionsProps): ReactNode {
  const { t } = useLocale();
  const mine = useMyRegions(alsoIds);
  const isLocated = mine.some(({ isHere }) => isHere);
  const ownRegion = <OwnRegion key="own" onOpenRegion={onOpenRegion} />;
  const title = useSectionTitle(t("bulletin.mine.title"));

  return (
    <Section title={title}>
      <RowGroup>
        {isLocated && ownRegion}
        {mine.map(
          ({ region, isHere }) =>
            !isHere && (
              <RegionRow
                key={region.id}
                region={region}
                onOpen={onOpenRegion}
              />
            ),
        )}
        {mine.length === 0 && (
          <ListRow
            icon="star-outline"
            title={t("bulletin.mine.emptyTitle")}
            subtitle={t("bulletin.mine.emptyBody")}
            onPress={onSearch}
          />
        )}
        {!isLocated && ownRegion}
      </RowGroup>
    </Section>
  );
}
