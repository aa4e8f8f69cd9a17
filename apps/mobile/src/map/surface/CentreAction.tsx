import type { ReactNode } from "react";
import { View } from "react-native";
import { useLocale } from "../../providers";

type CentreActionProps = { onActivate: () => void; children: ReactNode };

/** Screen reader alternative to the long-press: the map is one control that selects its centre. */
export function CentreAction({
  onActivate,
  children,
}: CentreActionProps): ReactNode {
  const { t } = useLocale();
  const label = t("map.point.atCentre");
  return (
    <View
      accessible
      role="group"
      aria-label={t("map.title")}
      accessibilityHint={label}
      // A double tap calls `onAccessibilityAction` on Android and `onAccessibilityTap` on iOS.
      accessibilityActions={[{ name: "activate", label }]}
      onAccessibilityAction={onActivate}
      onAccessibilityTap={onActivate}
      className="absolute inset-0"
    >
      {children}
    </View>
  );
}
