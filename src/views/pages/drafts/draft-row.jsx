// One draft in a list: its cover, title and at most two more lines, with its controls beside them.

import { StyleSheet, useWindowDimensions, View } from 'react-native'

import { spacing } from '#styles/metrics.js'
import { IconButton } from '#views/components/button.jsx'
import { Cover } from '#views/components/cover.jsx'
import { Text } from '#views/components/text.jsx'
import { Touchable } from '#views/components/touchable.jsx'
import { useSmallCoverUrl } from '#views/hooks/use-small-cover-url.js'
import { useTheme } from '#views/hooks/use-theme.js'
import { describeDraftOrigin, getDraftAlbum, getDraftTitle } from '#views/text/drafts.js'

import { useDraftActions } from './use-draft-actions.js'
import { useDraftValuesText } from './use-draft-text.js'

const COVER_SIZE = 56
// With less room for the text, times the font scale, the controls move below it.
const MIN_TEXT_WIDTH = 110

function DraftCover ({ draft }) {
  const album = getDraftAlbum(draft)
  const backgroundColor = useTheme().surfaceSecondary
  // A release that this draft has just added is listed, but its cover is not on disk yet.
  const coverUrl = useSmallCoverUrl({ ...album, id: draft.instanceId ? null : album?.id })
  if (album) return <Cover url={coverUrl} size={COVER_SIZE} />
  return (
    <View aria-hidden style={[styles.unknownCover, { backgroundColor }]}>
      <Text variant='title' color='textSecondary' allowFontScaling={false}>?</Text>
    </View>
  )
}

/** `statusLine` is `{ text, color? }`. Without one, the row shows the draft's values. */
export function DraftRow ({ draft, statusLine, controls, trailingIcon }) {
  const theme = useTheme()
  const { fontScale } = useWindowDimensions()
  const { openDraft } = useDraftActions(draft.id)
  const valuesText = useDraftValuesText(draft)
  const album = getDraftAlbum(draft)
  const subtitle = album?.artistCredit ?? (draft.isKept ? valuesText : describeDraftOrigin(draft))
  const flexBasis = COVER_SIZE + spacing.smd + MIN_TEXT_WIDTH * fontScale
  return (
    <View testID='draft' style={[styles.row, { borderColor: theme.divider }]}>
      <Touchable style={[styles.target, { flexBasis }]} onPress={openDraft}>
        <DraftCover draft={draft} />
        <View style={styles.lines}>
          <Text variant='bodyBold' numberOfLines={2}>{getDraftTitle(draft)}</Text>
          <Text variant='secondary' color='textSecondary' numberOfLines={2}>{subtitle}</Text>
          {statusLine
            ? <Text variant='secondary' color={statusLine.color ?? 'textSecondary'}>{statusLine.text}</Text>
            : <Text variant='secondary' color='textSecondary' numberOfLines={2}>{valuesText}</Text>}
        </View>
        {trailingIcon && <View style={styles.icon}>{trailingIcon}</View>}
      </Touchable>
      {controls && <View style={styles.controls}>{controls}</View>}
    </View>
  )
}

export function RemoveDraftButton ({ draft }) {
  const { removeDraft } = useDraftActions(draft.id)
  const label = `Remove ${getDraftTitle(draft)}`
  return <IconButton icon='close' color='textSecondary' label={label} style={styles.removal} onPress={removeDraft} />
}

const styles = StyleSheet.create({
  row: {
    flexDirection: 'row',
    flexWrap: 'wrap',
    alignItems: 'center',
    justifyContent: 'flex-end',
    columnGap: spacing.sm,
    paddingHorizontal: spacing.md,
    borderBottomWidth: 1
  },
  target: {
    flexGrow: 1,
    flexShrink: 1,
    flexDirection: 'row',
    alignItems: 'flex-start',
    gap: spacing.smd,
    paddingVertical: spacing.sm
  },
  unknownCover: { width: COVER_SIZE, height: COVER_SIZE, alignItems: 'center', justifyContent: 'center' },
  lines: { flex: 1 },
  icon: { alignSelf: 'center' },
  controls: { flexDirection: 'row', alignItems: 'center' },
  removal: { marginRight: -spacing.smd }
})
