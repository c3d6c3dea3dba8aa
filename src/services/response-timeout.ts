/** The longest that a user waits for the store or the backend. */
export const RESPONSE_TIMEOUT_MS = 20_000;

/** `operation` keeps running after the timeout, so its late success still takes effect. */
export function applyResponseTimeout<Result>(
  operation: Promise<Result>,
): Promise<Result | { status: 'unreachable' }> {
  return new Promise((resolve, reject) => {
    const timer = setTimeout(() => resolve({ status: 'unreachable' }), RESPONSE_TIMEOUT_MS);
    operation.finally(() => clearTimeout(timer)).then(resolve, reject);
  });
}
