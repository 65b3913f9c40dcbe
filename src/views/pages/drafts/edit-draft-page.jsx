// One entry of the To add list: what is known about the record, and the values that its copy will have.

import { StyleSheet, View } from 'react-native'
import { useDispatch, useSelector } from 'react-redux'

import { selectIsDraftLocked } from '#core/drafts/entries.js'
import { draftActions } from '#core/drafts/slice.js'
import { formatLabels, formatVariant } from '#core/text/release-text.js'
import { spacing } from '#styles/metrics.js'
import { ButtonRow, IconButton } from '#views/components/button.jsx'
import { FormHeading } from '#views/components/form-heading.jsx'
import { Notice } from '#views/components/notice.jsx'
import { Note } from '#views/components/section.jsx'
import { Text } from '#views/components/text.jsx'
import { useAppNavigation } from '#views/navigation/use-app-navigation.js'
import { MenuSheet } from '#views/sheets/menu-sheet.jsx'
import { useSheet } from '#views/sheets/use-sheet.js'
import { formatCode } from '#views/text/barcodes.js'
import { UNLISTED_DRAFT_NOTICE, describeDraftOrigin, getDraftAlbum, getDraftTitle } from '#views/text/drafts.js'
import { joinParts, quoteText } from '#views/text/labels.js'
import { describeEdition } from '#views/text/pressings.js'

import { DraftForm } from './draft-form.jsx'
import { DraftRoute } from './draft-route.jsx'
import { useDraftActions } from './use-draft-actions.js'
import { useDraftStatusLine } from './use-draft-text.js'

function describeRelease (release) {
  return joinParts([describeEdition(release), formatVariant(release.formats), formatLabels(release.labels)], '\n')
}

function getFindLabel ({ release, matches }) {
  if (release) return 'Change release'
  return matches.length > 0 ? 'Choose the pressing' : 'Find the release'
}

function DraftHeading ({ entry, isListed, isDisabled, enteredText }) {
  const { draft } = entry
  const { code, release, text } = draft
  const { openRelease } = useAppNavigation()
  const { findRelease } = useDraftActions(draft.id)
  const statusLine = useDraftStatusLine(entry)
  const album = getDraftAlbum(draft)
  const subjects = album ? [code && formatCode(code), text && quoteText(text)] : []
  const canChangeRelease = !isDisabled && !draft.instanceId
  const buttons = [
    release && { label: 'Open release', onPress: () => openRelease(release.id) },
    { label: getFindLabel(draft), isDisabled: !canChangeRelease, onPress: () => findRelease(enteredText) }
  ]
  return (
    <>
      {album && <FormHeading release={album} />}
      <View style={styles.lines}>
        {!album && code && <Text role='heading' aria-level={2} variant='bodyBold'>{formatCode(code)}</Text>}
        {release && <Text variant='secondary' color='textSecondary'>{describeRelease(release)}</Text>}
        {statusLine && isListed && entry.status !== 'text' && (
          <Text variant='secondary' color={statusLine.color}>{statusLine.text}</Text>
        )}
        <Note>{joinParts([...subjects, describeDraftOrigin(draft)])}</Note>
      </View>
      {!isListed && <Notice color='warning' {...UNLISTED_DRAFT_NOTICE} />}
      <ButtonRow buttons={buttons} />
    </>
  )
}

function DraftEditor ({ entry, isListed }) {
  const dispatch = useDispatch()
  const { goBack } = useAppNavigation()
  const { openSheet } = useSheet()
  const { draft } = entry
  const { editDraft, removeDraft } = useDraftActions(draft.id)
  const isDisabled = useSelector(state => selectIsDraftLocked(state, draft.id)) || !isListed

  function removeAndClose () {
    removeDraft()
    goBack()
  }
  const duplicateDraft = () => dispatch(draftActions.duplicateDraft({ id: draft.id }))
  const menuItems = [
    draft.isKept && { label: 'Keep an extra copy', icon: 'plus', isDisabled, onPress: duplicateDraft },
    { label: 'Remove from To add', icon: 'close', isDestructive: true, isDisabled, onPress: removeAndClose }
  ]
  const openMenu = () => openSheet(<MenuSheet title={getDraftTitle(draft)} items={menuItems} />)
  const renderHeading = enteredText =>
    <DraftHeading entry={entry} isListed={isListed} isDisabled={isDisabled} enteredText={enteredText} />

  return (
    <DraftForm
      title='Edit entry'
      draft={draft}
      hasTextField={entry.status === 'text'}
      renderHeading={renderHeading}
      headerButton={<IconButton icon='more' label='More' onPress={openMenu} />}
      isDisabled={isDisabled}
      onSave={editDraft}
    />
  )
}

export function EditDraftPage () {
  return <DraftRoute Content={DraftEditor} />
}

const styles = StyleSheet.create({
  lines: { gap: spacing.xs }
})
