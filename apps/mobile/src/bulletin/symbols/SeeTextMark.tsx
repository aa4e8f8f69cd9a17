import type { ReactNode } from "react";
import { Path } from "react-native-svg";
import { Palettes } from "../../constants";

const { ink, muted } = Palettes.light;

type SeeTextMarkProps = { outline: string; x: number; y: number };

/** "See the text": a symbol's dashed outline around lines of text, centred on (x, y). */
export function SeeTextMark({ outline, x, y }: SeeTextMarkProps): ReactNode {
  return (
    <>
      <Path
        d={outline}
        fill="none"
        stroke={muted}
        strokeWidth={2.5}
        strokeDasharray="5 5"
        strokeLinejoin="round"
      />
      <Path
        d={`M${x - 11} ${y - 8}h22m-22 8h22m-22 8h13`}
        stroke={ink}
        strokeWidth={3.5}
        strokeLinecap="round"
      />
    </>
  );
}
