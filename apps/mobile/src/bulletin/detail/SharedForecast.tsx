import { findForecastArea } from "@lavina/domain";
import { useState, type ReactNode } from "react";
import { useWindowDimensions, View } from "react-native";
import {
  Card,
  Deferred,
  Flanked,
  Icon,
  Sheet,
  Text,
  Touchable,
} from "../../components";
import { useLocale } from "../../providers";
import { useBulletin } from "../BulletinProvider";
import { COUNTRY_ASPECT_RATIO } from "../map/framing";
import { LocatorMap } from "../map/LocatorMap";
import { regionName } from "../wording";

const THUMBNAIL_WIDTH_SHARE = 0.28;
const MAX_THUMBNAIL_WIDTH = 124;
const SHEET_MAP_INSET = 66;

type SharedForecastProps = { regionId: string };

/** Where the region is, and which other regions have the same forecast. */
export function SharedForecast({ regionId }: SharedForecastProps): ReactNode {
  const locale = useLocale();
  const { width } = useWindowDimensions();
  const { regions } = useBulletin();
  const [isSheetOpen, setSheetOpen] = useState(false);
  const thumbnailWidth = Math.min(
    width * THUMBNAIL_WIDTH_SHARE,
    MAX_THUMBNAIL_WIDTH,
  );
  const areaRegionIds = findForecastArea(regions, regionId)?.regionIds ?? [];
  const otherNames = regions
    .filter(({ id }) => id !== regionId && areaRegionIds.includes(id))
    .map((region) => regionName(region, locale));
  const count = otherNames.length;
  const title =
    count > 0
      ? locale.t("detail.sharedWith", { count })
      : locale.t("detail.notShared");

  return (
    <>
      <Touchable
        disabled={count === 0}
        onPress={() => setSheetOpen(true)}
        className="-mb-1 border-t border-line pt-3"
      >
        <Flanked
          leading={
            <View
              style={{
                width: thumbnailWidth,
                aspectRatio: COUNTRY_ASPECT_RATIO,
              }}
            >
              <Deferred>
                <LocatorMap regionId={regionId} width={thumbnailWidth} />
              </Deferred>
            </View>
          }
          trailing={
            count > 0 && <Icon name="chevron-forward" size={18} tone="muted" />
          }
        >
          <Text>{title}</Text>
        </Flanked>
      </Touchable>
      {isSheetOpen && (
        <Sheet title={title} onClose={() => setSheetOpen(false)}>
          <Card className="gap-3 p-4">
            <LocatorMap regionId={regionId} width={width - SHEET_MAP_INSET} />
            <Text>
              {otherNames.sort((a, b) => a.localeCompare(b)).join(", ")}
            </Text>
          </Card>
        </Sheet>
      )}
    </>
  );
}
