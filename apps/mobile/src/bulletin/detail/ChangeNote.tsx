import type { Region } from "@lavina/domain";
import type { ReactNode } from "react";
import { View } from "react-native";
import { Icon, Text } from "../../components";
import { useRegionChanges } from "../changes";

type ChangeNoteProps = { region: Region };

export function ChangeNote({ region }: ChangeNoteProps): ReactNode {
  const changes = useRegionChanges(region);
  if (!changes) return null;
  return (
    <View role="status" className="gap-1.5 rounded-2xl bg-tint px-4 py-3">
      <Text variant="strong">{changes.title}</Text>
      {changes.sentences.map(({ direction, text }) => (
        <View key={text} className="flex-row items-center gap-2">
          <Icon
            name={direction ? `arrow-${direction}` : "swap-vertical"}
            size={18}
            tone="ink"
          />
          <Text className="flex-1">{text}</Text>
        </View>
      ))}
    </View>
  );
}
