import { createPositionStore } from "../position";

jest.useFakeTimers();

function startFailingWatch() {
  const location = {
    getAccess: async () => "granted",
    watch: jest.fn(() => () => undefined),
  };
  const stopWatch = createPositionStore(location).watch();
  const [, onError] = location.watch.mock.lastCall;
  onError();
  return { location, stopWatch, onError };
}

it("resubscribes 5 s after the location stream fails", () => {
  const { location } = startFailingWatch();
  jest.advanceTimersByTime(5000);
  expect(location.watch).toHaveBeenCalledTimes(2);
});

it("does not resubscribe after the watch is stopped", () => {
  const { location, stopWatch } = startFailingWatch();
  stopWatch();
  jest.advanceTimersByTime(5000);
  expect(location.watch).toHaveBeenCalledTimes(1);
});

it("ignores an error that arrives after the watch is stopped", () => {
  const { location, stopWatch, onError } = startFailingWatch();
  stopWatch();
  onError();
  jest.advanceTimersByTime(5000);
  expect(location.watch).toHaveBeenCalledTimes(1);
});
