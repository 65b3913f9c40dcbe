// The actions of Release Detail that its bar does not show.

import { useDispatch, useSelector } from 'react-redux'

import { selectCanWrite } from '#core/account/selectors.js'
import { releaseActions } from '#core/releases/slice.js'
import { getReleaseUrl } from '#core/text/catalogue-urls.js'
import { Note } from '#views/components/section.jsx'
import { useKeepDraft } from '#views/hooks/use-keep-draft.js'
import { useReleaseActions } from '#views/hooks/use-release-actions.jsx'
import { selectConnectionProblem } from '#views/layouts/connectivity-notice.jsx'
import { MenuSheet } from '#views/sheets/menu-sheet.jsx'
import { joinParts } from '#views/text/labels.js'

import { useEditActions } from './use-edit-actions.jsx'

const selectWriteProblem = state => selectCanWrite(state) ? undefined : selectConnectionProblem(state)

function formatSharedText ({ id, artistCredit, title }) {
  return `${joinParts([artistCredit, title], ' – ')}\n${getReleaseUrl(id)}`
}

export function MoreSheet ({ release }) {
  const dispatch = useDispatch()
  const { addCopy, removeCopy, toggleWant, isDisabled } = useReleaseActions(release)
  const { editWant } = useEditActions(release)
  const keepToAdd = useKeepDraft({ release })
  const problem = useSelector(selectWriteProblem)
  const isOwned = Boolean(removeCopy)
  const shareRelease = () => dispatch(releaseActions.shareRelease({ text: formatSharedText(release) }))
  const items = [
    editWant,
    isOwned && { ...addCopy, isDisabled },
    (isOwned || editWant) && { ...toggleWant, isDisabled },
    keepToAdd,
    { label: 'Share', icon: 'share', onPress: shareRelease },
    isOwned && { ...removeCopy, isDisabled, isDestructive: true }
  ]
  return (
    <MenuSheet title='More' items={items}>
      {problem && <Note>{`${problem.cause}, so nothing can be changed on Discogs now.`}</Note>}
    </MenuSheet>
  )
}
