import {
  APPEARANCES,
  LANGUAGES,
  UNIT_SYSTEMS,
  type Language,
  type Settings,
} from "@lavina/domain";
import type { ReactNode } from "react";
import { RowGroup } from "../../components";
import { useLocale } from "../../providers";
import { useSettings, useSettingsStore } from "../store";
import { ChoiceRow } from "./ChoiceRow";

/** Each in its own words, so that anyone finds their way back from a language they can't read. */
const LANGUAGE_NAMES: Record<Language, string> = {
  en: "English",
  de: "Deutsch",
  fr: "Français",
  it: "Italiano",
};

export function Preferences(): ReactNode {
  const { t } = useLocale();
  const store = useSettingsStore();
  const settings = useSettings();
  return (
    <RowGroup>
      <ChoiceRow<Settings["lang"]>
        icon="language"
        title={t("more.language")}
        choices={[
          { value: "system", label: t("more.sameAsPhone") },
          ...LANGUAGES.map((lang) => ({
            value: lang,
            label: LANGUAGE_NAMES[lang],
            lang,
          })),
        ]}
        value={settings.lang}
        onChoose={(lang) => store.change({ lang })}
      />
      <ChoiceRow
        icon="thermometer-outline"
        title={t("more.units.title")}
        choices={UNIT_SYSTEMS.map((value) => ({
          value,
          label: t(`more.units.${value}.name`),
          detail: t(`more.units.${value}.detail`),
        }))}
        value={settings.units}
        onChoose={(units) => store.change({ units })}
      />
      <ChoiceRow
        icon="contrast"
        title={t("more.appearance.title")}
        choices={APPEARANCES.map((value) => ({
          value,
          label: t(
            value === "system"
              ? "more.sameAsPhone"
              : `more.appearance.${value}`,
          ),
        }))}
        value={settings.appearance}
        onChoose={(appearance) => store.change({ appearance })}
      />
    </RowGroup>
  );
}
