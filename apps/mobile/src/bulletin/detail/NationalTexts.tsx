import { plainText, type Forecast } from "@lavina/domain";
import { useMemo, type ReactNode } from "react";
import { RowGroup, Section } from "../../components";
import { useLocale } from "../../providers";
import { useBulletin } from "../BulletinProvider";
import { useForecastFormat } from "../useForecastFormat";
import { FoldedText, TEXT_NAMES, type TextName } from "./FoldedText";

function isSameEverywhere(forecasts: Forecast[], name: TextName): boolean {
  const distinctBlocks = new Set(forecasts.map((forecast) => forecast[name]));
  const distinctTexts = new Set([...distinctBlocks].map(plainText));
  return distinctTexts.size === 1 && !distinctTexts.has("");
}

/** The texts that every region of the issue shares. */
export function NationalTexts(): ReactNode {
  const { t } = useLocale();
  const { markText } = useForecastFormat();
  const forecasts = useBulletin().issue?.regions;
  const names = useMemo(
    () => TEXT_NAMES.filter((name) => isSameEverywhere(forecasts ?? [], name)),
    [forecasts],
  );
  const forecast = forecasts?.[0];
  if (!forecast || names.length === 0) return null;
  return (
    <Section title={markText(t("detail.section.national"))}>
      <RowGroup>
        {names.map((name) => (
          <FoldedText key={name} name={name} blocks={forecast[name]} />
        ))}
      </RowGroup>
    </Section>
  );
}
