// Which bulk action is sent next, and how far the runs are.

import { selectCanWrite } from '#core/account/selectors.js'
import { selectBusyUntilMs } from '#core/api/selectors.js'
import { selectFailedActions, selectPendingActions, selectQueuedActions } from '#core/entities/list-selectors.js'
import { isActionActive } from '#core/entities/pending-action-slice.js'
import { createAccountSelector } from '#core/runtime/memoization.js'
import { MIN_CALL_INTERVAL_MS } from './bulk-slice.js'
import { countCatalogueCalls } from './steps.js'

// Two keep the catalogue's rate limit in use. Beside prefetch, a third would wait past the backend's deadline.
const MAX_CONCURRENT_ACTION_COUNT = 2
// The backend admits the first 40 calls in a burst, whose speed would make the estimate far too short.
const MIN_SAMPLE_CALL_COUNT = 80

export const selectBulkWrites = state => state.bulkWrites

const selectIsPaused = state => !selectCanWrite(state) || selectBusyUntilMs(state) !== null

const selectActiveActions = createAccountSelector(
  [selectPendingActions],
  actions => actions.filter(action => action.run && isActionActive(action))
)

const selectStoppedActions = createAccountSelector(
  [selectPendingActions],
  actions => actions.filter(action => action.state === 'stopped')
)

/** The newest one. Runs are resumed one by one, so that no Resume continues a removal that its message omits. */
export const selectStoppedRun = state => selectStoppedActions(state).at(-1)?.run

export const selectStoppedRunActions = createAccountSelector(
  [selectStoppedActions, selectStoppedRun],
  (actions, run) => actions.filter(action => action.run.id === run.id)
)

export const selectUnsentCount = state => selectActiveActions(state).length + selectStoppedActions(state).length

/** The actions of one release keep their order. The newest run goes first, so a short one waits for no long one. */
const selectNextWaitingAction = createAccountSelector(
  [selectActiveActions, selectQueuedActions],
  (actions, queuedActions) => {
    const blockedReleaseIds = new Set(queuedActions.map(action => action.releaseId))
    const readyActions = []
    for (const action of actions) {
      if (!blockedReleaseIds.has(action.releaseId)) readyActions.push(action)
      blockedReleaseIds.add(action.releaseId)
    }
    const newestRunId = readyActions.at(-1)?.run.id
    return readyActions.find(action => action.run.id === newestRunId)
  }
)

/** The waiting action that can be queued now, or undefined. */
export function selectStartableAction (state) {
  const runningCount = selectQueuedActions(state).filter(action => action.run).length
  const canStart = runningCount < MAX_CONCURRENT_ACTION_COUNT && !selectIsPaused(state)
  return canStart ? selectNextWaitingAction(state) : undefined
}

function getOperation (runs) {
  const [{ operation }] = runs
  return runs.every(run => run.operation === operation) ? operation : 'mixed'
}

function estimateRemainingSeconds (actions, { callCount, callIntervalMs }) {
  const minIntervalMs = callCount < MIN_SAMPLE_CALL_COUNT ? MIN_CALL_INTERVAL_MS : 0
  const remainingCallCount = actions.reduce((sum, action) => sum + countCatalogueCalls(action), 0)
  return Math.ceil(remainingCallCount * Math.max(callIntervalMs, minIntervalMs) / 1000)
}

function createProgress (bulkWrites, activeActions, stoppedActions, failedActions, isPaused) {
  const { runs, savedCount, unchangedCount, isStopped, stopErrorCode } = bulkWrites
  const isCounted = action => runs.some(({ id }) => id === action.run?.id)
  const failedCount = failedActions.filter(isCounted).length
  const counts = { savedCount, failedCount, unchangedCount }
  if (activeActions.length > 0) {
    const activeStatus = isPaused ? 'paused' : 'running'
    return {
      ...counts,
      status: isStopped ? 'stopping' : activeStatus,
      operation: getOperation([...runs, activeActions[0].run]),
      remainingCount: activeActions.length,
      remainingSeconds: estimateRemainingSeconds(activeActions, bulkWrites)
    }
  }
  const hasSummary = savedCount + failedCount + unchangedCount > 0
  // The summary of a later run precedes the reminder of a stopped one.
  const isLatestStop = isStopped && stoppedActions.some(isCounted)
  if (isLatestStop || (stoppedActions.length > 0 && !hasSummary)) {
    const { operation } = stoppedActions[0].run
    return {
      ...counts,
      status: 'stopped',
      operation,
      savedCount: runs.every(run => run.operation === operation) ? savedCount : null,
      remainingCount: stoppedActions.length,
      errorCode: isLatestStop ? stopErrorCode : null
    }
  }
  return hasSummary ? { ...counts, status: 'finished', operation: getOperation(runs), remainingCount: 0 } : null
}

/**
 * Null, or `{ status, operation, savedCount, failedCount, unchangedCount, remainingCount }`. The status is 'running',
 * 'paused' or 'stopping', each with `remainingSeconds`; 'stopped', with `errorCode`; or 'finished'.
 * The `savedCount` of a stopped run is null if it was counted together with another operation.
 */
export const selectBulkProgress = createAccountSelector(
  [selectBulkWrites, selectActiveActions, selectStoppedRunActions, selectFailedActions, selectIsPaused],
  createProgress
)
