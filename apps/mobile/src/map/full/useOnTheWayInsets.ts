import { useSafeAreaInsets } from "react-native-safe-area-context";
import { usePosition } from "../../hooks";
import type { CameraOptions } from "../surface/useCamera";

const CHIP_INSET_PT = 96;
/** The tour's row, the legend and the credit. */
const PANEL_INSET_PT = 250;

/** The tour's row joins the panel with the first fix, after the framing, so its room is reserved. */
export function useOnTheWayInsets(
  showsActiveTour: boolean,
): CameraOptions["minFrameInsets"] {
  const { top } = useSafeAreaInsets();
  const isGranted = usePosition(({ access }) => access === "granted");
  return showsActiveTour && isGranted
    ? { top: top + CHIP_INSET_PT, bottom: PANEL_INSET_PT }
    : undefined;
}
