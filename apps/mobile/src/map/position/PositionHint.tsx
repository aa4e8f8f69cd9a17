import type { ReactNode } from "react";
import { View } from "react-native";
import { Icon, IconButton, Touchable } from "../../components";
import { useNow, usePosition } from "../../hooks";
import { usePositionStore } from "../../lib";
import { useLocale } from "../../providers";
import { MapNote } from "../surface/MapNote";
import { MapText } from "../surface/MapText";
import { fixAgeText, isOld } from "./fixAge";
import type { Locating } from "./useLocate";

type PositionHintProps = {
  locating: Locating;
  /** False while another row says it. */
  saysFixAge: boolean;
};

/** Says why there is no dot, or why it is grey. */
export function PositionHint({
  locating,
  saysFixAge,
}: PositionHintProps): ReactNode {
  const locale = useLocale();
  const { t } = locale;
  const nowMs = useNow();
  const position = usePositionStore();
  const { access, fix } = usePosition((state) => state);

  if (access === "denied" || access === "switchedOff") {
    if (locating.isHintClosed) return null;
    return (
      <View className="flex-row items-center border-b border-line">
        <Touchable
          onPress={() => void position.openSettings()}
          className="min-h-12 flex-1 flex-row items-center gap-2 py-2 pl-3"
        >
          <Icon name="navigate-outline" size={20} />
          <View className="flex-1">
            <MapText variant="note">{t(`map.position.${access}`)}</MapText>
            <MapText variant="strong" tone="accent">
              {t("map.position.openSettings")}
            </MapText>
          </View>
        </Touchable>
        <IconButton
          icon="close"
          tone="muted"
          label={t("map.position.closeHint")}
          onPress={locating.closeHint}
        />
      </View>
    );
  }

  if (fix ? !saysFixAge || !isOld(fix, nowMs) : !locating.isWaitingForFix)
    return null;
  return (
    <MapNote
      icon="time-outline"
      text={
        fix
          ? t("map.position.old", { when: fixAgeText(fix, nowMs, locale) })
          : t("bulletin.mine.locating")
      }
    />
  );
}
