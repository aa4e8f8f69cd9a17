import { Failure } from "@lavina/domain";

type TimeoutOptions = {
  /** Names the task in the failure's message. */
  operation: string;
  timeoutMs: number;
  signal?: AbortSignal;
};

/**
 * Rejects with "timeout" after `timeoutMs`, or with "cancelled" when `signal` aborts, and aborts
 * the task. It does not wait for the task: on phones, an aborted fetch may resolve or never settle.
 */
export async function runWithTimeout<Result>(
  task: (signal: AbortSignal) => Promise<Result>,
  { operation, timeoutMs, signal }: TimeoutOptions,
): Promise<Result> {
  const createCancellation = (): Failure =>
    new Failure("cancelled", `${operation}: cancelled`);
  if (signal?.aborted) throw createCancellation();

  let interrupt: (failure: Failure) => void;
  const interruption = new Promise<never>((_, reject) => (interrupt = reject));
  const handleAbort = (): void => interrupt(createCancellation());
  const timer = setTimeout(() => {
    const message = `${operation}: timed out after ${timeoutMs} ms`;
    interrupt(new Failure("timeout", message));
  }, timeoutMs);
  signal?.addEventListener("abort", handleAbort);

  const controller = new AbortController();
  try {
    return await Promise.race([task(controller.signal), interruption]);
  } catch (error) {
    controller.abort();
    throw error;
  } finally {
    clearTimeout(timer);
    signal?.removeEventListener("abort", handleAbort);
  }
}
