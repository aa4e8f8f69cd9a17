import type { ReactNode } from "react";
import { Icon, Touchable, type IconName } from "../../components";
import { MapText } from "./MapText";

type PanelButtonProps = {
  icon: IconName;
  text: string;
  /** What a screen reader says, if not `text`. */
  label?: string;
  onPress: () => void;
};

/** A narrow button for the right end of a row of the panel. */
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
      className="min-h-[48px] min-w-[68px] items-center justify-center rounded-[10px] bg-tint px-[8px] py-[3px]"
    >
      <Icon name={icon} size={20} tone="accent" />
      <MapText variant="note" tone="accent">
        {text}
      </MapText>
    </Touchable>
  );
}
