import type { ReactNode } from "react";
import { Icon, ListRow, RowGroup, Section } from "../../components";
import { useOpenLink } from "../../hooks";
import { useLocale } from "../../providers";

type Credit = { name: string; website: string };

const CREDITS = [
  {
    part: "bulletinLicence",
    name: "CC BY 4.0",
    website: "https://creativecommons.org/licenses/by/4.0/",
  },
  {
    part: "typeface",
    name: "Barlow",
    website: "https://github.com/jpt/barlow",
  },
  { part: "icons", name: "Ionicons", website: "https://ionic.io/ionicons" },
] as const;

type CreditsProps = { bulletinSource: Credit };

export function Credits({ bulletinSource }: CreditsProps): ReactNode {
  const { t } = useLocale();
  const openLink = useOpenLink();
  const credits = [
    { part: "bulletin" as const, ...bulletinSource },
    ...CREDITS,
  ];
  return (
    <Section title={t("more.about.credits")}>
      <RowGroup>
        {credits.map(({ part, name, website }) => (
          <ListRow
            key={part}
            title={name}
            subtitle={t(`more.about.credit.${part}`)}
            trailing={<Icon name="open-outline" size={18} tone="accent" />}
            onPress={() => openLink(website)}
          />
        ))}
      </RowGroup>
    </Section>
  );
}
