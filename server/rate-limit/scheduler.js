// Decides which waiting calls get a token.
// Every process ranks the waiters of all processes alike and serves only its own.

import { countBy } from '@sleevecase/common/counts.js'
import { countSpentTokens, getReadyTime, removeExpiredEntries, spendTokens } from './bucket-state.js'
import { isPrefetchPriority, MISSING_TOKENS_PER_REFRESH, PREFETCH_TOKENS_PER_BULK_TURN, PRIORITIES } from './policy.js'
import { countRecentListCalls } from './usage.js'

const HEARTBEAT_INTERVAL_MS = 1250
// The waiters of a process that was killed stop counting after this time.
const WAITER_EXPIRY_MS = 2 * HEARTBEAT_INTERVAL_MS

/**
 * An account past its interactive limit is scheduled like a list page, so it cannot drain the reserve.
 * An account past its list limit has to share with prefetch.
 */
function getEffectivePriority ({ state, policy, waiter: { callerId, priority }, isPrefetchActive }) {
  const { interactive, list, bulk } = PRIORITIES
  const isOwnInteractiveEntry = entry => entry.callerId === callerId && entry.priority === interactive
  const isPastInteractiveLimit = priority === interactive &&
    countSpentTokens(state, isOwnInteractiveEntry) >= policy.accountInteractiveLimit
  if (priority !== list && !isPastInteractiveLimit) return priority
  const isPastListLimit = countRecentListCalls(state.usage, callerId) >= policy.accountListLimit
  return isPastListLimit && isPrefetchActive ? bulk : list
}

/** Returns the priorities in the order of their claim to the next token. A side that is owed its share comes first. */
function getPriorityOrder ({ state, policy }) {
  const { interactive, anonymous, list, bulk, missing, refresh } = PRIORITIES
  const isRefreshOwed = state.usage.missingRunLength >= MISSING_TOKENS_PER_REFRESH
  const isBulkOwed = state.usage.prefetchRunLength >= PREFETCH_TOKENS_PER_BULK_TURN
  const isPrefetchOwed = countSpentTokens(state, entry => isPrefetchPriority(entry.priority)) < policy.prefetchMinimum
  const prefetchOrder = isRefreshOwed ? [refresh, missing] : [missing, refresh]
  const sharedOrder = isBulkOwed ? [bulk, ...prefetchOrder] : [...prefetchOrder, bulk]
  const backgroundOrder = isPrefetchOwed ? [...sharedOrder, list] : [list, ...sharedOrder]
  return [interactive, anonymous, ...backgroundOrder]
}

/** No waiter needs fewer free tokens than one before it, or single calls would starve a waiter for several. */
function addReadyTimes ({ state, policy, candidates }) {
  let freeCount = 1
  return candidates.map(candidate => {
    freeCount = Math.max(freeCount, candidate.waiter.tokenCount)
    return { ...candidate, readyAtMs: getReadyTime({ state, policy, priority: candidate.priority, freeCount }) }
  })
}

/** Orders by priority, then by the caller that was served longest ago or has the fewest waiters, then by arrival. */
function rankWaiters ({ state, policy, waiters }) {
  const priorityOrder = getPriorityOrder({ state, policy })
  const isPrefetchActive = [...waiters, ...state.spentEntries].some(({ priority }) => isPrefetchPriority(priority))
  const waiterCounts = countBy(waiters, waiter => waiter.callerId)
  const candidates = waiters.map(waiter => {
    const priority = getEffectivePriority({ state, policy, waiter, isPrefetchActive })
    const isOwnEntry = entry => entry.callerId === waiter.callerId && entry.priority === priority
    const lastServedAtMs = state.spentEntries.findLast(isOwnEntry)?.spentAtMs ?? 0
    return { waiter, priority, lastServedAtMs }
  }).sort((left, right) => priorityOrder.indexOf(left.priority) - priorityOrder.indexOf(right.priority) ||
    left.lastServedAtMs - right.lastServedAtMs ||
    waiterCounts.get(left.waiter.callerId) - waiterCounts.get(right.waiter.callerId) ||
    left.waiter.queuedAtMs - right.waiter.queuedAtMs ||
    left.waiter.processId.localeCompare(right.waiter.processId))
  return addReadyTimes({ state, policy, candidates })
}

/** A waiter stays while any token can return in time. If it needs more, those that return are free for its retry. */
function shouldKeepWaiting ({ state, policy, candidate: { waiter, priority }, nowMs }) {
  return nowMs < waiter.deadlineMs && getReadyTime({ state, policy, priority, freeCount: 1 }) <= waiter.deadlineMs
}

/**
 * Spends tokens in `state` for `localWaiters`, and publishes those that keep waiting. A waiter is
 * `{ processId, callerId, priority, tokenCount, queuedAtMs, deadlineMs }`, and gets all of its tokens or none.
 * `rejections` cannot be served by their deadline. `nextRunAtMs` is null without waiters.
 */
export function scheduleWaiters ({ state, policy, processId, localWaiters, nowMs }) {
  removeExpiredEntries(state, nowMs)
  const remoteWaiters = state.waiters.filter(waiter => waiter.processId !== processId && waiter.expiresAtMs > nowMs)
  // The projection also spends the tokens that other processes are about to take.
  const projectedState = { ...state, spentEntries: state.spentEntries.map(entry => ({ ...entry })) }
  const grants = []
  let candidates = rankWaiters({ state: projectedState, policy, waiters: [...remoteWaiters, ...localWaiters] })

  while (true) {
    const next = candidates.find(candidate => candidate.readyAtMs <= nowMs)
    if (!next) break
    const token = { callerId: next.waiter.callerId, priority: next.priority, spentAtMs: nowMs }
    const tokens = Array(next.waiter.tokenCount).fill(token)
    spendTokens({ state: projectedState, policy, tokens })
    if (next.waiter.processId === processId) {
      spendTokens({ state, policy, tokens })
      grants.push({ waiter: next.waiter, tokens })
    }
    const waiters = candidates.filter(candidate => candidate !== next).map(candidate => candidate.waiter)
    candidates = rankWaiters({ state: projectedState, policy, waiters })
  }

  const unserved = candidates.filter(({ waiter }) => waiter.processId === processId)
  const waiting = unserved.filter(candidate => shouldKeepWaiting({ state: projectedState, policy, candidate, nowMs }))
  state.waiters = remoteWaiters.concat(waiting.map(({ waiter: { callerId, priority, tokenCount, queuedAtMs } }) => (
    { processId, callerId, priority, tokenCount, queuedAtMs, expiresAtMs: nowMs + WAITER_EXPIRY_MS }
  )))
  const dueTimesMs = waiting.map(({ waiter, readyAtMs }) => Math.min(readyAtMs, waiter.deadlineMs))
  return {
    grants,
    rejections: unserved.filter(candidate => !waiting.includes(candidate)),
    nextRunAtMs: waiting.length === 0 ? null : Math.min(nowMs + HEARTBEAT_INTERVAL_MS, ...dueTimesMs)
  }
}
