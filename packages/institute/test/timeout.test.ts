import { runWithTimeout } from "../src";

const OPTIONS = { operation: "GET /path", timeoutMs: 1000 };
const neverSettle = () => new Promise(() => {});

beforeEach(() => jest.useFakeTimers());

it("resolves to the task's result and leaves no timer", async () => {
  expect(await runWithTimeout(async () => 7, OPTIONS)).toBe(7);
  expect(jest.getTimerCount()).toBe(0);
});

it("rejects at the timeout although the task ignores its signal", async () => {
  const result = runWithTimeout(neverSettle, OPTIONS);
  jest.advanceTimersByTime(1000);
  await expect(result).rejects.toMatchObject({
    reason: "timeout",
    message: "GET /path: timed out after 1000 ms",
  });
});

it("aborts the task when the caller cancels", async () => {
  const controller = new AbortController();
  const task = jest.fn(neverSettle);
  const result = runWithTimeout(task, {
    ...OPTIONS,
    signal: controller.signal,
  });
  controller.abort();
  await expect(result).rejects.toMatchObject({ reason: "cancelled" });
  expect(task.mock.calls[0][0].aborted).toBe(true);
});

it("does not start a task that is already cancelled", async () => {
  const task = jest.fn();
  const result = runWithTimeout(task, {
    ...OPTIONS,
    signal: AbortSignal.abort(),
  });
  await expect(result).rejects.toMatchObject({ reason: "cancelled" });
  expect(task).not.toHaveBeenCalled();
});
