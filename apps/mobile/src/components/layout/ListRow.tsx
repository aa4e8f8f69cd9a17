import type { ReactNode } from "react";
import { View } from "react-native";
import { useIsCramped } from "../../providers";
import { Touchable } from "../forms";
import { Icon, IconTile, Text, type IconName } from "../media";

type FlankedProps = {
  leading?: ReactNode;
  trailing?: ReactNode;
  className?: string;
  children: ReactNode;
};

/** Text between two pictures. Large text moves below them and takes the whole width. */
export function Flanked({
  leading,
  trailing,
  className = "",
  children,
}: FlankedProps): ReactNode {
  const isStacked = useIsCramped() && Boolean(leading);
  if (isStacked)
    return (
      <View className={`gap-1.5 ${className}`}>
        <View className="flex-row items-center justify-between gap-3">
          {leading}
          {trailing}
        </View>
        <View>{children}</View>
      </View>
    );
  return (
    <View className={`flex-row items-center gap-3 ${className}`}>
      {leading}
      <View className="flex-1">{children}</View>
      {trailing}
    </View>
  );
}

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

const ROW = "min-h-14 justify-center px-3.5 py-3";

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
    <Flanked
      leading={icon ? <IconTile name={icon} /> : leading}
      trailing={
        trailing ??
        (onPress && <Icon name="chevron-forward" size={18} tone="muted" />)
      }
    >
      <Text variant="label">{title}</Text>
      {subtitle ? (
        <Text variant="caption" tone="muted">
          {subtitle}
        </Text>
      ) : null}
    </Flanked>
  );
  return onPress ? (
    <Touchable aria-label={label} onPress={() => onPress()} className={ROW}>
      {content}
    </Touchable>
  ) : (
    <View className={ROW}>{content}</View>
  );
}
