import { useNavigation } from "@react-navigation/native";
import type { NativeStackNavigationOptions } from "@react-navigation/native-stack";
import type { ReactNode } from "react";
import { useWindowDimensions } from "react-native";
import { IconButton, Text } from "../components";
import { FontSizes } from "../constants";
import { useLocale } from "../providers";

/** A button and the header's inset, on each side of the title. */
const SIDE_WIDTH_PT = 64;
/** Two lines fit the 44 pt of an iOS header, which does not grow with the text size. */
const TITLE_STYLE = { fontSize: FontSizes.lg[0], lineHeight: 20 };

/** The system's button is smaller than 48 pt, and a double tap on it would go back twice. */
function BackButton(): ReactNode {
  const { t } = useLocale();
  const navigation = useNavigation();
  return (
    <IconButton
      icon="chevron-back"
      label={t("common.back")}
      onPress={() => navigation.goBack()}
    />
  );
}

type HeaderTitleProps = { title: string };

/** The system's title has one line, which cuts off the names of regions and tours. */
function HeaderTitle({ title }: HeaderTitleProps): ReactNode {
  const { width } = useWindowDimensions();
  return (
    <Text
      role="heading"
      variant="label"
      numberOfLines={2}
      allowFontScaling={false}
      className="text-center"
      style={[TITLE_STYLE, { maxWidth: width - 2 * SIDE_WIDTH_PT }]}
    >
      {title}
    </Text>
  );
}

export const HEADER_OPTIONS: NativeStackNavigationOptions = {
  // `DetailScreen` sets the title. The default is the route's name.
  title: "",
  headerTitle: ({ children }) => <HeaderTitle title={children} />,
  headerTitleAlign: "center",
  headerLeft: () => <BackButton />,
  headerBackVisible: false,
  headerLeftBackgroundVisible: false,
  headerRightBackgroundVisible: false,
  headerShadowVisible: false,
};
