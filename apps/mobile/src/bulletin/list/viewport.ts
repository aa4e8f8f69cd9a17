import {
  createContext,
  createRef,
  useContext,
  useEffect,
  useState,
  type RefObject,
} from "react";
import type { View } from "react-native";

/** Of the view's height, or of the viewport's if the view is taller. */
const MIN_VISIBLE_SHARE = 0.9;

type Viewport = {
  ref: RefObject<View | null>;
  listeners: Set<() => void>;
  /** Call it whenever the content may have moved. */
  notifyListeners: () => void;
};

export const ViewportContext = createContext<Viewport | null>(null);

export function useViewport(): Viewport {
  const [viewport] = useState((): Viewport => {
    const listeners = new Set<() => void>();
    return {
      ref: createRef(),
      listeners,
      notifyListeners: () => listeners.forEach((listener) => listener()),
    };
  });
  return viewport;
}

/** Whether the view of `ref` is scrolled into the surrounding viewport. False without one. */
export function useIsInViewport(ref: RefObject<View | null>): boolean {
  const viewport = useContext(ViewportContext);
  const [isInViewport, setInViewport] = useState(false);

  useEffect(() => {
    function measureVisibility(): void {
      viewport?.ref.current?.measureInWindow((_x, top, _width, height) =>
        ref.current?.measureInWindow((_x, viewTop, _width, viewHeight) => {
          const visibleHeight =
            Math.min(top + height, viewTop + viewHeight) -
            Math.max(top, viewTop);
          setInViewport(
            visibleHeight > Math.min(height, viewHeight) * MIN_VISIBLE_SHARE,
          );
        }),
      );
    }
    measureVisibility();
    viewport?.listeners.add(measureVisibility);
    return () => void viewport?.listeners.delete(measureVisibility);
  }, [viewport, ref]);
  return isInViewport;
}
