import { areaOfPlan, isUnderWay, type AreaPlan } from "@lavina/domain";
import { useState, type ReactNode } from "react";
import { ScrollView, View } from "react-native";
import {
  Button,
  Icon,
  RenameSheet,
  Segmented,
  Text,
  Touchable,
} from "../../components";
import { useIsCramped, useLocale } from "../../providers";
import { useWallet } from "../../shop";
import { formatDetail, formatExtent, MAX_ZOOMS } from "../areas/wording";
import { useQuote, type Order } from "../order/hooks";
import { OrderButton, QuoteSummary } from "../order/QuoteSummary";

const ZOOM_OPTIONS = MAX_ZOOMS.map((value) => ({
  value,
  label: String(value),
}));

type PickerPanelProps = {
  plan: AreaPlan;
  name: string;
  order: Order;
  onRename: (name: string) => void;
  onMaxZoomChange: (zoom: number) => void;
  onOpenAreas: () => void;
};

export function PickerPanel({
  plan,
  name,
  order,
  onRename,
  onMaxZoomChange,
  onOpenAreas,
}: PickerPanelProps): ReactNode {
  const locale = useLocale();
  const { t } = locale;
  const isCramped = useIsCramped();
  const quote = useQuote(plan);
  const existingArea = useWallet((wallet) => areaOfPlan(wallet, plan));
  const [isRenaming, setRenaming] = useState(false);
  const needsNoOrder =
    existingArea && (quote.isDownloaded || isUnderWay(existingArea));

  return (
    <View className="max-h-[62%] border-t border-line bg-ground pb-3">
      <ScrollView contentContainerClassName="gap-2 px-4 pt-1.5">
        <Touchable
          aria-label={
            existingArea?.name ?? t("offline.areas.renameNamed", { name })
          }
          disabled={order.isBusy || existingArea !== undefined}
          onPress={() => setRenaming(true)}
          className="-mb-2.5 min-h-[48px] flex-row items-center gap-2 px-0.5"
        >
          <Text variant="title" numberOfLines={1} className="shrink">
            {existingArea?.name ?? name}
          </Text>
          {!existingArea && !order.isBusy && (
            <Icon name="pencil" size={18} tone="accent" />
          )}
          {!isCramped && (
            <Text variant="caption" tone="muted" className="ml-auto shrink-0">
              {formatExtent(plan.bbox, locale)}
            </Text>
          )}
        </Touchable>
        <View className="flex-row flex-wrap items-baseline justify-between gap-x-2 px-0.5">
          <Text variant="strong">{formatDetail(plan.maxZoom, locale)}</Text>
          <Text variant="caption" tone="muted">
            {t("offline.picker.maxZoom")}
          </Text>
        </View>
        <View style={{ opacity: order.isBusy ? 0.5 : 1 }}>
          <Segmented<number>
            label={t("offline.picker.maxZoom")}
            options={ZOOM_OPTIONS}
            value={plan.maxZoom}
            onChange={(zoom) => !order.isBusy && onMaxZoomChange(zoom)}
          />
        </View>
        <QuoteSummary plan={plan} quote={quote} />
      </ScrollView>
      <View className="px-4 pt-2">
        {needsNoOrder && !order.isBusy ? (
          <Button
            variant="secondary"
            label={t("offline.picker.openExisting")}
            onPress={onOpenAreas}
          />
        ) : (
          <OrderButton quote={quote} order={order} />
        )}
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
