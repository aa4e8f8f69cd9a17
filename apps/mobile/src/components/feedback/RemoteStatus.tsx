import type { ReactNode } from "react";
import { View } from "react-native";
import { useStore } from "zustand";
import { useNow } from "../../hooks";
import type { Remote } from "../../lib";
import { useLocale } from "../../providers";
import { Button } from "../forms";
import { Icon, Text } from "../media";
import { EmptyState } from "./EmptyState";
import { Skeleton } from "./Skeleton";

type OfflineStripProps = { remote: Remote<unknown> };

/** Says how old the data on screen is, once refreshing it has failed. */
export function OfflineStrip({ remote }: OfflineStripProps): ReactNode {
  const { t, format } = useLocale();
  const nowMs = useNow();
  const { held, failure, isRefreshing } = useStore(remote);
  if (!held || !failure) return null;
  return (
    <View
      role="status"
      aria-live="polite"
      className="-my-2 flex-row flex-wrap items-center justify-end gap-x-2"
    >
      <Icon name="cloud-offline-outline" size={18} tone="muted" />
      <Text variant="caption" tone="muted" className="min-w-[40%] flex-1">
        {format.zoned(
          t("common.offline", {
            time: format.dateTime(held.fetchedAtMs, nowMs),
          }),
          nowMs,
        )}
      </Text>
      <Button
        variant="plain"
        label={t("common.retry")}
        isBusy={isRefreshing}
        onPress={() => void remote.refresh()}
        className="-mr-4"
      />
    </View>
  );
}

type RemotePlaceholderProps = {
  remote: Remote<unknown>;
  failedTitle: string;
  skeleton: number[];
};

/** Takes the place of data that is not held yet: a skeleton, or the failure with a retry. */
export function RemotePlaceholder({
  remote,
  failedTitle,
  skeleton,
}: RemotePlaceholderProps): ReactNode {
  const { t } = useLocale();
  const { failure, isRefreshing } = useStore(remote);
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
        isBusy={isRefreshing && !isStillWaiting}
        onPress={() => void remote.restart()}
      />
    </EmptyState>
  );
}
