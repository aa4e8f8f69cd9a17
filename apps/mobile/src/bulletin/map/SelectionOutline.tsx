import type { ReactNode } from "react";
import { G, Path } from "react-native-svg";
import { Palettes } from "../../constants";

type SelectionOutlineProps = { path: string; width: number };

/** Blue on a white casing, which stands out from every fill in both themes. */
export function SelectionOutline({
  path,
  width,
}: SelectionOutlineProps): ReactNode {
  return (
    <G fill="none" strokeLinejoin="round">
      <Path d={path} stroke="white" strokeWidth={width * 2.2} />
      <Path d={path} stroke={Palettes.light.accent} strokeWidth={width} />
    </G>
  );
}
