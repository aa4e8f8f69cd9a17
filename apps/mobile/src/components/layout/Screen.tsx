import { useNavigation } from "@react-navigation/native";
import type { ReactNode } from "react";
import {
  ScrollView,
  useWindowDimensions,
  View,
  type ScrollViewProps,
} from "react-native";
import { useSafeAreaInsets } from "react-native-safe-area-context";
import { FontSizes } from "../../constants";
import { useIsCramped, useLocale } from "../../providers";
import { IconButton } from "../forms";
import { Text } from "../media";

const [TITLE_SIZE] = FontSizes["3xl"];
/** Keeps the longest title on one line beside two buttons. */
const LONGEST_TITLE_EMS = 8.3;
const BUTTONS_WIDTH = 144;
const [fontSize, lineHeight] = FontSizes["2xl"];
/** As large as it gets while the longest word still fits between the buttons. */
const CRAMPED_TITLE = {
  variant: "title",
  allowFontScaling: false,
  style: { fontSize, lineHeight },
} as const;

type ScreenProps = { title: string; actions?: ReactNode; children: ReactNode };

/** The frame of a tab's first screen, with a large title. */
export function TabScreen({
  title,
  actions,
  children,
}: ScreenProps): ReactNode {
  const { top } = useSafeAreaInsets();
  const { width } = useWindowDimensions();
  return (
    <View className="flex-1 bg-ground" style={{ paddingTop: top }}>
      <View className="min-h-[60px] flex-row items-center gap-2 px-4 pb-1 pt-2">
        <Text
          role="heading"
          variant="display"
          allowFontScaling={false}
          className="flex-1"
          style={{
            fontSize: Math.min(
              TITLE_SIZE,
              (width - BUTTONS_WIDTH) / LONGEST_TITLE_EMS,
            ),
          }}
        >
          {title}
        </Text>
        {actions}
      </View>
      {children}
    </View>
  );
}

/** The frame of a screen on the stack, with a way back. */
export function DetailScreen({
  title,
  actions,
  children,
}: ScreenProps): ReactNode {
  const { t } = useLocale();
  const navigation = useNavigation();
  const isCramped = useIsCramped();
  const { top, bottom } = useSafeAreaInsets();
  return (
    <View
      className="flex-1 bg-ground"
      style={{ paddingTop: top, paddingBottom: bottom }}
    >
      <View className="flex-row items-center gap-1 p-1">
        <IconButton
          icon="chevron-back"
          label={t("common.back")}
          onPress={() => navigation.goBack()}
        />
        <Text
          role="heading"
          variant="label"
          numberOfLines={3}
          maxFontSizeMultiplier={1.5}
          className="flex-1 text-center"
          {...(isCramped && CRAMPED_TITLE)}
        >
          {title}
        </Text>
        <View className="min-w-[48px] flex-row">{actions}</View>
      </View>
      {children}
    </View>
  );
}

/** A screen's scrolling column of cards. */
export function ScreenBody(props: ScrollViewProps): ReactNode {
  return (
    <ScrollView
      tabIndex={0}
      keyboardShouldPersistTaps="handled"
      contentContainerClassName="grow gap-3 px-4 pb-6 pt-1"
      {...props}
    />
  );
}
