import {
  CHECK_ITEMS,
  highestPoint,
  type CheckStep,
  type LatLon,
  type Tour,
} from "@lavina/domain";
import { useMemo, type ComponentType, type ReactNode } from "react";
import { BulletinStatus, RegionRow } from "../../bulletin";
import { ListRow, RowGroup } from "../../components";
import { useLocale } from "../../providers";
import { LegRow } from "../detail/TrackBulletin";
import type { RatedGround } from "../hooks";
import { MissingBulletinRow, useHasBulletin } from "../MissingBulletinRow";
import { CorridorRow, ShowOnMapRow, type TourLinks } from "../TourMapRows";
import { CheckRow, CheckRows, ClearedBanner } from "./Checklist";
import { Cruxes } from "./Cruxes";

export type StepProps = {
  tour: Tour;
  /** Null if the track is lost. */
  ground: RatedGround | null;
  links: TourLinks;
  onOpenWeather: (point: LatLon) => void;
};

function Conditions({
  tour,
  ground,
  links,
  onOpenWeather,
}: StepProps): ReactNode {
  const { t, format } = useLocale();
  const hasBulletin = useHasBulletin();
  const [bulletin, weather, ...others] = CHECK_ITEMS.conditions;
  const top = useMemo(() => {
    const own = highestPoint(ground?.track.flat() ?? []);
    return own?.eleM === null
      ? highestPoint(ground?.samples.flat() ?? [])
      : own;
  }, [ground]);

  return (
    <>
      <ClearedBanner tour={tour} />
      <BulletinStatus />
      <RowGroup>
        <CheckRow tour={tour} item={bulletin} />
        {!hasBulletin && <MissingBulletinRow />}
        {hasBulletin &&
          ground?.legs.map((leg) =>
            leg.region?.forecast ? (
              <RegionRow
                key={leg.region.id}
                hasRoses
                region={leg.region}
                onOpen={links.onOpenRegion}
              />
            ) : (
              <LegRow
                key={leg.region?.id ?? ""}
                leg={leg}
                isSampled={ground.isSampled}
                onOpenRegion={links.onOpenRegion}
              />
            ),
          )}
      </RowGroup>
      <RowGroup>
        <CheckRow tour={tour} item={weather} />
        {top && (
          <ListRow
            icon="partly-sunny-outline"
            title={t(
              `tours.check.weather${top.eleM === null ? "Start" : "Top"}`,
            )}
            subtitle={
              top.eleM === null ? "" : format.quantity("elevationM", top.eleM)
            }
            onPress={() => onOpenWeather({ lat: top.lat, lon: top.lon })}
          />
        )}
      </RowGroup>
      <CheckRows tour={tour} items={others} />
    </>
  );
}

function Terrain({ tour, ground, links }: StepProps): ReactNode {
  const [route, cruxes, ...others] = CHECK_ITEMS.terrain;
  return (
    <>
      <RowGroup>
        <CheckRow tour={tour} item={route} />
        {ground && <ShowOnMapRow tour={tour} links={links} />}
        {ground && (
          <CorridorRow tour={tour} track={ground.track} links={links} />
        )}
      </RowGroup>
      <BulletinStatus />
      <RowGroup>
        <CheckRow tour={tour} item={cruxes} />
        {ground && <Cruxes ground={ground} />}
      </RowGroup>
      <CheckRows tour={tour} items={others} />
    </>
  );
}

function People({ tour }: StepProps): ReactNode {
  return <CheckRows tour={tour} items={CHECK_ITEMS.people} />;
}

/** Each step's items, each beside what it asks about. */
export const STEP_CONTENTS: Record<CheckStep, ComponentType<StepProps>> = {
  conditions: Conditions,
  terrain: Terrain,
  people: People,
};
