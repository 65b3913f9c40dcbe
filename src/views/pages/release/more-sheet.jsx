// The actions of Release Detail that its bar does not show.

import { useSelector } from 'react-redux'

import { selectCanWrite } from '#core/account/selectors.js'
import { Note } from '#views/components/section.jsx'
import { useReleaseActions } from '#views/hooks/use-release-actions.jsx'
import { selectConnectionProblem } from '#views/layouts/connectivity-notice.jsx'
import { MenuSheet } from '#views/sheets/menu-sheet.jsx'

const selectWriteProblem = state => selectCanWrite(state) ? undefined : selectConnectionProblem(state)

/** A sheet is outside the router, so the actions that navigate are props. */
export function MoreSheet ({ release, editWant }) {
  const { addCopy, removeCopy, toggleWant, isDisabled } = useReleaseActions(release)
  const problem = useSelector(selectWriteProblem)
  const isOwned = Boolean(removeCopy)
  const items = [
    editWant && { ...editWant, isDisabled },
    isOwned && { ...addCopy, isDisabled },
    (isOwned || editWant) && { ...toggleWant, isDisabled },
    isOwned && { ...removeCopy, isDisabled, isDestructive: true }
  ]
  return (
    <MenuSheet title='More' items={items}>
      {problem && <Note>{`${problem.cause}, so your lists can’t be changed now.`}</Note>}
    </MenuSheet>
  )
}
