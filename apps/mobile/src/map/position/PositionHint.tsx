import type { ReactNode } from "react";
import { View } from "react-native";
import { Icon, IconButton, Text, Touchable } from "../../components";
import { useNow, usePosition } from "../../hooks";
import { usePositionStore } from "../../lib";
import { useLocale } from "../../providers";
import { FloatingCard, MAX_TEXT_SCALE } from "../surface/FloatingCard";
import { fixAgeText, isOld } from "./fixAge";
import type { Locating } from "./useLocate";

type PositionHintProps = { locating: Locating };

/** Says why there is no dot, or why it is grey. */
export function PositionHint({ locating }: PositionHintProps): ReactNode {
  const locale = useLocale();
  const { t } = locale;
  const nowMs = useNow();
  const position = usePositionStore();
  const { access, fix } = usePosition((state) => state);

  if (access === "denied" || access === "switchedOff") {
    if (locating.isHintClosed) return null;
    return (
      <FloatingCard className="flex-row items-center">
        <Touchable
          onPress={() => void position.openSettings()}
          className="min-h-[48px] flex-1 flex-row items-center gap-[8px] py-[8px] pl-[12px]"
        >
          <Icon name="navigate-outline" size={20} />
          <View className="flex-1">
            <Text variant="note" maxFontSizeMultiplier={MAX_TEXT_SCALE}>
              {t(`map.position.${access}`)}
            </Text>
            <Text
              variant="strong"
              tone="accent"
              maxFontSizeMultiplier={MAX_TEXT_SCALE}
            >
              {t("map.position.openSettings")}
            </Text>
          </View>
        </Touchable>
        <IconButton
          icon="close"
          tone="muted"
          label={t("map.position.closeHint")}
          onPress={locating.closeHint}
        />
      </FloatingCard>
    );
  }

  if (fix ? !isOld(fix, nowMs) : !locating.isWaitingForFix) return null;
  return (
    <FloatingCard
      role="status"
      className="flex-row items-center gap-[8px] px-[12px] py-[10px]"
    >
      <Icon name="time-outline" size={20} />
      <Text
        variant="note"
        maxFontSizeMultiplier={MAX_TEXT_SCALE}
        className="flex-1"
      >
        {fix
          ? t("map.position.old", { when: fixAgeText(fix, nowMs, locale) })
          : t("bulletin.mine.locating")}
      </Text>
    </FloatingCard>
  );
}
