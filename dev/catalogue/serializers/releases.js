// A release as a list summary, a detail body and a search row. A recorded body is kept, apart from its image URLs.

import { hashText } from '../random.js'
import { formatArtistCredit } from '../releases/artist-credit.js'
import { getCompanies, getCredits } from '../releases/credits.js'
import { getIdentifiers, getNotes, getReleaseDate } from '../releases/details.js'
import { countDiscs } from '../releases/formats.js'
import { getTracklist } from '../releases/tracklist.js'
import { serializeStats } from './prices.js'
import { API_URL, getCoverUrls, getImageUrl, IMAGE_SIZE, THUMBNAIL_SIZE, WEBSITE_URL } from './urls.js'

export const VARIOUS_ARTIST_ID = 194
const ENTITY_TYPES_BY_ROLE = { Label: '1', 'Pressed By': '17', 'Recorded At': '23' }

/** Namesakes get different ids, because their names differ in the number: "Omen" and "Omen (2)". */
export function getEntityId ({ id, name }) {
  return id ?? (name === 'Various' ? VARIOUS_ARTIST_ID : 1000 + hashText(name) % 2_000_000_000)
}

function serializeMasterFields ({ masterId }) {
  return { master_id: masterId, master_url: masterId ? `${API_URL}/masters/${masterId}` : null }
}

function serializeArtist (artist) {
  const { name, anv = '', join = '', role = '', tracks = '' } = artist
  const id = getEntityId(artist)
  return { name, anv, join, role, tracks, id, resource_url: `${API_URL}/artists/${id}` }
}

/** Also serializes a company, which is a label with another role. */
function serializeLabel (label) {
  const { name, catno = '', role = 'Label' } = label
  const id = getEntityId(label)
  const entityFields = { entity_type: ENTITY_TYPES_BY_ROLE[role], entity_type_name: role }
  return { name, catno, ...entityFields, id, resource_url: `${API_URL}/labels/${id}` }
}

function serializeTrack (track) {
  return {
    ...track,
    ...(track.artists && { artists: track.artists.map(serializeArtist) }),
    ...(track.extraartists && { extraartists: track.extraartists.map(serializeArtist) }),
    ...(track.sub_tracks && { sub_tracks: track.sub_tracks.map(serializeTrack) })
  }
}

function serializeImages ({ release, publicUrl }) {
  if (release.imageCount === 0) return undefined
  return Array.from({ length: release.imageCount }, (_, imageIndex) => {
    const uri = getImageUrl({ release, publicUrl, imageIndex, size: IMAGE_SIZE })
    return {
      type: imageIndex === release.primaryImageIndex ? 'primary' : 'secondary',
      uri,
      resource_url: uri,
      uri150: getImageUrl({ release, publicUrl, imageIndex, size: THUMBNAIL_SIZE }),
      width: IMAGE_SIZE,
      height: IMAGE_SIZE
    }
  })
}

function serializeSharedFields ({ id, title, year, formats, labels, artists, genres, styles }) {
  return {
    id,
    resource_url: `${API_URL}/releases/${id}`,
    title,
    year,
    formats,
    labels: labels.map(serializeLabel),
    artists: artists.map(serializeArtist),
    genres,
    styles
  }
}

export function serializeSummary ({ release, recordedSummary, publicUrl }) {
  const summary = recordedSummary ?? { ...serializeSharedFields(release), ...serializeMasterFields(release) }
  return { ...summary, ...getCoverUrls({ release, publicUrl }) }
}

// Keys without a value are absent from the JSON, as on Discogs.
function serializeGeneratedDetail ({ release, currency }) {
  const stats = serializeStats({ release, currency })
  return {
    ...serializeSharedFields(release),
    ...(release.masterId !== 0 && serializeMasterFields(release)),
    status: 'Accepted',
    data_quality: 'Correct',
    uri: `${WEBSITE_URL}/release/${release.id}`,
    artists_sort: release.artists.map(({ name }) => name.replace(/^The (.+)/, '$1, The')).join(', '),
    country: release.country,
    released: getReleaseDate(release),
    notes: getNotes(release),
    identifiers: getIdentifiers(release),
    tracklist: getTracklist(release).map(serializeTrack),
    extraartists: getCredits(release).map(serializeArtist),
    series: [],
    companies: getCompanies(release).map(serializeLabel),
    format_quantity: countDiscs(release.formats),
    community: { have: release.have, want: release.want, status: 'Accepted', data_quality: 'Correct' },
    num_for_sale: stats.num_for_sale ?? 0,
    // This figure has no currency and disagrees with /marketplace/stats.
    lowest_price: stats.lowest_price && Number((stats.lowest_price.value * 1.17).toFixed(2)),
    blocked_from_sale: false
  }
}

export function serializeReleaseDetail ({ release, currency, publicUrl }) {
  return {
    ...(release.recordedDetail ?? serializeGeneratedDetail({ release, currency })),
    images: serializeImages({ release, publicUrl }),
    thumb: getCoverUrls({ release, publicUrl }).thumb
  }
}

/** `year` is a string, `title` keeps the `(2)` and `*` marks, and `barcode` holds every identifier. */
export function serializeSearchRow ({ type, release, account, publicUrl }) {
  const id = type === 'master' ? release.masterId : release.id
  const isListed = items => items.some(item => item.releaseId === release.id)
  return {
    id,
    type,
    title: `${formatArtistCredit(release.artists, { hasMarks: true })} - ${release.title}`,
    ...(release.year !== 0 && { year: String(release.year) }),
    country: release.country,
    catno: release.labels[0]?.catno ?? '',
    format: [...new Set(release.formats.flatMap(({ name, descriptions = [] }) => [name, ...descriptions]))],
    label: release.labels.map(label => label.name),
    genre: release.genres,
    style: release.styles,
    barcode: getIdentifiers(release).map(identifier => identifier.value),
    user_data: { in_wantlist: isListed(account.wantlist), in_collection: isListed(account.collection) },
    ...serializeMasterFields(release),
    uri: `/${type}/${id}`,
    resource_url: `${API_URL}/${type}s/${id}`,
    ...getCoverUrls({ release, publicUrl }),
    community: { want: release.want, have: release.have },
    ...(type === 'release' && { format_quantity: countDiscs(release.formats), formats: release.formats })
  }
}
