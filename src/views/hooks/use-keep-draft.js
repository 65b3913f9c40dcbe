// "Keep to add", as a `{ label, icon, onPress }` object for any kind of button. It needs no connection.

import { useDispatch, useSelector } from 'react-redux'
import { generatePath } from 'react-router-native'

import { selectDraftBySubject } from '#core/drafts/selectors.js'
import { draftActions } from '#core/drafts/slice.js'
import { PATHS } from '#views/navigation/paths.js'
import { useAppNavigation } from '#views/navigation/use-app-navigation.js'

function selectKeptDraftId (state, subject) {
  const draft = selectDraftBySubject(state, subject)
  return draft?.isKept ? draft.id : null
}

/** `subject` is `{ code }`, `{ release }` or `{ text }`. Once it is kept, the item opens its draft. */
export function useKeepDraft (subject, keepAction = draftActions.keepDraft(subject)) {
  const dispatch = useDispatch()
  const { openScreen } = useAppNavigation()
  const draftId = useSelector(state => selectKeptDraftId(state, subject))
  if (draftId === null) return { label: 'Keep to add', icon: 'list', onPress: () => dispatch(keepAction) }
  const openDraft = () => openScreen(generatePath(PATHS.editDraft, { draftId }))
  return { label: 'Edit in To add', icon: 'list', onPress: openDraft }
}
