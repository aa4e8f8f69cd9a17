import type { ReactNode } from "react";
import {
  CallRow,
  Card,
  ListRow,
  RowGroup,
  Sheet,
  Text,
} from "../../components";
import { useNow, usePosition } from "../../hooks";
import { usePositionStore } from "../../lib";
import { useLocale, type Fix } from "../../providers";
import { fixAgeText, isOld } from "./fixAge";

/** About a metre. */
const COORDINATE_DECIMALS = 5;

const SERVICES = [
  { number: "1414", name: "rega" },
  { number: "144", name: "ambulance" },
  { number: "112", name: "europe" },
] as const;

type CoordinatesProps = { fix: Fix };

function Coordinates({ fix }: CoordinatesProps): ReactNode {
  const locale = useLocale();
  const { t, format } = locale;
  const nowMs = useNow();
  const degrees = (value: number, side: "N" | "S" | "E" | "W"): string =>
    `${format.figure(Math.abs(value), COORDINATE_DECIMALS)}°\u00A0${side}`;
  const latitude = degrees(fix.lat, fix.lat < 0 ? "S" : "N");
  const longitude = degrees(fix.lon, fix.lon < 0 ? "W" : "E");
  const when = fixAgeText(fix, nowMs, locale);
  return (
    <Card className="gap-0.5 px-3.5 py-3">
      <Text variant="caption" tone="muted">
        {t("map.emergency.position")}
      </Text>
      <Text selectable variant="title">
        {`${latitude}  ${longitude}`}
      </Text>
      {isOld(fix, nowMs) ? (
        <Text variant="strong">{t("map.position.old", { when })}</Text>
      ) : (
        <Text>{t("map.emergency.measured", { when })}</Text>
      )}
      {fix.accuracyM !== null && (
        <Text tone="muted">
          {t("map.emergency.accuracy", {
            distance: format.distance(fix.accuracyM),
          })}
        </Text>
      )}
    </Card>
  );
}

function NoCoordinates(): ReactNode {
  const { t } = useLocale();
  const position = usePositionStore();
  const access = usePosition((state) => state.access);
  if (access === "granted")
    return (
      <ListRow
        icon="navigate-outline"
        title={t("bulletin.mine.locating")}
        subtitle={t("map.emergency.dontWait")}
      />
    );
  if (access === "denied" || access === "switchedOff")
    return (
      <ListRow
        icon="navigate-outline"
        title={t(`map.position.${access}`)}
        subtitle={t("map.position.openSettings")}
        onPress={() => void position.openSettings()}
      />
    );
  return (
    <ListRow
      icon="navigate-outline"
      title={t("map.emergency.showPosition")}
      onPress={() => void position.requestAccess()}
    />
  );
}

type EmergencySheetProps = { onClose: () => void };

/** Needs nothing from the institute, so it works on a phone that has never been online. */
export function EmergencySheet({ onClose }: EmergencySheetProps): ReactNode {
  const { t } = useLocale();
  const fix = usePosition((state) => state.fix);
  return (
    <Sheet title={t("map.emergency.title")} onClose={onClose}>
      {fix ? (
        <Coordinates fix={fix} />
      ) : (
        <Card>
          <NoCoordinates />
        </Card>
      )}
      <RowGroup>
        {SERVICES.map(({ number, name }) => (
          <CallRow
            key={number}
            number={number}
            title={t(`map.emergency.${name}.title`)}
            subtitle={t(`map.emergency.${name}.note`)}
          />
        ))}
      </RowGroup>
    </Sheet>
  );
}
