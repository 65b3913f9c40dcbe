// The add and remove actions of one release, as `{ label, icon, onPress }` objects for any kind of button.

import { useDispatch, useSelector } from 'react-redux'

import { selectCanWrite } from '#core/account/selectors.js'
import { selectIsWritePending } from '#core/entities/list-selectors.js'
import { writeActions } from '#core/writes/actions.js'
import { AddCopySheet } from '#views/sheets/add-copy-sheet.jsx'
import { RemoveCopySheet } from '#views/sheets/remove-copy-sheet.jsx'
import { useSheet } from '#views/sheets/use-sheet.js'

import { useOwnership } from './use-ownership.js'

export function selectIsWriteDisabled (state, releaseId) {
  return !selectCanWrite(state) || selectIsWritePending(state, releaseId)
}

export function useReleaseActions (release) {
  const releaseId = release.id
  const dispatch = useDispatch()
  const { openSheet } = useSheet()
  const { copies, wantItem } = useOwnership(release)
  const isDisabled = useSelector(state => selectIsWriteDisabled(state, releaseId))

  return {
    isDisabled,
    addCopy: {
      label: 'Add to collection',
      icon: 'plus',
      onPress: () => openSheet(<AddCopySheet release={release} ownedCount={copies.length} />)
    },
    removeCopy: copies.length > 0 && {
      label: 'Remove from collection',
      icon: 'minus',
      onPress: () => openSheet(<RemoveCopySheet release={release} copies={copies} />)
    },
    toggleWant: {
      label: wantItem ? 'Remove from wantlist' : 'Add to wantlist',
      icon: wantItem ? 'bookmarkFilled' : 'bookmark',
      onPress: () => dispatch(wantItem ? writeActions.removeWant({ releaseId }) : writeActions.addWant({ releaseId }))
    }
  }
}
