// Maps a master, its versions from either source, and the rows of an artist's releases to the app's shapes.

import { isBarcode, mapImageUrl, mapSummary } from './map-release.js'
import { normalizeText, removeCreditSuffixes } from './text.js'
import { normalizeList, parsePositiveInteger } from './values.js'

const OWN_RELEASE_ROLE = 'Main'

export function mapMaster (body) {
  const { title, artistCredit, year } = mapSummary(body)
  return { title, artistCredit, originalYear: year }
}

function buildVersion ({ body, barcodes, runouts }) {
  const { id, title, year, formats, labels, coverUrl } = mapSummary(body)
  const country = normalizeText(body.country) || null
  return { id, title, year, country, formats, labels, thumbUrl: coverUrl, barcodes, runouts }
}

function listIdentifierValues (body, type) {
  const identifiers = normalizeList(body.identifiers).filter(identifier => identifier.type === type)
  const values = identifiers.map(identifier => normalizeText(identifier.value))
  return [...new Set(values)].filter(Boolean)
}

/** Maps a release body, which has the identifiers that a row of the API lacks. */
export function mapMirrorVersion (body) {
  const barcodes = listIdentifierValues(body, 'Barcode').filter(isBarcode)
  return buildVersion({ body, barcodes, runouts: listIdentifierValues(body, 'Matrix / Runout') })
}

/** A row has no quantities and one list of descriptions, which is assigned to its first medium. */
export function mapVersionRow (row) {
  const descriptions = normalizeText(row.format).split(', ').filter(Boolean)
  const createFormat = (name, index) => ({ name, descriptions: index === 0 ? descriptions : [] })
  const formats = normalizeList(row.major_formats).map(createFormat)
  const labels = row.label ? [{ name: row.label, catno: row.catno }] : []
  return buildVersion({ body: { ...row, year: row.released, formats, labels }, barcodes: null, runouts: null })
}

function mapArtistRelease (row) {
  const isMaster = row.type === 'master'
  return {
    masterId: isMaster ? row.id : 0,
    releaseId: isMaster ? row.main_release : row.id,
    title: normalizeText(row.title),
    artistCredit: removeCreditSuffixes(row.artist),
    year: parsePositiveInteger(row.year),
    thumbUrl: mapImageUrl(row.thumb)
  }
}

/** A release is the main release of at most one master, so its id identifies both kinds of row. */
function removeDuplicates (items) {
  return [...new Map(items.map(item => [item.releaseId, item])).values()]
}

/** The catalogue lists the artist's own releases first, so they end at the first row with another role. */
export function mapArtistReleasePage ({ pagination: { page, pages: pageCount }, releases: rows }) {
  const otherRoleIndex = rows.findIndex(row => row.role !== OWN_RELEASE_ROLE)
  const hasOtherRole = otherRoleIndex !== -1
  const ownRows = hasOtherRole ? rows.slice(0, otherRoleIndex) : rows
  return { page, hasMore: !hasOtherRole && page < pageCount, items: removeDuplicates(ownRows.map(mapArtistRelease)) }
}
