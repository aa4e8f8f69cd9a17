import type { Region } from "@lavina/domain";
import { useMemo } from "react";
import { useLocale } from "../../providers";
import { useBulletin } from "../BulletinProvider";

/** By name. A region with neither a name nor a level has nothing to list. */
export function useListedRegions(): Region[] {
  const { lang } = useLocale();
  const { regions } = useBulletin();
  return useMemo(() => {
    const collator = new Intl.Collator(lang);
    return regions
      .filter((region) => region.name || region.forecast)
      .sort((a, b) => collator.compare(a.name, b.name));
  }, [regions, lang]);
}
