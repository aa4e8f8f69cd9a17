import { useContext, useEffect, useRef, useState, type ReactNode } from "react";
import { TextInput, View, type TextInputProps } from "react-native";
import { useIosAnnouncement } from "../../hooks";
import { useTheme } from "../../providers";
import { Icon, Text } from "../media";
import { SheetPhaseContext } from "../sheet/sheetPhase";

type TextFieldProps = TextInputProps & { label: string; error?: string | null };

export function TextField({
  label,
  error,
  value,
  autoFocus = false,
  onChangeText,
  ...props
}: TextFieldProps): ReactNode {
  const { colors } = useTheme();
  useIosAnnouncement(error);

  // Android raises the keyboard only for a field that is attached to the window.
  const input = useRef<TextInput>(null);
  const sheetPhase = useContext(SheetPhaseContext);
  useEffect(() => {
    if (autoFocus && sheetPhase === "presented") input.current?.focus();
  }, [autoFocus, sheetPhase]);

  // In a sheet `value` arrives one commit late, and TextInput would undo the keystroke meanwhile.
  const [text, setText] = useState(value);
  useEffect(() => setText(value), [value]);
  function handleChangeText(newText: string): void {
    setText(newText);
    onChangeText?.(newText);
  }

  return (
    <View className="gap-1.5">
      <Text aria-hidden variant="note" tone="muted">
        {label}
      </Text>
      <TextInput
        ref={input}
        aria-label={label}
        value={text}
        autoFocus={autoFocus && sheetPhase === null}
        onChangeText={handleChangeText}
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
