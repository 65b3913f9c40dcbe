// A master, a row of its versions and a row of an artist's releases, in the Discogs wire format.

import { formatArtistCredit } from '../releases/artist-credit.js'
import { serializeReleaseDetail } from './releases.js'
import { API_URL, getCoverUrls, WEBSITE_URL } from './urls.js'

const MAIN_RELEASE_KEYS = [
  'title', 'year', 'artists', 'genres', 'styles', 'tracklist', 'images', 'num_for_sale', 'lowest_price', 'data_quality'
]

/** `versions` starts with the main release. */
export function serializeMaster ({ versions, account, publicUrl }) {
  const [release] = versions
  const detail = serializeReleaseDetail({ release, currency: account.currency, publicUrl })
  const masterUrl = `${API_URL}/masters/${release.masterId}`
  return {
    id: release.masterId,
    main_release: release.id,
    most_recent_release: versions.at(-1).id,
    resource_url: masterUrl,
    uri: `${WEBSITE_URL}/master/${release.masterId}`,
    versions_url: `${masterUrl}/versions`,
    main_release_url: `${API_URL}/releases/${release.id}`,
    most_recent_release_url: `${API_URL}/releases/${versions.at(-1).id}`,
    ...Object.fromEntries(MAIN_RELEASE_KEYS.map(key => [key, detail[key]]))
  }
}

/** `stats.user` holds the caller's counts. */
function serializeRowFields ({ release, account, publicUrl }) {
  const countItems = items => items.filter(item => item.releaseId === release.id).length
  return {
    title: release.title,
    thumb: getCoverUrls({ release, publicUrl }).thumb,
    stats: {
      community: { in_wantlist: release.want, in_collection: release.have },
      user: { in_wantlist: countItems(account.wantlist), in_collection: countItems(account.collection) }
    }
  }
}

function serializePressingFields ({ id, labels, formats }) {
  const descriptions = new Set(formats.flatMap(format => format.descriptions ?? []))
  const format = [...descriptions].join(', ')
  return { id, status: 'Accepted', label: labels[0]?.name ?? '', format, resource_url: `${API_URL}/releases/${id}` }
}

/** `released` is a string, "0" when unknown, and `catno` joins the numbers of all labels. */
export function serializeVersionRow ({ release, account, publicUrl }) {
  return {
    ...serializePressingFields(release),
    country: release.country ?? '',
    major_formats: [...new Set(release.formats.map(format => format.name))],
    catno: [...new Set(release.labels.map(label => label.catno))].join(', '),
    released: String(release.year),
    ...serializeRowFields({ release, account, publicUrl })
  }
}

/** `release` stands for its master, if it has one. A master's `stats` are those of that main release only. */
export function serializeArtistReleaseRow ({ release, role, account, publicUrl }) {
  const { id, masterId, artists, year } = release
  const identityFields = masterId
    ? { type: 'master', id: masterId, main_release: id, resource_url: `${API_URL}/masters/${masterId}` }
    : { type: 'release', ...serializePressingFields(release) }
  return {
    ...identityFields,
    role,
    artist: formatArtistCredit(artists, { hasMarks: true }),
    ...(year !== 0 && { year }),
    ...serializeRowFields({ release, account, publicUrl })
  }
}
