import { useNavigation, useScrollToTop } from "@react-navigation/native";
import {
  createContext,
  useContext,
  useLayoutEffect,
  useRef,
  type ReactNode,
  type Ref,
} from "react";
import {
  ScrollView,
  useWindowDimensions,
  View,
  type ScrollViewProps,
} from "react-native";
import { useSafeAreaInsets } from "react-native-safe-area-context";
import { FontSizes } from "../../constants";
import { Text } from "../media";

const [TITLE_SIZE] = FontSizes["3xl"];
/** These keep a title on one line beside two buttons, and short titles all the same size. */
const MIN_TITLE_EMS = 8.3;
const CHARACTER_EMS = 0.49;
const BUTTONS_WIDTH = 144;

const TabScrollViewContext = createContext<Ref<ScrollView>>(null);

type ScreenProps = { title: string; actions?: ReactNode; children: ReactNode };

/** The frame of a tab's first screen, with a large title. A tap on its tab scrolls its `ScreenBody` to the top. */
export function TabScreen({
  title,
  actions,
  children,
}: ScreenProps): ReactNode {
  const { top } = useSafeAreaInsets();
  const { width } = useWindowDimensions();
  const scrollView = useRef<ScrollView>(null);
  useScrollToTop(scrollView);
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
              (width - BUTTONS_WIDTH) /
                Math.max(MIN_TITLE_EMS, title.length * CHARACTER_EMS),
            ),
          }}
        >
          {title}
        </Text>
        {actions}
      </View>
      <TabScrollViewContext value={scrollView}>{children}</TabScrollViewContext>
    </View>
  );
}

/** The frame of a screen on the stack. `title` and `actions` go into the native header. */
export function DetailScreen({
  title,
  actions,
  children,
}: ScreenProps): ReactNode {
  const navigation = useNavigation();
  const { bottom } = useSafeAreaInsets();
  useLayoutEffect(() => {
    navigation.setOptions({
      title,
      headerRight: actions
        ? () => <View className="flex-row">{actions}</View>
        : undefined,
    });
  }, [navigation, title, actions]);
  return (
    <View className="flex-1 bg-ground" style={{ paddingBottom: bottom }}>
      {children}
    </View>
  );
}

/** A screen's scrolling column of cards. */
export function ScreenBody(props: ScrollViewProps): ReactNode {
  const scrollView = useContext(TabScrollViewContext);
  return (
    <ScrollView
      ref={scrollView}
      keyboardShouldPersistTaps="handled"
      contentContainerClassName="grow gap-3 px-4 pb-6 pt-1"
      {...props}
    />
  );
}
