import {
  Ionicons,
  type IoniconsIconName,
} from "@react-native-vector-icons/ionicons/static";
import { memo, type ReactNode } from "react";
import { View } from "react-native";
import type { Palette } from "../../constants";
import { useTheme } from "../../providers";

export type IconName = IoniconsIconName;

type IconProps = { name: IconName; size?: number; tone?: keyof Palette };

export const Icon = memo(function Icon({
  name,
  size = 22,
  tone = "ink",
}: IconProps): ReactNode {
  const { colors } = useTheme();
  return <Ionicons aria-hidden name={name} size={size} color={colors[tone]} />;
});

type IconTileProps = { name: IconName } | { children: ReactNode };

/** An icon, or a pictogram of our own, on a tinted square. */
export function IconTile(props: IconTileProps): ReactNode {
  return (
    <View
      aria-hidden
      className="h-[44px] w-[44px] items-center justify-center rounded-xl bg-tint"
    >
      {"name" in props ? (
        <Icon name={props.name} tone="accent" />
      ) : (
        props.children
      )}
    </View>
  );
}
