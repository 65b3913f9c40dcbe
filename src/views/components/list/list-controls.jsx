// The chips above a list. Each takes the list's `view` and its `updateView` function.

import { useState } from 'react'
import { useWindowDimensions } from 'react-native'
import { useSelector } from 'react-redux'

import { ALL_FOLDER_ID } from '@sleevecase/common/collection.js'

import { selectCollectionItems, selectFolders } from '#core/entities/list-selectors.js'
import { createRandomPicker } from '#core/lists/random-picker.js'
import { Chip } from '#views/components/chip.jsx'
import { useAppNavigation } from '#views/navigation/use-app-navigation.js'
import { createFolderOptions, PickerSheet } from '#views/sheets/picker-sheet.jsx'
import { RandomPickSheet } from '#views/sheets/random-pick-sheet.jsx'
import { SortSheet } from '#views/sheets/sort-sheet.jsx'
import { useSheet } from '#views/sheets/use-sheet.js'
import { getFolderName } from '#views/text/labels.js'
import { SORT_LABELS } from '#views/text/list-labels.js'

// Below this width, Collection's four chips fit only with a shorter folder label.
const MIN_FULL_LABEL_WIDTH = 375

export function FolderChip ({ view, updateView }) {
  const { openSheet } = useSheet()
  const itemCount = useSelector(state => selectCollectionItems(state).size)
  const folders = [{ id: ALL_FOLDER_ID, name: 'All folders', count: itemCount }, ...useSelector(selectFolders)]
  const folderName = getFolderName({ folders, folderId: view.folderId })
  const isActive = view.folderId !== ALL_FOLDER_ID
  const label = useWindowDimensions().width < MIN_FULL_LABEL_WIDTH && !isActive ? 'All' : folderName

  function openPicker () {
    const options = createFolderOptions(folders)
    const selectFolder = folderId => updateView({ folderId })
    openSheet(<PickerSheet title='Folder' options={options} value={view.folderId} onChange={selectFolder} />)
  }
  const accessibleName = `Folder: ${folderName}`
  return <Chip aria-label={accessibleName} label={label} icon='chevronDown' isActive={isActive} onPress={openPicker} />
}

export function SortChip ({ sortFields, view, updateView }) {
  const { openSheet } = useSheet()
  const label = SORT_LABELS[view.sortField]
  const isAscending = view.sortDirection === 'asc'
  return (
    <Chip
      aria-label={`Sort: ${label}, ${isAscending ? 'ascending' : 'descending'}`}
      label={label}
      icon={isAscending ? 'arrowUp' : 'arrowDown'}
      onPress={() => openSheet(<SortSheet sortFields={sortFields} view={view} onChange={updateView} />)}
    />
  )
}

export function RandomPickChip ({ rows }) {
  const { openSheet } = useSheet()
  const { openRelease } = useAppNavigation()
  const [pickEntry] = useState(createRandomPicker)
  const pickRelease = () => pickEntry(rows).release

  function openPick () {
    openSheet(<RandomPickSheet initialRelease={pickRelease()} pickRelease={pickRelease} onOpen={openRelease} />)
  }
  return <Chip aria-label='Pick a record' icon='shuffle' isDisabled={rows.length === 0} onPress={openPick} />
}
