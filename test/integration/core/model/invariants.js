// The invariants that hold after every command, whatever is still in flight.

import assert from 'node:assert/strict'

import { selectPendingActions } from '#core/entities/list-selectors.js'
import { selectProfile, selectStoredTables } from '#core/entities/selectors.js'
import { selectSync } from '#core/sync/selectors.js'
import { assertSummariesMatchLists } from '#test/support/app-fixture.js'

export function findLoadedAccount ({ accounts }, { app }) {
  return accounts.find(account => account.username === app.select(selectProfile)?.username)
}

function assertOnlyOwnData ({ account, app }) {
  const { collectionItems, wantItems, summaries, detailStats, prices, folders, drafts } = app.select(selectStoredTables)
  const releaseIds = [
    ...[summaries, detailStats, prices].flatMap(table => [...table.keys()]),
    ...app.select(selectPendingActions).map(action => action.releaseId),
    ...[...drafts.values()].map(draft => draft.release.id)
  ]
  const texts = [
    ...[...wantItems.values()].map(item => item.notes),
    ...[...collectionItems.values()].flatMap(item => item.fieldValues.map(({ value }) => value)),
    ...[...folders.values()].map(folder => folder.name)
  ]
  assert.deepEqual({
    instanceIds: [...collectionItems.keys()].filter(instanceId => !account.writeLog.hasObservedCopy(instanceId)),
    releaseIds: releaseIds.filter(releaseId => !account.releaseIds.includes(releaseId)),
    texts: texts.filter(text => text && ![account.username, 'Uncategorized'].includes(text.split('/')[0])),
    suggestions: [...prices.values()].filter(price => !account.isSeller && price.suggested !== null)
  }, { instanceIds: [], releaseIds: [], texts: [], suggestions: [] })
}

function takeSnapshot ({ account, app }) {
  const { collectionItems, wantItems } = app.select(selectStoredTables)
  const copyKeys = [...collectionItems.keys()].map(id => `copy ${id}`)
  const wantKeys = [...wantItems.keys()].map(id => `want ${id}`)
  return { account, keys: new Set([...copyKeys, ...wantKeys]), lastSyncAt: app.select(selectSync).lastSyncAt }
}

function assertNoWrongDeletion ({ model: { previousSnapshot, removedKeys }, snapshot, catalogue }) {
  if (previousSnapshot?.account !== snapshot.account) return
  const deletedKeys = [...previousSnapshot.keys].filter(key => !snapshot.keys.has(key))
  if (snapshot.lastSyncAt === previousSnapshot.lastSyncAt) {
    assert.deepEqual(deletedKeys.filter(key => !removedKeys.has(key)), [], 'Items were deleted without a complete sync')
  }
  const { collection } = catalogue.getAccount(snapshot.account.username)
  const remoteCopyKeys = collection.map(item => `copy ${item.instanceId}`)
  const wronglyDeletedKeys = deletedKeys.filter(key => remoteCopyKeys.includes(key))
  assert.deepEqual(wronglyDeletedKeys, [], 'Copies that the catalogue holds were deleted')
}

export function assertInvariants (model, system) {
  const { app, catalogue } = system
  for (const { writeLog, draftLog, folderLog } of model.accounts) {
    writeLog.assertOneCopyPerAdd()
    draftLog.assertOneCopyPerDraft()
    folderLog.assertFoldersReportedTruly()
  }
  const account = findLoadedAccount(model, system)
  const previousAccount = model.previousSnapshot?.account
  if (previousAccount && previousAccount !== account) {
    previousAccount.writeLog.recordWipe()
    previousAccount.draftLog.recordWipe()
  }
  const snapshot = account && takeSnapshot({ account, app })
  if (account) {
    assertOnlyOwnData({ account, app })
    assertSummariesMatchLists(app)
    account.writeLog.assertAddsReportedTruly(app)
    account.writeLog.assertValuesReportedTruly(app)
    account.draftLog.assertNoDraftLost({ app, removedKeys: model.removedKeys })
    assertNoWrongDeletion({ model, snapshot, catalogue })
  }
  model.previousSnapshot = snapshot
}
