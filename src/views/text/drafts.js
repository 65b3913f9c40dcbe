// What users read about the entries of the To add list.

import { differenceInCalendarDays } from 'date-fns/differenceInCalendarDays'
import { format } from 'date-fns/format'

import { haveOneTitle } from '#core/catalogue/codes.js'
import { needsLookup } from '#core/drafts/records.js'
import { MAX_DRAFT_COUNT } from '#core/entities/drafts.js'

import { formatCode, getCodeNoun } from './barcodes.js'
import { formatCount, formatQuantity } from './counts.js'
import { formatDate } from './dates.js'
import { getErrorMessage } from './error-messages.js'
import { joinParts, quoteText } from './labels.js'
import { describeEdition, VERDICTS_BY_RELATION } from './pressings.js'

const RECENT_DAY_NAMES = ['today', 'yesterday']
const DAYS_PER_WEEK = 7

export const FULL_LIST_NOTICE = {
  title: 'To add is full',
  message: `The limit is ${formatCount(MAX_DRAFT_COUNT)} entries. Add or remove some to make room.`
}

export const UNLISTED_DRAFT_NOTICE = { title: 'No longer in To add', message: 'This entry has been added or removed.' }

export const DRAFT_SECTION_TITLES = {
  attention: 'Needs you',
  ready: 'Ready',
  lookup: 'To look up',
  scanned: 'Only scanned'
}

/** Returns the release whose title and cover stand for a draft, if it has any. */
export const getDraftAlbum = ({ release, matches }) => release ?? matches[0]

export function getDraftTitle (draft) {
  return getDraftAlbum(draft)?.title ?? (draft.code ? formatCode(draft.code) : quoteText(draft.text))
}

function describeDay (timestamp) {
  const ageInDays = differenceInCalendarDays(Date.now(), timestamp)
  if (ageInDays < 0 || ageInDays >= DAYS_PER_WEEK) return `on ${formatDate(timestamp)}`
  return RECENT_DAY_NAMES[ageInDays] ?? `on ${format(timestamp, 'EEEE')}`
}

export function describeDraftOrigin ({ code, text, createdAt }) {
  if (code === null) return `${text === null ? 'Kept' : 'Written down'} ${describeDay(createdAt)}`
  return `${code.isTyped ? 'Typed' : 'Scanned'} ${describeDay(createdAt)}`
}

export const formatEntryCount = count => formatQuantity(count, 'entry', 'entries')

function formatMatchCount (matches) {
  return formatQuantity(matches.length, haveOneTitle(matches) ? 'pressing' : 'release')
}

function describeRelation (relation) {
  const { title, color } = VERDICTS_BY_RELATION[relation]
  return { text: relation === 'owned' ? 'You own this already' : title, color }
}

function describeDueLookup ({ errorCode, relation, isOnline }) {
  if (isOnline && errorCode) return { text: `Not looked up. ${getErrorMessage(errorCode)}`, color: 'warning' }
  if (relation) return describeRelation(relation)
  return { text: isOnline ? 'Waiting for an answer…' : 'Not looked up yet' }
}

function describeMiss ({ draft }) {
  return { text: `No release found for this ${getCodeNoun(draft.code)}` }
}

function describeScannedCode (context) {
  const { draft, relation, hasSynced } = context
  if (needsLookup(draft)) return describeDueLookup(context)
  if (relation) return describeRelation(relation)
  if (!getDraftAlbum(draft)) return describeMiss(context)
  return { text: hasSynced ? 'Not on your lists' : 'Found on Discogs' }
}

function describeWriteFailure (summary, errorCode) {
  return { text: joinParts([summary, errorCode && getErrorMessage(errorCode)], ' '), color: 'error' }
}

const STATUS_DESCRIBERS = {
  text: ({ draft }) => ({ text: describeDraftOrigin(draft) }),
  unmatched: describeMiss,
  ambiguous: ({ draft }) => ({ text: `${formatMatchCount(draft.matches)} share this ${getCodeNoun(draft.code)}` }),
  owned: () => describeRelation('owned'),
  repeated: () => ({ text: 'This is in the list already' }),
  folderMissing: () => ({ text: 'Its folder no longer exists' }),
  ready: () => null,
  queued: () => ({ text: 'Being added…' }),
  unconfirmed: () => ({ text: 'Sent, but not confirmed yet', color: 'warning' }),
  failed: ({ errorCode }) => describeWriteFailure('Not added.', errorCode),
  incomplete: ({ errorCode }) => describeWriteFailure('Added, but not all its details are saved.', errorCode),
  lookupDue: describeDueLookup,
  scanned: describeScannedCode
}

/** `context` is a DraftEntry with `relation`, `isOnline` and `hasSynced`. Returns `{ text, color? }`, or null. */
export function describeDraftStatus (context) {
  return STATUS_DESCRIBERS[context.status](context)
}

/** A row of a stack names the pressing, because the records share their folder and grades. */
export function describeStackStatus (context) {
  const { draft, status } = context
  if (status === 'ambiguous') return { text: `${formatMatchCount(draft.matches)} · choose later`, color: 'warning' }
  return describeDraftStatus(context) ?? { text: describeEdition(draft.release) }
}
