import type { ReactNode } from "react";
import { useWindowDimensions, View } from "react-native";
import Svg, { Circle, Path } from "react-native-svg";
import { Palettes } from "../../constants";
import { useTheme } from "../../providers";
import { Icon, type IconName } from "./Icon";

/** Below this window height, the full-size scene pushes the action buttons out of view. */
const SHORT_WINDOW_PT = 640;

type IllustrationProps = { icon: IconName };

/** The mountain scene of empty and failed states, with a badge that names the subject. */
export function Illustration({ icon }: IllustrationProps): ReactNode {
  const { colors } = useTheme();
  const scale = useWindowDimensions().height < SHORT_WINDOW_PT ? 0.65 : 1;
  return (
    <View aria-hidden className="items-center">
      <Svg width={220 * scale} height={124 * scale} viewBox="0 0 220 124">
        <Path d="M14 122a96 110 0 0 1 192 0z" fill={colors.tint} />
        <Circle cx={164} cy={48} r={9} fill={Palettes.light.card} />
        <Path
          d="M4 122 58 56l20 22 14-10 60 26 18-20 46 48z"
          fill={colors.water}
        />
        <Path d="M42 122 112 26l72 96z" fill={Palettes.light.accent} />
        <Path
          d="M112 26l72 96h-58l-12-34 8-22z"
          fill={Palettes.light.ink}
          opacity={0.3}
        />
        <Path
          d="M112 26 87 60l14-5 9 13 11-14 17 7z"
          fill={Palettes.light.card}
        />
        <Path
          d="M2 122h216"
          stroke={colors.line}
          strokeWidth={3}
          strokeLinecap="round"
        />
      </Svg>
      <View className="-mt-[30px] h-[56px] w-[56px] items-center justify-center rounded-full border border-line bg-card">
        <Icon name={icon} size={26} tone="accent" />
      </View>
    </View>
  );
}
