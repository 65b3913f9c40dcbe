// Runs a screen's search for further matches, and turns its sections into list rows.

import { useCallback, useEffect, useId, useMemo, useState } from 'react'
import { useDispatch, useSelector } from 'react-redux'

import { selectFurtherMatches } from '#core/search/selectors.js'
import { searchActions } from '#core/search/slice.js'
import { SECTION_TITLES } from '#views/text/search.js'

// A search that ends within this time replaces the previous rows without an empty list between them.
const LOADING_DELAY_MS = 150
const COLLAPSED_ROW_COUNT = 10
const NO_SECTION_TYPES = []

const createMatchKey = ({ key, release }) => `match:${release.id}:${key}`

function createRows ({ result: { sections }, expandedTypes, expandSections }) {
  return [].concat(...sections.map((section, index) => {
    const { sectionType, matches, isPartial } = section
    const isExpanded = index === sections.length - 1 || expandedTypes.includes(sectionType)
    const shownMatches = isExpanded ? matches : matches.slice(0, COLLAPSED_ROW_COUNT)
    const createMatchRow = match => ({ key: createMatchKey(match.entry), rowType: 'match', section, match })
    const heading = { key: sectionType, isHeader: true, title: SECTION_TITLES[sectionType], count: matches.length }
    const hiddenCount = matches.length - shownMatches.length
    const onPress = () => expandSections([sectionType])
    const buttonRows = hiddenCount > 0 ? [{ key: `more:${sectionType}`, rowType: 'button', hiddenCount, onPress }] : []
    return [{ ...heading, isPartial }].concat(shownMatches.map(createMatchRow), buttonRows)
  }))
}

function getStatus ({ hasQuery, result, isOutdated }) {
  if (!hasQuery) return 'idle'
  if (!result || isOutdated) return 'loading'
  return result.hasFailed ? 'failed' : 'ready'
}

function isKeystrokeApart (firstQuery, secondQuery) {
  return firstQuery.slice(0, -1) === secondQuery || secondQuery.slice(0, -1) === firstQuery
}

/**
 * `views` must keep their identity between renders. `status` is 'idle' without a query, then 'loading', and 'ready'
 * or 'failed'. After a failure, `rows` has the matches that needed no stored detail. While 'loading', `result` and
 * `rows` may be those of the previous query, so their being empty says nothing about the current one.
 */
export function useFurtherMatches (views) {
  const dispatch = useDispatch()
  const searchId = useId()
  const latestResult = useSelector(state => selectFurtherMatches(state, searchId))
  const [delayedResult, setDelayedResult] = useState(null)
  const [expansion, setExpansion] = useState(null)
  const [{ query }] = views
  const hasQuery = query.trim() !== ''
  const isOutdated = latestResult !== null && latestResult.views !== views

  useEffect(() => {
    if (hasQuery) dispatch(searchActions.startSearch({ searchId, views }))
  }, [dispatch, hasQuery, searchId, views])

  useEffect(() => {
    if (hasQuery) return () => { dispatch(searchActions.endSearch({ searchId })) }
  }, [dispatch, hasQuery, searchId])

  useEffect(() => {
    if (!isOutdated) return
    const timerId = setTimeout(() => setDelayedResult(latestResult), LOADING_DELAY_MS)
    return () => clearTimeout(timerId)
  }, [isOutdated, latestResult])

  const isWithinDelay = isOutdated && delayedResult !== latestResult
  const canKeepRows = isWithinDelay && isKeystrokeApart(latestResult.views[0].query, query)
  const result = hasQuery && (!isOutdated || canKeepRows) ? latestResult : null
  const expandedTypes = expansion?.views === views ? expansion.sectionTypes : NO_SECTION_TYPES
  const expandSections = useCallback(
    sectionTypes => setExpansion({ views, sectionTypes: expandedTypes.concat(sectionTypes) }),
    [expandedTypes, views]
  )
  const rows = useMemo(
    () => result ? createRows({ result, expandedTypes, expandSections }) : [],
    [result, expandedTypes, expandSections]
  )

  const startSearch = pageCount => dispatch(searchActions.startSearch({ searchId, views, pageCount }))
  function findMore () {
    expandSections(Object.keys(SECTION_TITLES))
    startSearch(result.pageCount + 1)
  }
  function retrySearch () {
    dispatch(searchActions.endSearch({ searchId }))
    startSearch(result.pageCount)
  }
  return { status: getStatus({ hasQuery, result, isOutdated }), result, rows, findMore, retrySearch }
}
