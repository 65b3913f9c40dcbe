// What the user can do with one draft.

import { useDispatch } from 'react-redux'
import { generatePath } from 'react-router-native'

import { draftActions } from '#core/drafts/slice.js'
import { PATHS } from '#views/navigation/paths.js'
import { useAppNavigation } from '#views/navigation/use-app-navigation.js'

export function useDraftActions (draftId) {
  const dispatch = useDispatch()
  const { openScreen } = useAppNavigation()
  return {
    openDraft: () => openScreen(generatePath(PATHS.editDraft, { draftId })),
    findRelease: text => openScreen(generatePath(PATHS.findDraft, { draftId }), {}, { text }),
    editDraft: changes => dispatch(draftActions.editDrafts({ draftIds: [draftId], changes })),
    removeDraft: () => dispatch(draftActions.removeDrafts({ draftIds: [draftId] }))
  }
}
