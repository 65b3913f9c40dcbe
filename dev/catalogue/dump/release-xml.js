// Converts a release's API body to its `<release>` element in the monthly dump.

import escapeHtml from 'escape-html'

// A parser would turn a literal carriage return into a line feed, and white space in an attribute into a space.
const escapeCharacter = character => `&#${character.charCodeAt(0)};`
const escapeText = value => escapeHtml(value).replace(/\r/g, escapeCharacter)
const escapeAttribute = value => escapeHtml(value).replace(/[\r\n\t]/g, escapeCharacter)

function formatElement (name, attributes, content = '') {
  const attributeText = Object.entries(attributes)
    .filter(([, value]) => value !== undefined && value !== null)
    .map(([key, value]) => ` ${key}="${escapeAttribute(value)}"`)
    .join('')
  return content ? `<${name}${attributeText}>${content}</${name}>` : `<${name}${attributeText}/>`
}

/** Returns an element for each of `keys` that has a value in `source`. The dump omits empty elements. */
function formatFields (source, keys) {
  return keys.map(key => source[key] ? `<${key}>${escapeText(source[key])}</${key}>` : '').join('')
}

function formatList (name, items, formatItem) {
  return items?.length > 0 ? `<${name}>${items.map(formatItem).join('')}</${name}>` : ''
}

function formatTextList (itemName, values) {
  return formatList(`${itemName}s`, values, value => formatElement(itemName, {}, escapeText(value)))
}

function formatArtist (artist) {
  return formatElement('artist', {}, formatFields(artist, ['id', 'name', 'anv', 'join', 'role', 'tracks']))
}

function formatCompany (company) {
  return formatElement('company', {}, formatFields(company, ['id', 'name', 'catno', 'entity_type', 'entity_type_name']))
}

function formatMedium ({ name, qty, text = '', descriptions }) {
  return formatElement('format', { name, qty, text }, formatTextList('description', descriptions))
}

function formatIdentifier ({ type, description, value }) {
  return formatElement('identifier', { type, description, value })
}

function formatTrack (track) {
  return formatElement('track', {}, [
    formatFields(track, ['position', 'title', 'duration']),
    formatList('artists', track.artists, formatArtist),
    formatList('extraartists', track.extraartists, formatArtist),
    formatList('sub_tracks', track.sub_tracks, formatTrack)
  ].join(''))
}

export function formatReleaseXml ({ body, isMainRelease }) {
  return formatElement('release', { id: body.id }, [
    formatList('artists', body.artists, formatArtist),
    formatFields(body, ['title']),
    formatList('labels', body.labels, ({ name, catno, id }) => formatElement('label', { name, catno, id })),
    formatList('series', body.series, ({ name, catno, id }) => formatElement('series', { name, catno, id })),
    formatList('extraartists', body.extraartists, formatArtist),
    formatList('formats', body.formats, formatMedium),
    formatTextList('genre', body.genres),
    formatTextList('style', body.styles),
    formatFields(body, ['country', 'released', 'notes', 'data_quality']),
    formatElement('master_id', { is_main_release: isMainRelease }, String(body.master_id ?? 0)),
    formatList('tracklist', body.tracklist, formatTrack),
    formatList('identifiers', body.identifiers, formatIdentifier),
    formatList('companies', body.companies, formatCompany)
  ].join(''))
}
