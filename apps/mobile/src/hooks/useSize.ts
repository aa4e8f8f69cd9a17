import { useCallback, useState } from "react";
import type { LayoutChangeEvent } from "react-native";

export type Size = { width: number; height: number };

/** A view's size, and the `onLayout` that measures it. A hidden screen keeps its last size. */
export function useSize(): [Size | null, (event: LayoutChangeEvent) => void] {
  const [size, setSize] = useState<Size | null>(null);
  const onLayout = useCallback(
    ({
      nativeEvent: {
        layout: { width, height },
      },
    }: LayoutChangeEvent) => {
      if (width === 0) return;
      setSize((last) =>
        last?.width === width && last.height === height
          ? last
          : { width, height },
      );
    },
    [],
  );
  return [size, onLayout];
}
