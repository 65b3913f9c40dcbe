// Describes the progress of bulk writes.

import { MAX_BULK_ACTION_COUNT } from '#core/writes/bulk-slice.js'

import { formatCount, formatProgress, formatQuantity, formatRemainingTime } from './counts.js'
import { getErrorMessage } from './error-messages.js'

const WORDS_BY_OPERATION = {
  add: { noun: 'record', verb: 'add', progressive: 'Adding', participle: 'added' },
  move: { noun: 'record', verb: 'move', progressive: 'Moving', participle: 'moved' },
  edit: { noun: 'record', verb: 'update', progressive: 'Updating', participle: 'updated' },
  remove: { noun: 'record', verb: 'remove', progressive: 'Removing', participle: 'removed' },
  mixed: { noun: 'change', verb: 'save', progressive: 'Saving', participle: 'saved' }
}

export function getProgressCounts ({ savedCount, failedCount, remainingCount }) {
  return { count: savedCount + failedCount, totalCount: savedCount + failedCount + remainingCount }
}

function formatRemainder ({ remainingCount }, { noun, verb }) {
  return `${formatQuantity(remainingCount, noun)} left to ${verb}`
}

function describeRunning (progress, { progressive }) {
  const { count, totalCount } = getProgressCounts(progress)
  return {
    title: `${progressive} ${formatProgress({ count: count + 1, totalCount })}`,
    message: `${formatRemainingTime(progress.remainingSeconds)} · keep app open`
  }
}

function describeStopped (progress, words) {
  const { savedCount, errorCode } = progress
  const state = savedCount > 0 ? `Stopped with ${formatCount(savedCount)} ${words.participle}` : 'Stopped'
  const message = errorCode ? `${state}. ${getErrorMessage(errorCode)}` : state
  return { title: formatRemainder(progress, words), message }
}

function describeFinished ({ savedCount, failedCount, unchangedCount }, { noun, participle }) {
  const totalText = formatQuantity(savedCount + failedCount, noun)
  const savedText = failedCount > 0 ? `${formatCount(savedCount)} of ${totalText}` : totalText
  const unchangedText = unchangedCount > 0 ? `${formatQuantity(unchangedCount, 'record')} needed no change` : ''
  if (savedCount + failedCount === 0) return { title: unchangedText, message: '' }
  return { title: `${savedText} ${participle}`, message: unchangedText }
}

// The connection notice names the cause of a pause.
const DESCRIPTION_BUILDERS = {
  running: describeRunning,
  paused: (progress, words) => ({ title: formatRemainder(progress, words), message: 'Paused · resumes by itself' }),
  stopping: ({ remainingCount }, { noun }) =>
    ({ title: 'Stopping', message: `finishing ${formatQuantity(remainingCount, noun)} first` }),
  stopped: describeStopped,
  finished: describeFinished
}

/** `progress` is a result of selectBulkProgress. Returns `{ title, message }`; the message may be empty. */
export function describeBulkProgress (progress) {
  return DESCRIPTION_BUILDERS[progress.status](progress, WORDS_BY_OPERATION[progress.operation])
}

export function describeBulkRefusal ({ itemCount, unsentCount }) {
  const limitText = `Sleevecase changes up to ${formatCount(MAX_BULK_ACTION_COUNT)} at a time`
  const unsentText = unsentCount > 0 ? `, and has ${formatCount(unsentCount)} still to send` : ''
  return { title: 'Too many records', message: `${limitText}${unsentText}. You chose ${formatCount(itemCount)}.` }
}
