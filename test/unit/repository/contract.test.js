// The contract that every `repository` service fulfills.

import assert from 'node:assert/strict'
import { describe, test } from 'node:test'

import fc from 'fast-check'

import { TABLES } from '#core/entities/tables.js'
import { createFakeRepository } from '#test/fakes/repository.js'
import { createWasmRepository } from '#test/fakes/sql-driver.js'

const createTextLines = (releaseId, searchText) => ({ releaseId, lines: [{ lineType: 'track', searchText }] })
const sortById = records => records.sort((first, second) => first.id - second.id)

for (const [name, createRepository] of Object.entries({
  'SQL repository': () => createWasmRepository({}),
  'in-memory repository': createFakeRepository
})) {
  describe(name, () => {
    test('every table starts empty, keeps a record across close() and is empty after destroy()', async () => {
      const repository = createRepository()
      for (const [tableName, { keyProperty }] of Object.entries(TABLES)) {
        assert.deepEqual(await repository.loadRecords(tableName), [])
        const record = { [keyProperty]: 7, searchText: '', lines: [] }
        await repository.saveChanges({ upsert: { [tableName]: [record] } })
        await repository.close()
        assert.deepEqual(await repository.loadRecords(tableName), [record])
      }
      await repository.destroy()
      for (const tableName of Object.keys(TABLES)) assert.deepEqual(await repository.loadRecords(tableName), [])
    })

    test('destroy(durability) empties only the tables of that durability', async () => {
      const repository = createRepository()
      for (const [durability, expectedCounts] of [['synced', [0, 1]], ['local', [1, 0]]]) {
        await repository.saveChanges({ upsert: { folders: [{ id: 1 }], valuePoints: [{ id: 'a' }] } })
        await repository.destroy(durability)
        const tables = [await repository.loadRecords('folders'), await repository.loadRecords('valuePoints')]
        assert.deepEqual(tables.map(records => records.length), expectedCounts)
      }
    })

    test('an upsert replaces the record with the same key, for large integer keys and text keys', async () => {
      const repository = createRepository()
      const cases = [['collectionItems', 'instanceId', [70, 2 ** 32 + 70]], ['pendingActions', 'id', ['1e3', '1000']]]
      for (const [tableName, keyProperty, keys] of cases) {
        const oldRecords = keys.map(key => ({ [keyProperty]: key, isOld: true }))
        await repository.saveChanges({ upsert: { [tableName]: oldRecords } })
        await repository.saveChanges({ upsert: { [tableName]: [{ [keyProperty]: keys[1] }] } })
        assert.deepEqual(await repository.loadRecords(tableName, [keys[1]]), [{ [keyProperty]: keys[1] }])
        await repository.saveChanges({ remove: { [tableName]: [keys[1]] } })
        assert.deepEqual(await repository.loadRecords(tableName), [{ [keyProperty]: keys[0], isOld: true }])
      }
    })

    test('a change set clears, then removes, then upserts', async () => {
      const repository = createRepository()
      await repository.saveChanges({ upsert: { folders: [{ id: 1 }], fields: [{ id: 1 }, { id: 2 }] } })
      const upsert = { folders: [{ id: 2 }], fields: [{ id: 2 }] }
      await repository.saveChanges({ clear: ['folders'], remove: { fields: [1, 2, 99] }, upsert })
      assert.deepEqual(await repository.loadRecords('folders'), [{ id: 2 }])
      assert.deepEqual(await repository.loadRecords('fields'), [{ id: 2 }])
    })

    test('loadRecords returns all records, or the existing ones among the given ids', async () => {
      const repository = createRepository()
      const textLines = [createTextLines(1, ' so what '), { releaseId: 2, lines: [] }]
      await repository.saveChanges({ upsert: { textLines } })
      assert.deepEqual(await repository.loadRecords('textLines'), textLines)
      assert.deepEqual(await repository.loadRecords('textLines', [2, 2, 3]), [textLines[1]])
      assert.deepEqual(await repository.loadRecords('textLines', []), [])
    })

    test('findRecords needs one pattern of every term, and follows upserts, removals and a clear', async () => {
      const repository = createRepository()
      const saveTexts = textsById => repository.saveChanges({
        upsert: { masterBarcodes: Object.entries(textsById).map(([id, searchText]) => ({ masterId: +id, searchText })) }
      })
      const findIds = async (...terms) =>
        (await repository.findRecords('masterBarcodes', terms)).map(record => record.masterId).sort()
      await saveTexts({ 1: ' 123 456 ', 2: ' 1234 789 ', 3: ' 456 ' })
      assert.deepEqual(await findIds([' 123']), [1, 2])
      assert.deepEqual(await findIds([' 123 ']), [1])
      assert.deepEqual(await findIds([' 12'], [' 789 ', ' 0']), [2])

      await saveTexts({ 1: ' 789 ' })
      await repository.saveChanges({ remove: { masterBarcodes: [2, 99] } })
      assert.deepEqual([await findIds([' 123']), await findIds([' 789']), await findIds([' 456'])], [[], [1], [3]])
      await repository.saveChanges({ clear: ['masterBarcodes'] })
      assert.deepEqual(await findIds([' 456', ' 789']), [])
    })

    test('a concurrent read finds ids by several words, and words by their length and a fragment', async () => {
      const repository = createRepository()
      const textLines = [createTextLines(1, ' miles smiles \n "*" '), createTextLines(2, ' mile stones 12345 ')]
      await repository.saveChanges({ upsert: { textLines } })
      const findIds = pattern => repository.readConcurrently(reader => reader.findIds('textLines', [[pattern]]))
      const findWords = (...fragments) => repository
        .readConcurrently(reader => reader.findWords('textLines', { minLength: 5, maxLength: 6, fragments }))
        .then(words => words.sort())
      const idLists = await Promise.all([' mile s', ' mil', ' "*', ' miles stones '].map(findIds))
      assert.deepEqual(idLists, [[2], [1, 2], [1], []])
      assert.deepEqual([await findWords(' mi', '123'), await findWords('les ')], [['miles'], ['miles', 'smiles']])
      const groupIds = patterns => repository.readConcurrently(reader => reader.groupIds('textLines', patterns))
      assert.deepEqual(await groupIds([' mile', ' mile ', ' none ']), { ' mile': [1, 2], ' mile ': [2], ' none ': [] })
      assert.deepEqual(await groupIds([]), {})
      await repository.saveChanges({ clear: ['textLines'] })
      assert.deepEqual([await findIds(' mil'), await findWords('s')], [[], []])
    })

    test('tables larger than one chunk load completely, and getByteCount follows their size', async () => {
      const repository = createRepository()
      const emptyByteCount = await repository.getByteCount()
      for (const recordCount of [4000, 8001]) {
        const summaries = Array.from({ length: recordCount }, (_, id) => ({ id }))
        await repository.saveChanges({ upsert: { summaries } })
        assert.deepEqual(sortById(await repository.loadRecords('summaries')), summaries)
      }
      assert.ok(await repository.getByteCount() > emptyByteCount)
      await repository.saveChanges({ clear: ['summaries'] })
      assert.equal(await repository.getByteCount(), emptyByteCount)
    })

    test('operations run in call order without being awaited', async () => {
      const repository = createRepository()
      const [, , , folders] = await Promise.all([
        repository.saveChanges({ upsert: { folders: [{ id: 1 }] } }),
        repository.destroy(),
        repository.saveChanges({ upsert: { folders: [{ id: 2 }] } }),
        repository.loadRecords('folders')
      ])
      assert.deepEqual(folders, [{ id: 2 }])
    })

    test('any text and any amount round-trip unchanged', async () => {
      const repository = createRepository()
      const examples = [["'); DROP TABLE details; --", 0.1], ['\0"\\,]\ud800坂本龍一🎵', 12345.6]]
      const amounts = fc.double({ min: 0, max: 1e9, noNaN: true })
      await fc.assert(fc.asyncProperty(fc.string({ unit: 'binary' }), amounts, async (title, amount) => {
        await repository.saveChanges({ upsert: { details: [{ id: 1, title, amount }] } })
        assert.deepEqual(await repository.loadRecords('details'), [{ id: 1, title, amount }])
      }), { seed: 1, examples })
    })
  })
}
