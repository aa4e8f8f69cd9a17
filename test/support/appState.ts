import { act } from "@testing-library/react-native";
import { AppState } from "react-native";

/** Call it before each mount. Gives the function that changes the app's state. */
export function controlAppState() {
  const listeners = new Set();
  AppState.currentState = "active";
  AppState.addEventListener.mockImplementation((_, listener) => {
    listeners.add(listener);
    return { remove: () => listeners.delete(listener) };
  });
  return (state) =>
    act(async () => {
      AppState.currentState = state;
      listeners.forEach((listener) => listener(state));
    });
}
