// Splits the dump's XML into batches, and a batch into records, without parsing it. The dump has no CDATA and escapes
// "<" in text, so a search for a tag's bytes finds only that tag.

import { ImportError } from './import-error.js'

export const MAX_RECORD_BYTE_COUNT = 16 * 1024 * 1024
// The number of bytes at each end of the file in which the root element's tags are expected.
const MARGIN_BYTE_COUNT = 4096
const RECORD_START = Buffer.from('<release ')
const RECORD_END = Buffer.from('</release>')
const ROOT_START_PATTERN = /^\s*(?:<\?xml[^>]*>\s*)?<([\w:-]+)[^>]*>/
const ROOT_END_PATTERN = /<\/releases>\s*$/
const SPACE_CODE = 0x20

function removeRootStart (bytes) {
  const [prefix, rootName] = ROOT_START_PATTERN.exec(bytes.toString('utf8', 0, MARGIN_BYTE_COUNT)) ?? []
  if (rootName === 'releases') return bytes.subarray(Buffer.byteLength(prefix))
  const finding = rootName ? `its root element is <${rootName}>` : 'it starts with no XML element'
  throw new ImportError(`The file is not a releases dump: ${finding}, expected <releases>.`)
}

function removeRootEnd (bytes) {
  const [suffix] = ROOT_END_PATTERN.exec(bytes.subarray(-MARGIN_BYTE_COUNT).toString('latin1')) ?? []
  if (!suffix) throw new ImportError('The file is truncated: its XML does not end with </releases>. Download it again.')
  return bytes.subarray(0, -suffix.length)
}

/** Removes the middle of an unfinished record past the limit. It stays oversized, and memory stays bounded. */
function limitUnfinishedRecord (bytes) {
  const headByteCount = MAX_RECORD_BYTE_COUNT + MARGIN_BYTE_COUNT
  if (bytes.length <= headByteCount + MARGIN_BYTE_COUNT) return bytes
  return Buffer.concat([bytes.subarray(0, headByteCount), bytes.subarray(-MARGIN_BYTE_COUNT)])
}

/** Regroups `chunks` of `{ bytes, completedFraction }` so that each holds whole records, and checks the root tags. */
export async function * splitBatches (chunks) {
  let pendingBytes = Buffer.alloc(0)
  let isInsideRoot = false
  for await (const { bytes, completedFraction } of chunks) {
    pendingBytes = Buffer.concat([pendingBytes, bytes])
    if (!isInsideRoot) {
      if (pendingBytes.length < MARGIN_BYTE_COUNT) continue
      pendingBytes = removeRootStart(pendingBytes)
      isInsideRoot = true
    }
    const lastRecordIndex = Math.max(pendingBytes.lastIndexOf(RECORD_START), 0)
    if (lastRecordIndex > 0) yield { bytes: pendingBytes.subarray(0, lastRecordIndex), completedFraction }
    pendingBytes = limitUnfinishedRecord(pendingBytes.subarray(lastRecordIndex))
  }
  yield { bytes: removeRootEnd(isInsideRoot ? pendingBytes : removeRootStart(pendingBytes)), completedFraction: 1 }
}

/**
 * Yields the bytes of each record, and of any other content between records. A record ends at its end tag or at the
 * next start tag, so one that lacks either does not affect its neighbors.
 */
export function * splitRecords (batchBytes) {
  let startIndex = 0
  let nextRecordIndex = 0
  while (startIndex < batchBytes.length) {
    if (batchBytes[startIndex] <= SPACE_CODE) {
      startIndex++
      continue
    }
    if (nextRecordIndex <= startIndex) nextRecordIndex = batchBytes.indexOf(RECORD_START, startIndex + 1)
    if (nextRecordIndex === -1) nextRecordIndex = batchBytes.length
    const candidateBytes = batchBytes.subarray(startIndex, nextRecordIndex)
    const endTagIndex = candidateBytes.indexOf(RECORD_END)
    const byteCount = endTagIndex === -1 ? candidateBytes.length : endTagIndex + RECORD_END.length
    yield candidateBytes.subarray(0, byteCount)
    startIndex += byteCount
  }
}
