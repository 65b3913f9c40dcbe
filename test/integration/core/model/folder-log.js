// Compares the outcomes that the app reports for folder writes with the catalogue's folders.

import assert from 'node:assert/strict'

export function createFolderLog ({ catalogue, username }) {
  const readRemoteFolders = () => catalogue.getAccount(username).folders
  // One entry for each create or rename that the app accepted.
  const writtenNames = []
  const outcomesById = new Map()

  function isApplied ({ kind, name, folderId }) {
    if (kind === 'delete') return !readRemoteFolders().some(folder => folder.id === folderId)
    return readRemoteFolders().some(folder => folder.name === name)
  }

  function observeApp (app) {
    const isNewOutcome = ({ id, type }) => type === 'folderWriteFinished' && !outcomesById.has(id)
    for (const outcome of app.store.getState().notifications.filter(isNewOutcome)) {
      outcomesById.set(outcome.id, { ...outcome, isApplied: isApplied(outcome) })
    }
  }

  function assertFoldersReportedTruly () {
    const outcomes = [...outcomesById.values()]
    const remoteNames = readRemoteFolders().map(folder => folder.name)
    assert.deepEqual(remoteNames, [...new Set(remoteNames)], 'Two folders share a name')
    assert.deepEqual(outcomes.filter(outcome => outcome.status !== 'rejected' && !outcome.isApplied), [])
    for (const name of remoteNames.filter(remoteName => writtenNames.includes(remoteName))) {
      const rejectedCount = outcomes.filter(outcome => outcome.name === name && outcome.status === 'rejected').length
      const writeCount = writtenNames.filter(writtenName => writtenName === name).length
      assert.ok(rejectedCount < writeCount, `The applied write of name=${name} is reported as rejected`)
    }
  }

  return { observeApp, recordWrite: ({ name }) => writtenNames.push(name), assertFoldersReportedTruly }
}
