import { MINUTE_MS } from "@lavina/domain";
import { useState, type ReactNode } from "react";
import { ListRow } from "../../components";
import { useGps, usePosition } from "../../hooks";
import { usePositionStore } from "../../lib";
import { useLocale, type Fix } from "../../providers";
import { useBulletin } from "../BulletinProvider";
import { useRecentFix } from "../myRegions";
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

/** Separate, so that a change of the screen's focus renders nothing else. */
function GpsRequest(): ReactNode {
  const fix = useRecentFix(RELOCATE_AFTER_MS);
  useGps(fix === null || isCoarseFix(fix));
  return null;
}

type OwnRegionProps = { onOpenRegion: (id: string) => void };

/** The region that the user stands in, or the way to find it. */
export function OwnRegion({ onOpenRegion }: OwnRegionProps): ReactNode {
  const { t } = useLocale();
  const { regionAt } = useBulletin();
  const fix = useRecentFix();
  const region = fix && regionAt(fix);
  return (
    <>
      <GpsRequest />
      {region && isCoarseFix(fix) && (
        <ListRow
          icon="navigate-outline"
          title={t("bulletin.mine.coarseTitle")}
          subtitle={t("bulletin.mine.coarseBody")}
        />
      )}
      {region ? (
        <RegionRow region={region} isHere onOpen={onOpenRegion} />
      ) : (
        <LocationRow />
      )}
    </>
  );
}
