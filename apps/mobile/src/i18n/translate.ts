import type { Language } from "@lavina/domain";
import { I18n } from "i18n-js";
import { de } from "./locales/de";
import { en } from "./locales/en";
import { fr } from "./locales/fr";
import { it } from "./locales/it";

type Plural = { one: string; other: string };

type KeysOf<Strings> = {
  [Key in keyof Strings & string]: Strings[Key] extends string | Plural
    ? Key
    : `${Key}.${KeysOf<Strings[Key]>}`;
}[keyof Strings & string];

export type TranslationKey = KeysOf<typeof en>;

/** `count` picks the plural form. */
export type Translate = (
  key: TranslationKey,
  values?: Record<string, string | number>,
) => string;

/** Functions, so that a launch evaluates only its own language. */
const locales: Record<Language, () => typeof en> = {
  en: () => en,
  de: () => de,
  fr: () => fr,
  it: () => it,
};

export function createTranslate(lang: Language): Translate {
  const i18n = new I18n({}, { locale: lang });
  // The constructor would copy every string.
  i18n.translations = { [lang]: locales[lang]() };
  i18n.pluralization.register(lang, (_, count) => [
    count === 1 || (lang === "fr" && count === 0) ? "one" : "other",
  ]);
  // The default fills one placeholder after another, and so also those inside a user's text.
  i18n.interpolate = (_, message, values) =>
    message.replace(i18n.placeholder, (placeholder, name: string) =>
      String(
        values[name] ??
          i18n.missingPlaceholder(i18n, placeholder, message, values),
      ),
    );
  return (key, values) => i18n.t(key, values);
}
