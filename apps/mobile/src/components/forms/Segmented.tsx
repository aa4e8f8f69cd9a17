import type { ReactNode } from "react";
import { View } from "react-native";
import { Text } from "../media";
import { Touchable } from "./Touchable";

type SegmentedProps<Value> = {
  label: string;
  options: readonly { value: Value; label: string }[];
  value: Value;
  onChange: (value: Value) => void;
};

export function Segmented<Value extends string | number>({
  label,
  options,
  value,
  onChange,
}: SegmentedProps<Value>): ReactNode {
  return (
    <View
      role="radiogroup"
      aria-label={label}
      className="flex-row flex-wrap rounded-[14px] bg-line"
    >
      {options.map((option) => {
        const isChosen = option.value === value;
        return (
          <Touchable
            key={option.value}
            role="radio"
            aria-checked={isChosen}
            onPress={() => onChange(option.value)}
            className="min-h-[48px] grow p-[3px]"
          >
            <View
              className={`grow items-center justify-center rounded-[11px] border px-2 ${isChosen ? "border-accent bg-card" : "border-transparent"}`}
            >
              <Text
                variant={isChosen ? "strong" : "body"}
                tone={isChosen ? "accent" : "ink"}
              >
                {option.label}
              </Text>
            </View>
          </Touchable>
        );
      })}
    </View>
  );
}
