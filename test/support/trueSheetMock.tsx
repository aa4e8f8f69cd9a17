// The library's own mock always shows its content and emits no life-cycle events.
import { useImperativeHandle, useState } from "react";
import { View } from "react-native";

export function TrueSheet({ ref, header, children, ...props }) {
  const [isPresented, setPresented] = useState(false);

  async function present() {
    setPresented(true);
    props.onDidPresent();
  }
  async function dismiss() {
    setPresented(false);
    props.onDidDismiss();
  }
  useImperativeHandle(ref, () => ({ present, dismiss }));

  return (
    isPresented && (
      <View
        testID="sheet"
        onDragAway={props.dismissible ? dismiss : props.onDismissAttempt}
      >
        {header}
        {children}
      </View>
    )
  );
}

export function TrueSheetOverlay({ children }) {
  return <View testID="sheet-overlay">{children}</View>;
}

export function TrueSheetProvider({ children }) {
  return children;
}
