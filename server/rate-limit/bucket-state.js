// The token bucket's shared state. A spent token returns only after the whole window, so no window exceeds the limit.

import { isPrefetchPriority, PRIORITIES, WINDOW_MARGIN_MS, WINDOW_MS } from './policy.js'
import { addUsage, createUsage, removeExpiredListCalls } from './usage.js'

// Tokens of one caller, priority and second share an entry, which bounds the state's size at any limit.
const ENTRY_DURATION_MS = 1000
// A grant that is late by less than this does not delay the following ones.
const SPACING_TOLERANCE_MS = 100

export function createBucketState () {
  return {
    spentEntries: [],
    waiters: [],
    nextSpacedAtMs: 0,
    pausedUntilMs: 0,
    backgroundPausedUntilMs: 0,
    refreshPausedUntilMs: 0,
    usage: createUsage(),
    updatedAtMs: 0
  }
}

function getReturnTime (entry) {
  return entry.spentAtMs + WINDOW_MS + WINDOW_MARGIN_MS
}

function findEntry (state, { callerId, priority, spentAtMs }) {
  return state.spentEntries.findLast(entry => entry.callerId === callerId && entry.priority === priority &&
    Math.floor(entry.spentAtMs / ENTRY_DURATION_MS) === Math.floor(spentAtMs / ENTRY_DURATION_MS))
}

/** Returns the earliest time at which fewer than `tokenCount` tokens are spent. */
function getTimeBelowCount ({ spentEntries }, tokenCount) {
  let newerCount = 0
  const blockingEntry = spentEntries.findLast(entry => (newerCount += entry.count) >= tokenCount)
  return blockingEntry ? getReturnTime(blockingEntry) : 0
}

export function removeExpiredEntries (state, nowMs) {
  state.spentEntries = state.spentEntries.filter(entry => entry.count > 0 && getReturnTime(entry) > nowMs)
  state.usage = removeExpiredListCalls(state.usage, nowMs)
}

export function countSpentTokens (state, matchesEntry) {
  return state.spentEntries.reduce((sum, entry) => matchesEntry(entry) ? sum + entry.count : sum, 0)
}

function getAnonymousReadyTime ({ state, policy }) {
  const spentEntries = state.spentEntries.filter(entry => entry.priority === PRIORITIES.anonymous)
  const nextSpacedAtMs = (spentEntries.at(-1)?.spentAtMs ?? 0) + policy.anonymousSpacingMs
  const spacedAtMs = Math.max(nextSpacedAtMs, getTimeBelowCount({ spentEntries }, policy.anonymousLimit))
  const burstAtMs = getTimeBelowCount({ spentEntries }, policy.anonymousBurstLimit)
  return Math.min(spacedAtMs, burstAtMs)
}

/** Returns the earliest time at which a call of `priority` needs no spacing. Prefetch does not use up the burst. */
function getBurstTime ({ state, policy, priority }) {
  if (priority !== PRIORITIES.list) return Infinity
  const spentEntries = state.spentEntries.filter(entry => !isPrefetchPriority(entry.priority))
  return getTimeBelowCount({ spentEntries }, policy.burstLimit)
}

/** Returns the earliest time at which a call of `priority` is served. Background calls need `freeCount` free tokens. */
export function getReadyTime ({ state, policy, priority, freeCount }) {
  const availableAtMs = Math.max(state.pausedUntilMs, getTimeBelowCount(state, policy.limit))
  if (priority === PRIORITIES.interactive) return availableAtMs
  if (priority === PRIORITIES.anonymous) return Math.max(availableAtMs, getAnonymousReadyTime({ state, policy }))
  return Math.max(
    availableAtMs,
    state.backgroundPausedUntilMs,
    priority === PRIORITIES.refresh ? state.refreshPausedUntilMs : 0,
    getTimeBelowCount(state, policy.backgroundLimit - freeCount + 1),
    Math.min(state.nextSpacedAtMs, getBurstTime({ state, policy, priority }))
  )
}

export function addSpentToken (state, token) {
  const entry = findEntry(state, token)
  if (entry) Object.assign(entry, { count: entry.count + 1, spentAtMs: Math.max(entry.spentAtMs, token.spentAtMs) })
  else state.spentEntries.push({ ...token, count: 1 })
  state.spentEntries.sort((left, right) => left.spentAtMs - right.spentAtMs)
}

export function removeSpentToken (state, token) {
  const entry = findEntry(state, token)
  if (entry) entry.count--
}

/**
 * The tokens that return while a user is on the catalogue's authorization page are kept for their first sync.
 * Anyone can start a sign-in, so these pauses are at least `signInPauseIntervalMs` apart.
 */
function pauseRefreshesForSignIn ({ state, policy, nowMs }) {
  if (nowMs < state.refreshPausedUntilMs + policy.signInPauseIntervalMs) return
  state.refreshPausedUntilMs = nowMs + policy.signInPauseMs
}

function spendToken ({ state, policy, token }) {
  const isBurst = getBurstTime({ state, policy, priority: token.priority }) <= token.spentAtMs
  if (token.priority !== PRIORITIES.interactive && !isBurst) {
    const isOnSchedule = token.spentAtMs - state.nextSpacedAtMs < SPACING_TOLERANCE_MS
    state.nextSpacedAtMs = (isOnSchedule ? state.nextSpacedAtMs : token.spentAtMs) + policy.spacingMs
  }
  if (token.priority === PRIORITIES.anonymous) pauseRefreshesForSignIn({ state, policy, nowMs: token.spentAtMs })
  addSpentToken(state, token)
  state.usage = addUsage({ usage: state.usage, token, count: 1 })
}

export function spendTokens ({ state, policy, tokens }) {
  for (const token of tokens) spendToken({ state, policy, token })
}

export function refundSpentToken (state, token) {
  removeSpentToken(state, token)
  state.usage = addUsage({ usage: state.usage, token, count: -1 })
}
