import { createLocator, type MapCamera, type ViewSize } from "@lavina/domain";
import { useMemo, type ReactNode } from "react";
import { View } from "react-native";
import { Text } from "../../components";
import { useLocale } from "../../providers";
import { mapsInView } from "../plan/credit";
import type { MapGap } from "../plan/gaps";
import type { MapSources } from "../plan/sources";

const SMALL_PRINT = { fontSize: 12, lineHeight: 14 };

type CreditProps = {
  sources: MapSources;
  camera: MapCamera;
  size: ViewSize;
  /** Takes the place of the maps' names. */
  gap: MapGap | null;
};

/** The map's bottom strip. Its left end stays free for Google's logo, which must not be covered. */
export function Credit({ sources, camera, size, gap }: CreditProps): ReactNode {
  const { t, format } = useLocale();
  const { catalogue, countries, layers } = sources;
  const topoAt = useMemo(
    () =>
      createLocator(
        (catalogue?.topoMaps ?? []).filter(
          ({ country }) =>
            layers.includes("topo") && countries.includes(country),
        ),
      ),
    [catalogue, countries, layers],
  );
  const maps = useMemo(
    () => mapsInView(topoAt, camera, size),
    [topoAt, camera, size],
  );
  const names = maps.map((map) =>
    map ? `${map.name} 1:${format.number(map.scale)}` : t("map.layers.base"),
  );
  const lines = [
    gap ? t(`map.mapGap.${gap}`) : catalogue && names.join(" · "),
    catalogue?.credit,
  ].filter(Boolean);
  return (
    <View className="pointer-events-none min-h-[26px] items-end justify-end pl-[76px]">
      {lines.length > 0 && (
        <View className="rounded-tl-lg bg-card px-2 py-0.5 opacity-90">
          {lines.map((line, index) => (
            <Text
              key={index}
              variant="caption"
              allowFontScaling={false}
              style={SMALL_PRINT}
              className="text-right"
            >
              {line}
            </Text>
          ))}
        </View>
      )}
    </View>
  );
}
