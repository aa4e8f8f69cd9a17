import type { ReactNode } from "react";
import { View } from "react-native";
import { Touchable } from "../../components";
import { MapText } from "../../map";

type PanelRowProps = {
  leading: ReactNode;
  title: string;
  /** Stronger than `details`. */
  note?: string;
  /** An alternative to `title`, below its note. */
  secondTitle?: string;
  details: string;
  /** Buttons. */
  trailing?: ReactNode;
  /** What a screen reader says, if not the texts. */
  label?: string;
  onPress?: () => void;
};

const CONTENT =
  "min-h-[48px] flex-1 flex-row items-center gap-[10px] py-[10px] pl-[12px]";

/** The first row of the map's bottom panel. */
export function PanelRow({
  leading,
  title,
  note,
  secondTitle,
  details,
  trailing,
  label,
  onPress,
}: PanelRowProps): ReactNode {
  const content = (
    <>
      {leading}
      <View className="flex-1">
        <MapText variant="strong">{title}</MapText>
        {note ? <MapText variant="note">{note}</MapText> : null}
        {secondTitle ? <MapText variant="strong">{secondTitle}</MapText> : null}
        {details ? (
          <MapText variant="caption" tone="muted">
            {details}
          </MapText>
        ) : null}
      </View>
    </>
  );
  return (
    <View
      className={`flex-row items-center border-b border-line ${trailing ? "" : "pr-[12px]"}`}
    >
      {onPress ? (
        <Touchable aria-label={label} onPress={onPress} className={CONTENT}>
          {content}
        </Touchable>
      ) : (
        <View accessible role="group" aria-label={label} className={CONTENT}>
          {content}
        </View>
      )}
      {trailing}
    </View>
  );
}
