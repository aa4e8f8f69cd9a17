import type { ViewSize } from "@lavina/domain";
import type { ReactNode } from "react";
import { View } from "react-native";
import { IconButton, Segmented } from "../../components";
import { FloatingShadow } from "../../constants";
import { useIsCramped, useLocale } from "../../providers";

const MODES = ["draw", "move"] as const;
export type DragMode = (typeof MODES)[number];

/** On a lower map, words would hide too much of it. */
const WORDS_FROM_HEIGHT = 280;

type ModeSwitchProps = {
  mode: DragMode;
  size: ViewSize;
  onChange: (mode: DragMode) => void;
};

export function ModeSwitch({
  mode,
  size,
  onChange,
}: ModeSwitchProps): ReactNode {
  const { t } = useLocale();
  const other = mode === "draw" ? "move" : "draw";
  if (useIsCramped() || size.height < WORDS_FROM_HEIGHT)
    return (
      <View className="absolute right-2 top-2">
        <IconButton
          variant="floating"
          icon={other === "draw" ? "crop-outline" : "move-outline"}
          label={t(`offline.picker.${other}`)}
          onPress={() => onChange(other)}
        />
      </View>
    );
  return (
    <View
      className="absolute top-2 self-center rounded-[14px]"
      style={FloatingShadow}
    >
      <Segmented
        label={t("offline.picker.mode")}
        options={MODES.map((value) => ({
          value,
          label: t(`offline.picker.${value}`),
        }))}
        value={mode}
        onChange={onChange}
      />
    </View>
  );
}
