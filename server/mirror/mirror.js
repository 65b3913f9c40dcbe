// Reads the mirror. Nothing is kept between calls, so every process serves a new import from the moment of its swap.

import { decodeBody } from './body-codec.js'
import { readMirrorMetadata } from './tables.js'

// A placeholder barcode can be on thousands of releases.
const MAX_BARCODE_MATCH_COUNT = 200

/** `octet_length` reads no TOAST data, so a value past the byte limit ($2) costs nothing and is returned as null. */
function createBoundedLookupSql ({ table, columns, largeColumn }) {
  return `
    SELECT ${columns},
      CASE WHEN sum(octet_length(${largeColumn})) OVER (ORDER BY position) - octet_length(${largeColumn}) < $2
        THEN ${largeColumn} END AS ${largeColumn}
    FROM unnest($1::bigint[]) WITH ORDINALITY AS input (id, position) JOIN mirror.${table} USING (id)
    ORDER BY position`
}

const FIND_RELEASES_SQL = createBoundedLookupSql({ table: 'releases', columns: 'id', largeColumn: 'body' })

const FIND_MASTERS_SQL = createBoundedLookupSql({
  table: 'masters',
  columns: 'id, original_year AS "originalYear", version_count AS "versionCount"',
  largeColumn: 'pressings'
})

const FIND_BARCODE_MATCHES_SQL = `
  SELECT body FROM mirror.releases WHERE id IN (
    SELECT DISTINCT release_id FROM mirror.barcodes WHERE key = ANY($1)
    ORDER BY release_id LIMIT ${MAX_BARCODE_MATCH_COUNT}
  ) ORDER BY id`

const FIND_VERSIONS_SQL = 'SELECT body FROM mirror.releases WHERE master_id = $1::bigint ORDER BY year, id'

/**
 * @typedef {object} MirrorResult
 * @property {?string} mirrorDate
 * @property {Map<number, ?Function>} decodersById For each known id, a function that returns its value, so that a
 *   caller decodes only what it sends. Null when the values before it already reach `maxByteCount` as stored.
 */

export function createMirror ({ database }) {
  /** The transaction's lock on `metadata` excludes a swap, so the date, dictionary and rows are of one import. */
  function readRows (sql, parameters) {
    return database.runTransaction(async ({ query }) => {
      const metadata = await readMirrorMetadata({ query })
      if (!metadata) return { mirrorDate: null, rows: [] }
      return { mirrorDate: metadata.dumpDate, dictionary: metadata.dictionary, rows: await query(sql, parameters) }
    })
  }

  /** Returns the dump's date as YYYY-MM-DD, or null without a mirror. */
  async function readDate () {
    const metadata = await readMirrorMetadata(database)
    return metadata?.dumpDate ?? null
  }

  /** Returns a MirrorResult of release bodies in the API's shape. */
  async function findReleases ({ releaseIds, maxByteCount }) {
    const { mirrorDate, dictionary, rows } = await readRows(FIND_RELEASES_SQL, [releaseIds, maxByteCount])
    const createDecoder = row => () => decodeBody({ encodedBody: row.body, dictionary })
    return { mirrorDate, decodersById: new Map(rows.map(row => [row.id, row.body && createDecoder(row)])) }
  }

  /**
   * Returns a MirrorResult of `{ id, originalYear, versionCount, pressings }`. `pressings` holds, for each version with
   * a barcode, its `barcodeKeys` and the `id`, `year`, `country` and `formats` of its body.
   */
  async function findMasters ({ masterIds, maxByteCount }) {
    const { mirrorDate, rows } = await readRows(FIND_MASTERS_SQL, [masterIds, maxByteCount])
    const createDecoder = row => () => ({ ...row, pressings: JSON.parse(row.pressings) })
    return { mirrorDate, decodersById: new Map(rows.map(row => [row.id, row.pressings && createDecoder(row)])) }
  }

  /** Returns the bodies of the releases that carry any of the stored barcode `keys`, by ascending id. */
  async function findReleasesByBarcodeKeys (keys) {
    const { dictionary, rows } = await readRows(FIND_BARCODE_MATCHES_SQL, [keys])
    return rows.map(row => decodeBody({ encodedBody: row.body, dictionary }))
  }

  /** Each of `decoders` returns the body of one version. The oldest is first, and those without a year are last. */
  async function findVersions (masterId) {
    const { mirrorDate, dictionary, rows } = await readRows(FIND_VERSIONS_SQL, [masterId])
    return { mirrorDate, decoders: rows.map(row => () => decodeBody({ encodedBody: row.body, dictionary })) }
  }

  return { readDate, findReleases, findMasters, findReleasesByBarcodeKeys, findVersions }
}
