import { isUnderWay, type Area, type AreaStatus } from "@lavina/domain";
import { memo, type ReactNode } from "react";
import { View } from "react-native";
import {
  Button,
  Card,
  Flanked,
  Icon,
  IconButton,
  Text,
  type IconName,
} from "../../components";
import { useNow } from "../../hooks";
import { useLocale } from "../../providers";
import type { Shortfall } from "../../shop";
import { useOfflineStore } from "../store";
import { AreaAction } from "./AreaAction";
import { useOfflineArea, useProgress, useStatusText } from "./hooks";
import { ProgressBar } from "./ProgressBar";
import { Thumbnail } from "./Thumbnail";
import { formatDetail, formatLayers } from "./wording";

const STATUS_ICONS: Record<AreaStatus, IconName> = {
  queued: "time-outline",
  downloading: "download-outline",
  complete: "checkmark-circle",
  failed: "alert-circle",
  cancelled: "pause-circle",
};

type AreaCardProps = {
  area: Area;
  onShowOnMap: (areaId: string) => void;
  onRename: (area: Area) => void;
  onDelete: (area: Area) => void;
  onShortfall: (shortfall: Shortfall) => void;
};

/** Memoised, so that a batch of one download renders no other card. */
export const AreaCard = memo(function AreaCard({
  area: stored,
  onShowOnMap,
  onRename,
  onDelete,
  onShortfall,
}: AreaCardProps): ReactNode {
  const locale = useLocale();
  const { t, format } = locale;
  const store = useOfflineStore();
  const nowMs = useNow();
  const area = useOfflineArea(stored);
  const progress = useProgress(area);
  const statusText = useStatusText(area);
  const { name } = area;
  const tone = area.status === "complete" && !area.isLost ? "accent" : "ink";

  return (
    <Card role="group" aria-label={name}>
      <View className="gap-2.5 p-3.5">
        <Flanked leading={<Thumbnail area={stored} />}>
          <Text role="heading" variant="heading">
            {name}
          </Text>
          <View className="flex-row items-center gap-1.5 py-0.5">
            <Icon
              name={STATUS_ICONS[area.isLost ? "failed" : area.status]}
              size={18}
              tone={tone}
            />
            <Text variant="strong" tone={tone} className="shrink">
              {statusText}
            </Text>
          </View>
          <Text variant="caption" tone="muted">
            {[
              format.bytes(area.bytes),
              format.date(area.createdAt, nowMs),
            ].join(" · ")}
          </Text>
        </Flanked>

        <View className="gap-2.5">
          <Text variant="caption" tone="muted">
            {t("offline.areas.layers", {
              detail: formatDetail(area.maxZoom, locale),
              zoom: area.maxZoom,
              names: formatLayers(area.layers, locale),
            })}
          </Text>
          {isUnderWay(area) ? (
            <View className="-my-2 -mr-3.5 flex-row items-center">
              <View className="flex-1">
                <ProgressBar label={name} progress={progress} />
              </View>
              <Button
                variant="plain"
                label={t("common.cancel")}
                onPress={() => void store.cancel(area.id)}
              />
            </View>
          ) : (
            <AreaAction area={area} onShortfall={onShortfall} />
          )}
          {area.status === "failed" && (
            <Button
              variant="plain"
              label={t("common.cancel")}
              onPress={() => void store.cancel(area.id)}
              className="-my-2"
            />
          )}
        </View>
      </View>
      <View className="flex-row flex-wrap items-center justify-end border-t border-line pr-1">
        <Button
          variant="plain"
          icon="map-outline"
          label={t("common.showOnMap")}
          onPress={() => onShowOnMap(area.id)}
          className="mr-auto max-w-full"
        />
        <View className="flex-row">
          <IconButton
            icon="pencil-outline"
            label={t("offline.areas.renameNamed", { name })}
            onPress={() => onRename(area)}
          />
          <IconButton
            icon="trash-outline"
            tone="ink"
            label={t("offline.areas.deleteNamed", { name })}
            onPress={() => onDelete(area)}
          />
        </View>
      </View>
    </Card>
  );
});
