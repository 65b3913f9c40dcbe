// Checks of collection writes and list rows. Each adds a copy of its own.

import assert from 'node:assert/strict'
import { ALL_FOLDER_ID } from '@sleevecase/common/collection.js'
import { isFormattedInCurrency } from '#server/collection/value.js'
import { addCopy, checkNotesLength, readCopy, waitForListItem } from './steps.js'

function waitForRow (session, matchesRow) {
  return waitForListItem(session, async () => {
    const { items } = await session.collectionApi.fetchFolderPage({ folderId: ALL_FOLDER_ID, page: 1 })
    return items.find(matchesRow)
  })
}

/** Returns the account's first field of `type`, and `writeValue(value)`, which resolves to the stored value. */
async function createFieldWriter (session, type) {
  const { collectionApi } = session
  const field = (await collectionApi.fetchFields()).find(candidate => candidate.type === type)
  assert.ok(field, `The account has no field with type=${type}`)
  const copy = await addCopy(session)

  async function writeValue (value) {
    await collectionApi.updateFieldValue({ copy, fieldId: field.id, value })
    const { fieldValues } = await readCopy(session, copy)
    return fieldValues.find(({ fieldId }) => fieldId === field.id)?.value ?? ''
  }

  return { field, writeValue }
}

export const COLLECTION_CHECKS = {
  async 'the list shows a new copy within LIST_LAG_MS, with its folder id, genres and styles' (session) {
    const copy = await addCopy(session)
    const { item, lagMs } = await waitForRow(session, row => row.instanceId === copy.instanceId)
    const { genres, styles } = item.release
    const facts = { folderId: item.folderId, hasGenres: genres.length > 0, hasStyles: styles.length > 0 }
    assert.deepEqual(facts, { folderId: copy.folderId, hasGenres: true, hasStyles: true })
    return `lagMs=${lagMs}`
  },

  async 'each add creates a copy, and the read by release shows an add and a removal at once' (session) {
    const [firstCopy, secondCopy] = [await addCopy(session), await addCopy(session)]
    assert.notEqual(firstCopy.instanceId, secondCopy.instanceId)
    assert.equal((await readCopy(session, secondCopy))?.folderId, secondCopy.folderId)
    await session.collectionApi.deleteCopy({ copy: secondCopy })
    assert.equal(await readCopy(session, secondCopy), undefined)
  },

  async 'a rating applies to every copy and reaches the list within LIST_LAG_MS, and 0 clears it' (session) {
    const [copy, otherCopy] = [await addCopy(session), await addCopy(session)]
    await session.collectionApi.updateCopy({ copy, rating: 4 })
    const { lagMs } = await waitForRow(session, row => row.instanceId === otherCopy.instanceId && row.rating === 4)
    await session.collectionApi.updateCopy({ copy, rating: 0 })
    assert.equal((await readCopy(session, copy)).rating, 0)
    return `lagMs=${lagMs}`
  },

  async 'an empty value clears a dropdown' (session) {
    const { field, writeValue } = await createFieldWriter(session, 'dropdown')
    for (const value of [field.options[0], '']) assert.equal(await writeValue(value), value)
  },

  async "a copy's note keeps SAFE_TEXT_LENGTH characters and line breaks, and an empty value clears it" (session) {
    const { writeValue } = await createFieldWriter(session, 'textarea')
    const remark = await checkNotesLength(writeValue)
    for (const value of ['First line\nSecond line', '']) assert.equal(await writeValue(value), value)
    return remark
  },

  async "the collection's value is three amounts with the symbol of the profile's currency" (session) {
    await addCopy(session)
    const { min, median, max, formatted } = await session.collectionApi.fetchValue()
    const { currency } = session.profile
    const remark = `currency=${currency}, amounts=${[min, median, max]}, texts=${Object.values(formatted).join(' ')}`
    assert.ok(min !== null && min <= median && median <= max, remark)
    assert.ok(Object.values(formatted).every(text => isFormattedInCurrency({ text, currency })), remark)
    return remark
  }
}
