// Builds pages of a master's versions, and the record that the app stores for them.

import { addSearchText, appendPage, applyList, startList } from '#core/pressings/version-lists.js'

const MASTER = { id: 7, title: 'Late Harvest', artistCredit: 'The Brass Orchards', originalYear: 1974 }

function createVersion ({ catno = 'WM 2041', medium = 'Vinyl', descriptions = ['LP'], ...overrides }) {
  const formats = [{ name: medium, qty: 1, descriptions, text: null }]
  const labels = [{ name: 'Windmill', catno }]
  return { title: MASTER.title, year: 1974, country: 'UK', formats, labels, barcodes: [], runouts: [], ...overrides }
}

function createVersionPage ({ versions, ...overrides }) {
  const dates = { mirrorDate: '2025-12-01', fetchedAt: '2026-01-05T10:00:00.000Z' }
  const paging = { page: 1, pageCount: 1, itemCount: versions.length }
  return { source: 'mirror', master: MASTER, items: versions.map(createVersion), ...dates, ...paging, ...overrides }
}

/** Returns `record` after a first page. The options are those of createVersionPage. */
export function applyFirstPage ({ record = null, ...pageOptions }) {
  const firstPage = createVersionPage(pageOptions)
  let list = startList(record, firstPage)
  if (list.loadedPageCount === 0) list = appendPage(list, firstPage.items.map(addSearchText))
  return applyList({ record, list, firstPage })
}
