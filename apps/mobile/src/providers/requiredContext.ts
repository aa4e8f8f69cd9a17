import { createContext, useContext, type Provider } from "react";

/** A provider, and a hook that throws without it. */
export function requiredContext<Value>(
  name: string,
): [Provider<Value | null>, () => Value] {
  const context = createContext<Value | null>(null);
  function useRequired(): Value {
    const value = useContext(context);
    if (value === null) throw new Error(`${name} has no provider.`);
    return value;
  }
  return [context.Provider, useRequired];
}
