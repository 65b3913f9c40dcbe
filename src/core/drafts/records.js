// Builds and changes Draft records.

import { parseBarcode } from '@sleevecase/common/barcodes.js'

import { createCode, getCodeKey } from '#core/catalogue/codes.js'
import { mergeFieldValues } from '#core/entities/fields.js'
import { pickSummaryFields } from '#core/entities/release-shapes.js'
import { isRecordStored } from '#core/repository/changes.js'

function createDraftRelease (release) {
  const { country = null, thumbnailUrl = '' } = release
  return { ...pickSummaryFields(release), country, thumbnailUrl }
}

const normalizeText = text => text.normalize('NFC').replace(/\s+/g, ' ').trim()

/** Returns `{ code }` for a typed barcode, which is then looked up without the user, and `{ text }` otherwise. */
export function parseDraftSubject (text) {
  const { barcode } = parseBarcode(text)
  return barcode ? { code: createCode({ barcode, text: text.trim(), isTyped: true }) } : { text }
}

/** Returns the keys under which a draft is found, or the one key of `{ code }`, `{ release }` or `{ text }`. */
export function listDraftKeys ({ code, release, text }) {
  return [
    code && `code ${getCodeKey(code)}`,
    release && `release ${release.id}`,
    text && `text ${normalizeText(text).toLowerCase()}`
  ].filter(Boolean)
}

export const needsLookup = ({ code, isLookedUp, release }) => code !== null && !isLookedUp && release === null

/** A provisional draft exists only in case the app closes before the user has seen the answer to a scan. */
export const isProvisional = ({ draft, openScans }) => !draft.isKept && Boolean(openScans[draft.id]?.isProvisional)

/** Adds `matches` to those that `draft` knows. Only the catalogue's answer shows that one match is the only one. */
export function addMatches (draft, { matches, isLookedUp }) {
  const matchIds = new Set(matches.map(match => match.id))
  const allMatches = [...matches.map(createDraftRelease), ...draft.matches.filter(({ id }) => !matchIds.has(id))]
  const onlyMatch = isLookedUp && allMatches.length === 1 ? allMatches[0] : null
  const release = draft.release ?? onlyMatch
  return { ...draft, matches: allMatches, isLookedUp: isLookedUp || draft.isLookedUp, release }
}

/** `changes` are properties of a Draft. Their `fieldValues` are merged, and an empty value clears its field. */
export function applyDraftChanges (draft, { fieldValues = [], release, text, ...properties }) {
  const isNewRelease = Boolean(release) && release.id !== draft.release?.id
  return {
    ...draft,
    ...(isNewRelease && { release: createDraftRelease(release), isDuplicateConfirmed: false }),
    ...(text && { text: normalizeText(text) }),
    ...properties,
    fieldValues: mergeFieldValues({ fieldValues: draft.fieldValues, changedValues: fieldValues })
  }
}

export function includesChanges (draft, changes) {
  return isRecordStored({ record: applyDraftChanges(draft, changes), storedRecord: draft })
}

const EMPTY_DRAFT = {
  isKept: true,
  code: null,
  matches: [],
  isLookedUp: false,
  text: null,
  release: null,
  isDuplicateConfirmed: false,
  rating: 0,
  fieldValues: []
}

/** What `properties` lack comes from `baseDraft`. The default has no `id`, `createdAt` or `folderId`. */
export function createDraft ({ matches = [], isLookedUp = false, ...properties }, baseDraft = EMPTY_DRAFT) {
  return addMatches(applyDraftChanges(baseDraft, properties), { matches, isLookedUp })
}
