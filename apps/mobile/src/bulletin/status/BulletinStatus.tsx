import type { ReactNode } from "react";
import { View } from "react-native";
import { Banner, OfflineStrip, Text } from "../../components";
import { useNow } from "../../hooks";
import { useLocale } from "../../providers";
import { useBulletin, useBulletinStore } from "../BulletinProvider";

export function IssueTimes(): ReactNode {
  const { t, format } = useLocale();
  const nowMs = useNow();
  const validity = useBulletin().issue?.validity;
  if (!validity) return null;
  const times = [
    t("bulletin.issued", { time: format.dateTime(validity.issuedAt, nowMs) }),
    format.zoned(
      t("bulletin.validUntil", {
        time: format.dateTime(validity.validUntil, nowMs),
      }),
      nowMs,
    ),
  ];
  return (
    <View className="flex-row flex-wrap gap-x-3">
      {times.map((time) => (
        <Text key={time} variant="caption" tone="muted" className="shrink">
          {time}
        </Text>
      ))}
    </View>
  );
}

function FreshnessBanner(): ReactNode {
  const { t, format } = useLocale();
  const nowMs = useNow();
  const { issue, freshness } = useBulletin();
  if (!issue?.validity) return null;
  const { validFrom, validUntil, nextUpdate } = issue.validity;

  if (freshness === "outdated") {
    const when = format.zoned(format.dayAndTime(validUntil, nowMs), nowMs);
    return (
      <Banner
        isUrgent
        icon="alert-circle"
        title={t("bulletin.outdated.title")}
        body={t("bulletin.outdated.body", { when })}
      />
    );
  }
  if (freshness === "updateDue" && nextUpdate) {
    return (
      <Banner
        icon="time"
        title={t("bulletin.updateDue", {
          time: format.zoned(format.since(nextUpdate, nowMs), nowMs),
        })}
      />
    );
  }
  if (nowMs < Date.parse(validFrom)) {
    return (
      <Banner
        icon="time"
        title={t("bulletin.notYetValid", {
          when: format.zoned(format.dayAndTime(validFrom, nowMs), nowMs),
        })}
      />
    );
  }
  return null;
}

/** Goes above any levels: says when the bulletin is outdated, due for an update, or could not be refreshed. */
export function BulletinStatus(): ReactNode {
  const { issue } = useBulletinStore();
  return (
    <>
      <FreshnessBanner />
      <OfflineStrip remote={issue} />
    </>
  );
}
