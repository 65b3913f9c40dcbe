// Runs local searches as the screens do: on a store state and a SQL repository, or through the sagas of a test app.

import { createDetailRecords } from '#core/entities/details.js'
import { findFurtherMatches } from '#core/lists/further-matches.js'
import { listMatchingLines } from '#core/lists/matching-lines.js'
import { createSearchViews, selectLocalMatches } from '#core/lists/search-results.js'
import { createPersistence } from '#core/repository/persistence.js'
import { selectFurtherMatches } from '#core/search/selectors.js'
import { searchActions } from '#core/search/slice.js'
import { createWasmRepository } from '#test/fakes/sql-driver.js'
import { formatMatchingLine } from '#views/text/search.js'
import { addDetails, createDetail } from './store-state.js'

export const SEARCH_ID = 'test'

/** Returns "sectionType releaseId lines" for each further match. */
export function describeMatches ({ sections }) {
  return sections.flatMap(section => section.matches.map(match => {
    const lines = listMatchingLines({ section, match }).map(formatMatchingLine)
    return `${section.sectionType} ${match.entry.release.id} ${lines.join(' | ')}`
  }))
}

/** Resolves to `search(query, { views, pageCount })`, whose result also has `exactIds` and `allIds`. */
export async function createLocalSearch ({ state: listState, details }) {
  const state = addDetails(listState, details)
  const repository = createWasmRepository({})
  const textLines = details.map(detail => createDetailRecords(createDetail(detail)).textLines)
  await repository.saveChanges({ upsert: { textLines } })
  const reader = createPersistence({ repository }).concurrentReader

  return async function search (query, { views = createSearchViews(query), pageCount } = {}) {
    const { owned, wanted } = selectLocalMatches(state, query)
    const exactIds = [...new Set(owned.concat(wanted).map(summary => summary.id))]
    const result = await findFurtherMatches({ state, views, pageCount, reader, pause () {} })
    const furtherIds = result.sections.flatMap(({ matches }) => matches.map(match => match.entry.release.id))
    return { ...result, exactIds, allIds: exactIds.concat(furtherIds) }
  }
}

/** Starts the search of the Search screen in a test app, and resolves to its first result. */
export function searchInApp (app, query) {
  const views = createSearchViews(query)
  app.dispatch(searchActions.startSearch({ searchId: SEARCH_ID, views }))
  return app.waitForState(state => {
    const result = selectFurtherMatches(state, SEARCH_ID)
    return result?.views === views && result
  })
}
