import type { ReactNode } from "react";
import { View } from "react-native";
import { Card, Text } from "../components";
import { useLocale } from "../providers";

const QUESTIONS = ["where", "who", "what", "howMany", "weather"] as const;

export function ReportChecklist(): ReactNode {
  const { t } = useLocale();
  return (
    <Card className="gap-2 px-3.5 py-3">
      {QUESTIONS.map((question, index) => (
        <View key={question} accessible className="flex-row gap-2">
          <Text variant="strong" tone="accent" className="min-w-4">
            {index + 1}
          </Text>
          <Text className="flex-1">{t(`emergency.report.${question}`)}</Text>
        </View>
      ))}
    </Card>
  );
}
