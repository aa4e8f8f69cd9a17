import { isAwaited } from "@lavina/domain";
import type { ReactNode } from "react";
import { EmptyState, QueryPlaceholder } from "../../components";
import { useLocale } from "../../providers";
import { useBulletin, useBulletinStore } from "../BulletinProvider";

type BulletinGateProps = { children: ReactNode };

/** Shows its children when there is a bulletin, and otherwise why there is none. */
export function BulletinGate({ children }: BulletinGateProps): ReactNode {
  const { t } = useLocale();
  const store = useBulletinStore();
  const { issue } = useBulletin();
  if (!issue)
    return (
      <QueryPlaceholder
        query={store.issue}
        failedTitle={t("status.failed")}
        skeleton={[20, 250, 28, 72, 72]}
      />
    );
  if (isAwaited(issue))
    return (
      <EmptyState
        icon="time-outline"
        title={t("status.awaited.title")}
        body={t("status.awaited.body")}
      />
    );
  if (!issue.validity)
    return (
      <EmptyState
        icon="calendar-outline"
        title={t("bulletin.offSeason.title")}
        body={t("bulletin.offSeason.body")}
      />
    );
  return children;
}
