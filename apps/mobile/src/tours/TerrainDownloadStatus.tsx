import type { ReactNode } from "react";
import { View } from "react-native";
import { useStore } from "zustand";
import { Button, Text } from "../components";
import type { TranslationKey } from "../i18n";
import type { QueryState } from "../lib";
import { useLocale } from "../providers";
import { UNKNOWN_SLOPE_COLOR } from "./slopeBands";
import { useToursStore } from "./store";
import { Swatch } from "./Swatch";

type UnknownSlopeProps = { title: string; reason: string; action?: ReactNode };

export function UnknownSlope({
  title,
  reason,
  action,
}: UnknownSlopeProps): ReactNode {
  return (
    <View className="flex-row flex-wrap items-center justify-end">
      <View className="min-w-[60%] flex-1">
        <View className="flex-row items-center gap-1.5">
          <Swatch color={UNKNOWN_SLOPE_COLOR} />
          <Text variant="strong" className="shrink">
            {title}
          </Text>
        </View>
        <Text variant="caption" tone="muted">
          {reason}
        </Text>
      </View>
      {action}
    </View>
  );
}

function getReasonKey({
  failure,
  isRefreshing,
}: QueryState<null>): TranslationKey {
  if (!failure) return "tours.slope.asking";
  if (failure === "timeout" && isRefreshing) return "common.stillTrying";
  return failure === "unreachable"
    ? "tours.slope.whenOnline"
    : `common.failure.${failure}`;
}

type TerrainDownloadStatusProps = { tourId: string; title: string };

/** Says why a tour's samples or grids are still missing, with a retry. */
export function TerrainDownloadStatus({
  tourId,
  title,
}: TerrainDownloadStatusProps): ReactNode {
  const { t } = useLocale();
  const download = useToursStore().analysis.getDownload(tourId);
  const state = useStore(download);
  return (
    <UnknownSlope
      title={title}
      reason={t(getReasonKey(state))}
      action={
        state.failure && (
          <Button
            variant="plain"
            className="-mr-3"
            label={t("common.retry")}
            isBusy={state.isBusy}
            onPress={() => void download.retry()}
          />
        )
      }
    />
  );
}
