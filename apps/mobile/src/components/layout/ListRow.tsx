import type { ReactNode } from "react";
import { View } from "react-native";
import { Touchable } from "../forms";
import { Icon, IconTile, Text, type IconName } from "../media";

type ListRowProps = {
  title: string;
  subtitle?: string;
  icon?: IconName;
  /** In place of the icon. */
  leading?: ReactNode;
  /** In place of the chevron. */
  trailing?: ReactNode;
  /** What a screen reader says, if not the title and subtitle. */
  label?: string;
  onPress?: () => void;
};

const ROW = "min-h-[56px] flex-row items-center gap-3 px-3.5 py-3";

export function ListRow({
  title,
  subtitle,
  icon,
  leading,
  trailing,
  label,
  onPress,
}: ListRowProps): ReactNode {
  const content = (
    <>
      {icon ? <IconTile name={icon} /> : leading}
      <View className="flex-1">
        <Text variant="label">{title}</Text>
        {subtitle ? (
          <Text variant="caption" tone="muted">
            {subtitle}
          </Text>
        ) : null}
      </View>
      {trailing ??
        (onPress && <Icon name="chevron-forward" size={18} tone="muted" />)}
    </>
  );
  return onPress ? (
    <Touchable aria-label={label} onPress={() => onPress()} className={ROW}>
      {content}
    </Touchable>
  ) : (
    <View className={ROW}>{content}</View>
  );
}
