// Maps the catalogue's three release shapes (list summary, search row, full body) and its prices to the app's.
// Any key of a release but `id` and `title` may be absent or null.

import { getStoredBarcodeKey } from '@sleevecase/common/barcodes.js'
import { mapCredits } from './map-credits.js'
import { convertMarkupToText, formatArtistCredit, normalizeText, removeNameSuffix, splitSearchTitle } from './text.js'
import { getEntityId, normalizeList, parsePositiveInteger } from './values.js'

const TRACK_TYPE_BY_CATALOGUE_TYPE = { heading: 'heading', index: 'work' }

export function mapImageUrl (value) {
  const url = normalizeText(value)
  return /^https?:\/\//.test(url) && !/\/spacer\.gif(\?|$)/.test(url) ? url : ''
}

function mapArtists (artists) {
  return {
    artists: artists.map(artist => removeNameSuffix(artist.name)),
    artistIds: artists.map(getEntityId),
    artistCredit: formatArtistCredit(artists)
  }
}

function mapLabel (label) {
  return { id: getEntityId(label), name: removeNameSuffix(label.name), catno: normalizeText(label.catno) }
}

function mapCompany (company) {
  return { ...mapLabel(company), role: normalizeText(company.entity_type_name) }
}

function mapFormat (format) {
  return {
    name: normalizeText(format.name),
    qty: parsePositiveInteger(format.qty) ?? 1,
    descriptions: normalizeList(format.descriptions),
    text: normalizeText(format.text) || null
  }
}

function mapTrack (track, leafType) {
  const artists = normalizeList(track.artists)
  return {
    position: normalizeText(track.position),
    title: normalizeText(track.title),
    duration: normalizeText(track.duration),
    type: TRACK_TYPE_BY_CATALOGUE_TYPE[track.type_] ?? leafType,
    artistCredit: '',
    ...(artists.length > 0 && mapArtists(artists))
  }
}

/** Flattens the tracks, each followed by its sub-tracks. A poll maps thousands, and flatMap is several times slower. */
function mapTracks (tracks, leafType) {
  const mappedTracks = []
  for (const track of normalizeList(tracks)) {
    mappedTracks.push(mapTrack(track, leafType))
    if (track.sub_tracks) mappedTracks.push(...mapTracks(track.sub_tracks, 'subTrack'))
  }
  return mappedTracks
}

function mapCatalogueFacts ({ country, community }) {
  return { country: normalizeText(country) || null, have: community?.have ?? null, want: community?.want ?? null }
}

export function mapSummary (body) {
  return {
    id: body.id,
    masterId: body.master_id ?? 0,
    title: normalizeText(body.title),
    ...mapArtists(normalizeList(body.artists)),
    year: parsePositiveInteger(body.year),
    labels: normalizeList(body.labels).map(mapLabel),
    formats: normalizeList(body.formats).map(mapFormat),
    genres: normalizeList(body.genres),
    styles: normalizeList(body.styles),
    coverUrl: mapImageUrl(body.cover_image) || mapImageUrl(body.thumb)
  }
}

export const isBarcode = text => getStoredBarcodeKey(text) !== null

export function mapSearchRow (row) {
  const { artistCredit, title } = splitSearchTitle(row.title)
  const [formatName, ...descriptions] = normalizeList(row.format)
  const summary = mapSummary({
    ...row,
    title,
    artists: artistCredit ? [{ name: artistCredit }] : [],
    // `label` continues with studios and publishers, and `catno` belongs to its first entry.
    labels: normalizeList(row.label).slice(0, 1).map(name => ({ name, catno: row.catno })),
    formats: row.formats ?? (formatName ? [{ name: formatName, descriptions }] : []),
    genres: row.genre,
    styles: row.style
  })
  // `barcode` holds every identifier, matrix numbers included.
  const barcodes = normalizeList(row.barcode).map(String).filter(isBarcode)
  return { ...summary, ...mapCatalogueFacts(row), barcodes, thumbnailUrl: mapImageUrl(row.thumb) }
}

/** Runs on every read of a cached body, which lacks the keys that trimReleaseBody removes. */
export function mapRelease (body) {
  const images = normalizeList(body.images)
    .filter(image => mapImageUrl(image.uri))
    .sort((left, right) => (right.type === 'primary') - (left.type === 'primary'))
  const identifiers = normalizeList(body.identifiers).map(({ type, value, description }) => (
    { type: normalizeText(type), value: String(value ?? ''), description: convertMarkupToText(description) || null }
  ))
  // Object.assign, because a literal that starts with a spread is several times slower.
  return Object.assign(mapSummary(body), mapCatalogueFacts(body), {
    coverUrl: mapImageUrl(images[0]?.uri ?? body.thumb),
    released: normalizeText(body.released) || null,
    barcodes: identifiers.filter(identifier => identifier.type === 'Barcode').map(identifier => identifier.value),
    identifiers,
    notes: convertMarkupToText(body.notes) || null,
    images: images.map(image => mapImageUrl(image.uri)),
    tracklist: mapTracks(body.tracklist, 'track'),
    credits: mapCredits(body),
    companies: normalizeList(body.companies).map(mapCompany)
  })
}

/** Maps a release body to a SearchRow, with further fields that the response schema removes. */
export function mapMirrorRow (body) {
  const release = mapRelease(body)
  return Object.assign(release, { barcodes: release.barcodes.filter(isBarcode), thumbnailUrl: '' })
}

/** `body` is null for a release that does not exist. `currency` is null when nothing is for sale. */
export function mapLowestPrice (body) {
  const price = body?.lowest_price
  return { lowest: price?.value || null, currency: price?.currency ?? null, numForSale: body?.num_for_sale ?? 0 }
}

/** The catalogue sends unrounded amounts, such as 9.193846153846152. */
function roundAmount (amount) {
  return Math.round(amount * 100) / 100
}

export function mapSuggestions (body) {
  const entries = Object.entries(body)
  return {
    amountsByCondition: Object.fromEntries(entries.map(([condition, { value }]) => [condition, roundAmount(value)])),
    currency: entries[0]?.[1].currency ?? null
  }
}
