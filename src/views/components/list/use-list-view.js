// A list's view state.
// Layout, sort, folder and filters live in the route's query; a tab also stores the first three for the next launch.

import { useMemo, useState } from 'react'
import { useDispatch, useSelector } from 'react-redux'
import { useSearchParams } from 'react-router-native'

import { ALL_FOLDER_ID } from '@sleevecase/common/collection.js'

import { selectFolders } from '#core/entities/list-selectors.js'
import { selectPreference } from '#core/preferences/selectors.js'
import { preferenceActions } from '#core/preferences/slice.js'
import { FILTER_LABELS } from '#views/text/list-labels.js'

function readFilters (searchParams) {
  const activeNames = Object.keys(FILTER_LABELS).filter(name => searchParams.has(name))
  return Object.fromEntries(activeNames.map(name => [name, searchParams.getAll(name)]))
}

/** Returns ALL_FOLDER_ID when `folderId` is not stored, as after its deletion on the website. */
function selectExistingFolderId (state, folderId) {
  return selectFolders(state).find(folder => folder.id === folderId)?.id ?? ALL_FOLDER_ID
}

/**
 * `defaultOptions` is `{ layout, sortField, sortDirection }`.
 * A stacked list starts in all folders and stores nothing.
 */
export function useListView ({ listType, defaultOptions, isStacked }) {
  const dispatch = useDispatch()
  const preferenceKey = `${listType}View`
  const storedOptions = useSelector(state => selectPreference(state, preferenceKey))
  const [searchParams, setSearchParams] = useSearchParams()
  const [query, setQuery] = useState('')

  const fallbackOptions = { ...defaultOptions, ...storedOptions, ...(isStacked && { folderId: ALL_FOLDER_ID }) }
  const [layout, sortField, sortDirection, requestedFolderId] = ['layout', 'sortField', 'sortDirection', 'folderId']
    .map(name => searchParams.get(name) ?? fallbackOptions[name])
  const folderId = useSelector(state => selectExistingFolderId(state, Number(requestedFolderId)))
  const filters = useMemo(() => readFilters(searchParams), [searchParams])
  const view = useMemo(
    () => ({ listType, sortField, sortDirection, folderId, query, filters }),
    [listType, sortField, sortDirection, folderId, query, filters]
  )

  function updateView ({ filters: nextFilters = filters, ...changedOptions }) {
    const options = { layout, sortField, sortDirection, folderId, ...changedOptions }
    setSearchParams({ ...options, ...nextFilters }, { replace: true })
    if (!isStacked) dispatch(preferenceActions.setPreference({ key: preferenceKey, value: options }))
  }

  return { view, layout, setQuery, updateView }
}
