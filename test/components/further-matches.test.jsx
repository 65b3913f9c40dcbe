import { configureStore } from '@reduxjs/toolkit'
import { act, renderHook } from '@testing-library/react-native'
import { Provider } from 'react-redux'
import { searchActions, searchReducer } from '#core/search/slice.js'
import { useFurtherMatches } from '#views/components/list/use-further-matches.js'

const TRACK_SECTION = { sectionType: 'track', matches: [{ entry: { key: 10, release: { id: 1 } } }] }

function renderSearch (query) {
  const startedSearch = (search = null, action) => searchActions.startSearch.match(action) ? action.payload : search
  const store = configureStore({ reducer: { search: searchReducer, startedSearch } })
  const wrapper = ({ children }) => <Provider store={store}>{children}</Provider>
  const { result, rerender } = renderHook(useFurtherMatches, { wrapper, initialProps: [{ query }] })

  function receiveResult (fields) {
    const { searchId, views } = store.getState().startedSearch
    act(() => { store.dispatch(searchActions.receiveResult({ searchId, result: { sections: [], views, ...fields } })) })
  }
  return { result, receiveResult, setQuery: nextQuery => rerender([{ query: nextQuery }]) }
}

test.each([
  ['empty', {}, 'ready', 0],
  ['failed', { hasFailed: true }, 'failed', 0],
  ['non-empty', { sections: [TRACK_SECTION] }, 'ready', 2]
])('the %s result of the previous query does not answer the next', (_, fields, expectedStatus, expectedRowCount) => {
  const { result, receiveResult, setQuery } = renderSearch('coltrane ')
  receiveResult(fields)
  expect(result.current.status).toBe(expectedStatus)
  setQuery('coltrane 1')
  expect([result.current.status, result.current.rows.length]).toEqual(['loading', expectedRowCount])
  receiveResult()
  expect([result.current.status, result.current.rows.length]).toEqual(['ready', 0])
})
