import { useState, type ReactNode } from "react";
import { View } from "react-native";
import {
  Icon,
  ListRow,
  RowGroup,
  Sheet,
  Text,
  Touchable,
  type IconName,
} from "../../components";

type Choice<Value> = {
  value: Value;
  label: string;
  detail?: string;
  /** The label's language, if it has its own. */
  lang?: string;
};

type ChoiceRowProps<Value> = {
  icon: IconName;
  title: string;
  choices: Choice<Value>[];
  value: Value;
  /** Resolves to whether the choice was saved. If not, the sheet stays open. */
  onChoose: (value: Value) => Promise<boolean>;
};

/** A setting's row, and the sheet in which to change it. */
export function ChoiceRow<Value extends string>({
  icon,
  title,
  choices,
  value,
  onChoose,
}: ChoiceRowProps<Value>): ReactNode {
  const [isOpen, setOpen] = useState(false);

  async function choose(choice: Value): Promise<void> {
    if (await onChoose(choice)) setOpen(false);
  }

  return (
    <>
      <ListRow
        icon={icon}
        title={title}
        subtitle={choices.find((choice) => choice.value === value)?.label}
        onPress={() => setOpen(true)}
      />
      {isOpen && (
        <Sheet title={title} onClose={() => setOpen(false)}>
          <View role="radiogroup" aria-label={title}>
            <RowGroup>
              {choices.map((choice) => {
                const isChosen = choice.value === value;
                return (
                  <Touchable
                    key={choice.value}
                    role="radio"
                    aria-checked={isChosen}
                    accessibilityLanguage={choice.lang}
                    onPress={() => void choose(choice.value)}
                    className="min-h-[56px] flex-row items-center gap-3 px-4 py-2.5"
                  >
                    <View className="flex-1">
                      <Text variant="label">{choice.label}</Text>
                      {choice.detail ? (
                        <Text variant="caption" tone="muted">
                          {choice.detail}
                        </Text>
                      ) : null}
                    </View>
                    <Icon
                      name={isChosen ? "checkmark-circle" : "ellipse-outline"}
                      tone={isChosen ? "accent" : "muted"}
                      size={26}
                    />
                  </Touchable>
                );
              })}
            </RowGroup>
          </View>
        </Sheet>
      )}
    </>
  );
}
