import { getForecastDay, swissDay, type Forecast } from "@lavina/domain";
import type { ReactNode } from "react";
import { View } from "react-native";
import { Text } from "../../components";
import { useLocale } from "../../providers";
import { useBulletinNow } from "../BulletinProvider";
import { ForecastBadge } from "../symbols/LevelBadge";
import { useForecastFormat } from "../useForecastFormat";

type TrendStripProps = { forecast: Forecast };

export function TrendStrip({ forecast }: TrendStripProps): ReactNode {
  const { t, format } = useLocale();
  const { speakLevel } = useForecastFormat();
  const nowMs = useBulletinNow();
  const ownDay = getForecastDay(forecast);

  return (
    <View role="list" className="flex-row flex-wrap p-1.5">
      {forecast.trend.map(({ day, rating }) => {
        const isOutlook = day > ownDay;
        const isToday = day === swissDay(nowMs);
        const spoken = [
          isToday ? t("detail.trend.today") : format.date(day, nowMs),
          isOutlook && t("detail.trend.outlook"),
          rating ? speakLevel(rating) : t("bulletin.unrated.noRating"),
        ];
        const frame = isOutlook
          ? "border-dashed border-muted"
          : "border-transparent";
        return (
          <View
            key={day}
            accessible
            role="listitem"
            aria-label={spoken.filter(Boolean).join(", ")}
            className={`grow items-center gap-1 rounded-xl border py-1.5 ${frame} ${day === ownDay ? "bg-tint" : ""}`}
          >
            <Text variant="note" tone={day === ownDay ? "ink" : "muted"}>
              {format.weekday(day)}
            </Text>
            <ForecastBadge size={36} rating={rating} />
            {(isOutlook || isToday) && (
              <Text variant="axis" tone="muted" className="px-0.5">
                {t(isOutlook ? "detail.trend.outlook" : "detail.trend.today")}
              </Text>
            )}
          </View>
        );
      })}
    </View>
  );
}
