// Wantlist: wanted releases with their lowest price. A swipe removes one; so does its button in edit mode.

import { memo, useCallback, useLayoutEffect, useRef, useState } from 'react'
import { StyleSheet, View } from 'react-native'
import Swipeable from 'react-native-gesture-handler/ReanimatedSwipeable'
import { useDispatch, useSelector } from 'react-redux'

import { selectCanWrite } from '#core/account/selectors.js'
import { selectWantItems } from '#core/entities/list-selectors.js'
import { writeActions } from '#core/writes/actions.js'
import { spacing } from '#styles/metrics.js'
import { IconButton } from '#views/components/button.jsx'
import { ChipBar } from '#views/components/chip-bar.jsx'
import { Chip } from '#views/components/chip.jsx'
import { EmptyListState } from '#views/components/list/empty-list-state.jsx'
import { SortChip } from '#views/components/list/list-controls.jsx'
import { ListScreen } from '#views/components/list/list-screen.jsx'
import { Text } from '#views/components/text.jsx'
import { WantPrice } from '#views/components/want-price.jsx'
import { useTheme } from '#views/hooks/use-theme.js'
import { SORT_FIELDS } from '#views/text/list-labels.js'

const DEFAULT_OPTIONS = { layout: 'list', sortField: 'dateAdded', sortDirection: 'desc' }
const REMOVE_THRESHOLD = 96

function RemoveButton ({ title, ...buttonProps }) {
  return <IconButton hasBorder icon='close' color='error' label={`Remove ${title} from wantlist`} {...buttonProps} />
}

function RemoveBackground () {
  return (
    <View aria-hidden style={[styles.removeBackground, { backgroundColor: useTheme().error }]}>
      <Text variant='button' color='surface'>Remove</Text>
    </View>
  )
}

const renderRemoveBackground = () => <RemoveBackground />

const WantEntry = memo(function WantEntry ({ entry: { item, release }, Cell, isEditing, children }) {
  const dispatch = useDispatch()
  const swipeableRef = useRef(null)
  const canWrite = useSelector(selectCanWrite)
  const removeWant = () => dispatch(writeActions.removeWant({ releaseId: release.id }))

  // FlashList reuses this component for another release, which must not inherit the swipe offset.
  useLayoutEffect(() => {
    swipeableRef.current.reset()
  }, [release.id])

  return (
    <Swipeable
      ref={swipeableRef}
      enabled={canWrite}
      rightThreshold={REMOVE_THRESHOLD}
      overshootRight={false}
      renderRightActions={renderRemoveBackground}
      onSwipeableOpen={removeWant}
    >
      <Cell
        release={release}
        price={<WantPrice releaseId={release.id} />}
        actions={isEditing && <RemoveButton title={release.title} isDisabled={!canWrite} onPress={removeWant} />}
      >
        {children}
        {Boolean(item.notes) && (
          <Text variant='caption' color='textSecondary' numberOfLines={3} style={styles.notes}>
            {`“${item.notes}”`}
          </Text>
        )}
      </Cell>
    </Swipeable>
  )
})

export function WantlistPage () {
  const totalCount = useSelector(state => selectWantItems(state).size)
  const [isEditing, setIsEditing] = useState(false)
  const renderEntry = useCallback(entryProps => <WantEntry {...entryProps} isEditing={isEditing} />, [isEditing])
  const renderControls = ({ view, updateView }) => (
    <ChipBar>
      <SortChip sortFields={SORT_FIELDS.wantlist} view={view} updateView={updateView} />
      <Chip label={isEditing ? 'Done' : 'Edit'} isActive={isEditing} onPress={() => setIsEditing(!isEditing)} />
    </ChipBar>
  )
  const emptyState = (
    <EmptyListState
      title='Nothing on your wantlist yet'
      message='Records that you want show here with their lowest price.'
    />
  )

  return (
    <ListScreen
      listType='wantlist'
      title='Wantlist'
      totalCount={totalCount}
      defaultOptions={DEFAULT_OPTIONS}
      emptyState={emptyState}
      renderControls={renderControls}
      renderEntry={renderEntry}
    />
  )
}

const styles = StyleSheet.create({
  // The margin keeps the colour from showing at the cell's edge when its size is a fraction of a pixel.
  removeBackground: {
    flex: 1,
    alignItems: 'flex-end',
    justifyContent: 'center',
    margin: 1,
    paddingHorizontal: spacing.md
  },
  notes: { marginTop: spacing.xs }
})
