import type { ReactNode } from "react";
import { View } from "react-native";
import { Icon, Touchable, type IconName } from "../../components";
import { MapText } from "./MapText";

type PanelButtonProps = {
  icon?: IconName;
  text: string;
  /** What a screen reader says, if not `text`. */
  label?: string;
  onPress: () => void;
};

/** Smaller than a `Button`, with a target of the full size. */
export function PanelButton({
  icon,
  text,
  label,
  onPress,
}: PanelButtonProps): ReactNode {
  return (
    <Touchable
      aria-label={label}
      onPress={() => onPress()}
      className="my-[-4px] min-h-[48px] justify-center"
    >
      <View className="min-h-[38px] flex-row items-center justify-center gap-1 rounded-xl bg-tint px-2.5 py-1">
        {icon && <Icon name={icon} size={18} tone="accent" />}
        <MapText variant="strong" tone="accent" className="shrink">
          {text}
        </MapText>
      </View>
    </Touchable>
  );
}
