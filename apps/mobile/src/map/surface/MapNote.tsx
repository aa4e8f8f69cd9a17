import type { ReactNode } from "react";
import { View } from "react-native";
import { Icon, type IconName } from "../../components";
import { MapText } from "./MapText";

type MapNoteProps = { icon: IconName; text: string };

export function MapNote({ icon, text }: MapNoteProps): ReactNode {
  return (
    <View
      role="status"
      aria-live="polite"
      className="flex-row items-center gap-2"
    >
      <Icon name={icon} size={20} />
      <MapText variant="note" className="flex-1">
        {text}
      </MapText>
    </View>
  );
}
