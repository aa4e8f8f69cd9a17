Object.assign(globalThis, globalThis.nodeNetworking);

// In development React captures a stack for each element, and Jest raises the limit to 100 frames.
Error.stackTraceLimit = 10;
// The preset's mock would record every call, and React makes several for each component.
performance.now = () => Date.now();

jest.mock(
  "react-native-safe-area-context",
  () => require("react-native-safe-area-context/jest/mock").default,
);

// Tests press faster than any user, so each press is dated a second after the last one. Otherwise
// the app would take two presses for a double tap.
jest.mock("@testing-library/react-native", () => {
  const library = jest.requireActual("@testing-library/react-native");
  let timeStamp = 0;
  library.fireEvent.press = (element, event) =>
    library.fireEvent(element, "press", {
      timeStamp: (timeStamp += 1000),
      nativeEvent: { pageX: 0, pageY: 0 },
      ...event,
    });
  return library;
});
