// The token bucket that all processes share: one PostgreSQL row, replaced by compare-and-swap so that no lock is held.

import { randomUUID } from 'node:crypto'
import { ERROR_CODES } from '@sleevecase/common/error-codes.js'
import { createBackgroundLoop } from '../shared/background-loop.js'
import { ApiError } from '../shared/errors.js'
import {
  addSpentToken, createBucketState, refundSpentToken, removeExpiredEntries, removeSpentToken
} from './bucket-state.js'
import { PRIORITIES, WINDOW_MARGIN_MS, WINDOW_MS } from './policy.js'
import { scheduleWaiters } from './scheduler.js'
import { getPrefetchTokensPerMs } from './usage.js'

// A cycle removes expired account ids and address pseudonyms from the state, so one runs also without calls.
const IDLE_CYCLE_INTERVAL_MS = WINDOW_MS

// The condition lets the index skip the row's dead versions.
const READ_STATE_SQL = 'SELECT version, state FROM token_bucket WHERE is_singleton'

const SWAP_STATE_SQL = `
  INSERT INTO token_bucket (version, state) VALUES ($1::bigint + 1, $2)
  ON CONFLICT (is_singleton) DO UPDATE SET version = excluded.version, state = excluded.state
  WHERE token_bucket.version = $1 RETURNING version`

function createBusyError (retryAfterMs) {
  const message = 'The catalogue rate limit has no capacity before the request deadline'
  return new ApiError(ERROR_CODES.catalogueBusy, message, { retryAfterMs })
}

export function createTokenBucket ({ database, clock, policy }) {
  const processId = randomUUID()
  const waiters = new Set()
  const pendingUpdates = []
  const loop = createBackgroundLoop({ clock, runCycle })
  let clockOffsetMs = 0

  // Every time in the state is a bucket time, which never runs backwards. A process whose clock is behind the state,
  // or was set back, continues from the state's time instead of waiting for it.
  const getBucketTime = () => clock.now() + clockOffsetMs

  function synchronizeClock ({ updatedAtMs = 0 }) {
    const lagMs = Math.max(updatedAtMs - getBucketTime(), 0)
    clockOffsetMs += lagMs
    for (const waiter of waiters) waiter.deadlineMs += lagMs
  }

  /** The state of format 1 lacks some properties, which keep their initial values. */
  async function readState () {
    const [row] = await database.query(READ_STATE_SQL)
    return { version: row?.version ?? 0, state: { ...createBucketState(), ...row?.state } }
  }

  async function commitSchedule () {
    while (true) {
      const { version, state } = await readState()
      synchronizeClock(state)
      const nowMs = getBucketTime()
      state.updatedAtMs = nowMs
      const updateCount = pendingUpdates.length
      for (const updateState of pendingUpdates) updateState(state, nowMs)
      const schedule = scheduleWaiters({ state, policy, processId, localWaiters: [...waiters], nowMs })
      const swappedRows = await database.query(SWAP_STATE_SQL, [version, JSON.stringify(state)])
      if (swappedRows.length === 1) {
        pendingUpdates.splice(0, updateCount)
        return schedule
      }
    }
  }

  async function runCycle () {
    try {
      const { grants, rejections, nextRunAtMs } = await commitSchedule()
      for (const { waiter, tokens } of grants) {
        if (removeWaiter(waiter)) waiter.resolve(tokens)
        else tokens.forEach(refundToken)
      }
      const nowMs = getBucketTime()
      for (const { waiter, readyAtMs } of rejections) rejectWaiter(waiter, createBusyError(readyAtMs - nowMs))
      return nextRunAtMs === null ? IDLE_CYCLE_INTERVAL_MS : Math.max(Math.ceil(nextRunAtMs - nowMs), 0)
    } catch (error) {
      for (const waiter of waiters) rejectWaiter(waiter, error)
      return IDLE_CYCLE_INTERVAL_MS
    }
  }

  function removeWaiter (waiter) {
    waiter.signal.removeEventListener('abort', waiter.handleAbort)
    return waiters.delete(waiter)
  }

  function rejectWaiter (waiter, error) {
    removeWaiter(waiter)
    waiter.reject(error)
  }

  function queueUpdate (updateState) {
    pendingUpdates.push(updateState)
    loop.requestCycle()
  }

  /**
   * Resolves to the tokens of `callCount` calls, or to as many as a low limit allows.
   * Rejects with `catalogue_busy` once `signal` aborts or `deadlineMs` cannot be met.
   */
  async function acquireTokens ({ callerId, priority, callCount, deadlineMs, signal }) {
    if (signal.aborted) throw createBusyError(0)
    const isInSameQueue = waiter => waiter.callerId === callerId && waiter.priority === priority
    const queueLength = [...waiters].filter(isInSameQueue).length
    if (queueLength >= policy.limit) throw createBusyError(WINDOW_MS)
    const tokenCount = Math.min(callCount, policy.backgroundLimit)
    return new Promise((resolve, reject) => {
      const bucketTimes = { queuedAtMs: getBucketTime(), deadlineMs: deadlineMs + clockOffsetMs }
      const waiter = { processId, callerId, priority, tokenCount, ...bucketTimes, signal, resolve, reject, handleAbort }
      function handleAbort () {
        rejectWaiter(waiter, createBusyError(0))
        loop.requestCycle()
      }
      signal.addEventListener('abort', handleAbort)
      waiters.add(waiter)
      loop.requestCycle()
    })
  }

  function refundToken (token) {
    queueUpdate(state => refundSpentToken(state, token))
  }

  /** Restarts the token's window when its call starts too long after the grant for WINDOW_MARGIN_MS to cover it. */
  function recordTokenUse (token) {
    const spentAtMs = getBucketTime()
    if (spentAtMs - token.spentAtMs < WINDOW_MARGIN_MS / 3) return
    queueUpdate(state => {
      removeSpentToken(state, token)
      addSpentToken(state, { ...token, spentAtMs })
    })
  }

  function pauseCalls ({ pauseMs, backgroundPauseMs }) {
    if (pauseMs === 0 && backgroundPauseMs === 0) return
    queueUpdate((state, nowMs) => {
      state.pausedUntilMs = Math.max(state.pausedUntilMs, nowMs + pauseMs)
      state.backgroundPausedUntilMs = Math.max(state.backgroundPausedUntilMs, nowMs + backgroundPauseMs)
    })
  }

  /** Returns the tokens that each priority has ever spent in any process, and the rate that prefetch can expect. */
  async function readUsage () {
    const { state } = await readState()
    const nowMs = getBucketTime()
    removeExpiredEntries(state, nowMs)
    const hasBulkTokens = state.spentEntries.some(entry => entry.priority === PRIORITIES.bulk)
    const prefetchTokensPerMs = getPrefetchTokensPerMs({ usage: state.usage, policy, nowMs, hasBulkTokens })
    return { totalCounts: state.usage.totalCounts, prefetchTokensPerMs }
  }

  return { acquireTokens, refundToken, recordTokenUse, pauseCalls, readUsage, stop: loop.stop }
}
