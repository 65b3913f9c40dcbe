// Leads to the To add list, while that has entries.

import { useSelector } from 'react-redux'

import { selectDraftCount } from '#core/drafts/selectors.js'
import { PATHS } from '#views/navigation/paths.js'
import { useAppNavigation } from '#views/navigation/use-app-navigation.js'
import { formatCount } from '#views/text/counts.js'

import { Chip } from './chip.jsx'

/** Returns `{ label, onPress }`, or null while the list is empty. */
export function useDraftsLink () {
  const { openScreen } = useAppNavigation()
  const draftCount = useSelector(selectDraftCount)
  if (draftCount === 0) return null
  return { label: `To add ${formatCount(draftCount)}`, onPress: () => openScreen(PATHS.drafts) }
}

export function DraftsChip () {
  const link = useDraftsLink()
  return link && <Chip {...link} />
}
