// The state of the Pressings screen. Its filters live in the route's query.

import { useEffect, useMemo, useState } from 'react'
import { useDispatch, useSelector } from 'react-redux'
import { useParams, useSearchParams } from 'react-router-native'

import { narrowVersions } from '#core/pressings/narrowing.js'
import { selectOpenMaster } from '#core/pressings/selectors.js'
import { pressingActions } from '#core/pressings/slice.js'
import { FACETS, createVersionEntries } from '#core/pressings/version-index.js'
import { selectReleaseSummary } from '#core/releases/selectors.js'
import { useOwnership } from '#views/hooks/use-ownership.js'

function readFilters (searchParams) {
  const activeFacets = FACETS.filter(facet => searchParams.has(facet))
  return Object.fromEntries(activeFacets.map(facet => [facet, searchParams.get(facet)]))
}

/** Returns the open master with its `entries`, and `knownSummaries`: the origin and the user's own pressings. */
export function useOpenMaster () {
  const dispatch = useDispatch()
  const masterId = Number(useParams().masterId)
  const originId = Number(useSearchParams()[0].get('releaseId'))
  useEffect(() => {
    dispatch(pressingActions.openMaster({ masterId }))
    return () => { dispatch(pressingActions.closeMaster({ masterId })) }
  }, [dispatch, masterId])

  const origin = useSelector(state => selectReleaseSummary(state, originId))
  const { ownedPressings, wantedPressings } = useOwnership({ masterId })
  const listedSummaries = ownedPressings.concat(wantedPressings)
  // Fixed at the opening, so a pressing that the user adds to a list keeps its position.
  const [leadingIds] = useState(() => [originId, ...listedSummaries.map(summary => summary.id)])
  const openMaster = useSelector(state => selectOpenMaster(state, masterId))
  const { record } = openMaster
  const entries = useMemo(() => record ? createVersionEntries({ record, leadingIds }) : [], [record, leadingIds])

  const knownSummaries = [origin, ...listedSummaries].filter(Boolean)
  const loadVersions = source => dispatch(pressingActions.loadVersions({ masterId, source }))
  return { ...openMaster, masterId, originId, knownSummaries, entries, loadVersions }
}

export function useNarrowing (entries) {
  const [searchParams, setSearchParams] = useSearchParams()
  const [query, setQuery] = useState('')
  const filters = useMemo(() => readFilters(searchParams), [searchParams])
  const result = useMemo(() => narrowVersions({ entries, query, filters }), [entries, query, filters])

  function setFilters (nextFilters) {
    const otherParameters = [...searchParams].filter(([name]) => !FACETS.includes(name))
    setSearchParams([...otherParameters, ...Object.entries(nextFilters)], { replace: true })
  }
  return { entries, query, filters, result, setQuery, setFilters }
}
