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

/** Takes the payload of the keepDraft action. Once the draft is kept, the item opens it. */
export function useKeepDraft (properties) {
  const dispatch = useDispatch()
  const { openScreen } = useAppNavigation()
  const draftId = useSelector(state => selectKeptDraftId(state, properties))
  if (draftId === null) {
    return { label: 'Keep to add', icon: 'list', onPress: () => dispatch(draftActions.keepDraft(properties)) }
  }
  const openDraft = () => openScreen(generatePath(PATHS.editDraft, { draftId }))
  return { label: 'Edit in To add', icon: 'list', onPress: openDraft }
}

export function useKeepToAdd (release) {
  return useKeepDraft({ release })
}
