// The state of the Pressings screen. Its filters live in the route's query.

import { useEffect, useMemo, useState } from 'react'
import { useDispatch, useSelector, useStore } from 'react-redux'
import { useParams, useSearchParams } from 'react-router-native'

import { narrowVersions } from '#core/pressings/narrowing.js'
import { selectKnownPressings, selectOpenMaster } from '#core/pressings/selectors.js'
import { pressingActions } from '#core/pressings/slice.js'
import { FACETS, createVersionEntries } from '#core/pressings/version-index.js'

function readFilters (searchParams) {
  const activeFacets = FACETS.filter(facet => searchParams.has(facet))
  return Object.fromEntries(activeFacets.map(facet => [facet, searchParams.get(facet)]))
}

/** Returns the open master with its `entries`, and `knownReleases`: the origin and the user's own pressings. */
export function useOpenMaster () {
  const dispatch = useDispatch()
  const store = useStore()
  const masterId = Number(useParams().masterId)
  const originId = Number(useSearchParams()[0].get('releaseId'))
  useEffect(() => {
    dispatch(pressingActions.openMaster({ masterId }))
    return () => { dispatch(pressingActions.closeMaster({ masterId })) }
  }, [dispatch, masterId])

  // Fixed at the opening, so a pressing that the user adds to a list keeps its position.
  const [knownReleases] = useState(() => selectKnownPressings(store.getState(), { masterId, originId }))
  const openMaster = useSelector(state => selectOpenMaster(state, masterId))
  const { record } = openMaster
  const entries = useMemo(() => {
    const leadingIds = [originId, ...knownReleases.map(release => release.id)]
    return record ? createVersionEntries({ record, leadingIds, knownReleases }) : []
  }, [record, originId, knownReleases])

  const loadVersions = source => dispatch(pressingActions.loadVersions({ masterId, source }))
  return { ...openMaster, masterId, originId, knownReleases, entries, loadVersions }
}

export function useNarrowing (entries) {
  const [searchParams, setSearchParams] = useSearchParams()
  const [query, setQuery] = useState('')
  const filters = useMemo(() => readFilters(searchParams), [searchParams])
  const result = useMemo(() => narrowVersions({ entries, query, filters }), [entries, query, filters])

  function setFilters (nextFilters) {
    setSearchParams({ releaseId: searchParams.getAll('releaseId'), ...nextFilters }, { replace: true })
  }
  return { entries, query, filters, result, setQuery, setFilters }
}
