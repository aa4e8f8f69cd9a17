import { SECOND_MS } from "@lavina/domain";
import { useEffect, type ReactNode } from "react";
import { View } from "react-native";
import { Button, Card, ListRow, Text } from "../components";
import { useGps, useNow, usePosition, useShareText } from "../hooks";
import { usePositionStore } from "../lib";
import { fixAgeText, isOld } from "../map";
import { useLocale, type Fix } from "../providers";
import {
  formatAccuracy,
  formatPositionMessage,
  listPositionFigures,
} from "./positionText";

const ACCESS_POLL_INTERVAL_MS = 2 * SECOND_MS;

type KnownPositionProps = { fix: Fix };

function KnownPosition({ fix }: KnownPositionProps): ReactNode {
  const locale = useLocale();
  const { t } = locale;
  const nowMs = useNow();
  const shareText = useShareText();
  const when = fixAgeText(fix, nowMs, locale);
  const isFixOld = isOld(fix, nowMs);
  const details = [
    !isFixOld && t("emergency.position.located", { when }),
    formatAccuracy(fix, locale),
  ];
  return (
    <View className="gap-2 p-3.5">
      {isFixOld && (
        <Text variant="strong">{t("map.position.old", { when })}</Text>
      )}
      <View className="flex-row flex-wrap justify-between gap-x-4 gap-y-2">
        {listPositionFigures(fix, locale).map(({ label, value }, index) => (
          <View
            key={label}
            accessible
            className={index === 0 ? "w-full" : "max-w-full"}
          >
            <Text variant="caption" tone="muted">
              {label}
            </Text>
            <Text selectable variant="title">
              {value}
            </Text>
          </View>
        ))}
      </View>
      <Text variant="caption" tone="muted" className="pb-1">
        {details.filter(Boolean).join(" · ")}
      </Text>
      <Button
        variant="secondary"
        icon="share-outline"
        label={t("emergency.position.share")}
        onPress={() => shareText(formatPositionMessage(fix, nowMs, locale))}
      />
    </View>
  );
}

function UnknownPosition(): ReactNode {
  const { t } = useLocale();
  const position = usePositionStore();
  const access = usePosition((state) => state.access);

  // The quick settings switch location on without any event that reaches the app.
  useEffect(() => {
    if (access !== "switchedOff") return;
    const timer = setInterval(
      () => void position.checkAccess(),
      ACCESS_POLL_INTERVAL_MS,
    );
    return () => clearInterval(timer);
  }, [position, access]);

  // After "Only this time", Android reports "denied" although it would still prompt.
  async function requestOrOpenSettings(): Promise<void> {
    if ((await position.requestAccess()) !== "granted")
      await position.openSettings();
  }

  if (access === "granted")
    return (
      <ListRow
        icon="navigate-outline"
        title={t("emergency.position.locating")}
        subtitle={t("emergency.position.dontWait")}
      />
    );
  if (access === "denied" || access === "switchedOff")
    return (
      <ListRow
        icon="navigate-outline"
        title={t(`map.position.${access}`)}
        subtitle={t("map.position.openSettings")}
        onPress={() => void requestOrOpenSettings()}
      />
    );
  return (
    <ListRow
      icon="navigate-outline"
      title={t("emergency.position.show")}
      onPress={() => void position.requestAccess()}
    />
  );
}

/** Needs only the GPS, so it works on a phone that has never been online. */
export function PositionCard(): ReactNode {
  useGps();
  const fix = usePosition((state) => state.fix);
  return <Card>{fix ? <KnownPosition fix={fix} /> : <UnknownPosition />}</Card>;
}
