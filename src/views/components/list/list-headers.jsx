// The header of a list, and the one that replaces it in selection mode.

import { StyleSheet, useWindowDimensions, View } from 'react-native'

import { MIN_TOUCH_SIZE, spacing } from '#styles/metrics.js'
import { IconButton } from '#views/components/button.jsx'
import { Chip } from '#views/components/chip.jsx'
import { useAnnouncement } from '#views/hooks/use-announcement.js'
import { useHardwareBack } from '#views/hooks/use-hardware-back.js'
import { ScreenHeader, TabHeader } from '#views/layouts/screen-header.jsx'
import { useAppNavigation, useIsScreenFocused } from '#views/navigation/use-app-navigation.js'
import { formatCount } from '#views/text/counts.js'

// Below this width the title leaves room for three buttons, so the search button replaces the layout button.
const MIN_FOUR_BUTTON_WIDTH = 360

export function ListHeader ({
  title, subtitle, isStacked, hasItems, layout, areControlsCollapsed, onLayoutChange, onSearch
}) {
  const { goBack } = useAppNavigation()
  const isWide = useWindowDimensions().width >= MIN_FOUR_BUTTON_WIDTH
  const Header = isStacked ? ScreenHeader : TabHeader
  const otherLayout = layout === 'grid' ? 'list' : 'grid'
  const toggleLayout = () => onLayoutChange(otherLayout)
  const layoutButton = <IconButton icon={otherLayout} label={`Show as ${otherLayout}`} onPress={toggleLayout} />
  const searchButton = areControlsCollapsed && <IconButton icon='search' label='Search and filter' onPress={onSearch} />

  return (
    <Header title={title} subtitle={subtitle} leadingButton={isStacked && { onPress: goBack }}>
      {hasItems && isWide && <View style={styles.searchSlot}>{searchButton}</View>}
      {hasItems && (isWide || !areControlsCollapsed ? layoutButton : searchButton)}
    </Header>
  )
}

/** `selection` is the result of useSelection. */
export function SelectionHeader ({ selection: { store, selectableIds, selectedIds } }) {
  const isFocused = useIsScreenFocused()
  const title = `${formatCount(selectedIds.length)} selected`
  const hasItems = selectableIds.length > 0
  const isAllSelected = hasItems && selectedIds.length === selectableIds.length
  const label = isAllSelected ? 'None' : `All ${formatCount(selectableIds.length)}`
  useAnnouncement(title)
  useHardwareBack(() => isFocused && store.endSelection())

  return (
    <ScreenHeader title={title} leadingButton={{ icon: 'close', label: 'Stop selecting', onPress: store.endSelection }}>
      <View style={styles.selectAll}>
        <Chip
          label={label}
          aria-label={`Select ${label.toLowerCase()}`}
          isDisabled={!hasItems}
          onPress={() => store.selectItems(isAllSelected ? [] : selectableIds)}
        />
      </View>
    </ScreenHeader>
  )
}

const styles = StyleSheet.create({
  // Reserved, so that the title keeps its line breaks when the button appears.
  searchSlot: { width: MIN_TOUCH_SIZE },
  selectAll: { maxWidth: '38%', marginLeft: spacing.xs, marginRight: spacing.smd }
})
