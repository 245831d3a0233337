import { SyncError } from '../../api';

const REQUEST_TIMEOUT_MS = 10_000;

/** Aborts `call` after the timeout, or as soon as `parentSignal` aborts. */
export async function callWithTimeout<Result>(
  call: (signal: AbortSignal) => Promise<Result>,
  parentSignal?: AbortSignal,
): Promise<Result> {
  const controller = new AbortController();
  const abortCall = (): void => controller.abort();
  const timer = setTimeout(abortCall, REQUEST_TIMEOUT_MS);
  parentSignal?.addEventListener('abort', abortCall);
  if (parentSignal?.aborted) abortCall();
  try {
    return await call(controller.signal);
  } catch (error) {
    if (!controller.signal.aborted) throw error;
    throw new SyncError('timeout', `Aborted, or no response within ${REQUEST_TIMEOUT_MS} ms`);
  } finally {
    clearTimeout(timer);
    parentSignal?.removeEventListener('abort', abortCall);
  }
}
