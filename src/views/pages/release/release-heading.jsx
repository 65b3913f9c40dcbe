// The facts that identify a pressing. An artist, label, genre or style opens the collection filtered to it.

import { StyleSheet, View } from 'react-native'

import { createEntityFilterValue, listArtists } from '#core/entities/name-keys.js'
import { formatFormats, formatLabels, formatVariant } from '#core/text/release-text.js'
import { spacing } from '#styles/metrics.js'
import { Chip, ChipGroup } from '#views/components/chip.jsx'
import { Icon } from '#views/components/icon.jsx'
import { OwnershipBadges } from '#views/components/ownership-badges.jsx'
import { Text } from '#views/components/text.jsx'
import { Touchable } from '#views/components/touchable.jsx'
import { useAccessibilityFocus } from '#views/hooks/use-accessibility-focus.js'
import { useAppNavigation } from '#views/navigation/use-app-navigation.js'
import { PickerSheet } from '#views/sheets/picker-sheet.jsx'
import { useSheet } from '#views/sheets/use-sheet.js'
import { joinParts } from '#views/text/labels.js'
import { getFilterValueLabel } from '#views/text/list-labels.js'

const MAX_DISPLAY_TITLE_LENGTH = 70
const FILTER_HINT = 'Shows the matching records in your collection'

function FilterLink ({ variant, color, onPress, children }) {
  return (
    <Touchable accessibilityHint={FILTER_HINT} style={styles.link} onPress={onPress}>
      <Text variant={variant} color={color} style={styles.linkLabel}>{children}</Text>
      <Icon name='chevronRight' color={color} size={14} />
    </Touchable>
  )
}

export function ReleaseHeading ({ release }) {
  const { openFilteredCollection } = useAppNavigation()
  const { openSheet } = useSheet()
  const titleRef = useAccessibilityFocus()
  const artistValues = [...new Set(listArtists(release).map(createEntityFilterValue))]
  const labelValues = [...new Set(release.labels.map(createEntityFilterValue))]
  const origin = joinParts([release.year, release.country])
  const titleVariant = release.title.length > MAX_DISPLAY_TITLE_LENGTH ? 'bodyBold' : 'title'

  function openArtist () {
    const filterByArtist = artist => openFilteredCollection({ artist })
    if (artistValues.length === 1) return filterByArtist(artistValues[0])
    const options = artistValues.map(value => ({ value, label: getFilterValueLabel({ filterName: 'artist', value }) }))
    openSheet(<PickerSheet title='Show your records by' options={options} onChange={filterByArtist} />)
  }
  const filterByLabel = label => openFilteredCollection({ label })
  const renderTags = (filterName, values) => values.map(value => {
    const filterByTag = () => openFilteredCollection({ [filterName]: value })
    return <Chip key={value} label={value} accessibilityHint={FILTER_HINT} onPress={filterByTag} />
  })

  return (
    <View style={styles.heading}>
      {artistValues.length > 0 && (
        <FilterLink variant='bodyBold' color='accent' onPress={openArtist}>{release.artistCredit}</FilterLink>
      )}
      <Text ref={titleRef} selectable role='heading' variant={titleVariant}>{release.title}</Text>
      <View style={styles.facts}>
        {origin !== '' && <Text variant='secondary' color='textSecondary'>{origin}</Text>}
        {release.formats.map((format, index) => (
          <Text key={index} variant='secondary' color='textSecondary'>
            {formatFormats([format])}
            {Boolean(format.text) && <Text variant='secondaryBold'>{` · ${formatVariant([format])}`}</Text>}
          </Text>
        ))}
        <OwnershipBadges release={release} />
      </View>
      {labelValues.map(value => (
        <FilterLink key={value} variant='secondary' color='text' onPress={() => filterByLabel(value)}>
          {formatLabels(release.labels.filter(label => createEntityFilterValue(label) === value))}
        </FilterLink>
      ))}
      <ChipGroup>
        {renderTags('genre', release.genres)}
        {renderTags('style', release.styles)}
      </ChipGroup>
    </View>
  )
}

const styles = StyleSheet.create({
  heading: { marginTop: -spacing.sm },
  facts: { gap: spacing.xs, marginTop: spacing.sm },
  link: {
    alignSelf: 'flex-start',
    maxWidth: '100%',
    flexDirection: 'row',
    alignItems: 'center',
    gap: spacing.xs,
    paddingVertical: spacing.xs
  },
  linkLabel: { flexShrink: 1 }
})
