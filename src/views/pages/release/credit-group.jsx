// One role with its names. A role with many names shows their number until it is unfolded.

import { useState } from 'react'
import { StyleSheet, useWindowDimensions, View } from 'react-native'

import { hasArtistPage } from '#core/entities/name-keys.js'
import { formatTrackPositions } from '#core/releases/credit-groups.js'
import { isolateText } from '#core/text/direction.js'
import { NO_BREAK_SPACE } from '#core/text/release-text.js'
import { spacing } from '#styles/metrics.js'
import { DisclosureButton } from '#views/components/disclosure-button.jsx'
import { Text } from '#views/components/text.jsx'
import { Touchable } from '#views/components/touchable.jsx'
import { useAppNavigation } from '#views/navigation/use-app-navigation.js'
import { formatCount, formatQuantity } from '#views/text/counts.js'
import { appendChevron, joinParts } from '#views/text/labels.js'

import { ARTIST_HINT } from './use-name-links.jsx'

const MAX_UNFOLDED_NAME_COUNT = 3
// With less room beside the role, at the default font scale, the names move below it.
const MIN_NAMES_WIDTH = 150
const COUNT_SEPARATOR = `${NO_BREAK_SPACE}·${NO_BREAK_SPACE}`

function CreditedName ({ entry, ownedCount, tracklistPositions, isArtist }) {
  const { openArtist } = useAppNavigation()
  const { name, creditedName, detail, trackPositions } = entry
  const isLinked = isArtist && hasArtistPage(entry)
  const countText = ownedCount !== null && formatCount(ownedCount)
  const nameText = joinParts([name, countText], COUNT_SEPARATOR)
  const positionText = formatTrackPositions({ trackPositions, tracklistPositions })
  const caption = joinParts([
    creditedName && `as ${isolateText(creditedName)}`,
    detail,
    positionText && `${trackPositions.length === 1 ? 'track' : 'tracks'} ${positionText}`
  ])
  const lines = (
    <>
      <Text variant='secondary' style={styles.nameText}>{isLinked ? appendChevron(nameText) : nameText}</Text>
      {caption !== '' && <Text variant='caption' color='textTertiary' style={styles.nameText}>{caption}</Text>}
    </>
  )
  if (!isLinked) return <View accessible style={styles.name}>{lines}</View>
  const label = joinParts([name, countText, caption], ', ')
  const hint = joinParts([countText && `On ${formatQuantity(ownedCount, 'record')} that you own`, ARTIST_HINT], '. ')
  return (
    <Touchable aria-label={label} accessibilityHint={hint} style={styles.name} onPress={() => openArtist(entry)}>
      {lines}
    </Touchable>
  )
}

/** `getOwnedCount(id)` returns null for a name whose count is not known. */
export function CreditGroup ({ group: { role, entries }, getOwnedCount, ...nameProps }) {
  const [isExpanded, setIsExpanded] = useState(false)
  const { fontScale } = useWindowDimensions()
  const isLong = entries.length > MAX_UNFOLDED_NAME_COUNT
  const countText = formatQuantity(entries.length, 'name')
  return (
    <View style={styles.group}>
      <Text variant='secondary' color='textSecondary' style={styles.role}>{role}</Text>
      <View style={[styles.names, { flexBasis: MIN_NAMES_WIDTH * fontScale }]}>
        {isLong && (
          <DisclosureButton
            label={countText}
            aria-label={joinParts([role, countText], ', ')}
            isExpanded={isExpanded}
            style={styles.disclosure}
            onChange={setIsExpanded}
          />
        )}
        {(!isLong || isExpanded) && entries.map((entry, index) => (
          <CreditedName key={index} entry={entry} ownedCount={getOwnedCount(entry.id)} {...nameProps} />
        ))}
      </View>
    </View>
  )
}

const styles = StyleSheet.create({
  group: { flexDirection: 'row', flexWrap: 'wrap', columnGap: spacing.smd },
  role: { maxWidth: '100%', paddingTop: spacing.smd },
  names: { flexGrow: 1, flexShrink: 1 },
  name: { paddingVertical: spacing.smd },
  nameText: { textAlign: 'right' },
  disclosure: { justifyContent: 'flex-end' }
})
