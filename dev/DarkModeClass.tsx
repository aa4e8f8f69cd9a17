import { useColorScheme } from "nativewind";
import { useLayoutEffect } from "react";

/** On the web, NativeWind does not set its `dark` class for the scheme "system". */
export function DarkModeClass(): null {
  const { colorScheme } = useColorScheme();
  useLayoutEffect(() => {
    document.documentElement.classList.toggle("dark", colorScheme === "dark");
  });
  return null;
}
