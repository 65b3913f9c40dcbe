import assert from 'node:assert/strict'
import { test } from 'node:test'

import { runSaga } from 'redux-saga'

import { BACKUP_ERROR_CODES, formatBackup, parseBackup } from '#core/backup/backup-file.js'
import { createFakeClock } from '#test/fakes/clock.js'
import { createFakeServices } from '#test/fakes/services.js'
import { BACKUP_TEXT } from '#test/support/backup-file.js'

const { damaged, newerVersion, notBackup, otherAccount } = BACKUP_ERROR_CODES
const BACKUP = JSON.parse(BACKUP_TEXT)
const EXPECTED_RECORDS = { valueHistory: BACKUP.valueHistory, targetPrices: BACKUP.targetPrices }

const context = { ...createFakeServices(), clock: createFakeClock() }
const runTask = (saga, parameter) => runSaga({ context, onError () {} }, saga, parameter).toPromise()
const parseText = text => runTask(parseBackup, { text, userId: 1 })
const editBackup = changes => JSON.stringify({ ...BACKUP, ...changes })

function reverseKeys (key, value) {
  return value?.constructor === Object ? Object.fromEntries(Object.entries(value).reverse()) : value
}

test('formatBackup writes version 1, without the properties that only the phone needs', async () => {
  const valueHistory = BACKUP.valueHistory.map(value => ({ formatted: { min: '$1.00' }, ...value }))
  assert.equal(await runTask(formatBackup, { ...BACKUP, valueHistory }), BACKUP_TEXT)
})

for (const [description, text] of Object.entries({
  'the saved bytes': BACKUP_TEXT,
  'a byte order mark and CRLF': `\ufeff${BACKUP_TEXT.replaceAll('\n', '\r\n')}`,
  'indentation and another key order': JSON.stringify(BACKUP, reverseKeys, 2),
  'a time with another offset': BACKUP_TEXT.replace('T09:30:00.000Z', ' 15:00:00+05:30'),
  'another spelling of a number': BACKUP_TEXT.replace('12.5', '12.50')
})) {
  test(`parseBackup reads ${description}`, async () => assert.deepEqual(await parseText(text), EXPECTED_RECORDS))
}

for (const [description, [text, code]] of Object.entries({
  'an empty file': ['', notBackup],
  'a CSV file': ['Artist,Title\r\n', notBackup],
  null: ['null', notBackup],
  'other JSON': ['{"version":1}', notBackup],
  'a truncated file': [BACKUP_TEXT.slice(0, 300), damaged],
  'a changed amount': [BACKUP_TEXT.replace('12.5', '13.5'), damaged],
  'a missing record': [editBackup({ targetPrices: BACKUP.targetPrices.slice(1) }), damaged],
  'a missing list': [editBackup({ valueHistory: undefined }), damaged],
  'a null record': [editBackup({ valueHistory: [null] }), damaged],
  'a version that is an object': [editBackup({ version: { toString: 0, valueOf: 0 } }), damaged],
  'a newer version with another shape': ['{"format":"sleevecase-backup","version":2}', newerVersion],
  'another userId': [editBackup({ userId: 2 }), otherAccount]
})) {
  test(`parseBackup rejects ${description} with code=${code}`, () => assert.rejects(parseText(text), { code }))
}

test('parseBackup rejects an invalid value even when the checksum matches', async () => {
  const updatedAt = '2026-02-30T00:00:00.000Z'
  for (const changes of [{ amount: -1 }, { releaseId: 1.5 }, { currency: '$' }, { updatedAt }]) {
    const text = await runTask(formatBackup, { ...BACKUP, targetPrices: [{ ...BACKUP.targetPrices[0], ...changes }] })
    await assert.rejects(parseText(text), { code: damaged })
  }
})

test('no replacement of one character yields other records', async () => {
  for (let index = 0; index < BACKUP_TEXT.length; index++) {
    await parseText(`${BACKUP_TEXT.slice(0, index)}7${BACKUP_TEXT.slice(index + 1)}`).then(
      records => assert.deepEqual(records, EXPECTED_RECORDS),
      error => assert.ok(Object.values(BACKUP_ERROR_CODES).includes(error.code), error)
    )
  }
})
