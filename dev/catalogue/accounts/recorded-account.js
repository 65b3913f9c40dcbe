// Loads an account from recorded Discogs responses. Recorded bodies are served as they are, apart from their image URLs.

import { readdir, readFile } from 'node:fs/promises'
import path from 'node:path'

import { DEFAULT_CONDITION, UNCATEGORIZED_FOLDER_ID } from '@sleevecase/common/collection.js'

import { FIRST_BARCODE_YEAR } from '../releases/pressings.js'
import { createAccount } from './custom-account.js'

// `thumbnail_url` is the picture of an artist or label, for which no generated image exists.
function parseBody (text) {
  return JSON.parse(text, (key, value) => key === 'thumbnail_url' ? undefined : value)
}

async function readBodiesByName (directory) {
  const fileNames = (await readdir(directory)).filter(fileName => fileName.endsWith('.json')).sort()
  const readEntry = async fileName => [path.basename(fileName, '.json'), parseBody(await readFile(path.join(directory, fileName), 'utf8'))]
  return new Map(await Promise.all(fileNames.map(readEntry)))
}

function convertRow (row) {
  return { releaseId: row.id, dateAdded: new Date(row.date_added).toISOString(), rating: row.rating, recordedSummary: row.basic_information }
}

function convertCollectionRow (row) {
  const fieldValues = (row.notes ?? []).map(note => ({ fieldId: note.field_id, value: note.value }))
  return { ...convertRow(row), instanceId: row.instance_id, folderId: row.folder_id, fieldValues }
}

function convertSummary ({ id, master_id: masterId, title, year, artists, labels, formats, genres, styles = [], thumb }) {
  return {
    id,
    masterId: masterId ?? 0,
    title,
    year,
    artists,
    labels,
    formats,
    ...(genres && { genres, styles }),
    ...(!thumb && { imageCount: 0 }),
    ...(year < FIRST_BARCODE_YEAR && { barcodes: [] })
  }
}

function convertDetail (detail) {
  const { country, community, tracklist, identifiers = [], images = [] } = detail
  return {
    ...convertSummary(detail),
    country,
    tracklist,
    identifiers,
    barcodes: identifiers.filter(({ type }) => type === 'Barcode').map(({ value }) => value),
    have: community.have,
    want: community.want,
    imageCount: images.length,
    primaryImageIndex: images.some(({ type }) => type === 'primary') ? 0 : null,
    recordedDetail: detail
  }
}

export async function loadRecordedAccount ({ directory }) {
  const subdirectories = ['collection-3104', 'wantlist-286', 'recorded/releases', 'recorded/marketplace-stats', 'recorded/price-suggestions']
  const [collectionBodies, wantlistBodies, details, stats, suggestions] = await Promise.all(subdirectories.map(name => readBodiesByName(path.join(directory, name))))
  const collectionRows = [...collectionBodies.values()].flatMap(body => body.releases ?? [])
  const wantRows = [...wantlistBodies.values()].flatMap(body => body.wants)

  function addRecordedPrices (release) {
    const recordedStats = stats.get(String(release.id))
    const recordedSuggestions = suggestions.get(String(release.id))
    return {
      ...release,
      ...(recordedStats && { lowestPrice: recordedStats.lowest_price?.value ?? null, numForSale: recordedStats.num_for_sale }),
      ...(recordedSuggestions && { suggestedPrice: recordedSuggestions[DEFAULT_CONDITION]?.value ?? null })
    }
  }

  return createAccount({
    username: 'recorded',
    description: 'A real collection, with drawn covers',
    folders: collectionBodies.get('folders').folders.filter(({ id }) => id > UNCATEGORIZED_FOLDER_ID).map(({ id, name }) => ({ id, name })),
    collection: collectionRows.map(convertCollectionRow),
    wantlist: wantRows.map(row => ({ ...convertRow(row), notes: row.notes })),
    // A later entry replaces an earlier one with the same id, so a recorded detail takes precedence over a summary.
    releases: [...[...collectionRows, ...wantRows].map(row => convertSummary(row.basic_information)), ...[...details.values()].map(convertDetail)].map(addRecordedPrices)
  })
}
