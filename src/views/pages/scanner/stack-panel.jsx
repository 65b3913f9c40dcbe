// What the Scanner shows below the camera for a stack: its folder and grades, and the records so far.

import { FlashList } from '@shopify/flash-list'
import { memo, useEffect, useRef } from 'react'
import { StyleSheet, View } from 'react-native'
import { useSelector } from 'react-redux'

import { selectIsDraftListFull } from '#core/drafts/selectors.js'
import { selectLatestStackDraftId, selectStackEntries } from '#core/scanner/stack-selectors.js'
import { contentColumn, spacing } from '#styles/metrics.js'
import { Button } from '#views/components/button.jsx'
import { DraftsChip } from '#views/components/drafts-chip.jsx'
import { COMMON_LIST_PROPS } from '#views/components/list/common-list-props.js'
import { Notice } from '#views/components/notice.jsx'
import { Text } from '#views/components/text.jsx'
import { useAnnouncement } from '#views/hooks/use-announcement.js'
import { BottomBar } from '#views/layouts/screen.jsx'
import { PATHS } from '#views/navigation/paths.js'
import { useAppNavigation, useIsScreenFocused } from '#views/navigation/use-app-navigation.js'
import { DraftRow, RemoveDraftButton } from '#views/pages/drafts/draft-row.jsx'
import { useDraftStatusLine } from '#views/pages/drafts/use-draft-text.js'
import { formatCount } from '#views/text/counts.js'
import { FULL_LIST_NOTICE, describeStackStatus } from '#views/text/drafts.js'

import { signalRead } from './read-signal.js'
import { StackChips } from './stack-chips.jsx'

const StackRow = memo(function StackRow (entry) {
  const { draft } = entry
  const statusLine = useDraftStatusLine(entry, describeStackStatus)
  return <DraftRow draft={draft} statusLine={statusLine} controls={<RemoveDraftButton draft={draft} />} />
})

const renderRow = ({ item: { key, ...entry } }) => <StackRow {...entry} />

function StackHint () {
  return (
    <View style={styles.hint}>
      <Text variant='secondary' color='textSecondary'>
        Hold up one barcode after another. Each record joins To add with this folder and these grades, with or without
        a signal.
      </Text>
      <DraftsChip />
    </View>
  )
}

/** Vibrates and shows the new row once a code is stored, so that a refused code is not confirmed. */
function useNewDraftSignal (listRef) {
  const latestDraftId = useSelector(selectLatestStackDraftId)
  const signalledIdRef = useRef(latestDraftId)
  useEffect(() => {
    if (signalledIdRef.current === latestDraftId) return
    signalledIdRef.current = latestDraftId
    signalRead()
    listRef.current.scrollToOffset({ offset: 0, animated: false })
  }, [latestDraftId, listRef])
}

export function StackPanel () {
  const { openScreen } = useAppNavigation()
  const isFocused = useIsScreenFocused()
  const entries = useSelector(selectStackEntries)
  const isListFull = useSelector(selectIsDraftListFull)
  const listRef = useRef(null)
  const hasEntries = entries.length > 0
  const count = formatCount(entries.length)
  useNewDraftSignal(listRef)
  useAnnouncement(isFocused && hasEntries && `${count} in this stack`)
  return (
    <>
      <View style={styles.content}>
        <StackChips />
        {isListFull && <View style={styles.notice}><Notice {...FULL_LIST_NOTICE} /></View>}
        <FlashList
          {...COMMON_LIST_PROPS}
          ref={listRef}
          data={entries}
          renderItem={renderRow}
          ListEmptyComponent={StackHint}
        />
      </View>
      <BottomBar>
        <Button
          variant='primary'
          label={hasEntries ? `Review ${count}` : 'Review'}
          isDisabled={!hasEntries}
          onPress={() => openScreen(PATHS.drafts)}
        />
      </BottomBar>
    </>
  )
}

const styles = StyleSheet.create({
  content: { ...contentColumn, flex: 1 },
  hint: { alignItems: 'flex-start', gap: spacing.sm, paddingHorizontal: spacing.md, paddingVertical: spacing.sm },
  notice: { paddingHorizontal: spacing.md, paddingBottom: spacing.sm }
})
