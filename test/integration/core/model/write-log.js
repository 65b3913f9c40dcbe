// Records what the user asked for, and compares it with the catalogue and with what the app reports.
// It shares no code with the app's rules.

import assert from 'node:assert/strict'

import { selectPendingActions } from '#core/entities/list-selectors.js'
import { selectStoredTables } from '#core/entities/selectors.js'
import { selectUnsettledActions } from '#core/writes/selectors.js'
import { listValues } from './written-values.js'

function readStoredLists (app) {
  const { collectionItems, wantItems } = app.select(selectStoredTables)
  return { collection: [...collectionItems.values()], wantlist: [...wantItems.values()] }
}

export function createWriteLog ({ catalogue, username, draftLog }) {
  const readRemoteLists = () => catalogue.getAccount(username)
  const websiteInstanceIds = new Set(readRemoteLists().collection.map(item => item.instanceId))
  const releaseIdsByInstanceId = new Map()
  const latestWritesByKey = new Map()
  const writtenValues = new Set()
  // Keys that something other than this app's current session has changed since both sides were last equal.
  const foreignKeys = new Set()
  // An add stays open until the app shows a new copy. Until then, adding again means the same copy.
  const intendedAdds = []

  function observeCopies () {
    for (const item of readRemoteLists().collection) releaseIdsByInstanceId.set(item.instanceId, item.releaseId)
  }

  function listObservedIds (releaseId) {
    observeCopies()
    return [...releaseIdsByInstanceId.keys()].filter(id => releaseIdsByInstanceId.get(id) === releaseId)
  }

  const listCreatedIds = releaseId => listObservedIds(releaseId).filter(id => !websiteInstanceIds.has(id))
  const findOpenAdd = releaseId => intendedAdds.find(add => add.isOpen && add.releaseId === releaseId)

  function closeShownAdds (app) {
    for (const add of intendedAdds.filter(({ isOpen }) => isOpen)) {
      const isNewCopy = item => item.releaseId === add.releaseId && !add.shownIds.includes(item.instanceId)
      add.isOpen = !readStoredLists(app).collection.some(isNewCopy)
    }
  }

  function recordAdd ({ app, action: { id, releaseId } }) {
    const shownIds = readStoredLists(app).collection.map(item => item.instanceId)
    const add = { releaseId, shownIds, earlierIds: listCreatedIds(releaseId), copyCount: 1, isOpen: true }
    if (!findOpenAdd(releaseId)) intendedAdds.push(add)
    findOpenAdd(releaseId).actionId = id
  }

  function recordValue ({ key, value, readValue }) {
    const isNewValue = readValue(readRemoteLists()) !== value && !writtenValues.has(`${key}=${value}`)
    latestWritesByKey.set(key, { value, readValue, isNewValue })
    writtenValues.add(`${key}=${value}`)
  }

  /** A write that the log does not follow may set `key` to `value`, unless a later write assigns `key`. */
  function recordUntrackedValue ({ key, value }) {
    latestWritesByKey.delete(key)
    writtenValues.add(`${key}=${value}`)
  }

  function recordAction ({ app, action }) {
    const { kind, releaseId, rating } = action
    if (kind === 'addCollection') recordAdd({ app, action })
    if (kind === 'addWant') {
      recordUntrackedValue({ key: `want note ${releaseId}`, value: '' })
      for (const value of [0, rating]) recordUntrackedValue({ key: `want rating ${releaseId}`, value })
    }
    listValues(action).forEach(recordValue)
  }

  // The note of an add has no key until its copy is known.
  function recordAddedNotes (app) {
    const edits = app.select(selectPendingActions).filter(({ isPartOfAdd, draftId }) => isPartOfAdd && !draftId)
    const isWritten = key => [...writtenValues].some(keyAndValue => keyAndValue.startsWith(`${key}=`))
    edits.flatMap(listValues).filter(({ key }) => key.startsWith('note') && !isWritten(key)).forEach(recordValue)
  }

  function observeApp (app) {
    closeShownAdds(app)
    recordAddedNotes(app)
  }

  function recordDismissal (action) {
    for (const { key } of listValues(action)) latestWritesByKey.delete(key)
    for (const add of intendedAdds.filter(({ actionId }) => actionId === action.id)) add.actionId = null
  }

  function recordWebsiteRemoval ({ instanceId, releaseId }) {
    // The app cannot know of a copy that was gone before it looked, so its retry replaces that copy.
    const openAdd = findOpenAdd(releaseId)
    if (listCreatedIds(releaseId).includes(instanceId) && openAdd && !openAdd.earlierIds.includes(instanceId)) {
      openAdd.copyCount++
    }
    foreignKeys.add(`copy ${instanceId}`)
  }

  function recordWipe () {
    for (const keyAndValue of writtenValues) foreignKeys.add(keyAndValue.split('=')[0])
    for (const add of intendedAdds) add.isOpen = false
  }

  function recordConvergence () {
    for (const key of foreignKeys) latestWritesByKey.delete(key)
    foreignKeys.clear()
  }

  function assertOneCopyPerAdd () {
    observeCopies()
    for (const releaseId of new Set(releaseIdsByInstanceId.values())) {
      const adds = intendedAdds.filter(add => add.releaseId === releaseId)
      const maxCount = adds.reduce((sum, add) => sum + add.copyCount, draftLog.getMaxCopyCount(releaseId))
      const createdCount = listCreatedIds(releaseId).length
      assert.ok(createdCount <= maxCount, `releaseId=${releaseId} got ${createdCount} copies for ${maxCount} adds`)
    }
  }

  function assertAddsReportedTruly (app) {
    for (const { releaseId, actionId, earlierIds } of intendedAdds.filter(add => add.isOpen && add.actionId)) {
      const isPending = app.select(selectPendingActions).some(({ id }) => id === actionId)
      assert.ok(isPending, `The add of releaseId=${releaseId} ended without a copy`)
      // The log cannot tell the add's copy from a draft's.
      if (draftLog.getMaxCopyCount(releaseId) > 0) continue
      const isRejected = app.select(selectUnsettledActions).find(({ id }) => id === actionId)?.isUnconfirmed === false
      const newIds = listCreatedIds(releaseId).filter(id => !earlierIds.includes(id))
      const isApplied = readRemoteLists().collection.some(item => newIds.includes(item.instanceId))
      assert.ok(!(isRejected && isApplied), `The applied add of releaseId=${releaseId} is reported as rejected`)
    }
  }

  function assertValuesReportedTruly (app) {
    const listKeys = actions => actions.flatMap(listValues).map(({ key }) => key)
    const pendingKeys = listKeys(app.select(selectPendingActions))
    const rejectedKeys = listKeys(app.select(selectUnsettledActions).filter(action => !action.isUnconfirmed))
    for (const [key, { value, readValue, isNewValue }] of latestWritesByKey) {
      if (foreignKeys.has(key)) continue
      const remoteValue = readValue(readRemoteLists())
      if (!pendingKeys.includes(key)) {
        assert.equal(remoteValue ?? value, value, `The catalogue lacks the last saved value of ${key}`)
        assert.equal(readValue(readStoredLists(app)) ?? value, value, `The app lacks the last saved value of ${key}`)
      } else if (rejectedKeys.includes(key) && isNewValue) {
        assert.notEqual(remoteValue, value, `The applied value of ${key} is reported as rejected`)
      }
    }
  }

  return {
    observeApp,
    recordAction,
    recordUntrackedValue,
    recordDismissal,
    recordWebsiteAdd: ({ instanceId }) => websiteInstanceIds.add(instanceId),
    recordWebsiteEdit: (...keys) => keys.forEach(key => foreignKeys.add(key)),
    recordWebsiteRemoval,
    recordWipe,
    recordConvergence,
    hasObservedCopy: instanceId => releaseIdsByInstanceId.has(instanceId),
    assertOneCopyPerAdd,
    assertAddsReportedTruly,
    assertValuesReportedTruly
  }
}
