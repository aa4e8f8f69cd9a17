import type { ReactNode } from "react";
import { View } from "react-native";
import { useLocale } from "../../providers";

type SkeletonProps = { heights: number[] };

/** Blocks in the shape of the cards that are on their way. */
export function Skeleton({ heights }: SkeletonProps): ReactNode {
  const { t } = useLocale();
  return (
    <View
      accessible
      role="progressbar"
      aria-label={t("common.loading")}
      className="gap-3"
    >
      {heights.map((height, index) => (
        <View
          key={index}
          className="rounded-2xl bg-line opacity-60"
          style={{ height }}
        />
      ))}
    </View>
  );
}
