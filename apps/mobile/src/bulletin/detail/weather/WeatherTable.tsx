import { ASPECTS, type WeatherPeriod } from "@lavina/domain";
import type { ReactNode } from "react";
import { View } from "react-native";
import { Card, Icon, Text } from "../../../components";
import { useIsCramped, useLocale, type Locale } from "../../../providers";
import { getWeatherRows, type WeatherCell, type WeatherRow } from "./tableRows";

const MAX_BAR_HEIGHT = 44;
const MIN_BAR_HEIGHT = 2;
/** The scale covers at least this, so that a dusting never looks like a storm. */
const MIN_SCALE_CM = 30;
const SECTOR_DEG = 360 / ASPECTS.length;

function formatPeriod(
  { endsAt, isForecast }: WeatherPeriod,
  { t, format }: Locale,
): string {
  return `${format.weekday(endsAt)}, ${t(isForecast ? "detail.weather.forecast" : "detail.weather.past")}`;
}

function formatCell(
  cell: WeatherCell | null | undefined,
  { t }: Locale,
): string {
  if (!cell) return t("detail.weather.unknown");
  return cell.windFrom
    ? `${cell.text}, ${t(`bulletin.compass.words.${cell.windFrom}`)}`
    : cell.text;
}

type CellProps = { cell: WeatherCell; scaleCm: number; isForecast: boolean };

function CellContent({
  cell: { text, isHighlighted, barCm, windFrom },
  scaleCm,
  isForecast,
}: CellProps): ReactNode {
  const { t } = useLocale();
  return (
    <>
      {windFrom && (
        <View className="flex-row items-center gap-1">
          <View
            style={{
              transform: [
                { rotate: `${ASPECTS.indexOf(windFrom) * SECTOR_DEG}deg` },
              ],
            }}
          >
            <Icon name="arrow-down" size={16} tone="accent" />
          </View>
          <Text variant="note">
            {t(`bulletin.compass.letters.${windFrom}`)}
          </Text>
        </View>
      )}
      <Text
        variant={isHighlighted ? "strong" : "caption"}
        className="px-1.5 text-center"
      >
        {text}
      </Text>
      {barCm !== undefined && (
        <View
          className={`mt-0.5 w-10 rounded-t-md bg-accent ${isForecast ? "opacity-50" : ""}`}
          style={{
            height: Math.max(
              MIN_BAR_HEIGHT,
              (MAX_BAR_HEIGHT * barCm) / scaleCm,
            ),
          }}
        />
      )}
    </>
  );
}

type LayoutProps = { periods: WeatherPeriod[]; rows: WeatherRow[] };

function ColumnLayout({ periods, rows }: LayoutProps): ReactNode {
  const locale = useLocale();
  const { t, format } = locale;
  const scaleCm = Math.max(
    MIN_SCALE_CM,
    ...rows.flatMap(({ cells }) => cells.map((cell) => cell?.barCm ?? 0)),
  );
  return (
    <>
      <View aria-hidden className="flex-row">
        <View className="w-[31%]" />
        {periods.map(({ endsAt, isForecast }) => (
          <View
            key={endsAt}
            className={`flex-1 items-center py-2 ${isForecast ? "bg-tint" : ""}`}
          >
            <Text variant="strong">{format.weekday(endsAt)}</Text>
            <Text variant="axis" tone="muted">
              {t(
                isForecast ? "detail.weather.forecast" : "detail.weather.past",
              )}
            </Text>
          </View>
        ))}
      </View>
      {rows.map(({ label, cells }) => (
        <View
          key={label}
          accessible
          role="group"
          aria-label={[
            label,
            ...periods.map(
              (period, index) =>
                `${formatPeriod(period, locale)}: ${formatCell(cells[index], locale)}`,
            ),
          ].join(". ")}
          className="flex-row border-t border-line"
        >
          <Text
            variant="caption"
            tone="muted"
            className="w-[31%] self-center py-2 pl-3.5"
          >
            {label}
          </Text>
          {periods.map(({ endsAt, isForecast }, index) => {
            const cell = cells[index] ?? { text: "?" };
            return (
              <View
                key={endsAt}
                className={`flex-1 items-center py-2 ${cell.barCm === undefined ? "justify-center" : "justify-end"} ${isForecast ? "bg-tint" : ""}`}
              >
                <CellContent
                  cell={cell}
                  scaleCm={scaleCm}
                  isForecast={isForecast}
                />
              </View>
            );
          })}
        </View>
      ))}
    </>
  );
}

/** For large text, where the columns do not fit. */
function StackedLayout({ periods, rows }: LayoutProps): ReactNode {
  const locale = useLocale();
  return periods.map((period, index) => (
    <View
      key={period.endsAt}
      className={`gap-2 p-3.5 ${index > 0 ? "border-t border-line" : ""} ${period.isForecast ? "bg-tint" : ""}`}
    >
      <Text variant="heading">{formatPeriod(period, locale)}</Text>
      {rows.map(({ label, cells }) => (
        <View key={label} accessible>
          <Text variant="caption" tone="muted">
            {label}
          </Text>
          <Text variant="strong">{formatCell(cells[index], locale)}</Text>
        </View>
      ))}
    </View>
  ));
}

type WeatherTableProps = { periods: WeatherPeriod[] };

export function WeatherTable({ periods }: WeatherTableProps): ReactNode {
  const locale = useLocale();
  const Layout = useIsCramped() ? StackedLayout : ColumnLayout;
  if (!periods[0]) return null;
  return (
    <Card>
      <Layout periods={periods} rows={getWeatherRows(periods, locale)} />
      <Text
        variant="caption"
        tone="muted"
        className="border-t border-line px-3.5 py-2"
      >
        {locale.t("detail.weather.periodEnd", {
          time: locale.format.clock(periods[0].endsAt),
        })}
      </Text>
    </Card>
  );
}
