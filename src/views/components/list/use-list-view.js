// A list's view state.
// Its options and filters live in the route's query; a tab also stores the options for the next launch.

import { useMemo, useState } from 'react'
import { useDispatch, useSelector } from 'react-redux'
import { useSearchParams } from 'react-router-native'

import { ALL_FOLDER_ID } from '@sleevecase/common/collection.js'

import { selectFolders } from '#core/entities/list-selectors.js'
import { selectPreference } from '#core/preferences/selectors.js'
import { preferenceActions } from '#core/preferences/slice.js'

const OPTION_NAMES = ['layout', 'coverSize', 'sortField', 'sortDirection', 'folderId']

function readFilters (searchParams) {
  const filterNames = Array.from(searchParams.keys()).filter(name => !OPTION_NAMES.includes(name))
  return Object.fromEntries(filterNames.map(name => [name, searchParams.getAll(name)]))
}

/** Returns ALL_FOLDER_ID when `folderId` is not stored, as after its deletion on the website. */
function selectExistingFolderId (state, folderId) {
  return selectFolders(state).find(folder => folder.id === folderId)?.id ?? ALL_FOLDER_ID
}

/**
 * `defaultOptions` is `{ layout, coverSize, sortField, sortDirection }`. A stacked list starts in all folders and
 * stores nothing. `view` decides the rows, and keeps its identity when only `layout` or `coverSize` changes.
 */
export function useListView ({ listType, defaultOptions, isStacked }) {
  const dispatch = useDispatch()
  const preferenceKey = `${listType}View`
  const storedOptions = useSelector(state => selectPreference(state, preferenceKey))
  const [searchParams, setSearchParams] = useSearchParams()
  const [query, setQuery] = useState('')

  const fallbackOptions = { ...defaultOptions, ...storedOptions, ...(isStacked && { folderId: ALL_FOLDER_ID }) }
  const [layout, coverSize, sortField, sortDirection, requestedFolderId] =
    OPTION_NAMES.map(name => searchParams.get(name) ?? fallbackOptions[name])
  const folderId = useSelector(state => selectExistingFolderId(state, Number(requestedFolderId)))
  const serializedFilters = JSON.stringify(readFilters(searchParams))
  const filters = useMemo(() => JSON.parse(serializedFilters), [serializedFilters])
  const view = useMemo(
    () => ({ listType, sortField, sortDirection, folderId, query, filters }),
    [listType, sortField, sortDirection, folderId, query, filters]
  )

  function updateView ({ filters: nextFilters = filters, ...changedOptions }) {
    const options = { layout, coverSize, sortField, sortDirection, folderId, ...changedOptions }
    setSearchParams({ ...options, ...nextFilters }, { replace: true })
    if (!isStacked) dispatch(preferenceActions.setPreference({ key: preferenceKey, value: options }))
  }

  return { view, layout, coverSize, setQuery, updateView }
}
