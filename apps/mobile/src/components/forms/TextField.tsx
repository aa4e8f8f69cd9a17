import type { ReactNode } from "react";
import { TextInput, View, type TextInputProps } from "react-native";
import { useIosAnnouncement } from "../../hooks";
import { useTheme } from "../../providers";
import { Icon, Text } from "../media";

type TextFieldProps = TextInputProps & { label: string; error?: string | null };

export function TextField({
  label,
  error,
  ...props
}: TextFieldProps): ReactNode {
  const { colors } = useTheme();
  useIosAnnouncement(error);
  return (
    <View className="gap-1.5">
      <Text aria-hidden variant="note" tone="muted">
        {label}
      </Text>
      <TextInput
        aria-label={label}
        placeholderTextColor={colors.muted}
        className={`min-h-[50px] rounded-[14px] border bg-card px-4 font-regular text-lg text-ink ${error ? "border-ink" : "border-line"}`}
        {...props}
      />
      {error ? (
        <View role="alert" aria-live="polite" className="flex-row gap-1.5">
          <Icon name="alert-circle" size={18} />
          <Text variant="note" className="flex-1">
            {error}
          </Text>
        </View>
      ) : null}
    </View>
  );
}
