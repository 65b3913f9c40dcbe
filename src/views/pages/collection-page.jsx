// Collection. It is a tab, and also a stacked screen when a chart or a tag opens it with a filter.

import { memo, useState } from 'react'
import { StyleSheet, View } from 'react-native'
import { useSelector } from 'react-redux'

import { selectCollectionItems } from '#core/entities/list-selectors.js'
import { selectCopyNumber } from '#core/lists/copy-numbers.js'
import { createRandomPicker } from '#core/lists/random-picker.js'
import { spacing } from '#styles/metrics.js'
import { ChipBar } from '#views/components/chip-bar.jsx'
import { Chip } from '#views/components/chip.jsx'
import { DraftsChip } from '#views/components/drafts-chip.jsx'
import { EmptyListState } from '#views/components/list/empty-list-state.jsx'
import { ListScreen } from '#views/components/list/list-screen.jsx'
import { useCellSelection } from '#views/components/list/use-selection.js'
import { useSortValue } from '#views/components/list/use-sort-value.js'
import { MatchingLine } from '#views/components/matching-line.jsx'
import { CopyValueLabel } from '#views/components/price-label.jsx'
import { ReleaseRow } from '#views/components/release-row.jsx'
import { ReleaseTile } from '#views/components/release-tile.jsx'
import { Text } from '#views/components/text.jsx'
import { ConnectivityNotice } from '#views/layouts/connectivity-notice.jsx'
import { Screen } from '#views/layouts/screen.jsx'
import { useAppNavigation } from '#views/navigation/use-app-navigation.js'
import { MenuSheet } from '#views/sheets/menu-sheet.jsx'
import { RandomPickSheet } from '#views/sheets/random-pick-sheet.jsx'
import { useSheet } from '#views/sheets/use-sheet.js'
import { joinParts } from '#views/text/labels.js'

const DEFAULT_OPTIONS = { layout: 'grid', coverSize: 'medium', sortField: 'artist', sortDirection: 'asc' }

function selectCopyNumberText (state, item) {
  const { copyNumber, copyCount } = selectCopyNumber(state, item)
  return copyCount > 1 ? `${copyNumber} of ${copyCount}` : ''
}

const CollectionEntry = memo(function CollectionEntry ({ entry, cellType, sortField, matchingLine }) {
  const copyNumber = useSelector(state => selectCopyNumberText(state, entry.item))
  const sortValue = useSortValue({ entry, sortField, cellType })
  const price = sortField === 'value' && <CopyValueLabel item={entry.item} />
  const cellProps = { release: entry.release, price, ...useCellSelection(entry.key) }
  if (cellType !== 'row') {
    return <ReleaseTile {...cellProps} coverSize={cellType} copyNumber={copyNumber} sortValue={sortValue} />
  }
  const copyFacts = joinParts([copyNumber && `Copy ${copyNumber}`, sortValue])
  return (
    <ReleaseRow {...cellProps}>
      {copyFacts !== '' && <Text variant='caption' color='textSecondary'>{copyFacts}</Text>}
      <MatchingLine text={matchingLine} />
    </ReleaseRow>
  )
})

function CollectionActions ({ rows, onStartSelection }) {
  const { openSheet } = useSheet()
  const { openRelease } = useAppNavigation()
  const [pickEntry] = useState(createRandomPicker)
  const pickRelease = () => pickEntry(rows).release

  function openPick () {
    openSheet(<RandomPickSheet initialRelease={pickRelease()} pickRelease={pickRelease} onOpen={openRelease} />)
  }
  const items = [
    { label: 'Select', icon: 'check', onPress: onStartSelection },
    { label: 'Pick a record', icon: 'shuffle', isDisabled: rows.length === 0, onPress: openPick }
  ]
  const openMenu = () => openSheet(<MenuSheet title='Collection' items={items} />)
  return (
    <View style={styles.actions}>
      <DraftsChip />
      <Chip icon='more' aria-label='Collection menu' onPress={openMenu} />
    </View>
  )
}

const renderActions = actionProps => <CollectionActions {...actionProps} />
const renderEntry = entryProps => <CollectionEntry {...entryProps} />

const EMPTY_STATE = (
  <>
    <ChipBar><DraftsChip /></ChipBar>
    <EmptyListState
      title='Your collection is empty'
      message='Find a record on Discogs or scan its barcode to add it.'
    />
  </>
)

export function CollectionPage ({ isStacked }) {
  const totalCount = useSelector(state => selectCollectionItems(state).size)
  return (
    <ListScreen
      listType='collection'
      title='Collection'
      totalCount={totalCount}
      defaultOptions={DEFAULT_OPTIONS}
      isStacked={isStacked}
      emptyState={EMPTY_STATE}
      renderActions={renderActions}
      renderEntry={renderEntry}
    />
  )
}

export function FilteredCollectionPage () {
  return (
    <Screen>
      <ConnectivityNotice />
      <CollectionPage isStacked />
    </Screen>
  )
}

const styles = StyleSheet.create({
  // The margin cancels the chips' padding, so that their frames are as high as the search field.
  actions: { flexDirection: 'row', gap: spacing.sm, marginVertical: -spacing.xs }
})
