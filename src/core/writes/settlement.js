// The rule for unknown outcomes. An attempt stands for a request that the catalogue may have applied, or may still
// apply. A change that a read shows is confirmed; one that it lacks is rejected only after `mayApplyUntil`.

import { REQUEST_TIMEOUT_MS } from '@sleevecase/common/limits.js'

import { listAssignments } from '#core/entities/assignments.js'

export const LATE_APPLY_WINDOW_MS = 60_000
/** Without a reply, the backend may still be working on the request. */
export const UNANSWERED_WINDOW_MS = REQUEST_TIMEOUT_MS + LATE_APPLY_WINDOW_MS

const isExpired = (attempt, timeMs) => Date.parse(attempt.mayApplyUntil) <= timeMs

function findAssignedValues ({ attempt, target }) {
  return listAssignments(attempt.action).filter(assignment => assignment.target === target).map(({ value }) => value)
}

function isContradicted ({ attempt, assignment: { target, value } }) {
  return findAssignedValues({ attempt, target }).some(assignedValue => assignedValue !== value)
}

/** Returns the attempts that assign a target of `action`. */
export function findOverlappingAttempts ({ attempts, action }) {
  const targets = listAssignments(action).map(({ target }) => target)
  return attempts.filter(attempt => targets.some(target => findAssignedValues({ attempt, target }).length > 0))
}

/** Returns the attempts that `action` must wait for. Repeating the same values is safe, except for an add. */
export function findConflictingAttempts ({ attempts, action }) {
  if (action.kind === 'addCollection') return findOverlappingAttempts({ attempts, action })
  const assignments = listAssignments(action)
  return attempts.filter(attempt => assignments.some(assignment => isContradicted({ attempt, assignment })))
}

/** Returns whether one of `attempts` may have written a value of `action`. */
export function mayBeApplied ({ attempts, action }) {
  return listAssignments(action).some(({ target, value }) =>
    attempts.some(attempt => findAssignedValues({ attempt, target }).includes(value)))
}

export function isAttemptApplied ({ attempt, tables }) {
  return listAssignments(attempt.action).every(assignment => assignment.isApplied(tables))
}

/** Returns the latest `mayApplyUntil` of ended `attempts`, or -Infinity without any. */
export function getExpiryTimeMs (attempts) {
  return Math.max(...attempts.map(attempt => Date.parse(attempt.mayApplyUntil)))
}

/**
 * Returns the confirmed targets of `actions` by action id, and the ids of the `attempts` whose outcome is now known.
 * `tables` hold what those attempts applied before `readTimeMs`. Any of `allAttempts` can put a value in doubt.
 */
export function findSettlement ({ actions, attempts, allAttempts, tables, readTimeMs, nowMs }) {
  const openAttempts = allAttempts.filter(attempt => !attempts.includes(attempt) || !isExpired(attempt, readTimeMs))
  const isConfirmed = assignment =>
    assignment.isApplied(tables) && !openAttempts.some(attempt => isContradicted({ attempt, assignment }))
  const listConfirmedTargets = action => listAssignments(action).filter(isConfirmed).map(({ target }) => target)

  function isSettled (attempt) {
    // The values of a repeated attempt may come from its repetition, so it can still overwrite a later write.
    const mayStillApply = attempt.isRepeated && !isExpired(attempt, nowMs)
    return isExpired(attempt, readTimeMs) || (!mayStillApply && listAssignments(attempt.action).every(isConfirmed))
  }

  return {
    targetsByActionId: Object.fromEntries(actions.map(action => [action.id, listConfirmedTargets(action)])),
    attemptIds: attempts.filter(isSettled).map(attempt => attempt.id)
  }
}
