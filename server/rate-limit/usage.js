// The part of the bucket's state that outlasts a window. A Usage is replaced and never changed.

import { isPrefetchPriority, PREFETCH_TOKENS_PER_BULK_TURN, PRIORITIES, WINDOW_MS } from './policy.js'

/**
 * @typedef {object} Usage
 * @property {Object<string, number>} totalCounts The tokens that each priority has ever spent.
 * @property {{ callerId: number, startMs: number, count: number }[]} pageEntries List calls by caller and minute.
 * @property {{ tokensPerMs: number, atMs: number }} foregroundAverage A moving average of all calls but prefetch.
 * @property {number} missingRunLength The tokens of missing jobs since the last token of a refresh.
 * @property {number} prefetchRunLength The tokens of all jobs since the last bulk token.
 */

const LIST_HISTORY_MS = 10 * WINDOW_MS
// Long enough to smooth out single syncs, and short enough to follow the time of day.
const AVERAGE_TIME_CONSTANT_MS = 30 * WINDOW_MS
const PREFETCH_SHARE_WITH_BULK = PREFETCH_TOKENS_PER_BULK_TURN / (PREFETCH_TOKENS_PER_BULK_TURN + 1)

export function createUsage () {
  return {
    totalCounts: Object.fromEntries(Object.values(PRIORITIES).map(priority => [priority, 0])),
    pageEntries: [],
    foregroundAverage: { tokensPerMs: 0, atMs: 0 },
    missingRunLength: 0,
    prefetchRunLength: 0
  }
}

export function removeExpiredListCalls (usage, nowMs) {
  const pageEntries = usage.pageEntries.filter(entry => entry.startMs + WINDOW_MS + LIST_HISTORY_MS > nowMs)
  return { ...usage, pageEntries }
}

export function countRecentListCalls ({ pageEntries }, callerId) {
  return pageEntries.reduce((sum, entry) => entry.callerId === callerId ? sum + entry.count : sum, 0)
}

function getForegroundTokensPerMs ({ foregroundAverage: { tokensPerMs, atMs } }, nowMs) {
  return tokensPerMs * Math.exp(Math.min(atMs - nowMs, 0) / AVERAGE_TIME_CONSTANT_MS)
}

/**
 * Returns the rate that the other priorities have recently left to prefetch. The average lags behind an account that
 * has started paging, so `hasBulkTokens` caps the rate at prefetch's share.
 */
export function getPrefetchTokensPerMs ({ usage, policy, nowMs, hasBulkTokens }) {
  const maxTokensPerMs = (hasBulkTokens ? PREFETCH_SHARE_WITH_BULK : 1) / policy.spacingMs
  const remainingTokensPerMs = 1 / policy.spacingMs - getForegroundTokensPerMs(usage, nowMs)
  return Math.max(Math.min(remainingTokensPerMs, maxTokensPerMs), policy.prefetchMinimum / WINDOW_MS)
}

function updatePageEntries ({ usage: { pageEntries }, token: { callerId, priority, spentAtMs }, count }) {
  if (priority !== PRIORITIES.list && priority !== PRIORITIES.bulk) return pageEntries
  const startMs = spentAtMs - spentAtMs % WINDOW_MS
  const currentEntry = pageEntries.find(entry => entry.callerId === callerId && entry.startMs === startMs)
  const otherEntries = pageEntries.filter(entry => entry !== currentEntry)
  return [...otherEntries, { callerId, startMs, count: (currentEntry?.count ?? 0) + count }]
}

function updateForegroundAverage ({ usage, token, count }) {
  if (isPrefetchPriority(token.priority)) return usage.foregroundAverage
  const atMs = Math.max(token.spentAtMs, usage.foregroundAverage.atMs)
  return { tokensPerMs: getForegroundTokensPerMs(usage, atMs) + count / AVERAGE_TIME_CONSTANT_MS, atMs }
}

/** Returns `usage` with `token` counted. `count` is 1, or -1 for a refund. */
export function addUsage ({ usage, token, count }) {
  const { priority } = token
  const missingCount = priority === PRIORITIES.missing ? count : 0
  const prefetchCount = isPrefetchPriority(priority) ? count : 0
  return {
    totalCounts: { ...usage.totalCounts, [priority]: usage.totalCounts[priority] + count },
    pageEntries: updatePageEntries({ usage, token, count }),
    foregroundAverage: updateForegroundAverage({ usage, token, count }),
    missingRunLength: priority === PRIORITIES.refresh ? 0 : usage.missingRunLength + missingCount,
    prefetchRunLength: priority === PRIORITIES.bulk ? 0 : usage.prefetchRunLength + prefetchCount
  }
}
