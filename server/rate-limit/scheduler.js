// Decides which waiting calls get a token.
// Every process ranks the waiters of all processes alike and serves only its own.

import { countSpentTokens, getReadyTime, removeReturnedTokens, spendToken } from './bucket-state.js'
import { PRIORITIES } from './policy.js'

const HEARTBEAT_INTERVAL_MS = 1250
// The waiters of a process that was killed stop counting after this time.
const WAITER_EXPIRY_MS = 2 * HEARTBEAT_INTERVAL_MS

/** An account past its interactive limit is scheduled like a list page, so it cannot drain the reserve. */
function getEffectivePriority ({ state, policy, waiter: { callerId, priority } }) {
  if (priority !== PRIORITIES.interactive) return priority
  const spentCount = countSpentTokens(state, entry => entry.callerId === callerId && entry.priority === priority)
  return spentCount < policy.accountInteractiveLimit ? priority : PRIORITIES.list
}

function countWaitersByCaller (waiters) {
  const countsByCallerId = new Map()
  for (const { callerId } of waiters) countsByCallerId.set(callerId, (countsByCallerId.get(callerId) ?? 0) + 1)
  return countsByCallerId
}

/** Orders by priority, then by the caller that was served longest ago or has the fewest waiters, then by arrival. */
function rankWaiters ({ state, policy, waiters }) {
  const { interactive, anonymous, list, prefetch } = PRIORITIES
  const isPrefetchBelowMinimum = countSpentTokens(state, entry => entry.priority === prefetch) < policy.prefetchMinimum
  const backgroundOrder = isPrefetchBelowMinimum ? [prefetch, list] : [list, prefetch]
  const priorityOrder = [interactive, anonymous, ...backgroundOrder]
  const waiterCounts = countWaitersByCaller(waiters)
  return waiters.map(waiter => {
    const priority = getEffectivePriority({ state, policy, waiter })
    const isOwnEntry = entry => entry.callerId === waiter.callerId && entry.priority === priority
    const lastServedAtMs = state.spentEntries.findLast(isOwnEntry)?.spentAtMs ?? 0
    return { waiter, priority, lastServedAtMs, readyAtMs: getReadyTime({ state, policy, priority }) }
  }).sort((left, right) => priorityOrder.indexOf(left.priority) - priorityOrder.indexOf(right.priority) ||
    left.lastServedAtMs - right.lastServedAtMs ||
    waiterCounts.get(left.waiter.callerId) - waiterCounts.get(right.waiter.callerId) ||
    left.waiter.queuedAtMs - right.waiter.queuedAtMs ||
    left.waiter.processId.localeCompare(right.waiter.processId))
}

/**
 * Spends tokens in `state` for `localWaiters`, each `{ processId, callerId, priority, queuedAtMs, deadlineMs }`, and
 * publishes those that keep waiting. `rejections` cannot be served by their deadline. `nextRunAtMs` is null without
 * waiters.
 */
export function scheduleWaiters ({ state, policy, processId, localWaiters, nowMs }) {
  removeReturnedTokens(state, nowMs)
  const remoteWaiters = state.waiters.filter(waiter => waiter.processId !== processId && waiter.expiresAtMs > nowMs)
  // The projection also spends the tokens that other processes are about to take.
  const projectedState = { ...state, spentEntries: state.spentEntries.map(entry => ({ ...entry })) }
  const grants = []
  let candidates = rankWaiters({ state: projectedState, policy, waiters: [...remoteWaiters, ...localWaiters] })

  while (true) {
    const next = candidates.find(candidate => candidate.readyAtMs <= nowMs)
    if (!next) break
    const token = { callerId: next.waiter.callerId, priority: next.priority, spentAtMs: nowMs }
    spendToken({ state: projectedState, policy, token })
    if (next.waiter.processId === processId) {
      spendToken({ state, policy, token })
      grants.push({ waiter: next.waiter, token })
    }
    const waiters = candidates.filter(candidate => candidate !== next).map(candidate => candidate.waiter)
    candidates = rankWaiters({ state: projectedState, policy, waiters })
  }

  const unserved = candidates.filter(({ waiter }) => waiter.processId === processId)
  const waiting = unserved.filter(({ waiter, readyAtMs }) => readyAtMs <= waiter.deadlineMs)
  state.waiters = remoteWaiters.concat(waiting.map(({ waiter: { callerId, priority, queuedAtMs } }) => (
    { processId, callerId, priority, queuedAtMs, expiresAtMs: nowMs + WAITER_EXPIRY_MS }
  )))
  const readyTimesMs = waiting.map(candidate => candidate.readyAtMs)
  return {
    grants,
    rejections: unserved.filter(candidate => !waiting.includes(candidate)),
    nextRunAtMs: waiting.length === 0 ? null : Math.min(nowMs + HEARTBEAT_INTERVAL_MS, ...readyTimesMs)
  }
}
