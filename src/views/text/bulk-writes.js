// Describes the progress of bulk writes.

import { ERROR_CODES } from '@sleevecase/common/error-codes.js'

import { MAX_BULK_ACTION_COUNT } from '#core/writes/bulk-slice.js'

import { formatCount, formatProgress, formatQuantity, formatRemainingTime } from './counts.js'
import { joinParts } from './labels.js'

const WORDS_BY_OPERATION = {
  add: { noun: 'record', verb: 'add', progressive: 'Adding', participle: 'added' },
  move: { noun: 'record', verb: 'move', progressive: 'Moving', participle: 'moved' },
  edit: { noun: 'record', verb: 'update', progressive: 'Updating', participle: 'updated' },
  remove: { noun: 'record', verb: 'remove', progressive: 'Removing', participle: 'removed' },
  mixed: { noun: 'change', verb: 'save', progressive: 'Saving', participle: 'saved' }
}
const STOP_REASONS = {
  storageFull: 'storage is full',
  storageFailed: 'storage problem',
  // The connection notice says so.
  [ERROR_CODES.unauthorized]: ''
}
export const MIN_LONG_RUN_SECONDS = 60

export function getProgressCounts ({ savedCount, failedCount, remainingCount }) {
  return { count: savedCount + failedCount, totalCount: savedCount + failedCount + remainingCount }
}

function formatRemainder ({ remainingCount }, { verb }) {
  return `${formatCount(remainingCount)} left to ${verb}`
}

function describeRunning (progress, { progressive }) {
  const { remainingSeconds } = progress
  const { count, totalCount } = getProgressCounts(progress)
  const timeText = `${formatRemainingTime(remainingSeconds)} left`
  return {
    title: `${progressive} ${formatProgress({ count: count + 1, totalCount })}`,
    message: joinParts([timeText, remainingSeconds >= MIN_LONG_RUN_SECONDS && 'keep app open'])
  }
}

function describeStopped (progress, words) {
  const { savedCount, errorCode } = progress
  const savedText = savedCount > 0 && `${formatCount(savedCount)} ${words.participle}`
  const detail = errorCode ? STOP_REASONS[errorCode] ?? 'several failed' : savedText
  return { title: formatRemainder(progress, words), message: joinParts(['Stopped', detail]) }
}

function describeFinished ({ operation, savedCount, failedCount, unchangedCount }, { noun, participle }) {
  const totalText = formatQuantity(savedCount + failedCount, noun)
  const message = unchangedCount > 0 ? `${formatQuantity(unchangedCount, 'record')} needed no change` : ''
  if (savedCount + failedCount === 0) return { title: message, message: '' }
  if (failedCount === 0) return { title: `${totalText} ${participle}`, message }
  // A failed add may have created its copy and lack only a value.
  const outcome = operation === 'add' ? 'fully added' : participle
  return { title: `${formatCount(savedCount)} of ${totalText} ${outcome}`, message }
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
