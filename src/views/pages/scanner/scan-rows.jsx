// Orders the rows of a scan: listed matches, the user's other pressings, the remaining matches, then similar numbers.

import { ListHeading } from '#views/components/list-heading.jsx'
import { ResultRow } from '#views/components/result-row.jsx'
import { getCodeNoun } from '#views/text/barcodes.js'

import { ListedPressingRow, StoredPressingRow } from './pressing-rows.jsx'
import { ScanMatchRow } from './scan-match-row.jsx'

function SimilarRow ({ release }) {
  return <ResultRow hasQuickAdd release={release} />
}

function prependHeading (title, rows) {
  return rows.length === 0 ? rows : [{ key: title, isHeader: true, count: rows.length }, ...rows]
}

export function renderScanRow ({ item: { key, isHeader, count, Row, release, albumTitle } }) {
  return isHeader ? <ListHeading title={key} count={count} /> : <Row release={release} albumTitle={albumTitle} />
}

export function createScanRows ({ scan, summaries }) {
  const albumTitle = scan.album?.title
  const createRows = (Row, releases) => releases.map(release => ({ key: release.id, Row, release, albumTitle }))
  const matches = [...scan.savedReleases, ...scan.catalogueReleases]
  // Nothing above the first listed match names its album.
  const listedRows = createRows(ScanMatchRow, matches.filter(({ id }) => summaries.has(id)))
    .map((row, index) => index === 0 ? { ...row, albumTitle: null } : row)
  const unlistedRows = createRows(ScanMatchRow, matches.filter(({ id }) => !summaries.has(id)))
  // An identified pressing is described beside the album's cover.
  const storedRows = scan.isPressingIdentified ? [] : createRows(StoredPressingRow, scan.storedPressings)
  const noun = getCodeNoun(scan.code)
  const titles = listedRows.length > 0
    ? { owned: 'Other pressings you own', wanted: 'Other pressings you want', unlisted: `Same ${noun}` }
    : { owned: 'In your collection', wanted: 'On your wantlist', unlisted: `With this ${noun}` }
  return [
    ...listedRows,
    ...prependHeading(titles.owned, createRows(ListedPressingRow, scan.ownedPressings)),
    ...prependHeading(titles.wanted, createRows(ListedPressingRow, scan.wantedPressings)),
    ...prependHeading(titles.unlisted, [...unlistedRows, ...storedRows]),
    ...prependHeading('Similar numbers', createRows(SimilarRow, scan.similarReleases))
  ]
}
