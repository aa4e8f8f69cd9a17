import { useState, type ReactNode } from "react";
import { Text, useWindowDimensions } from "react-native";
import { FontSizes } from "../constants";
import { requiredContext } from "./requiredContext";

/** The screen's width over the text's scale, below which words no longer fit beside a picture. */
const CRAMPED_BELOW_WIDTH = 250;
const [, BODY_LINE_HEIGHT] = FontSizes.base;

const [Provider, useIsCramped] = requiredContext<boolean>("Room");
/** Whether text is so large for this screen that rows should stack. */
export { useIsCramped };

type RoomProviderProps = { children: ReactNode };

export function RoomProvider({ children }: RoomProviderProps): ReactNode {
  const { width, fontScale } = useWindowDimensions();
  // A line is measured, since the nominal scale is not the true one on every system.
  const [scale, setScale] = useState(fontScale);
  return (
    <Provider value={width / scale < CRAMPED_BELOW_WIDTH}>
      <Text
        aria-hidden
        className="absolute text-base opacity-0"
        onLayout={({ nativeEvent }) =>
          setScale(nativeEvent.layout.height / BODY_LINE_HEIGHT)
        }
      >
        {"\u00A0"}
      </Text>
      {children}
    </Provider>
  );
}
