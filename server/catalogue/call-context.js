// The state that the sequential catalogue calls of one HTTP request or prefetch job share.

/**
 * `account` is null during sign-in. Contexts take turns for tokens by `callerId`. `signal` cancels a wait for a token.
 * `callCount` counts the calls that the catalogue answered with a status other than 429. `reservedToken` is a token
 * that the next call will use.
 */
export function createCallContext ({ account, callerId = account.id, priority, deadlineMs, signal }) {
  return { account, callerId, priority, deadlineMs, signal, callCount: 0, reservedToken: null }
}
