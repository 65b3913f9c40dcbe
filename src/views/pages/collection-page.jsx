// Collection. It is a tab, and also a stacked screen when a chart or a tag opens it with a filter.

import { memo } from 'react'
import { View } from 'react-native'
import { useSafeAreaInsets } from 'react-native-safe-area-context'
import { useSelector } from 'react-redux'

import { selectCollectionItems } from '#core/entities/list-selectors.js'
import { ChipBar } from '#views/components/chip-bar.jsx'
import { EmptyListState } from '#views/components/list/empty-list-state.jsx'
import { ActiveFilterBar, FilterChip } from '#views/components/list/filter-controls.jsx'
import { FolderChip, RandomPickChip, SortChip } from '#views/components/list/list-controls.jsx'
import { ListScreen } from '#views/components/list/list-screen.jsx'
import { CopyValueLabel } from '#views/components/price-label.jsx'
import { ConnectivityNotice } from '#views/layouts/connectivity-notice.jsx'
import { Screen } from '#views/layouts/screen.jsx'
import { SORT_FIELDS } from '#views/text/list-labels.js'

const DEFAULT_OPTIONS = { layout: 'grid', sortField: 'artist', sortDirection: 'asc' }

const CollectionEntry = memo(function CollectionEntry ({ entry, Cell, sortField, children }) {
  const price = sortField === 'value' && <CopyValueLabel item={entry.item} />
  return <Cell release={entry.release} price={price}>{children}</Cell>
})

function renderEntry (entryProps) {
  return <CollectionEntry {...entryProps} />
}

function renderControls ({ rows, ...controlProps }) {
  return (
    <>
      <ChipBar>
        <FolderChip {...controlProps} />
        <SortChip sortFields={SORT_FIELDS.collection} {...controlProps} />
        <FilterChip {...controlProps} />
        <RandomPickChip rows={rows} />
      </ChipBar>
      <ActiveFilterBar {...controlProps} />
    </>
  )
}

export function CollectionPage ({ isStacked }) {
  const totalCount = useSelector(state => selectCollectionItems(state).size)
  const emptyState = (
    <EmptyListState
      title='Your collection is empty'
      message='Find a record on Discogs or scan its barcode to add it.'
    />
  )
  return (
    <ListScreen
      listType='collection'
      title='Collection'
      totalCount={totalCount}
      defaultOptions={DEFAULT_OPTIONS}
      isStacked={isStacked}
      emptyState={emptyState}
      renderControls={renderControls}
      renderEntry={renderEntry}
    />
  )
}

export function FilteredCollectionPage () {
  const height = useSafeAreaInsets().bottom
  return (
    <Screen>
      <ConnectivityNotice />
      <CollectionPage isStacked />
      <View style={{ height }} />
    </Screen>
  )
}
