// The task of the import's worker threads: converts a batch of records to rows in COPY's text format.

import { listStoredBarcodeKeys } from '@sleevecase/common/barcodes.js'
import { encodeBody } from './body-codec.js'
import { splitRecords } from './record-splitter.js'
import { parseReleaseRecord } from './release-record.js'
import { MalformedRecordError } from './xml-tree.js'

const COPY_NULL = '\\N'
const START_TAG_BYTE_COUNT = 100

function formatRow (...values) {
  return `${values.join('\t')}\n`
}

/** JSON holds no raw tab or line break, so only its backslashes need COPY's escaping. */
function formatJson (value) {
  return JSON.stringify(value).replaceAll('\\', '\\\\')
}

export function getBarcodeKeys ({ identifiers = [] }) {
  const barcodes = identifiers.filter(({ type, value }) => type === 'Barcode' && value)
  return listStoredBarcodeKeys(barcodes.map(({ value }) => value))
}

/** The columns are in the order of tables.js. */
function formatRows (body) {
  const { id, master_id: masterId, year, country, formats } = body
  const barcodeKeys = getBarcodeKeys(body)
  const keyColumns = [id, masterId || COPY_NULL, year || COPY_NULL]
  const pressing = barcodeKeys.length > 0 ? formatJson({ id, year, country, formats, barcodeKeys }) : COPY_NULL
  return {
    releases: formatRow(...keyColumns, `\\\\x${encodeBody(body).toString('hex')}`),
    barcodes: barcodeKeys.map(key => formatRow(id, key)).join(''),
    versions: masterId ? formatRow(...keyColumns, pressing) : ''
  }
}

function convertRecord (recordBytes) {
  try {
    const body = parseReleaseRecord(recordBytes)
    return { id: body.id, rowsByTable: formatRows(body) }
  } catch (error) {
    if (!(error instanceof MalformedRecordError)) throw error
    const idMatch = /^<release [^>]*?\bid="(\d+)"/.exec(recordBytes.toString('latin1', 0, START_TAG_BYTE_COUNT))
    return { id: idMatch && Number(idMatch[1]), skipReason: error.message }
  }
}

/** Returns `{ id, rowsByTable }` for each record, or `{ id, skipReason }` with a null `id` when it is unreadable. */
export function convertBatch ({ buffer, byteOffset, byteLength }) {
  return Array.from(splitRecords(Buffer.from(buffer, byteOffset, byteLength)), convertRecord)
}
