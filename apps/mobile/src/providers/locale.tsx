import type { Language, Units } from "@lavina/domain";
import { useMemo, type ReactNode } from "react";
import {
  createFormatter,
  createTranslate,
  type Formatter,
  type Translate,
} from "../i18n";
import { requiredContext } from "./requiredContext";

export type Locale = { lang: Language; t: Translate; format: Formatter };

const [Provider, useLocale] = requiredContext<Locale>("Locale");
export { useLocale };

type LocaleProviderProps = {
  lang: Language;
  units: Units;
  children: ReactNode;
};

export function LocaleProvider({
  lang,
  units,
  children,
}: LocaleProviderProps): ReactNode {
  const locale = useMemo(() => {
    const t = createTranslate(lang);
    return { lang, t, format: createFormatter(lang, units, t) };
  }, [lang, units]);
  return <Provider value={locale}>{children}</Provider>;
}
