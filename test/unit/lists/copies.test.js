import assert from 'node:assert/strict'
import { test } from 'node:test'

import { selectCopyNumber } from '#core/lists/copy-numbers.js'
import { listSelectableIds } from '#core/lists/selectable-ids.js'
import { createListSelector } from '#core/lists/selectors.js'
import { createState, createView } from '#test/support/store-state.js'

const UNCONFIRMED_INSTANCE_ID = -1
const copies = [{ instanceId: 12 }, { instanceId: UNCONFIRMED_INSTANCE_ID }, { instanceId: 11, folderId: 10 }]
const state = createState([{ id: 1, copies }, { id: 2 }])

test('selectCopyNumber counts across folders by instanceId, with an unconfirmed copy last', () => {
  const getCopyNumber = ({ instanceId }) => selectCopyNumber(state, { instanceId, releaseId: 1 })
  assert.deepEqual(copies.map(getCopyNumber), [2, 3, 1].map(copyNumber => ({ copyNumber, copyCount: 3 })))
  assert.deepEqual(selectCopyNumber(state, { instanceId: 20, releaseId: 2 }), { copyNumber: 1, copyCount: 1 })
})

test('listSelectableIds leaves out headers, buttons and unconfirmed copies, and includes further matches', () => {
  const { rows } = createListSelector()(state, createView({ sortField: 'folder' }))
  const furtherRows = [{ rowType: 'match', match: { entry: { key: 30, item: {} } } }, { rowType: 'button' }]
  assert.deepEqual(listSelectableIds([...rows, ...furtherRows]), [11, 12, 20, 30])
})
