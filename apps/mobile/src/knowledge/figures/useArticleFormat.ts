import { useMemo } from "react";
import { createFormatter, type Formatter } from "../../i18n";
import { useLocale } from "../../providers";

/** An article's prose is metric whatever the setting, and its figures must agree with it. */
export function useArticleFormat(): Formatter {
  const { lang, t } = useLocale();
  return useMemo(() => createFormatter(lang, "metric", t), [lang, t]);
}
