// Describes the values of selected records, and what an action on them would change and cost.

import { listFrequentValues, measureEdit } from '#core/lists/selection-edits.js'
import { NO_BREAK_SPACE } from '#core/text/release-text.js'
import { MIN_CALL_INTERVAL_MS } from '#core/writes/bulk-slice.js'

import { MIN_LONG_RUN_SECONDS } from './bulk-writes.js'
import { formatCount, formatQuantity, formatRemainingTime } from './counts.js'
import { abbreviateCondition, getFolderName, joinParts, quoteText } from './labels.js'

const MAX_LISTED_VALUE_COUNT = 3
const MAX_QUOTED_LENGTH = 24

export const formatRecordCount = count => formatQuantity(count, 'record')

/** Returns null for a run of less than a minute. */
export function describeLongRun ({ requestCount }) {
  const seconds = requestCount * MIN_CALL_INTERVAL_MS / 1000
  return seconds < MIN_LONG_RUN_SECONDS ? null : `This takes ${formatRemainingTime(seconds)} with Sleevecase open.`
}

function quoteExcerpt (text) {
  const characters = [...text.replace(/\s+/g, ' ')]
  const ellipsis = characters.length > MAX_QUOTED_LENGTH ? '…' : ''
  return quoteText(characters.slice(0, MAX_QUOTED_LENGTH).join('') + ellipsis)
}

function formatValue ({ column, value, folders }) {
  if (column.key === 'folderId') return getFolderName({ folders, folderId: value })
  if (value === column.emptyValue) return 'not set'
  if (column.key === 'rating') return formatQuantity(value, 'star').replace(' ', NO_BREAK_SPACE)
  if (column.field?.type !== 'dropdown') return quoteExcerpt(value)
  return column.isGrade ? abbreviateCondition(value) : value
}

/** Returns, for example, "Differs: VG+ (12) · NM (10) · not set (5) · 2 more". */
export function describeMixedValues ({ column, folders }) {
  const entries = listFrequentValues({ column, limit: MAX_LISTED_VALUE_COUNT })
  const texts = entries.map(({ value, count }) =>
    joinParts([formatValue({ column, value, folders }), `(${formatCount(count)})`], NO_BREAK_SPACE))
  const unlistedCount = column.countsByValue.size - entries.length
  if (unlistedCount > 0) texts.push(`${formatCount(unlistedCount)} more`)
  return `Differs: ${texts.join(' · ')}`
}

export function describeEdit (edit) {
  const { column, value } = edit
  const { changedCount, replacedCount } = measureEdit(edit)
  const records = formatRecordCount(changedCount)
  if (column.key === 'folderId') return `Moves ${records}`
  if (value === column.emptyValue) return `Clears it on ${records}`
  if (replacedCount === changedCount) return `Replaces it on ${records}`
  return joinParts([`Sets it on ${records}`, replacedCount > 0 && `replacing ${formatCount(replacedCount)}`], ', ')
}
