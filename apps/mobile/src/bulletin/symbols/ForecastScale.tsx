import { DANGER_LEVELS, type DangerLevel } from "@lavina/domain";
import type { ReactNode } from "react";
import { View } from "react-native";
import { DangerColors } from "../../constants";
import { useIsBulletinOutdated } from "../useForecastFormat";

type ForecastScaleProps = { level: DangerLevel };

/** The level's position on the scale. It is too thin to hatch, so an outdated bulletin hides it. */
export function ForecastScale({ level }: ForecastScaleProps): ReactNode {
  if (useIsBulletinOutdated()) return null;
  return (
    <View className="flex-row items-center gap-1">
      {DANGER_LEVELS.map((step) => (
        <View
          key={step}
          className="flex-1 rounded-full border border-black/20"
          style={{
            height: step === level ? 13 : 6,
            backgroundColor: DangerColors[step],
          }}
        />
      ))}
    </View>
  );
}
