import NetInfo from "@react-native-community/netinfo";
import { createConnectivity } from "../connectivity";

jest.mock("@react-native-community/netinfo", () => ({
  configure: jest.fn(),
  addEventListener: jest.fn(),
}));
beforeEach(() => jest.clearAllMocks());

it("switches off NetInfo's probe before listening, since configuring drops listeners", () => {
  createConnectivity();
  const [configure, listen] = [
    NetInfo.configure.mock,
    NetInfo.addEventListener.mock,
  ];
  expect(configure.lastCall[0].reachabilityShouldRun()).toBe(false);
  expect(configure.invocationCallOrder[0]).toBeLessThan(
    listen.invocationCallOrder[0],
  );
});

it("counts only a known loss as offline, and reports each change once until stopped", () => {
  const connectivity = createConnectivity();
  const [report] = NetInfo.addEventListener.mock.lastCall;
  const heard = [];
  const stop = connectivity.subscribe(() =>
    heard.push(connectivity.isConnected()),
  );
  expect(connectivity.isConnected()).toBe(true);
  // Without its probe, iOS always calls the internet unreachable.
  for (const isConnected of [null, true, false, false, true])
    report({ isConnected, isInternetReachable: false });
  stop();
  report({ isConnected: false });
  expect(heard).toEqual([false, true]);
});
