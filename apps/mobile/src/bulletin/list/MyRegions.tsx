import { MINUTE_MS } from "@lavina/domain";
import { useState, type ReactNode } from "react";
import { ListRow, RowGroup, Section } from "../../components";
import { useGps, usePosition } from "../../hooks";
import { usePositionStore } from "../../lib";
import { useLocale, type Fix } from "../../providers";
import { useBulletin } from "../BulletinProvider";
import { useMyRegions, useRecentFix } from "../myRegions";
import { RegionRow } from "./RegionRow";

/** A region needs no steady GPS: one fix every so often spares the battery. */
const RELOCATE_AFTER_MS = 5 * MINUTE_MS;
const COARSE_ACCURACY_M = 500;

function isCoarseFix(fix: Fix | null): boolean {
  return (fix?.accuracyM ?? 0) > COARSE_ACCURACY_M;
}

/** Takes the place of the user's own region while that is unknown. */
function LocationRow(): ReactNode {
  const { t } = useLocale();
  const position = usePositionStore();
  const access = usePosition((state) => state.access);
  const fix = useRecentFix();
  const hasShapes = useBulletin().regions.some(({ polygon }) => polygon);
  const [wasRefused, setRefused] = useState(false);

  if (access === "granted") {
    const noRegionReason =
      hasShapes && !isCoarseFix(fix) ? "outside" : "regionUnknown";
    return (
      <ListRow
        icon="navigate-outline"
        title={t(`bulletin.mine.${fix ? noRegionReason : "locating"}`)}
      />
    );
  }
  if (wasRefused) {
    return (
      <ListRow
        icon="navigate-outline"
        title={t("bulletin.mine.noLocation")}
        subtitle={t("bulletin.mine.openSettings")}
        onPress={() => void position.openSettings()}
      />
    );
  }
  const ask = (): void =>
    void position
      .requestAccess()
      .then((answer) => setRefused(answer !== "granted"));
  return (
    <ListRow
      icon="navigate-outline"
      title={t("bulletin.mine.locate")}
      onPress={ask}
    />
  );
}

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
  const isCoarse = isCoarseFix(useRecentFix());
  useGps(useRecentFix(RELOCATE_AFTER_MS) === null || isCoarse);

  return (
    <Section title={t("bulletin.mine.title")}>
      <RowGroup>
        {isCoarse && mine[0]?.isHere && (
          <ListRow
            icon="navigate-outline"
            title={t("bulletin.mine.coarseTitle")}
            subtitle={t("bulletin.mine.coarseBody")}
          />
        )}
        {mine.map(({ region, isHere }) => (
          <RegionRow
            key={region.id}
            hasRoses
            region={region}
            isHere={isHere}
            onOpen={onOpenRegion}
          />
        ))}
        {mine.length === 0 && (
          <ListRow
            icon="star-outline"
            title={t("bulletin.mine.emptyTitle")}
            subtitle={t("bulletin.mine.emptyBody")}
            onPress={onSearch}
          />
        )}
        {!mine[0]?.isHere && <LocationRow />}
      </RowGroup>
    </Section>
  );
}
