// The catalogue search in progress.

import { createSlice } from '@reduxjs/toolkit'

const IDLE_SEARCH = {
  query: '',
  normalizedQuery: '',
  status: 'idle',
  errorCode: null,
  /** The search rows of all loaded pages. */
  releases: [],
  itemCount: 0,
  loadedPageCount: 0,
  hasNextPage: false
}

/** Returns the text to send. Phone keyboards substitute typographic quotes, which the catalogue does not use. */
function normalizeCatalogueQuery (query) {
  return query.normalize('NFC').replace(/[‘’]/g, "'").replace(/[“”]/g, '"').replace(/\s+/g, ' ').trim()
}

export const { actions: catalogueActions, reducer: catalogueReducer } = createSlice({
  name: 'catalogue',
  initialState: IDLE_SEARCH,
  reducers: {
    searchCatalogue (search, { payload: { query } }) {
      const normalizedQuery = normalizeCatalogueQuery(query)
      if (normalizedQuery === search.normalizedQuery) return { ...search, query }
      return { ...IDLE_SEARCH, query, normalizedQuery, status: normalizedQuery === '' ? 'idle' : 'loading' }
    },
    loadNextPage (search) {
      if (search.status === 'ready' && search.hasNextPage) search.status = 'loadingMore'
    },
    retrySearch (search) {
      if (search.status !== 'failed') return
      search.status = search.loadedPageCount === 0 ? 'loading' : 'loadingMore'
      search.errorCode = null
    },
    // The ranking can shift between two requests, so a page can repeat a release.
    receivePage (search, { payload: { page, pageCount, itemCount, items } }) {
      const searchRowsById = new Map([...search.releases, ...items].map(searchRow => [searchRow.id, searchRow]))
      Object.assign(search, {
        status: 'ready',
        releases: [...searchRowsById.values()],
        itemCount,
        loadedPageCount: page,
        hasNextPage: page < pageCount
      })
    },
    failSearch (search, { payload: { errorCode } }) {
      Object.assign(search, { status: 'failed', errorCode })
    }
  }
})
