// Wantlist: wanted releases with their lowest price. A swipe removes one.

import { memo, useLayoutEffect, useRef } from 'react'
import { StyleSheet, View } from 'react-native'
import Swipeable from 'react-native-gesture-handler/ReanimatedSwipeable'
import { useDispatch, useSelector } from 'react-redux'

import { selectCanWrite } from '#core/account/selectors.js'
import { selectWantItems } from '#core/entities/list-selectors.js'
import { writeActions } from '#core/writes/actions.js'
import { spacing } from '#styles/metrics.js'
import { Chip } from '#views/components/chip.jsx'
import { EmptyListState } from '#views/components/list/empty-list-state.jsx'
import { ListScreen } from '#views/components/list/list-screen.jsx'
import { useCellSelection } from '#views/components/list/use-selection.js'
import { useSortValue } from '#views/components/list/use-sort-value.js'
import { MatchingLine } from '#views/components/matching-line.jsx'
import { ReleaseRow } from '#views/components/release-row.jsx'
import { ReleaseTile } from '#views/components/release-tile.jsx'
import { Text } from '#views/components/text.jsx'
import { WantPrice } from '#views/components/want-price.jsx'
import { WantRow } from '#views/components/want-row.jsx'
import { useTheme } from '#views/hooks/use-theme.js'
import { quoteText } from '#views/text/labels.js'

const DEFAULT_OPTIONS = { layout: 'list', coverSize: 'medium', sortField: 'dateAdded', sortDirection: 'desc' }
const REMOVE_THRESHOLD = 96
// Keeps the colour from showing at the cell's edge when its size is a fraction of a pixel.
const REMOVE_BACKGROUND_INSET = 1

function RemoveBackground () {
  return (
    <View aria-hidden style={[styles.removeBackground, { backgroundColor: useTheme().error }]}>
      <Text variant='button' color='surface' numberOfLines={1}>Remove</Text>
    </View>
  )
}

const renderRemoveBackground = () => <RemoveBackground />

function WantNotes ({ notes, lineCount }) {
  if (!notes) return null
  return <Text variant='caption' color='textSecondary' numberOfLines={lineCount}>{quoteText(notes)}</Text>
}

function WantCell ({ entry, cellType, sortField, matchingLine, selectionProps }) {
  const { release, item: { notes } } = entry
  const sortValue = useSortValue({ entry, sortField, cellType, isCompact: true })
  const price = <WantPrice releaseId={release.id} />

  // A further match can lie in text that WantRow would cut.
  if (matchingLine !== undefined) {
    return (
      <ReleaseRow {...selectionProps} release={release} price={price}>
        <MatchingLine text={matchingLine} />
        <WantNotes notes={notes} />
      </ReleaseRow>
    )
  }
  if (cellType === 'row') return <WantRow {...selectionProps} release={release} notes={notes} sortValue={sortValue} />
  return (
    <ReleaseTile {...selectionProps} release={release} coverSize={cellType} price={price}>
      {cellType === 'large' && <WantNotes notes={notes} lineCount={2} />}
    </ReleaseTile>
  )
}

const WantEntry = memo(function WantEntry (entryProps) {
  const releaseId = entryProps.entry.release.id
  const dispatch = useDispatch()
  const swipeableRef = useRef(null)
  const canWrite = useSelector(selectCanWrite)
  const selectionProps = useCellSelection(releaseId)
  const isSelecting = selectionProps.isChecked !== undefined

  // FlashList reuses this component for another release, which must not inherit the swipe offset.
  useLayoutEffect(() => {
    swipeableRef.current.reset()
  }, [releaseId])

  return (
    <Swipeable
      ref={swipeableRef}
      enabled={canWrite && !isSelecting}
      rightThreshold={REMOVE_THRESHOLD}
      overshootRight={false}
      renderRightActions={renderRemoveBackground}
      onSwipeableOpen={() => dispatch(writeActions.removeWant({ releaseId }))}
    >
      <WantCell {...entryProps} selectionProps={selectionProps} />
    </Swipeable>
  )
})

const renderActions = ({ onStartSelection }) => <Chip label='Select' onPress={onStartSelection} />
const renderEntry = entryProps => <WantEntry {...entryProps} />

const EMPTY_STATE = (
  <EmptyListState
    title='Nothing on your wantlist yet'
    message='Records that you want show here with their lowest price.'
  />
)

export function WantlistPage () {
  const totalCount = useSelector(state => selectWantItems(state).size)
  return (
    <ListScreen
      listType='wantlist'
      title='Wantlist'
      totalCount={totalCount}
      defaultOptions={DEFAULT_OPTIONS}
      emptyState={EMPTY_STATE}
      renderActions={renderActions}
      renderEntry={renderEntry}
    />
  )
}

const styles = StyleSheet.create({
  removeBackground: {
    flex: 1,
    alignItems: 'flex-end',
    justifyContent: 'center',
    margin: REMOVE_BACKGROUND_INSET,
    paddingHorizontal: spacing.smd
  }
})
