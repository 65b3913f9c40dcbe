// The rule for unknown outcomes. An attempt stands for a request that the catalogue may have applied, or may still
// apply. A change that a read shows is confirmed; one that it lacks is rejected only after `mayApplyUntil`.

import { REQUEST_TIMEOUT_MS } from '@sleevecase/common/limits.js'

import { findNewCopy, getTargets, isEditAction, listAssignments, omitTargets } from '#core/entities/assignments.js'
import { createFollowUpEdit } from './steps.js'

export const LATE_APPLY_WINDOW_MS = 60_000
/** Without a reply, the backend may still be working on the request. */
export const UNANSWERED_WINDOW_MS = REQUEST_TIMEOUT_MS + LATE_APPLY_WINDOW_MS

const isExpired = (attempt, timeMs) => Date.parse(attempt.mayApplyUntil) <= timeMs

function findAssignedValues ({ attempt, target }) {
  return listAssignments(attempt.action).filter(assignment => assignment.target === target).map(({ value }) => value)
}

function isContradicted ({ assignment: { target, value }, otherActions }) {
  return otherActions.flatMap(listAssignments).some(other => other.target === target && other.value !== value)
}

/** Returns the assignments of `action` that `tables` hold, and that none of `otherActions` could overwrite. */
function listHeldAssignments ({ action, tables, otherActions }) {
  const isHeld = assignment => assignment.isApplied(tables) && !isContradicted({ assignment, otherActions })
  const assignments = listAssignments(action)
  // The values of an add would be lost with its item.
  return isEditAction(action) || isHeld(assignments[0]) ? assignments.filter(isHeld) : []
}

/** Returns `action` without the assignments that listHeldAssignments finds: itself, a part of it, or null. */
export function omitHeldValues ({ action, tables, otherActions }) {
  const assignments = listHeldAssignments({ action, tables, otherActions })
  return assignments.length === 0 ? action : omitTargets(action, getTargets(assignments))
}

/** Returns the attempts that assign a target of `action`. */
export function findOverlappingAttempts ({ attempts, action }) {
  const targets = listAssignments(action).map(({ target }) => target)
  return attempts.filter(attempt => targets.some(target => findAssignedValues({ attempt, target }).length > 0))
}

/**
 * Returns the attempts that `action` must wait for. Repeating the same values is safe, except for an add. It waits
 * for every add of its release, because a read could not tell their copies apart.
 */
export function findConflictingAttempts ({ attempts, action }) {
  const isAddOfRelease = ({ kind, releaseId }) => kind === 'addCollection' && releaseId === action.releaseId
  if (isAddOfRelease(action)) return attempts.filter(attempt => isAddOfRelease(attempt.action))
  const assignments = listAssignments(action)
  return attempts.filter(attempt =>
    assignments.some(assignment => isContradicted({ assignment, otherActions: [attempt.action] })))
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

/** Only an attempt can claim a copy for a draft, and it does so even after its action was dismissed. */
function findDraftCopies ({ attempts, tables }) {
  const addAttempts = attempts.filter(({ action }) => action.draftId && action.kind === 'addCollection')
  const entries = addAttempts.map(({ action }) => [action.draftId, findNewCopy({ tables, action })])
  return new Map(entries.filter(([, copy]) => copy))
}

/**
 * Returns `successors`, a Map from each of `actions` with a confirmed target to what remains of it, the `attemptIds`
 * whose outcome is now known, and the `copiesByDraftId` that those added.
 * `tables` hold what the `attempts` applied before `readTimeMs`. Any of `allAttempts` can put a value in doubt.
 */
export function findSettlement ({ actions, attempts, allAttempts, tables, readTimeMs, nowMs }) {
  const openAttempts = allAttempts.filter(attempt => !attempts.includes(attempt) || !isExpired(attempt, readTimeMs))
  const otherActions = openAttempts.map(attempt => attempt.action)
  const copiesByDraftId = findDraftCopies({ attempts, tables })

  function findRemainingAction (action) {
    if (action.kind !== 'addCollection') return omitHeldValues({ action, tables, otherActions })
    const copy = copiesByDraftId.get(action.draftId) ?? findNewCopy({ tables, action })
    return copy ? createFollowUpEdit({ action, copy }) : action
  }

  function isSettled (attempt) {
    if (isExpired(attempt, readTimeMs)) return true
    // The values of a repeated attempt may come from its repetition, so it can still overwrite a later write.
    const mayStillApply = attempt.isRepeated && !isExpired(attempt, nowMs)
    return !mayStillApply && omitHeldValues({ action: attempt.action, tables, otherActions }) === null
  }

  const entries = actions.map(action => [action, findRemainingAction(action)])
  return {
    successors: new Map(entries.filter(([action, remainingAction]) => remainingAction !== action)),
    attemptIds: attempts.filter(isSettled).map(attempt => attempt.id),
    copiesByDraftId
  }
}
