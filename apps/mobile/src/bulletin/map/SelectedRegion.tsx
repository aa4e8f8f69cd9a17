import { getOutlookRating, sumNewSnow, type Region } from "@lavina/domain";
import type { ReactNode } from "react";
import { View } from "react-native";
import { ListRow } from "../../components";
import { useLocale } from "../../providers";
import { RegionRow } from "../list/RegionRow";
import { ForecastBadge } from "../symbols/LevelBadge";
import { useForecastFormat } from "../useForecastFormat";
import { regionName } from "../wording";
import { SnowBadge } from "./SnowBadge";
import { formatSnowAmount } from "./snowScale";
import { useOutlookTitle } from "./titles";
import { useMapSelection } from "./useMapSelection";

type SelectedRegionProps = { region: Region; onOpen: (id: string) => void };

function OutlookRow({ region, onOpen }: SelectedRegionProps): ReactNode {
  const locale = useLocale();
  const { markText, speakLevel } = useForecastFormat();
  const title = useOutlookTitle() ?? "";
  const name = regionName(region, locale);
  const rating = region.forecast && getOutlookRating(region.forecast);
  const subtitle = rating
    ? title
    : `${title} · ${locale.t("bulletin.unrated.noRating")}`;
  return (
    <ListRow
      leading={
        <View className="rounded-[14px] border-2 border-dashed border-muted p-[2px]">
          <ForecastBadge rating={rating} size={40} />
        </View>
      }
      title={name}
      subtitle={markText(subtitle)}
      label={
        rating
          ? speakLevel(rating, (level) => `${name}, ${title}, ${level}`)
          : undefined
      }
      onPress={() => onOpen(region.id)}
    />
  );
}

function SnowRow({ region, onOpen }: SelectedRegionProps): ReactNode {
  const locale = useLocale();
  const { t, format } = locale;
  const { markText } = useForecastFormat();
  const { snowSpan } = useMapSelection();
  const totals = region.forecast ? sumNewSnow(region.forecast, snowSpan) : [];
  const lines = totals.map(({ snowCm, elevationM }) =>
    t("bulletin.snow.amountAt", {
      amount:
        snowCm === null
          ? t("bulletin.snow.unknown")
          : formatSnowAmount(snowCm, locale),
      elevation: format.bulletinElevation(elevationM),
    }),
  );
  return (
    <ListRow
      leading={<SnowBadge snowCm={totals[0]?.snowCm ?? null} size={44} />}
      title={regionName(region, locale)}
      subtitle={markText(lines.join("\n") || t("bulletin.snow.unknown"))}
      onPress={() => onOpen(region.id)}
    />
  );
}

/** The tapped region, as the selected view shows it. It leads to Region Detail. */
export function SelectedRegion(props: SelectedRegionProps): ReactNode {
  const { view, period } = useMapSelection();
  if (view === "outlook") return <OutlookRow {...props} />;
  if (view === "newSnow") return <SnowRow {...props} />;
  return <RegionRow {...props} period={period} hasChevron />;
}
