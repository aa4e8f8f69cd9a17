import type { ReactNode } from "react";
import { Defs, Path, type PathProps } from "react-native-svg";
import { useIsBulletinOutdated } from "../useForecastFormat";
import { Hatching, usePatternId } from "./patterns";

type OutdatedHatchingProps = Omit<PathProps, "color"> & {
  size: number;
  color: string;
};

/** Goes over any SVG path that is filled from the bulletin, and hatches it once that is outdated. */
export function OutdatedHatching({
  size,
  color,
  ...path
}: OutdatedHatchingProps): ReactNode {
  const id = usePatternId();
  if (!useIsBulletinOutdated()) return null;
  return (
    <>
      <Defs>
        <Hatching id={id} size={size} color={color} />
      </Defs>
      <Path {...path} fill={`url(#${id})`} />
    </>
  );
}
