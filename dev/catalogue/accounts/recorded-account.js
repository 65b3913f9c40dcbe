// Loads an account from recorded Discogs responses. Recorded bodies are served unchanged, apart from their image URLs.

import { readdir, readFile } from 'node:fs/promises'
import path from 'node:path'

import { DEFAULT_CONDITION, UNCATEGORIZED_FOLDER_ID } from '@sleevecase/common/collection.js'

import { FIRST_BARCODE_YEAR } from '../releases/pressings.js'
import { createAccount } from './custom-account.js'

const SUBDIRECTORIES = [
  'collection-3104', 'wantlist-286', 'recorded/releases', 'recorded/marketplace-stats', 'recorded/price-suggestions'
]

// `thumbnail_url` is the picture of an artist or label, for which no generated image exists.
function parseBody (text) {
  return JSON.parse(text, (key, value) => key === 'thumbnail_url' ? undefined : value)
}

async function readBodiesByName (directory) {
  const fileNames = (await readdir(directory)).filter(fileName => fileName.endsWith('.json')).sort()
  const readBody = async fileName => parseBody(await readFile(path.join(directory, fileName), 'utf8'))
  const readEntry = async fileName => [path.basename(fileName, '.json'), await readBody(fileName)]
  return new Map(await Promise.all(fileNames.map(readEntry)))
}

function convertRow (row) {
  const dateAdded = new Date(row.date_added).toISOString()
  return { releaseId: row.id, dateAdded, rating: row.rating, recordedSummary: row.basic_information }
}

function convertCollectionRow (row) {
  const fieldValues = (row.notes ?? []).map(note => ({ fieldId: note.field_id, value: note.value }))
  return { ...convertRow(row), instanceId: row.instance_id, folderId: row.folder_id, fieldValues }
}

function convertSummary (summary) {
  const { id, master_id: masterId, title, year, artists, labels, formats, genres, styles = [], thumb } = summary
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

function convertStats (stats) {
  return { lowestPrice: stats.lowest_price?.value ?? null, numForSale: stats.num_for_sale }
}

export async function loadRecordedAccount ({ directory }) {
  const readSubdirectory = name => readBodiesByName(path.join(directory, name))
  const bodyMaps = await Promise.all(SUBDIRECTORIES.map(readSubdirectory))
  const [collectionBodies, wantlistBodies, details, stats, suggestions] = bodyMaps
  const collectionRows = [...collectionBodies.values()].flatMap(body => body.releases ?? [])
  const wantRows = [...wantlistBodies.values()].flatMap(body => body.wants)
  const userFolders = collectionBodies.get('folders').folders.filter(({ id }) => id > UNCATEGORIZED_FOLDER_ID)
  const summaryReleases = [...collectionRows, ...wantRows].map(row => convertSummary(row.basic_information))
  const detailReleases = [...details.values()].map(convertDetail)

  function addRecordedPrices (release) {
    const recordedStats = stats.get(String(release.id))
    const recordedSuggestions = suggestions.get(String(release.id))
    return {
      ...release,
      ...(recordedStats && convertStats(recordedStats)),
      ...(recordedSuggestions && { suggestedPrice: recordedSuggestions[DEFAULT_CONDITION]?.value ?? null })
    }
  }

  return createAccount({
    username: 'recorded',
    description: 'A real collection, with drawn covers',
    folders: userFolders.map(({ id, name }) => ({ id, name })),
    collection: collectionRows.map(convertCollectionRow),
    wantlist: wantRows.map(row => ({ ...convertRow(row), notes: row.notes })),
    // A later entry replaces an earlier one with the same id, so a recorded detail takes precedence over a summary.
    releases: [...summaryReleases, ...detailReleases].map(addRecordedPrices)
  })
}
