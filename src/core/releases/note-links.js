// Finds the links in a release's notes. The backend has rewritten markup such as "[r=372000]" to "release 372000".

/**
 * @typedef {object} NoteSegment
 * @property {'text' | 'url' | 'release' | 'master' | 'artist' | 'label'} type
 * @property {string} text
 * @property {number} [id] The id of a release, master, artist or label.
 */

// Excludes what a contributor writes after these nouns: a size, a catalogue number or the size of an edition.
const ID_SOURCE = String.raw`([1-9]\d{2,8})(?!\w|[,./-]\d| \d{3}\b| copies)`
const REFERENCE_SOURCE = String.raw`\b(master release|release|artist|label) ${ID_SOURCE}`
const URL_SOURCE = String.raw`\bhttps?://[^\s<>"]*[^\s<>"'.,;:!?\]]`
const LINK_PATTERN = new RegExp(`${REFERENCE_SOURCE}|${URL_SOURCE}`, 'g')
const YEAR_PATTERN = /^(?:19|20)\d\d$/
const CATALOGUE_URL_PATTERN = /^https?:\/\/(?:www\.)?discogs\.com\/(?!sell\/)(?:[^/]+\/)?(release|master)\/(\d{1,9})\b/

function createUrlSegment (matchedText) {
  const text = matchedText.includes('(') ? matchedText : matchedText.split(')')[0]
  const [, type, id] = CATALOGUE_URL_PATTERN.exec(text) ?? []
  return Number(id) > 0 ? { type, text, id: Number(id) } : { type: 'url', text }
}

function createLinkSegment ([text, noun, id]) {
  if (!noun) return createUrlSegment(text)
  if (noun === 'master release') return { type: 'master', text, id: Number(id) }
  return YEAR_PATTERN.test(id) ? null : { type: noun, text, id: Number(id) }
}

/** Returns NoteSegments whose texts, joined, equal `notes`. */
export function splitNotes (notes) {
  const segments = []
  let offset = 0
  for (const match of notes.matchAll(LINK_PATTERN)) {
    const link = createLinkSegment(match)
    if (!link) continue
    segments.push({ type: 'text', text: notes.slice(offset, match.index) }, link)
    offset = match.index + link.text.length
  }
  segments.push({ type: 'text', text: notes.slice(offset) })
  return segments.filter(segment => segment.text !== '')
}
