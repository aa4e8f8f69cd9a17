import { useMemo, type ReactNode } from "react";
import { useWindowDimensions, View } from "react-native";
import { Deferred, IconButton, QueryPlaceholder, Text } from "../../components";
import type { Size } from "../../hooks";
import { useLocale } from "../../providers";
import { useBulletin, useBulletinStore } from "../BulletinProvider";
import { useIsBulletinOutdated } from "../useForecastFormat";
import { MAX_ZOOM } from "./camera";
import { DangerMap } from "./DangerMap";
import { COUNTRY_ASPECT_RATIO } from "./framing";
import { Legend } from "./Legend";
import { MapHint } from "./MapHint";
import { useOutlookTitle, useViewCaption } from "./titles";
import { ViewControls } from "./ViewControls";

const MAX_WINDOW_SHARE = 0.4;
/** Under the outdated banner the map shrinks, so that My regions stay on the first screen. */
const MAX_WINDOW_SHARE_OUTDATED = 0.22;
const MIN_HEIGHT = 170;

/** From the window, not from a layout event, so that the first render can draw the map. */
function useMapSize(): Size {
  const { width, height: windowHeight } = useWindowDimensions();
  const share = useIsBulletinOutdated()
    ? MAX_WINDOW_SHARE_OUTDATED
    : MAX_WINDOW_SHARE;
  const maxHeight = Math.max(windowHeight * share, MIN_HEIGHT);
  const height = Math.round(Math.min(width / COUNTRY_ASPECT_RATIO, maxHeight));
  return useMemo(() => ({ width, height }), [width, height]);
}

type DangerOverviewProps = {
  onOpenRegion: (id: string) => void;
  onExpand: () => void;
};

/** The Bulletin tab's map, with its controls and legend. */
export function DangerOverview({
  onOpenRegion,
  onExpand,
}: DangerOverviewProps): ReactNode {
  const { t } = useLocale();
  const store = useBulletinStore();
  const hasShapes = useBulletin().regions.some(({ polygon }) => polygon);
  const view = useMapSize();
  const outlookTitle = useOutlookTitle();
  const caption = useViewCaption();

  if (!hasShapes)
    return (
      <QueryPlaceholder
        query={store.shapes}
        failedTitle={t("bulletin.map.failed")}
        skeleton={[view.height, 28]}
      />
    );
  return (
    <>
      <ViewControls />
      {outlookTitle && (
        <View className="rounded-2xl border-2 border-dashed border-muted px-3 py-1.5">
          <Text role="heading" variant="heading" className="text-center">
            {outlookTitle}
          </Text>
          <Text variant="caption" className="text-center">
            {caption}
          </Text>
        </View>
      )}
      <View className="-mx-4 -my-[4px]" style={{ height: view.height }}>
        <DangerMap
          view={view}
          isInScrollingPage
          onTapRegion={(regionId) => regionId && onOpenRegion(regionId)}
          renderOverlay={({ zoom, zoomBy }) => (
            <View className="absolute left-4 top-[6px] gap-2">
              <IconButton
                variant="floating"
                icon="expand"
                label={t("bulletin.map.expand")}
                onPress={onExpand}
              />
              {zoom > 1 && (
                <IconButton
                  variant="floating"
                  icon="remove"
                  label={t("bulletin.map.zoomOut")}
                  onPress={() => zoomBy(1 / MAX_ZOOM)}
                />
              )}
            </View>
          )}
        />
      </View>
      {caption && !outlookTitle && (
        <Text variant="note" className="text-center">
          {caption}
        </Text>
      )}
      <Deferred>
        <Legend />
        <MapHint />
      </Deferred>
    </>
  );
}
