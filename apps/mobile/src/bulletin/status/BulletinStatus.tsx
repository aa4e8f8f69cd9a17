import { swissDay } from "@lavina/domain";
import type { ReactNode } from "react";
import { View } from "react-native";
import { useStore } from "zustand";
import { Banner, OfflineStrip, Text } from "../../components";
import { useNow } from "../../hooks";
import { useLocale, type Locale } from "../../providers";
import { useBulletin, useBulletinStore } from "../BulletinProvider";

type IssueTimesProps = { className?: string };

export function IssueTimes({ className = "" }: IssueTimesProps): ReactNode {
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
    <View className={`flex-row flex-wrap gap-x-3 ${className}`}>
      {times.map((time) => (
        <Text key={time} variant="caption" tone="muted" className="shrink">
          {time}
        </Text>
      ))}
    </View>
  );
}

function formatUpdateDue(
  sinceMs: number,
  nowMs: number,
  { t, format }: Locale,
): string {
  const time = format.zoned(format.since(sinceMs, nowMs), nowMs);
  return t("bulletin.updateDue", { time });
}

/** The banner's text, for views too small for a banner. Null unless freshness is "updateDue". */
export function useUpdateDueText(): string | null {
  const locale = useLocale();
  const nowMs = useNow();
  const { issue, freshness } = useBulletin();
  const nextUpdate = issue?.validity?.nextUpdate;
  return freshness === "updateDue" && nextUpdate
    ? formatUpdateDue(Date.parse(nextUpdate), nowMs, locale)
    : null;
}

type UpdateDueProps = { sinceMs: number };

function UpdateDue({ sinceMs }: UpdateDueProps): ReactNode {
  const locale = useLocale();
  const nowMs = useNow();
  return <Banner icon="time" title={formatUpdateDue(sinceMs, nowMs, locale)} />;
}

/** "No bulletin" has no end of validity, but the season can start on any evening. */
function OffSeasonBanner(): ReactNode {
  const nowMs = useNow();
  const { cached, failure } = useStore(useBulletinStore().issue);
  if (!cached || !failure || swissDay(cached.fetchedAtMs) === swissDay(nowMs))
    return null;
  return <UpdateDue sinceMs={cached.fetchedAtMs} />;
}

function FreshnessBanner(): ReactNode {
  const { t, format } = useLocale();
  const nowMs = useNow();
  const { issue, freshness } = useBulletin();
  if (!issue?.validity) return <OffSeasonBanner />;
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
  if (freshness === "updateDue" && nextUpdate)
    return <UpdateDue sinceMs={Date.parse(nextUpdate)} />;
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
      <OfflineStrip query={issue} />
    </>
  );
}
