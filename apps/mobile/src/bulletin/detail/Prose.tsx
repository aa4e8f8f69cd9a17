import type { TextBlock } from "@lavina/domain";
import type { ReactNode } from "react";
import { View } from "react-native";
import { Text } from "../../components";
import { useBulletin } from "../BulletinProvider";

type ProseProps = { blocks: TextBlock[] };

/** The bulletin's own words. */
export function Prose({ blocks }: ProseProps): ReactNode {
  const lang = useBulletin().issue?.lang;
  return (
    <View className="gap-1.5">
      {blocks.map(({ type, text }, index) => {
        const isHeading = type === "heading" || type === "subheading";
        return (
          <View
            key={index}
            className={`flex-row gap-2 ${isHeading && index > 0 ? "pt-2" : ""}`}
          >
            {type === "listItem" && (
              <Text aria-hidden tone="accent">
                •
              </Text>
            )}
            <Text
              accessibilityLanguage={lang}
              variant={isHeading ? "strong" : "body"}
              tone={type === "heading" ? "accent" : "ink"}
              className="flex-1"
            >
              {text}
            </Text>
          </View>
        );
      })}
    </View>
  );
}
