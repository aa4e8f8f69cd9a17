import { findForecastArea } from "@lavina/domain";
import { useDeferredValue, useState, type ReactNode } from "react";
import { useWindowDimensions, View } from "react-native";
import { Card, Flanked, Icon, Sheet, Text, Touchable } from "../../components";
import { useLocale } from "../../providers";
import { useBulletin } from "../BulletinProvider";
import { LocatorMap } from "../map/LocatorMap";
import { regionName } from "../wording";

const THUMBNAIL_SIZE = { width: 124, height: 80 };
const SHEET_MAP_INSET = 66;

type SharedForecastProps = { regionId: string };

/** Where the region is, and which other regions have the same forecast. */
export function SharedForecast({ regionId }: SharedForecastProps): ReactNode {
  const locale = useLocale();
  const { width } = useWindowDimensions();
  const { regions } = useBulletin();
  const [isSheetOpen, setSheetOpen] = useState(false);
  const isFirstRender = useDeferredValue(false, true);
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
            <View style={THUMBNAIL_SIZE}>
              {!isFirstRender && (
                <LocatorMap regionId={regionId} width={THUMBNAIL_SIZE.width} />
              )}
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
