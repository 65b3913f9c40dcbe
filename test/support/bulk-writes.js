// An account of ten copies and three wants, for the tests of bulk writes.

import { selectCollectionItems } from '#core/entities/list-selectors.js'
import { bulkActions } from '#core/writes/bulk-slice.js'
import { createAppFixture, createIdRange } from './app-fixture.js'

export const instanceIds = createIdRange(101, 10)
export const MOVE = bulkActions.editCopies({ instanceIds, changes: { folderId: 10 } })

const ACCOUNT = {
  folders: [{ id: 10, name: 'Jazz' }, { id: 11, name: 'Rock' }],
  // Copies 101 and 102 share a release.
  collection: instanceIds.map(instanceId => ({ instanceId, releaseId: Math.max(instanceId, 102) - 100 })),
  wantlist: [{ releaseId: 21, notes: 'mono only' }, { releaseId: 22, rating: 3 }, 23]
}

/** Returns `startBulkApp(testContext, options)`. */
export function createBulkAppFixture () {
  const startApp = createAppFixture()
  return (testContext, options) => startApp(testContext, { ...ACCOUNT, ...options })
}

export function countMovedCopies (app) {
  return [...app.select(selectCollectionItems).values()].filter(item => item.folderId === 10).length
}

export function listRemoteFolderIds ({ catalogue, username }) {
  return catalogue.getAccount(username).collection.map(item => item.folderId)
}
