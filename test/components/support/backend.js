// A scripted backend with one owned release. The Chromium and integration tests cover the real one.

export const BACKEND_URL = 'https://backend.example'
export const SESSION_TOKEN = 'session-token'

const SUMMARY = {
  id: 7,
  masterId: 70,
  title: 'Blue Meridian',
  artists: ['Ada Okonkwo Quartet'],
  artistIds: [700],
  artistCredit: 'Ada Okonkwo Quartet',
  year: 1961,
  labels: [{ id: 701, name: 'Lantern', catno: 'LN 4012' }],
  formats: [{ name: 'Vinyl', qty: 1, descriptions: ['LP', 'Mono'], text: null }],
  genres: ['Jazz'],
  styles: ['Hard Bop'],
  coverUrl: 'https://images.example/7.jpeg'
}
const SEARCH_ROW = { ...SUMMARY, country: 'US', barcodes: ['0 12345-67890 5'], have: 120, want: 480, thumbnailUrl: '' }
const COLLECTION_ITEM = {
  instanceId: 2_180_000_071,
  releaseId: 7,
  folderId: 1,
  dateAdded: '2020-11-12T12:00:00.000Z',
  rating: 0,
  fieldValues: []
}
const WANT_ITEM = { releaseId: 7, dateAdded: COLLECTION_ITEM.dateAdded, notes: 'A cleaner copy' }
const TRACK = { position: 'A1', title: 'Harbour Walk', duration: '5:18', type: 'track', artistCredit: '' }
const PRICE = {
  releaseId: 7,
  lowest: 84,
  currency: 'USD',
  numForSale: 7,
  suggested: null,
  suggestionsByCondition: {},
  suggestionCurrency: null,
  hasSellerSettings: false
}

const createPage = items => ({ page: 1, pageCount: 1, itemCount: items.length, items })

function createBodiesByRoute (fetchedAt) {
  return {
    'POST /auth/session': { sessionToken: SESSION_TOKEN },
    'POST /auth/revocations': null,
    'GET /me': { userId: 1, username: 'collector', currency: 'USD', collectionCount: 1, wantlistCount: 1 },
    'GET /folders': { items: [{ id: 1, name: 'Uncategorized', count: 1 }] },
    'GET /collection/fields': { items: [{ id: 3, name: 'Notes', type: 'textarea', position: 1, options: [] }] },
    'GET /collection': createPage([{ ...COLLECTION_ITEM, release: SUMMARY }]),
    'GET /wantlist': createPage([{ ...WANT_ITEM, release: SUMMARY }]),
    'DELETE /collection/2180000071': null,
    'DELETE /wantlist/7': null,
    'GET /collection/value': { min: 40, median: 90, max: 200, currency: 'USD', fetchedAt },
    'GET /releases/7': {
      ...SEARCH_ROW,
      released: '1961',
      identifiers: [],
      notes: null,
      images: [SUMMARY.coverUrl],
      tracklist: [TRACK],
      credits: [],
      companies: [],
      recordVersion: 2,
      detailCachedAt: fetchedAt
    },
    'GET /releases/7/price': { ...PRICE, fetchedAt },
    'GET /barcode/0012345678905': createPage([SEARCH_ROW]),
    'POST /releases/lookup': { items: [], remainingIds: [], mirrorDate: null },
    'POST /masters/lookup': { items: [], remainingIds: [], mirrorDate: null },
    'POST /prefetch': { pendingCount: 0, missingCount: 0 },
    'GET /prefetch/results':
      { items: [], nextCursor: '0', pendingCount: 0, missingCount: 0, estimatedRemainingSeconds: 0 }
  }
}

export function respondAsBackend ({ route, headers }) {
  const isAuthorized = route.startsWith('POST /auth/') || headers.authorization === `Bearer ${SESSION_TOKEN}`
  if (!isAuthorized) return { status: 401, body: { code: 'unauthorized' } }
  const body = createBodiesByRoute(new Date().toISOString())[route]
  if (body === undefined) return { status: 404, body: { code: 'not_found' } }
  return { status: body === null ? 204 : 200, body }
}
