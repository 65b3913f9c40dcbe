// A release's notes with their links. A referenced release shows its title when the phone or the backend has it.

import { useEffect, useMemo } from 'react'
import { StyleSheet, View } from 'react-native'
import { shallowEqual, useDispatch, useSelector } from 'react-redux'

import { selectCanWrite } from '#core/account/selectors.js'
import { splitNotes } from '#core/releases/note-links.js'
import { selectReleaseSummary } from '#core/releases/selectors.js'
import { releaseActions } from '#core/releases/slice.js'
import { getEntityUrl } from '#core/text/catalogue-urls.js'
import { isolateText } from '#core/text/direction.js'
import { spacing } from '#styles/metrics.js'
import { guardPress } from '#views/components/double-tap-guard.js'
import { Note } from '#views/components/section.jsx'
import { Text } from '#views/components/text.jsx'
import { openUrl } from '#views/navigation/open-url.js'
import { useAppNavigation } from '#views/navigation/use-app-navigation.js'
import { joinParts } from '#views/text/labels.js'

import { LinkRow } from './link-row.jsx'

const HOST_PATTERN = /^https?:\/\/(?:www\.)?([^/?#]*)/

/** Returns the props of a LinkRow, with the link's `text` inside the notes and a `key` that names its target. */
function createLink ({ segment: { type, text, id }, summary, navigation }) {
  const link = { key: `${type}:${id ?? text}`, text, label: text }
  if (type === 'release') {
    const title = summary ? isolateText(summary.title) : text
    const note = summary && joinParts([summary.artistCredit, summary.year])
    return { ...link, text: title, label: title, note, onPress: () => navigation.openRelease(id) }
  }
  if (type === 'master') {
    return { ...link, note: 'All pressings', onPress: () => navigation.openPressings({ masterId: id }) }
  }
  const url = type === 'url' ? text : getEntityUrl({ type, id })
  const label = type === 'url' ? HOST_PATTERN.exec(url)[1] : text
  return { ...link, label, isExternal: true, onPress: () => openUrl(url) }
}

/** Returns the summary of each segment that refers to a known release. */
function useReferencedSummaries (segments) {
  const dispatch = useDispatch()
  const isOnline = useSelector(selectCanWrite)
  useEffect(() => {
    const releaseIds = segments.filter(({ type }) => type === 'release').map(({ id }) => id)
    if (releaseIds.length > 0) dispatch(releaseActions.lookUpSummaries({ releaseIds }))
  }, [dispatch, segments, isOnline])
  const selectSummary = (state, { type, id }) => type === 'release' && selectReleaseSummary(state, id)
  return useSelector(state => segments.map(segment => selectSummary(state, segment)), shallowEqual)
}

export function ReleaseNotes ({ notes }) {
  const navigation = useAppNavigation()
  const segments = useMemo(() => splitNotes(notes), [notes])
  const summaries = useReferencedSummaries(segments)
  const parts = segments.map((segment, index) =>
    segment.type === 'text' ? segment : createLink({ segment, summary: summaries[index], navigation }))
  // A link inside a paragraph is too small for a thumb, so each target also has a row.
  const linksByKey = new Map(parts.filter(part => part.onPress).map(({ key, ...link }) => [key, link]))

  function renderPart ({ text, onPress }, index) {
    if (!onPress) return text
    const handlePress = guardPress({ onPress })
    return <Text key={index} variant='secondary' color='accent' style={styles.link} onPress={handlePress}>{text}</Text>
  }
  return (
    <View style={styles.notes}>
      <Note>Release notes</Note>
      <Text selectable testID='release-notes' variant='secondary'>{parts.map(renderPart)}</Text>
      {Array.from(linksByKey, ([key, link]) => <LinkRow key={key} {...link} />)}
    </View>
  )
}

const styles = StyleSheet.create({
  notes: { gap: spacing.xs },
  link: { textDecorationLine: 'underline' }
})
