import { findForecastArea } from "@lavina/domain";
import { useState, type ReactNode } from "react";
import { ScrollView, View } from "react-native";
import { useSafeAreaInsets } from "react-native-safe-area-context";
import { FloatingCard, IconButton, PassThrough, Text } from "../../components";
import { useSize } from "../../hooks";
import { useLocale } from "../../providers";
import { useBulletin } from "../BulletinProvider";
import { useMyRegions } from "../myRegions";
import { BulletinStatus } from "../status/BulletinStatus";
import { MAX_ZOOM } from "./camera";
import { DangerMap, type ZoomControl } from "./DangerMap";
import { SelectedRegion } from "./SelectedRegion";
import { useBulletinTitle, useOutlookTitle, useViewCaption } from "./titles";
import { useMapSelection } from "./useMapSelection";
import { ViewControls } from "./ViewControls";

const BUTTON_ZOOM = 2;
/** With large text a panel scrolls, so that it leaves room for the map. */
const MAX_PANEL_SHARE = 0.35;

type PanelProps = {
  maxHeight: number;
  className?: string;
  children: ReactNode;
};

function Panel({ maxHeight, className, children }: PanelProps): ReactNode {
  return (
    <FloatingCard className={className}>
      <ScrollView alwaysBounceVertical={false} style={{ maxHeight }}>
        {children}
      </ScrollView>
    </FloatingCard>
  );
}

function Heading(): ReactNode {
  const bulletinTitle = useBulletinTitle();
  const outlookTitle = useOutlookTitle();
  const caption = useViewCaption();
  return (
    <View className="flex-1 py-1.5 pr-3">
      <Text role="heading" variant="heading">
        {outlookTitle ?? bulletinTitle}
      </Text>
      {caption && <Text variant="caption">{caption}</Text>}
    </View>
  );
}

function ZoomButtons({ zoom, zoomBy }: ZoomControl): ReactNode {
  const { t } = useLocale();
  return (
    <View className="flex-row gap-[8px] self-end">
      <IconButton
        isRepeatable
        variant="floating"
        icon="remove"
        label={t("bulletin.map.zoomOut")}
        isDisabled={zoom <= 1}
        onPress={() => zoomBy(1 / BUTTON_ZOOM)}
      />
      <IconButton
        isRepeatable
        variant="floating"
        icon="add"
        label={t("bulletin.map.zoomIn")}
        isDisabled={zoom >= MAX_ZOOM}
        onPress={() => zoomBy(BUTTON_ZOOM)}
      />
    </View>
  );
}

type FullScreenMapProps = {
  /** Opens on this region's forecast area, in place of the user's regions. */
  areaRegionId?: string;
  /** Regions that count beside the pinned ones and the one the user stands in. */
  alsoIds?: string[];
  onOpenRegion: (id: string) => void;
  onBack: () => void;
};

export function FullScreenMap({
  areaRegionId,
  alsoIds,
  onOpenRegion,
  onBack,
}: FullScreenMapProps): ReactNode {
  const { t } = useLocale();
  const insets = useSafeAreaInsets();
  const [view, onLayout] = useSize();
  const { regions, regionById } = useBulletin();
  const { views, hasPeriods } = useMapSelection();
  const [selectedId, setSelectedId] = useState<string | null>(null);

  const myRegions = useMyRegions(alsoIds).map(({ region }) => region);
  const area = areaRegionId
    ? findForecastArea(regions, areaRegionId)
    : undefined;
  const areaRegions = regions.filter(({ id }) => area?.regionIds.includes(id));
  const selectedRegion = selectedId ? regionById.get(selectedId) : undefined;

  return (
    <View onLayout={onLayout} className="flex-1 bg-ground">
      {view && (
        <DangerMap
          view={view}
          isInScrollingPage={false}
          initialRegions={area ? areaRegions : myRegions}
          outlinedRegions={selectedRegion ? [selectedRegion] : areaRegions}
          onTapRegion={setSelectedId}
          renderOverlay={(zoomControl) => (
            <PassThrough
              className="flex-1 justify-between p-[12px]"
              style={{ marginTop: insets.top, marginBottom: insets.bottom }}
            >
              <Panel maxHeight={view.height * MAX_PANEL_SHARE}>
                <View className="gap-2 px-2.5 py-2">
                  <View className="-my-1.5 -ml-2 flex-row items-center">
                    <IconButton
                      icon="chevron-back"
                      label={t("common.back")}
                      onPress={onBack}
                    />
                    <Heading />
                  </View>
                  <BulletinStatus />
                </View>
              </Panel>
              <PassThrough className="gap-[8px]">
                <ZoomButtons {...zoomControl} />
                {(selectedRegion || views.length > 1 || hasPeriods) && (
                  <Panel maxHeight={view.height * MAX_PANEL_SHARE}>
                    {selectedRegion && (
                      <SelectedRegion
                        region={selectedRegion}
                        onOpen={onOpenRegion}
                      />
                    )}
                    {(views.length > 1 || hasPeriods) && (
                      <View
                        className={`gap-[8px] p-[8px] ${selectedRegion ? "border-t border-line" : ""}`}
                      >
                        <ViewControls />
                      </View>
                    )}
                  </Panel>
                )}
              </PassThrough>
            </PassThrough>
          )}
        />
      )}
    </View>
  );
}
