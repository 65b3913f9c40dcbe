// Turns the catalogue's names, markup and formatted amounts into plain values.

const NAME_SUFFIX_PATTERN = /(?<=\S)(?: \(\d+\)\*?|(?<!\*)\*)$/
// In a credit that is one string, each name can end in a namesake number or in the asterisk of a name variation.
const CREDIT_SUFFIX_PATTERN = /(?<=\S)(?: \(\d+\)\*?|(?<!\*)\*)(?=$|[\s,])/g
const ENTITY_NAME_BY_TAG = {
  a: 'artist',
  l: 'label',
  m: 'master release',
  r: 'release',
  g: 'guideline',
  t: 'forum thread'
}
const AMOUNT_PATTERN = /^[^\d-]*(\d{1,3}(?:[,.'’\s]\d{3})+|\d+)(?:[.,](\d{1,2}))?\D*$/

export function normalizeText (value) {
  return String(value ?? '').trim()
}

/** Removes the namesake number and the variation mark: "Omen (3)" becomes "Omen". */
export function removeNameSuffix (name) {
  return normalizeText(name).replace(NAME_SUFFIX_PATTERN, '')
}

export function removeCreditSuffixes (credit) {
  return normalizeText(credit).replace(CREDIT_SUFFIX_PATTERN, '')
}

/** Joins the names as printed on the release. A join after the last artist is ignored. */
export function formatArtistCredit (artists) {
  return artists.map((artist, index) => {
    const name = removeNameSuffix(artist.anv || artist.name)
    if (index === artists.length - 1) return name
    const join = normalizeText(artist.join) || ','
    return join.startsWith(',') ? `${name}${join} ` : `${name} ${join} `
  }).join('')
}

/** Splits a search row's "Artist - Title" at the first separator, because titles hold more of them than credits. */
export function splitSearchTitle (text) {
  const [credit, ...titleParts] = text.split(' - ')
  if (titleParts.length === 0) return { artistCredit: '', title: text.trim() }
  return { artistCredit: removeCreditSuffixes(credit), title: titleParts.join(' - ').trim() }
}

function formatEntityReference (match, tag, id) {
  return `${ENTITY_NAME_BY_TAG[tag[0].toLowerCase()]} ${id}`
}

/** Removes Discogs markup. Brackets that are not markup, such as "[sic]" or the position "[A1]", stay. */
export function convertMarkupToText (markup) {
  return normalizeText(markup)
    .replace(/\r\n?/g, '\n')
    .replace(/\[[alu]=([^[\]]+)\]/gi, (match, name) => removeNameSuffix(name))
    .replace(/\[([almrgt]=?|[MR]=)(\d[\d.]*)\]/g, formatEntityReference)
    .replace(/\[(?:url(?:=[^[\]]*)?|\/url|img=[^[\]]*)\]/gi, '')
    .replace(/\[\/?[bius]\]/g, '')
    .replace(/\[([BIUS])\]([^[]*)\[\/\1\]/g, '$2')
    .trim()
}

/** Parses an amount with any currency prefix or suffix, such as "CA$12,345.60". Returns null for any other text. */
export function parseAmount (text) {
  const match = AMOUNT_PATTERN.exec(normalizeText(text))
  return match && Number(`${match[1].replace(/\D/g, '')}.${match[2] ?? 0}`)
}
