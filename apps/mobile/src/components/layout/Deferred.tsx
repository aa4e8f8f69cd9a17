import { startTransition, useEffect, useState, type ReactNode } from "react";

type DeferredProps = { children: ReactNode };

/** Mounts content below the fold after the screen's first frame, without blocking input. */
export function Deferred({ children }: DeferredProps): ReactNode {
  const [isMounted, setMounted] = useState(false);
  useEffect(() => {
    const frameId = requestAnimationFrame(() =>
      startTransition(() => setMounted(true)),
    );
    return () => cancelAnimationFrame(frameId);
  }, []);
  return isMounted ? children : null;
}
