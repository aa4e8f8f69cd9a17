import { geodesicM, type AreaPlan } from "@lavina/domain";
import { useState, type ReactNode } from "react";
import { ScrollView, View } from "react-native";
import {
  Icon,
  RenameSheet,
  Segmented,
  Text,
  Touchable,
} from "../../components";
import { useIsCramped, useLocale } from "../../providers";
import { useQuote, type Order } from "../order/hooks";
import { OrderButton, QuoteSummary } from "../order/QuoteSummary";

const MAX_ZOOMS = [12, 13, 14, 15, 16] as const;
export type MaxZoom = (typeof MAX_ZOOMS)[number];

const ZOOM_OPTIONS = MAX_ZOOMS.map((value) => ({
  value,
  label: String(value),
}));

type PickerPanelProps = {
  plan: AreaPlan;
  name: string;
  maxZoom: MaxZoom;
  order: Order;
  onRename: (name: string) => void;
  onMaxZoomChange: (zoom: MaxZoom) => void;
};

export function PickerPanel({
  plan,
  name,
  maxZoom,
  order,
  onRename,
  onMaxZoomChange,
}: PickerPanelProps): ReactNode {
  const { t, format } = useLocale();
  const isCramped = useIsCramped();
  const quote = useQuote(plan);
  const [isRenaming, setRenaming] = useState(false);
  const [west, south, east, north] = plan.bbox;
  const widthM = geodesicM(
    { lat: south, lon: west },
    { lat: south, lon: east },
  );
  const heightM = geodesicM(
    { lat: south, lon: west },
    { lat: north, lon: west },
  );

  return (
    <View className="max-h-[62%] border-t border-line bg-ground pb-3">
      <ScrollView contentContainerClassName="gap-2 px-4 pt-1.5">
        <Touchable
          aria-label={t("offline.areas.renameNamed", { name })}
          onPress={() => setRenaming(true)}
          className="-mb-2.5 min-h-[48px] flex-row items-center gap-2 px-0.5"
        >
          <Text variant="title" numberOfLines={1} className="shrink">
            {name}
          </Text>
          <Icon name="pencil" size={18} tone="accent" />
          {!isCramped && (
            <Text variant="caption" tone="muted" className="ml-auto shrink-0">
              {format.figure(format.convert("distanceM", widthM), 1)} ×{" "}
              {format.quantity("distanceM", heightM)}
            </Text>
          )}
        </Touchable>
        <View className="flex-row flex-wrap items-baseline justify-between gap-x-2 px-0.5">
          <Text variant="strong">{t("offline.picker.maxZoom")}</Text>
          <Text variant="caption" tone="muted">
            {t(`offline.picker.detail.zoom${maxZoom}`)}
          </Text>
        </View>
        <Segmented
          label={t("offline.picker.maxZoom")}
          options={ZOOM_OPTIONS}
          value={maxZoom}
          onChange={onMaxZoomChange}
        />
        <QuoteSummary plan={plan} quote={quote} />
      </ScrollView>
      <View className="px-4 pt-2">
        <OrderButton quote={quote} order={order} />
      </View>
      {isRenaming && (
        <RenameSheet
          title={t("offline.areas.rename")}
          name={name}
          onSave={async (typed) => {
            onRename(typed);
            return true;
          }}
          onClose={() => setRenaming(false)}
        />
      )}
    </View>
  );
}
