import type { ReactNode } from "react";
import { View } from "react-native";
import { Icon, type IconName } from "../../components";
import { MapText } from "./MapText";

type MapNoteProps = {
  icon: IconName;
  text: string;
  /** A button. */
  children?: ReactNode;
};

/** A row of the panel, above the legend or the point card. */
export function MapNote({ icon, text, children }: MapNoteProps): ReactNode {
  return (
    <View className="min-h-[38px] flex-row items-center gap-[8px] border-b border-line p-[6px] pl-[12px]">
      <Icon name={icon} size={20} />
      <MapText
        role="status"
        aria-live="polite"
        variant="note"
        className="flex-1"
      >
        {text}
      </MapText>
      {children}
    </View>
  );
}
