import { getSuccessorDueMs, swissDay } from "@lavina/domain";
import type { ReactNode } from "react";
import { View } from "react-native";
import { useStore } from "zustand";
import { Icon, OfflineStrip, Text, useStaleDataText } from "../../components";
import { useLocale, type Locale } from "../../providers";
import {
  useBulletin,
  useBulletinNow,
  useBulletinStore,
} from "../BulletinProvider";

type Warning = { title: string; body?: string; isUrgent?: boolean };

function formatUpdateDue(
  since: string | number,
  nowMs: number,
  { t, format }: Locale,
): string {
  return t("status.updateDue", {
    time: format.zoned(format.since(since, nowMs), nowMs),
  });
}

/** The warning's text, for views too small for the whole status. Null unless an update is due. */
export function useUpdateDueText(): string | null {
  const locale = useLocale();
  const nowMs = useBulletinNow();
  const { freshness } = useBulletin();
  const { issue, clock } = useBulletinStore();
  const cached = useStore(issue, (state) => state.cached);
  if (!cached || freshness !== "updateDue") return null;
  const nextUpdate = cached.value.validity?.nextUpdate;
  if (nextUpdate && nowMs >= Date.parse(nextUpdate))
    return formatUpdateDue(nextUpdate, nowMs, locale);
  return clock.wasSetBack()
    ? locale.t("status.clockSetBack")
    : formatUpdateDue(cached.fetchedAtMs, nowMs, locale);
}

function useWarning(): Warning | null {
  const locale = useLocale();
  const { t, format } = locale;
  const nowMs = useBulletinNow();
  const { freshness } = useBulletin();
  const { cached, failure } = useStore(useBulletinStore().issue);
  const updateDueText = useUpdateDueText();
  const formatMoment = (time: string): string =>
    format.zoned(format.dayAndTime(time, nowMs), nowMs);
  if (!cached) return null;

  const { validity } = cached.value;
  // "No bulletin" has no end of validity, but the season can start on any evening.
  if (!validity)
    return failure && swissDay(cached.fetchedAtMs) !== swissDay(nowMs)
      ? { title: formatUpdateDue(cached.fetchedAtMs, nowMs, locale) }
      : null;
  if (freshness === "outdated")
    return {
      isUrgent: true,
      title: t("status.outdated.title"),
      body: t("status.outdated.body", {
        when: formatMoment(validity.validUntil),
      }),
    };
  if (updateDueText) return { title: updateDueText };
  return nowMs < Date.parse(validity.validFrom)
    ? {
        title: t("status.notYetValid", {
          when: formatMoment(validity.validFrom),
        }),
      }
    : null;
}

/** When the server was last asked for the overdue successor, or why asking failed. */
function useConnectionText(): string | null {
  const { t, format } = useLocale();
  const nowMs = useBulletinNow();
  const { issue } = useBulletinStore();
  const { cached, failure } = useStore(issue);
  const checkedAtMs = useStore(issue.checkedAtMs);
  const staleDataText = useStaleDataText(issue);
  const validity = cached?.value.validity;
  const hasAnswered = failure === null || failure === "staleReply";
  return hasAnswered && validity && checkedAtMs >= getSuccessorDueMs(validity)
    ? t("status.lastChecked", { time: format.since(checkedAtMs, nowMs) })
    : staleDataText;
}

/** Goes above any levels: says when the bulletin is outdated, due for an update, or could not be refreshed. */
export function BulletinStatus(): ReactNode {
  const { issue } = useBulletinStore();
  const warning = useWarning();
  const connectionText = useConnectionText();
  if (!warning) return <OfflineStrip query={issue} />;

  const { title, body, isUrgent } = warning;
  const tone = isUrgent ? "card" : "ink";
  return (
    <View
      accessible
      role={isUrgent ? "alert" : "status"}
      aria-live="polite"
      className={`rounded-2xl px-3.5 py-2 ${isUrgent ? "bg-ink" : "bg-tint"}`}
    >
      <View className="flex-row items-center gap-1.5">
        <Icon
          name={isUrgent ? "alert-circle" : "time"}
          size={20}
          tone={isUrgent ? "card" : "accent"}
        />
        <Text
          variant={isUrgent ? "label" : "strong"}
          tone={tone}
          className="shrink"
        >
          {title}
        </Text>
      </View>
      {[body, connectionText].filter(Boolean).map((line) => (
        <Text key={line} variant="caption" tone={tone}>
          {line}
        </Text>
      ))}
    </View>
  );
}
