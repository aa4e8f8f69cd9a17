import type { ReactNode } from "react";
import { View } from "react-native";
import { useSafeAreaInsets } from "react-native-safe-area-context";
import {
  Icon,
  IconButton,
  Text,
  Touchable,
  type IconName,
} from "../../components";
import { FloatingShadow } from "../../constants";
import { useLocale, useServices } from "../../providers";
import { MapText } from "../surface/MapText";
import { PassThrough } from "../surface/PassThrough";

/** It is the button's icon, so it keeps its size. */
const SOS_TEXT = { fontSize: 17, lineHeight: 22 };

type PillProps = {
  icon: IconName;
  text: string;
  label?: string;
  onPress: () => void;
};

function Pill({ icon, text, label, onPress }: PillProps): ReactNode {
  return (
    <Touchable
      aria-label={label}
      onPress={() => onPress()}
      style={FloatingShadow}
      className="min-h-12 max-w-full flex-row items-center gap-2 rounded-[24px] border border-line bg-card px-4 py-1"
    >
      <Icon name={icon} tone="accent" />
      <MapText variant="strong" numberOfLines={2} className="shrink">
        {text}
      </MapText>
    </Touchable>
  );
}

type MapButtonsProps = {
  outlinedName: string | null;
  isBelowHeader: boolean;
  isLocating: boolean;
  onClearOutline?: () => void;
  onDownload?: () => void;
  onLayers: () => void;
  onLocate: () => void;
  onEmergency: () => void;
};

export function MapButtons({
  outlinedName,
  isBelowHeader,
  isLocating,
  onClearOutline,
  onDownload,
  onLayers,
  onLocate,
  onEmergency,
}: MapButtonsProps): ReactNode {
  const { t } = useLocale();
  const { top } = useSafeAreaInsets();
  const hasMap = useServices().mapView.Map !== null;
  return (
    <>
      {/* The status bar's text follows the theme, and the tiles do not. */}
      <View
        className="bg-ground opacity-80"
        style={{ height: isBelowHeader ? 0 : top }}
      />
      <PassThrough className="flex-row items-start justify-end gap-2 px-4 pt-3">
        {hasMap && (
          <PassThrough className="flex-1 items-start gap-2">
            {onDownload && (
              <Pill
                icon="download-outline"
                text={t("map.download")}
                onPress={onDownload}
              />
            )}
            {outlinedName !== null && onClearOutline && (
              <Pill
                icon="close"
                text={outlinedName}
                label={t("map.clearOutline", { name: outlinedName })}
                onPress={onClearOutline}
              />
            )}
          </PassThrough>
        )}
        <PassThrough className="gap-2">
          {hasMap && (
            <>
              <IconButton
                variant="floating"
                icon="layers-outline"
                label={t("map.layers.title")}
                onPress={onLayers}
              />
              <IconButton
                variant="floating"
                icon="navigate-outline"
                label={t("map.position.locate")}
                isBusy={isLocating}
                onPress={onLocate}
              />
            </>
          )}
          <Touchable
            aria-label={t("map.emergency.title")}
            onPress={() => onEmergency()}
            style={FloatingShadow}
            className="h-12 w-12 items-center justify-center rounded-full border border-line bg-card"
          >
            <Text variant="heading" allowFontScaling={false} style={SOS_TEXT}>
              SOS
            </Text>
          </Touchable>
        </PassThrough>
      </PassThrough>
    </>
  );
}
