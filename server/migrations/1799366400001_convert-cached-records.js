// Converts format 1's mapped records to catalogue bodies that map to the same records.
// It imports no backend code, so a later change cannot alter what this migration writes.

const BATCH_SIZE = 1000
const FORMAT_1_RECORD_VERSION = 1
const CATALOGUE_TYPE_BY_TRACK_TYPE = { heading: 'heading', work: 'index' }
// A name, a join that follows it directly (a comma) or after a space, and the remaining credit.
const FIRST_JOIN_PATTERN = /^(.*?\S)(,.*?| [^\s,].*?)(?<=\S) (\S.*)$/s

const READ_BATCH_SQL = `
  SELECT release_id, entry_type, scope, body FROM cache_entries
  WHERE (release_id, entry_type, scope) > ($1, $2, $3) AND body IS NOT NULL
  ORDER BY release_id, entry_type, scope LIMIT ${BATCH_SIZE}`

const WRITE_BATCH_SQL = `
  UPDATE cache_entries entry SET body = input.body,
    converted_record_version = CASE WHEN entry.entry_type = 'detail' THEN ${FORMAT_1_RECORD_VERSION} END
  FROM unnest($1::bigint[], $2::text[], $3::text[], $4::json[]) AS input (release_id, entry_type, scope, body)
  WHERE (entry.release_id, entry.entry_type, entry.scope) = (input.release_id, input.entry_type, input.scope)`

/** The mapper removes one namesake number or asterisk, so a name that still ends in one gets a number to lose. */
function escapeName (name) {
  return /(\(\d+\)|\*)$/.test(name) ? `${name} (1)` : name
}

/** An empty tag pair after each "[" keeps the mapper from reading plain text, such as "[r12]", as markup. */
function escapeMarkup (text) {
  return text?.replaceAll('[', '[[B][/B]')
}

/**
 * Format 1 kept the canonical names and the printed credit, but not where each printed name ends. The credit is split
 * at its earliest possible joins, so `anv` and `join` are meaningful only when concatenated.
 */
function convertArtists ({ artists, artistCredit }) {
  let remainingCredit = artistCredit
  return artists.map((name, index) => {
    if (index === artists.length - 1) return { name: escapeName(name), anv: escapeName(remainingCredit) }
    const [, printedName = '', join = '', followingCredit = ''] = FIRST_JOIN_PATTERN.exec(remainingCredit) ?? []
    remainingCredit = followingCredit
    return { name: escapeName(name), anv: escapeName(printedName), join: join.trim() }
  })
}

function convertTracklist (tracklist) {
  const tracks = []
  for (const { position, title, duration, type, artistCredit } of tracklist) {
    const track = { position, title, duration, type_: CATALOGUE_TYPE_BY_TRACK_TYPE[type] ?? 'track' }
    if (artistCredit) track.artists = [{ name: escapeName(artistCredit) }]
    const siblings = type === 'subTrack' ? (tracks.at(-1).sub_tracks ??= []) : tracks
    siblings.push(track)
  }
  return tracks
}

function convertIdentifier ({ type, value, description }) {
  return { type, value, description: escapeMarkup(description) }
}

export function convertDetail (release) {
  return {
    id: release.id,
    master_id: release.masterId,
    title: release.title,
    artists: convertArtists(release),
    year: release.year ?? 0,
    labels: release.labels.map(({ name, catno }) => ({ name: escapeName(name), catno })),
    formats: release.formats.map(format => ({ ...format, qty: String(format.qty) })),
    genres: release.genres,
    styles: release.styles,
    country: release.country,
    community: { have: release.have, want: release.want },
    released: release.released,
    identifiers: release.identifiers.map(convertIdentifier),
    notes: escapeMarkup(release.notes),
    thumb: release.coverUrl,
    images: release.images.map(uri => ({ uri })),
    tracklist: convertTracklist(release.tracklist)
  }
}

function convertLowestPrice ({ lowest, currency, numForSale }, requestedCurrency) {
  // An amount of 0 was stored as null, but with the response's currency.
  const hasPrice = lowest !== null || currency !== requestedCurrency
  return { num_for_sale: numForSale, lowest_price: hasPrice ? { value: lowest ?? 0, currency } : null }
}

function convertSuggestions ({ amountsByCondition, currency }) {
  const entries = Object.entries(amountsByCondition)
  return Object.fromEntries(entries.map(([condition, value]) => [condition, { currency, value }]))
}

const CONVERTERS_BY_ENTRY_TYPE = {
  detail: convertDetail,
  lowestPrice: convertLowestPrice,
  suggestions: convertSuggestions
}

/** @public Called by node-pg-migrate. */
export async function up ({ db }) {
  let lastKey = [0, '', '']
  while (true) {
    const rows = await db.select(READ_BATCH_SQL, lastKey)
    if (rows.length === 0) return
    const keyColumns = ['release_id', 'entry_type', 'scope'].map(name => rows.map(row => row[name]))
    const bodies = rows.map(row => CONVERTERS_BY_ENTRY_TYPE[row.entry_type](row.body, row.scope))
    await db.query(WRITE_BATCH_SQL, [...keyColumns, bodies])
    lastKey = keyColumns.map(column => column.at(-1))
  }
}
