import { useState, type ReactNode } from "react";
import { View } from "react-native";
import { Icon, ScreenBody, Text } from "../../components";
import { useLocale } from "../../providers";
import { useIsBulletinOutdated } from "../useForecastFormat";

/** At this offset the outdated banner's title starts to leave the screen. */
const BANNER_HIDDEN_OFFSET = 20;

type ForecastScrollViewProps = { children: ReactNode };

/** Keeps an outdated forecast marked once its banner has scrolled away. */
export function ForecastScrollView({
  children,
}: ForecastScrollViewProps): ReactNode {
  const { t } = useLocale();
  const isOutdated = useIsBulletinOutdated();
  const [isBannerHidden, setBannerHidden] = useState(false);
  return (
    <View className="flex-1">
      <ScreenBody
        scrollEventThrottle={16}
        onScroll={({ nativeEvent }) =>
          setBannerHidden(nativeEvent.contentOffset.y > BANNER_HIDDEN_OFFSET)
        }
      >
        {children}
      </ScreenBody>
      {isOutdated && isBannerHidden && (
        <View className="absolute left-0 right-0 top-0 flex-row items-center justify-center gap-2 bg-ink px-4 py-1.5">
          <Icon name="alert-circle" size={18} tone="card" />
          <Text variant="strong" tone="card" className="shrink">
            {t("detail.outdatedStrip")}
          </Text>
        </View>
      )}
    </View>
  );
}
