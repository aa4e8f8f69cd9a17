import { getForecastDay, getOutlookDay, PERIODS } from "@lavina/domain";
import type { ReactNode } from "react";
import { View } from "react-native";
import { Segmented, Text, Touchable } from "../../components";
import { useLocale } from "../../providers";
import { useBulletin } from "../BulletinProvider";
import { useOverviewStore } from "../overviewStore";
import { useMapSelection } from "./useMapSelection";

type PillGroupProps<Value> = {
  label: string;
  values: readonly Value[];
  selectedValue: Value;
  formatValue: (value: Value) => string;
  onSelect: (value: Value) => void;
};

/** A lighter choice under the view switch. Its targets are 48 pt high, and overlap the gaps. */
function PillGroup<Value extends string>({
  label,
  values,
  selectedValue,
  formatValue,
  onSelect,
}: PillGroupProps<Value>): ReactNode {
  return (
    <View
      role="radiogroup"
      aria-label={label}
      className="z-10 -my-[8px] flex-row flex-wrap justify-center"
    >
      {values.map((value) => {
        const isSelected = value === selectedValue;
        return (
          <Touchable
            key={value}
            role="radio"
            aria-checked={isSelected}
            onPress={() => onSelect(value)}
            className="max-w-full px-[3px] py-[8px]"
          >
            <View
              className={`min-h-[32px] min-w-[64px] items-center justify-center rounded-full border px-[12px] ${isSelected ? "border-accent bg-accent" : "border-line bg-card"}`}
            >
              <Text variant="note" tone={isSelected ? "card" : "ink"}>
                {formatValue(value)}
              </Text>
            </View>
          </Touchable>
        );
      })}
    </View>
  );
}

/** The map's views and their time spans. A choice with no data is not offered. */
export function ViewControls(): ReactNode {
  const { t, format } = useLocale();
  const validity = useBulletin().issue?.validity;
  const { setState } = useOverviewStore().selection;
  const { view, views, period, hasPeriods, snowSpan, snowSpans } =
    useMapSelection();
  if (!validity) return null;
  const day = format.weekday(getOutlookDay(validity));

  return (
    <>
      {views.length > 1 && (
        <Segmented
          label={t("bulletin.view.label")}
          options={views.map((value) => ({
            value,
            label: t(`bulletin.view.${value}`, { day }),
          }))}
          value={view}
          onChange={(value) => setState({ view: value })}
        />
      )}
      {view === "danger" && hasPeriods && (
        <PillGroup
          label={t("bulletin.period.label")}
          values={PERIODS}
          selectedValue={period}
          formatValue={(value) => t(`bulletin.period.${value}`)}
          onSelect={(value) => setState({ period: value })}
        />
      )}
      {view === "newSnow" && (
        <PillGroup
          label={t("bulletin.snow.spanLabel")}
          values={snowSpans}
          selectedValue={snowSpan}
          formatValue={(value) =>
            t(`bulletin.snow.${value}`, {
              day: format.weekday(getForecastDay(validity)),
            })
          }
          onSelect={(value) => setState({ snowSpan: value })}
        />
      )}
    </>
  );
}
