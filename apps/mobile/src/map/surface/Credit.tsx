import type { ReactNode } from "react";
import { View } from "react-native";
import { Text } from "../../components";

const SMALL_PRINT = { fontSize: 12, lineHeight: 14 };

type CreditProps = { note: string | null; credit: string | undefined };

/** The map's bottom strip. Its left end stays free for Google's logo, which must not be covered. */
export function Credit({ note, credit }: CreditProps): ReactNode {
  const lines = [note, credit].filter(Boolean);
  return (
    <View className="pointer-events-none min-h-[26px] items-end justify-end pl-[72px]">
      {lines.length > 0 && (
        <View className="rounded-tl-lg bg-card px-1.5 py-0.5 opacity-90">
          {lines.map((line, index) => (
            <Text
              key={index}
              variant="caption"
              allowFontScaling={false}
              style={SMALL_PRINT}
              className="text-right"
            >
              {line}
            </Text>
          ))}
        </View>
      )}
    </View>
  );
}
