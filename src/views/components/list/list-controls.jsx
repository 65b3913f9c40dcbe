// The search field and the chips above a list.

import { StyleSheet, useWindowDimensions, View } from 'react-native'
import { useSelector } from 'react-redux'

import { ALL_FOLDER_ID } from '@sleevecase/common/collection.js'

import { selectCollectionItems, selectFolders } from '#core/entities/list-selectors.js'
import { spacing } from '#styles/metrics.js'
import { Chip } from '#views/components/chip.jsx'
import { SearchField } from '#views/components/text-field.jsx'
import { FolderPickerSheet } from '#views/sheets/folder-picker-sheet.jsx'
import { SortSheet } from '#views/sheets/sort-sheet.jsx'
import { useSheet } from '#views/sheets/use-sheet.js'
import { getFolderName } from '#views/text/labels.js'
import { SORT_LABELS } from '#views/text/list-labels.js'

import { ActiveFilterBar, FilterChip } from './filter-controls.jsx'
import { MissingDataNote } from './missing-data-note.jsx'

/** At the default font scale and without a filter. */
export const DEFAULT_CONTROLS_HEIGHT = 94
// Below this width, Collection's chips fit only with a shorter folder label.
const MIN_FULL_LABEL_WIDTH = 375
const ALL_FOLDERS_LABEL = 'All folders'

function FolderChip ({ view, updateView }) {
  const { openSheet } = useSheet()
  const itemCount = useSelector(state => selectCollectionItems(state).size)
  const folders = useSelector(selectFolders)
  const isActive = view.folderId !== ALL_FOLDER_ID
  const folderName = isActive ? getFolderName({ folders, folderId: view.folderId }) : ALL_FOLDERS_LABEL
  const isNarrow = useWindowDimensions().width < MIN_FULL_LABEL_WIDTH

  function openPicker () {
    const extraOptions = [{ value: ALL_FOLDER_ID, label: ALL_FOLDERS_LABEL, count: itemCount }]
    const selectFolder = folderId => updateView({ folderId })
    openSheet(<FolderPickerSheet value={view.folderId} extraOptions={extraOptions} onChange={selectFolder} />)
  }
  return (
    <Chip
      isTruncated
      aria-label={`Folder: ${folderName}`}
      label={isNarrow && !isActive ? 'All' : folderName}
      icon='chevronDown'
      isActive={isActive}
      onPress={openPicker}
    />
  )
}

function SortChip ({ view, cellType, updateView }) {
  const { openSheet } = useSheet()
  const label = SORT_LABELS[view.sortField]
  const isAscending = view.sortDirection === 'asc'
  return (
    <Chip
      aria-label={`Sort: ${label}, ${isAscending ? 'ascending' : 'descending'}`}
      label={label}
      icon={isAscending ? 'arrowUp' : 'arrowDown'}
      onPress={() => openSheet(<SortSheet view={view} cellType={cellType} onChange={updateView} />)}
    />
  )
}

/** `children` are the list's own controls. They follow the chips, unless the folder chip needs that room. */
export function ListControls ({ view, cellType, searchFieldRef, setQuery, updateView, children }) {
  const hasFolders = view.listType === 'collection'
  return (
    <>
      <View style={[styles.row, styles.searchRow]}>
        <View style={styles.searchSlot}>
          <SearchField
            ref={searchFieldRef}
            label={`Search ${view.listType}`}
            placeholder='Search'
            value={view.query}
            onChangeText={setQuery}
          />
        </View>
        {hasFolders && children}
      </View>
      <View style={styles.row}>
        {hasFolders && <View style={styles.folderSlot}><FolderChip view={view} updateView={updateView} /></View>}
        <SortChip view={view} cellType={cellType} updateView={updateView} />
        <View style={styles.filterSlot}><FilterChip view={view} updateView={updateView} /></View>
        {!hasFolders && children}
      </View>
      <ActiveFilterBar view={view} updateView={updateView} />
      <MissingDataNote view={view} />
    </>
  )
}

const styles = StyleSheet.create({
  row: { flexDirection: 'row', flexWrap: 'wrap', columnGap: spacing.sm, paddingHorizontal: spacing.md },
  searchRow: { rowGap: spacing.sm, paddingBottom: spacing.xs },
  searchSlot: { flexGrow: 1, flexBasis: 120, minWidth: 0 },
  // The folder's name gets the width that the other chips leave.
  folderSlot: { flexGrow: 1, flexBasis: 56, minWidth: 0, maxWidth: 280 },
  // Wide enough for the count of filters, so that no chip moves when the count appears.
  filterSlot: { minWidth: 88 }
})
