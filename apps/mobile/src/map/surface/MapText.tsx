import type { ReactNode } from "react";
import { Text, type TextProps } from "../../components";
import { FontSizes } from "../../constants";
import { useIsCramped } from "../../providers";

const MAX_SCALE = 1.3;
const SIZES = {
  title: FontSizes["2xl"],
  strong: FontSizes.base,
  note: FontSizes.sm,
  caption: FontSizes.sm,
};

type MapTextProps = TextProps & { variant: keyof typeof SIZES };

/** Text over the map stops growing when room is short, so that some map stays in sight. */
export function MapText(props: MapTextProps): ReactNode {
  const [size, lineHeight] = SIZES[props.variant];
  if (!useIsCramped()) return <Text {...props} />;
  return (
    <Text
      {...props}
      allowFontScaling={false}
      style={{ fontSize: size * MAX_SCALE, lineHeight: lineHeight * MAX_SCALE }}
    />
  );
}
