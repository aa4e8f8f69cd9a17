import { useState, type ReactNode } from "react";
import { View } from "react-native";
import licences from "../../../assets/licences.json";
import {
  Card,
  ListRow,
  RowGroup,
  Section,
  Sheet,
  Text,
} from "../../components";
import { useLocale } from "../../providers";

type Licence = (typeof licences)[number];

/** `npm run licences` writes the list from the installed packages. */
export function Licences(): ReactNode {
  const { t } = useLocale();
  const [opened, setOpened] = useState<Licence | null>(null);
  return (
    <Section title={t("more.about.licences")}>
      <RowGroup>
        {licences.map((licence) => (
          <ListRow
            key={licence.name}
            title={licence.name}
            subtitle={t("more.about.parts", {
              count: Object.keys(licence.notices).length,
            })}
            onPress={() => setOpened(licence)}
          />
        ))}
      </RowGroup>
      {opened && (
        <Sheet title={opened.name} onClose={() => setOpened(null)}>
          <Text variant="caption" accessibilityLanguage="en">
            {opened.terms}
          </Text>
          <Card className="gap-3 p-4">
            {Object.entries(opened.notices).map(([name, notice]) => (
              <View key={name} accessible accessibilityLanguage="en">
                <Text variant="strong">{name}</Text>
                {notice ? (
                  <Text variant="caption" tone="muted">
                    {notice}
                  </Text>
                ) : null}
              </View>
            ))}
          </Card>
        </Sheet>
      )}
    </Section>
  );
}
