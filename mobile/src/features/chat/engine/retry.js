import pRetry from 'p-retry';

/** Randomized delays that double from 1 s; with `forever`, the last one (30 s) repeats. */
export const BACKOFF = {
  forever: true,
  retries: 6,
  minTimeout: 1_000,
  maxTimeout: 30_000,
  randomize: true,
};

// A 401 clears when the user signs in again; 408 and 429 clear with time.
const TRANSIENT_CLIENT_STATUSES = [401, 408, 429];

/** Whether the server rejected the request itself, so that repeating it cannot succeed. */
export function isRefusal(error) {
  const { status } = error;
  return status >= 400 && status < 500 && !TRANSIENT_CLIENT_STATUSES.includes(status);
}

/** Repeats `attempt` until it succeeds, the server refuses it, or `signal` aborts. */
export function retryUntilRefused(attempt, { backoff, signal }) {
  async function runAttempt() {
    try {
      return await attempt();
    } catch (error) {
      // p-retry gives up on a TypeError, the type that fetch gives to network failures.
      throw isRefusal(error) ? error : new Error('Transient failure', { cause: error });
    }
  }
  return pRetry(runAttempt, { ...backoff, signal, shouldRetry: (error) => !isRefusal(error) });
}
