import { swissDaysBetween } from "@lavina/domain";
import type { ReactNode } from "react";
import { Text } from "../../components";
import { useLocale, type Locale } from "../../providers";
import { useBulletin, useBulletinNow } from "../BulletinProvider";

const NEAR_DAYS = ["yesterday", "today", "tomorrow"] as const;

/** "yesterday 17:00", or "Tue 5 Jan, 17:00". */
function formatShortTime(
  time: string,
  nowMs: number,
  { t, format }: Locale,
): string {
  const day = NEAR_DAYS[swissDaysBetween(nowMs, Date.parse(time)) + 1];
  return day
    ? t(`status.${day}`, { time: format.clock(time) })
    : format.dateTime(time, nowMs);
}

type IssueTimesProps = { className?: string };

export function IssueTimes({ className }: IssueTimesProps): ReactNode {
  const locale = useLocale();
  const { t, format } = locale;
  const nowMs = useBulletinNow();
  const { issue, freshness } = useBulletin();
  if (!issue?.validity) return null;
  const { issuedAt, validUntil } = issue.validity;
  const isWithinToday = [issuedAt, validUntil].every(
    (time) => swissDaysBetween(nowMs, Date.parse(time)) === 0,
  );
  // The outdated warning gives the end of validity itself.
  const text = t(
    freshness === "outdated" ? "status.issued" : "status.issuedAndValid",
    {
      issued: formatShortTime(issuedAt, nowMs, locale),
      until: isWithinToday
        ? format.clock(validUntil)
        : formatShortTime(validUntil, nowMs, locale),
    },
  );
  return (
    <Text variant="caption" tone="muted" className={className}>
      {format.zoned(text, nowMs)}
    </Text>
  );
}
