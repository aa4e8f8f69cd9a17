import type { ReactNode } from "react";
import { View } from "react-native";
import { Icon, Text, type IconName } from "../../components";
import { useIsCramped, useLocale } from "../../providers";
import { Marker } from "../Marker";

const STAGES = ["planning", "onSite", "slope"] as const;
const FACTORS = ["conditions", "terrain", "people"] as const;

const ICONS: Record<(typeof FACTORS)[number], IconName> = {
  conditions: "snow-outline",
  terrain: "map-outline",
  people: "people-outline",
};

const ROW = "-mx-1.5 flex-row flex-wrap gap-1";

/** Each cell repeats its factor's icon, so that it still reads when large text stacks the columns. */
export function ThreeByThreeFigure(): ReactNode {
  const { t } = useLocale();
  const width = useIsCramped() ? "w-full" : "w-[30%]";
  const cell = `grow items-center gap-1 rounded-xl px-0.5 py-2 ${width}`;
  return (
    <>
      <View aria-hidden className={`-mt-1.5 ${ROW}`}>
        {FACTORS.map((factor) => (
          <View key={factor} className={`bg-accent ${cell}`}>
            <Icon name={ICONS[factor]} tone="card" />
            <Text variant="note" tone="card" className="text-center">
              {t(`knowledge.threeByThree.factor.${factor}`)}
            </Text>
          </View>
        ))}
      </View>
      {STAGES.map((stage, index) => (
        <View key={stage} className="gap-2">
          <View accessible className="flex-row items-center gap-2">
            <Marker label={`${index + 1}`} />
            <Text variant="label" className="flex-1">
              {t(`knowledge.threeByThree.${stage}.title`)}
            </Text>
          </View>
          <View className={ROW}>
            {FACTORS.map((factor) => {
              const text = t(`knowledge.threeByThree.${stage}.${factor}`);
              return (
                <View
                  key={factor}
                  accessible
                  role="group"
                  aria-label={`${t(`knowledge.threeByThree.factor.${factor}`)}: ${text}`}
                  className={`bg-tint ${cell}`}
                >
                  <Icon name={ICONS[factor]} size={16} tone="accent" />
                  <Text variant="caption" className="max-w-full text-center">
                    {text}
                  </Text>
                </View>
              );
            })}
          </View>
        </View>
      ))}
    </>
  );
}
