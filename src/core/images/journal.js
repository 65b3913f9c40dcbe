// An append-only file of `name byteCount;` records in order of use, where a byteCount of 0 is a deletion.
// Replaying it restores the LRU order at launch without listing the directory.

import pLimit from 'p-limit'

const JOURNAL_NAME = 'journal'
// Holds the records while the journal is being rewritten, so that an interrupted rewrite loses none.
const BACKUP_NAME = 'journal.backup'
const COMPACTION_SLACK_RECORD_COUNT = 2000

const formatRecord = ([fileName, byteCount]) => `\n${fileName} ${byteCount};`

export function isJournalFile (fileName) {
  return fileName.startsWith(JOURNAL_NAME)
}

/** `index` is an LRUCache from file name to byte count. */
export function createJournal ({ fileSystem, index }) {
  const runExclusively = pLimit(1)
  let pendingRecords = []
  let storedRecordCount = 0

  function replayRecords (text) {
    for (const record of text.split('\n')) {
      // A record without its terminator was cut off by a crash or a full disk.
      if (!record.endsWith(';')) continue
      const separatorIndex = record.indexOf(' ')
      const fileName = record.slice(0, separatorIndex)
      const byteCount = parseInt(record.slice(separatorIndex), 10)
      if (byteCount > 0) index.set(fileName, byteCount)
      else index.delete(fileName)
      storedRecordCount++
    }
  }

  async function rewriteJournal () {
    const records = [...index.rentries()]
    const text = records.map(formatRecord).join('')
    await fileSystem.appendText({ fileName: BACKUP_NAME, text })
    await fileSystem.writeText({ fileName: JOURNAL_NAME, text })
    await fileSystem.deleteFile(BACKUP_NAME)
    storedRecordCount = records.length
  }

  async function writePendingRecords () {
    const records = pendingRecords.slice()
    if (records.length === 0) return
    await fileSystem.appendText({ fileName: JOURNAL_NAME, text: records.map(formatRecord).join('') })
    pendingRecords.splice(0, records.length)
    storedRecordCount += records.length
    if (storedRecordCount > index.size * 1.25 + COMPACTION_SLACK_RECORD_COUNT) await rewriteJournal()
  }

  return {
    async load () {
      for (const fileName of [BACKUP_NAME, JOURNAL_NAME]) replayRecords(await fileSystem.readText(fileName) ?? '')
    },

    addRecord (fileName, byteCount) {
      pendingRecords.push([fileName, byteCount])
    },

    /** Never rejects: after a failed write the records stay pending for the next flush. */
    flush: () => runExclusively(writePendingRecords).catch(() => {}),

    /** Waits for a running write, then forgets the records. The caller deletes the files. */
    reset: () => runExclusively(() => {
      pendingRecords = []
      storedRecordCount = 0
    })
  }
}
