import type { ReactNode } from "react";
import { View } from "react-native";

type ProgressBarProps = { label: string; progress: number };

export function ProgressBar({ label, progress }: ProgressBarProps): ReactNode {
  const percent = Math.round(progress * 100);
  return (
    <View
      accessible
      role="progressbar"
      aria-label={label}
      aria-valuemin={0}
      aria-valuemax={100}
      aria-valuenow={percent}
      className="h-[6px] overflow-hidden rounded-full bg-line"
    >
      <View
        className="h-full rounded-full bg-accent"
        style={{ width: `${percent}%` }}
      />
    </View>
  );
}
