// The facts that identify a pressing. The artist opens the Artist screen, and the label the collection filtered to it.

import { memo } from 'react'
import { StyleSheet, View } from 'react-native'
import { useSelector } from 'react-redux'

import { selectEarlierReleaseYear } from '#core/releases/selectors.js'
import { isolateText } from '#core/text/direction.js'
import { formatFormats, formatLabels, mergeEqualFormats } from '#core/text/release-text.js'
import { contentColumn, spacing } from '#styles/metrics.js'
import { typography } from '#styles/typography.js'
import { Text } from '#views/components/text.jsx'
import { Touchable } from '#views/components/touchable.jsx'
import { useAccessibilityFocus } from '#views/hooks/use-accessibility-focus.js'
import { appendChevron, joinParts } from '#views/text/labels.js'

import { ARTIST_HINT, FILTER_HINT, listLinkedArtists, useNameLinks } from './use-name-links.jsx'

const MAX_LARGE_TITLE_LENGTH = 52

function NameLink ({ text, variant, color, style, ...touchableProps }) {
  return (
    <Touchable aria-label={text} style={[styles.link, style]} {...touchableProps}>
      <Text variant={variant} color={color}>{appendChevron(text)}</Text>
    </Touchable>
  )
}

export const ArtistLine = memo(function ArtistLine ({ release }) {
  const { openArtists } = useNameLinks()
  const artists = listLinkedArtists(release)
  const textProps = { variant: 'bodyBold', color: 'accent', style: styles.artist }
  const handlePress = () => openArtists(artists)
  return (
    <View style={styles.column}>
      {artists.length > 0
        ? <NameLink text={release.artistCredit} accessibilityHint={ARTIST_HINT} onPress={handlePress} {...textProps} />
        : <Text {...textProps}>{isolateText(release.artistCredit)}</Text>}
    </View>
  )
})

export const ReleaseFacts = memo(function ReleaseFacts ({ release }) {
  const { openLabels } = useNameLinks()
  const titleRef = useAccessibilityFocus()
  const earlierYear = useSelector(state => selectEarlierReleaseYear(state, release))
  const origin = joinParts([release.year, release.country, earlierYear && `First released ${earlierYear}`])
  const titleVariant = release.title.length > MAX_LARGE_TITLE_LENGTH ? 'bodyBold' : 'title'

  return (
    <View style={styles.column}>
      <Text ref={titleRef} selectable role='heading' variant={titleVariant} style={styles.title}>
        {isolateText(release.title)}
      </Text>
      {origin !== '' && <Text variant='secondary' color='textSecondary'>{origin}</Text>}
      {mergeEqualFormats(release.formats).map((format, index) => (
        <Text key={index} variant='secondary' color='textSecondary'>
          {formatFormats([format])}
          {Boolean(format.text) && <Text variant='secondaryBold'>{` · ${isolateText(format.text)}`}</Text>}
        </Text>
      ))}
      {release.labels.length > 0 && (
        <NameLink
          text={formatLabels(release.labels)}
          variant='secondary'
          color='text'
          accessibilityHint={FILTER_HINT}
          style={styles.labels}
          onPress={() => openLabels(release.labels)}
        />
      )}
    </View>
  )
})

const styles = StyleSheet.create({
  column: { ...contentColumn, gap: spacing.xxs, paddingHorizontal: spacing.md },
  link: { alignSelf: 'flex-start', maxWidth: '100%', justifyContent: 'center' },
  artist: { paddingTop: spacing.md, paddingBottom: spacing.xs },
  title: { fontFamily: typography.bodyBold.fontFamily, marginBottom: spacing.xs },
  // The touch target extends over the line above, so that the lines stay close together.
  labels: { paddingTop: spacing.lg, paddingBottom: spacing.xs, marginTop: -spacing.lg }
})
