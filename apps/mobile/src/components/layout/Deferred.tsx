import { startTransition, useEffect, useState, type ReactNode } from "react";

type DeferredProps = { children: ReactNode };

/** Mounts its children in a later, interruptible render, so that they do not delay the first frame. */
export function Deferred({ children }: DeferredProps): ReactNode {
  const [isMounted, setMounted] = useState(false);
  useEffect(() => startTransition(() => setMounted(true)), []);
  return isMounted ? children : null;
}
