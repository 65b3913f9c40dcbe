// The backup file: JSON with an account's value history and target prices.
// Its checksum covers the records' values, not the file's bytes, so other whitespace or key order changes nothing.

import { parseISO } from 'date-fns/parseISO'
import { call, getContext } from 'redux-saga/effects'
import * as v from 'valibot'

import { AppError } from '#core/runtime/errors.js'
import { mapInSteps, runSteps } from '#core/runtime/stepwise.js'

export const MAX_BACKUP_BYTE_COUNT = 20_000_000

export const BACKUP_ERROR_CODES = Object.freeze({
  tooLarge: 'backupTooLarge',
  unreadable: 'backupUnreadable',
  notBackup: 'notBackup',
  damaged: 'backupDamaged',
  newerVersion: 'newerBackup',
  otherAccount: 'backupOfOtherAccount'
})

const FORMAT_NAME = 'sleevecase-backup'
const FORMAT_VERSION = 1

const ID = v.pipe(v.number(), v.safeInteger(), v.minValue(1))
const AMOUNT = v.pipe(v.number(), v.finite(), v.minValue(0))
const CURRENCY = v.pipe(v.string(), v.regex(/^[A-Z]{3}$/))
// Converted to UTC, in which times compare as text. An invalid date becomes null.
const TIMESTAMP = v.pipe(v.string(), v.transform(text => parseISO(text).toJSON()), v.string())

const VALUE = v.object({
  fetchedAt: TIMESTAMP,
  currency: CURRENCY,
  min: v.nullable(AMOUNT),
  median: v.nullable(AMOUNT),
  max: v.nullable(AMOUNT)
})
const TARGET_PRICE = v.object({ releaseId: ID, amount: AMOUNT, currency: CURRENCY, updatedAt: TIMESTAMP })
// The records are validated separately, in steps.
const ENVELOPE = v.object({
  version: v.literal(FORMAT_VERSION),
  userId: ID,
  checksum: v.string(),
  valueHistory: v.custom(Array.isArray),
  targetPrices: v.custom(Array.isArray)
})

/** Returns `records` as lines of JSON, with the properties of `schema` in its order. */
function serializeRecords (records, schema) {
  const properties = Object.keys(schema.entries)
  return mapInSteps(records, record => JSON.stringify(record, properties))
}

/** Returns the JSON members that the checksum covers. */
function * serializeContents ({ userId, valueHistory, targetPrices }) {
  const valueLines = yield * serializeRecords(valueHistory, VALUE)
  const targetLines = yield * serializeRecords(targetPrices, TARGET_PRICE)
  return [
    `"userId":${userId}`,
    `"valueHistory":[\n${valueLines.join(',\n')}\n]`,
    `"targetPrices":[\n${targetLines.join(',\n')}\n]`
  ].join(',\n')
}

function * serializeWithChecksum (contents) {
  const computeSha256 = yield getContext('computeSha256')
  const members = yield call(runSteps, serializeContents(contents))
  return { members, checksum: yield call(computeSha256, members) }
}

/** `username` and `createdAt` are for a person who opens the file. */
export function * formatBackup ({ username, createdAt, ...contents }) {
  const { members, checksum } = yield call(serializeWithChecksum, contents)
  const header = { format: FORMAT_NAME, version: FORMAT_VERSION, createdAt, username, checksum }
  return `{${JSON.stringify(header).slice(1, -1)},\n${members}}\n`
}

function validateValue (schema, value) {
  const { success, output, issues } = v.safeParse(schema, value)
  if (success) return output
  throw new AppError(`The backup is invalid at path=${v.getDotPath(issues[0])}`, { code: BACKUP_ERROR_CODES.damaged })
}

function parseJson (text) {
  try {
    // trim also removes a byte order mark.
    return JSON.parse(text.trim())
  } catch (cause) {
    const code = text.includes(FORMAT_NAME) ? BACKUP_ERROR_CODES.damaged : BACKUP_ERROR_CODES.notBackup
    throw new AppError('The file is not JSON', { code, cause })
  }
}

function parseEnvelope (text) {
  const file = parseJson(text)
  if (file?.format !== FORMAT_NAME) {
    throw new AppError(`The file lacks format=${FORMAT_NAME}`, { code: BACKUP_ERROR_CODES.notBackup })
  }
  if (Number.isInteger(file.version) && file.version > FORMAT_VERSION) {
    throw new AppError(`The backup has version=${file.version}`, { code: BACKUP_ERROR_CODES.newerVersion })
  }
  return validateValue(ENVELOPE, file)
}

function * parseContents (text) {
  const { userId, checksum, ...envelope } = parseEnvelope(text)
  const valueHistory = yield * mapInSteps(envelope.valueHistory, value => validateValue(VALUE, value))
  const targetPrices = yield * mapInSteps(envelope.targetPrices, target => validateValue(TARGET_PRICE, target))
  return { userId, checksum, valueHistory, targetPrices }
}

/** Returns `{ valueHistory, targetPrices }`, or throws an AppError with one of BACKUP_ERROR_CODES. */
export function * parseBackup ({ text, userId }) {
  const contents = yield call(runSteps, parseContents(text))
  if (contents.userId !== userId) {
    throw new AppError('The backup has another userId', { code: BACKUP_ERROR_CODES.otherAccount })
  }
  const { checksum } = yield call(serializeWithChecksum, contents)
  if (contents.checksum !== checksum) {
    throw new AppError('The checksum of the backup does not match', { code: BACKUP_ERROR_CODES.damaged })
  }
  return { valueHistory: contents.valueHistory, targetPrices: contents.targetPrices }
}
