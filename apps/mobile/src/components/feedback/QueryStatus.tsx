import type { FailureCause } from "@lavina/domain";
import type { ReactNode } from "react";
import { View } from "react-native";
import { useStore } from "zustand";
import { useNow } from "../../hooks";
import type { TranslationKey } from "../../i18n";
import type { Query } from "../../lib";
import { useLocale } from "../../providers";
import { Button } from "../forms";
import { Icon, Text } from "../media";
import { EmptyState } from "./EmptyState";
import { Skeleton } from "./Skeleton";

function getStaleDataKey(failure: FailureCause): TranslationKey {
  if (failure === "unreachable" || failure === "timeout")
    return "common.offline";
  if (failure === "badReply" || failure === "staleReply")
    return `common.rejected.${failure}`;
  return failure === "loginPage" ? "common.loginNeeded" : "common.serverFailed";
}

/** Why refreshing failed, and how old the cached data is. Null unless both apply. */
export function useStaleDataText(query: Query<unknown>): string | null {
  const { t, format } = useLocale();
  const nowMs = useNow();
  const { cached, failure } = useStore(query);
  if (!cached || !failure) return null;
  const time = format.dateTime(cached.fetchedAtMs, nowMs);
  return format.zoned(t(getStaleDataKey(failure), { time }), nowMs);
}

type OfflineStripProps = { query: Query<unknown> };

/** Says how old the data on screen is, once refreshing it has failed. */
export function OfflineStrip({ query }: OfflineStripProps): ReactNode {
  const { t } = useLocale();
  const text = useStaleDataText(query);
  const isBusy = useStore(query, (state) => state.isBusy);
  if (!text) return null;
  return (
    <View
      role="status"
      aria-live="polite"
      className="-my-2 flex-row flex-wrap items-center justify-end gap-x-2"
    >
      <Icon name="cloud-offline-outline" size={18} tone="muted" />
      <Text variant="caption" tone="muted" className="min-w-[40%] flex-1 py-1">
        {text}
      </Text>
      <Button
        variant="plain"
        label={t("common.retry")}
        isBusy={isBusy}
        onPress={() => void query.retry()}
        className="-mr-4"
      />
    </View>
  );
}

type QueryPlaceholderProps = {
  query: Query<unknown>;
  failedTitle: string;
  skeleton: number[];
};

/** Takes the place of data that is not cached yet: a skeleton, or the failure with a retry. */
export function QueryPlaceholder({
  query,
  failedTitle,
  skeleton,
}: QueryPlaceholderProps): ReactNode {
  const { t } = useLocale();
  const { failure, isRefreshing, isBusy } = useStore(query);
  if (!failure) return <Skeleton heights={skeleton} />;
  const isStillWaiting = isRefreshing && failure === "timeout";
  return (
    <EmptyState
      icon="cloud-offline-outline"
      title={failedTitle}
      body={t(
        isStillWaiting ? "common.stillTrying" : `common.failure.${failure}`,
      )}
    >
      <Button
        icon="refresh"
        label={t("common.retry")}
        isBusy={isBusy}
        onPress={() => void query.retry()}
      />
    </EmptyState>
  );
}
