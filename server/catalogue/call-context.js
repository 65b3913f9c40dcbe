// The state that the sequential catalogue calls of one HTTP request or prefetch job share.

import { PRIORITIES } from '../rate-limit/policy.js'

/**
 * @typedef {object} CallContext
 * @property {?object} account Null during sign-in.
 * @property {number|string} callerId Contexts take turns for tokens by this.
 * @property {string} priority
 * @property {?number} plannedCallCount Set when the context waits only once, for the tokens of this many calls.
 * @property {number} deadlineMs
 * @property {AbortSignal} signal Cancels a wait for a token.
 * @property {number} callCount The calls that the catalogue answered with a status other than 429.
 * @property {object[]} reservedTokens The tokens that the next calls will use.
 */

export function createCallContext ({
  account, callerId = account.id, priority, plannedCallCount = null, deadlineMs, signal
}) {
  return { account, callerId, priority, plannedCallCount, deadlineMs, signal, callCount: 0, reservedTokens: [] }
}

/**
 * Returns the `{ priority, callCount }` for which the context waits next. A refusal after its first call would waste
 * the earlier calls and leave a write half applied, so a call beyond the planned tokens is interactive.
 */
export function getTokenRequest ({ priority, plannedCallCount, callCount }) {
  if (plannedCallCount === null) return { priority, callCount: 1 }
  if (callCount === 0) return { priority, callCount: plannedCallCount }
  return { priority: PRIORITIES.interactive, callCount: 1 }
}
