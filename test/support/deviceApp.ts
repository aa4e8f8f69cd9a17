import { mockNativeModules } from "./nativeModules";

const WAIT_OPTIONS = { timeout: 55_000, interval: 200 };

// Each process start loads Testing Library again, and Jest allows no new hook inside a test.
process.env.RNTL_SKIP_AUTO_CLEANUP = "true";

/** Runs the phone's entry point in a new module registry, as a new process would. Shows no UI. */
export async function startProcess(phone, platform) {
  jest.resetModules();
  mockNativeModules(phone, platform);
  jest.doMock("../../apps/mobile/global.css", () => ({}));
  // Expo's globals are installed already, and its `fetch` would replace Node's with a dead mock.
  jest.doMock("expo/src/winter", () => ({}));
  const registerComponent = jest.fn();
  jest.doMock("react-native/Libraries/ReactNative/AppRegistry", () => ({
    AppRegistry: { registerComponent },
  }));
  const { controlAppState } = await import("./appState");
  controlAppState();
  await import("../../apps/mobile");
  const [, getRootComponent] = registerComponent.mock.lastCall;
  return getRootComponent();
}

export async function launchApp(phone, platform, initialUrl = null) {
  const RootComponent = await startProcess(phone, platform);
  const { createElement } = await import("react");
  const { Linking } = await import("react-native");
  const { render, waitFor, fireEvent } =
    await import("@testing-library/react-native");
  const { layOut } = await import("./nativeApp");

  // Responses arrive over real sockets, outside any `act`.
  globalThis.IS_REACT_ACT_ENVIRONMENT = false;
  Linking.getInitialURL.mockResolvedValue(initialUrl);
  const screen = render(createElement(RootComponent));

  const waitUntil = (expectation) =>
    waitFor(async () => {
      await layOut();
      return expectation();
    }, WAIT_OPTIONS);

  return {
    screen,
    waitUntil,
    async press(name) {
      const [button] = await waitUntil(() =>
        screen.getAllByRole(/^(button|tab)$/, { name, disabled: false }),
      );
      fireEvent.press(button);
    },
    openUrl(url) {
      for (const [, listener] of Linking.addEventListener.mock.calls)
        listener({ url });
    },
    pullToRefresh() {
      const [scrollView] = screen.root.findAll(
        ({ props }) => props.refreshControl,
      );
      scrollView.props.refreshControl.props.onRefresh();
    },
  };
}
