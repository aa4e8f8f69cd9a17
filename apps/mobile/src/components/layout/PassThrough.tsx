import type { ReactNode } from "react";
import { StyleSheet, View, type ViewProps } from "react-native";

// The web knows "box-none" only from a style sheet.
const styles = StyleSheet.create({ box: { pointerEvents: "box-none" } });

/** Lays out what floats over a map, and leaves the touches beside it to the map. */
export function PassThrough({ style, ...props }: ViewProps): ReactNode {
  return <View style={[styles.box, style]} {...props} />;
}
