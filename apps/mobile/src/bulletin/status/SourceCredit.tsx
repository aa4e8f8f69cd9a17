import type { ReactNode } from "react";
import { Icon, Text, Touchable } from "../../components";
import { useOpenLink } from "../../hooks";
import { useLocale } from "../../providers";
import { useBulletin } from "../BulletinProvider";

/** SLF's licence asks for this name and link. Its bulletins carry no source of their own. */
export const SLF = {
  name: "WSL Institute for Snow and Avalanche Research SLF",
  website: "https://www.slf.ch",
};

export function SourceCredit(): ReactNode {
  const { t } = useLocale();
  const openLink = useOpenLink();
  const { issue } = useBulletin();
  if (!issue?.validity) return null;
  const { name, website } = issue.source ?? SLF;
  const credit = (
    <Text
      variant="caption"
      tone={website ? "accent" : "muted"}
      className="shrink text-center"
    >
      {t("bulletin.source", { name })}
    </Text>
  );
  if (!website) return credit;
  return (
    <Touchable
      role="link"
      onPress={() => openLink(website)}
      className="-my-2 min-h-[48px] flex-row items-center justify-center gap-1.5"
    >
      {credit}
      <Icon name="open-outline" size={16} tone="accent" />
    </Touchable>
  );
}
