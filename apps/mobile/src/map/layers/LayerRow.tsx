import type { ReactNode } from "react";
import { View } from "react-native";
import { Icon, ListRow, Touchable } from "../../components";
import { useLocale } from "../../providers";
import type { LayerChoice } from "../view";
import { LayerPreview } from "./LayerPreview";

type LayerRowProps = {
  layer: LayerChoice;
  note?: string;
  isOn: boolean;
  isAvailable?: boolean;
  onChange: (isOn: boolean) => void;
};

/** The whole row is the switch, which a glove can hit. */
export function LayerRow({
  layer,
  note,
  isOn,
  isAvailable = true,
  onChange,
}: LayerRowProps): ReactNode {
  const { t } = useLocale();
  return (
    <Touchable
      role="switch"
      aria-checked={isOn && isAvailable}
      disabled={!isAvailable}
      onPress={() => onChange(!isOn)}
    >
      <ListRow
        title={t(`map.layers.${layer}`)}
        subtitle={note}
        leading={
          <View className="h-11 w-11 overflow-hidden rounded-[12px] border border-line">
            <LayerPreview layer={layer} />
          </View>
        }
        trailing={
          isAvailable && (
            <Icon
              name={isOn ? "checkmark-circle" : "ellipse-outline"}
              size={30}
              tone={isOn ? "accent" : "muted"}
            />
          )
        }
      />
    </Touchable>
  );
}
