// Writes small invented dumps into a temporary directory, which is removed when the process exits.

import { createHash } from 'node:crypto'
import { mkdtempSync, rmSync, writeFileSync } from 'node:fs'
import { tmpdir } from 'node:os'
import { join } from 'node:path'
import { gzipSync } from 'node:zlib'

const rootDirectory = mkdtempSync(join(tmpdir(), 'sleevecase-dumps-'))
process.once('exit', () => rmSync(rootDirectory, { recursive: true }))

function formatIdentifiers (type, values) {
  return values.map(value => `<identifier type="${type}" value="${value}"/>`).join('')
}

/** `childXml` is appended to the record's other children. */
export function createRecordXml ({
  id, title = `Title ${id}`, masterId = 0, released, barcodes = [], runouts = [], childXml = ''
}) {
  const identifiers = formatIdentifiers('Barcode', barcodes) + formatIdentifiers('Matrix / Runout', runouts)
  return `<release id="${id}"><artists><artist><id>7</id><name>Vela Quartet</name></artist></artists>` +
    `<title>${title}</title><released>${released ?? ''}</released><master_id>${masterId}</master_id>` +
    `<identifiers>${identifiers}</identifiers>${childXml}</release>`
}

/** Returns records with the ids 1 to `recordCount`. */
export function createRecords (recordCount, recordOptions) {
  return Array.from({ length: recordCount }, (_, index) => createRecordXml({ id: index + 1, ...recordOptions }))
}

/** Each of `records` is a string or a Buffer. */
export function createDumpBytes (records) {
  const lines = ['<releases>', ...records, '</releases>']
  return gzipSync(Buffer.concat(lines.flatMap(line => [Buffer.from(line), Buffer.from('\n')])), { level: 1 })
}

export function computeChecksum (bytes) {
  return createHash('sha256').update(bytes).digest('hex')
}

/** Writes `bytes`, by default the dump of `records`, and a checksum file if `checksumText` is set. Returns the path. */
export function writeDump ({ records, bytes = createDumpBytes(records), dumpDate = '2026-08-01', ...options }) {
  const namePrefix = `discogs_${dumpDate.replaceAll('-', '')}`
  const { fileName = `${namePrefix}_releases.xml.gz`, checksumText } = options
  const { checksumFileName = `${namePrefix}_CHECKSUM.txt` } = options
  const directory = mkdtempSync(join(rootDirectory, 'dump-'))
  writeFileSync(join(directory, fileName), bytes)
  if (checksumText !== undefined) writeFileSync(join(directory, checksumFileName), checksumText)
  return join(directory, fileName)
}
