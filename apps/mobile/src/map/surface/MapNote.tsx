import type { ReactNode } from "react";
import { View } from "react-native";
import { Icon, type IconName } from "../../components";
import { useIsCramped } from "../../providers";
import { MapText } from "./MapText";

type MapNoteProps = {
  icon: IconName;
  text: string;
  /** A button. */
  children?: ReactNode;
};

/** A row of the panel, above the legend or the point card. */
export function MapNote({ icon, text, children }: MapNoteProps): ReactNode {
  const isCramped = useIsCramped();
  return (
    <View className="gap-[6px] border-b border-line px-[12px] py-[8px]">
      <View className="flex-row items-center gap-[8px]">
        <Icon name={icon} size={20} />
        <MapText
          role="status"
          aria-live="polite"
          variant="note"
          className="flex-1"
        >
          {text}
        </MapText>
        {!isCramped && children}
      </View>
      {isCramped && children}
    </View>
  );
}
