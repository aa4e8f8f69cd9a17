import type { ReactNode } from "react";
import { View } from "react-native";
import { useSafeAreaInsets } from "react-native-safe-area-context";
import { IconButton, PassThrough, Text, Touchable } from "../../components";
import { FloatingShadow } from "../../constants";
import { useLocale, useServices } from "../../providers";

/** It is the button's icon, so it keeps its size. */
const SOS_TEXT = { fontSize: 17, lineHeight: 22 };

type MapButtonsProps = {
  isBelowHeader: boolean;
  isLocating: boolean;
  onDownload?: () => void;
  onLayers: () => void;
  onLocate: () => void;
  onEmergency: () => void;
  /** Shown to the left of the buttons. */
  children: ReactNode;
};

export function MapButtons({
  isBelowHeader,
  isLocating,
  onDownload,
  onLayers,
  onLocate,
  onEmergency,
  children,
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
      <PassThrough className="flex-row items-start gap-2 px-4 pt-3">
        <PassThrough className="flex-1 items-start gap-2">
          {children}
        </PassThrough>
        <PassThrough className="gap-[8px]">
          <Touchable
            aria-label={t("emergency.title")}
            onPress={() => onEmergency()}
            style={FloatingShadow}
            className="h-[48px] w-[48px] items-center justify-center rounded-full border border-line bg-card"
          >
            <Text variant="heading" allowFontScaling={false} style={SOS_TEXT}>
              SOS
            </Text>
          </Touchable>
          {hasMap && (
            <>
              <IconButton
                variant="floating"
                icon="layers-outline"
                label={t("map.layers.title")}
                onPress={onLayers}
              />
              {onDownload && (
                <IconButton
                  variant="floating"
                  icon="download-outline"
                  label={t("map.download")}
                  onPress={onDownload}
                />
              )}
              <IconButton
                variant="floating"
                icon="navigate-outline"
                label={t("map.position.locate")}
                isBusy={isLocating}
                onPress={onLocate}
              />
            </>
          )}
        </PassThrough>
      </PassThrough>
    </>
  );
}
