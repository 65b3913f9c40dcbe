// Leads to the To add list, while that has entries.

import { useSelector } from 'react-redux'

import { selectDraftCount } from '#core/drafts/selectors.js'
import { PATHS } from '#views/navigation/paths.js'
import { useAppNavigation } from '#views/navigation/use-app-navigation.js'
import { formatCount } from '#views/text/counts.js'

import { Chip } from './chip.jsx'

export function DraftsChip () {
  const { openScreen } = useAppNavigation()
  const draftCount = useSelector(selectDraftCount)
  if (draftCount === 0) return null
  const count = formatCount(draftCount)
  return <Chip label='To add' suffix={count} aria-label={`To add ${count}`} onPress={() => openScreen(PATHS.drafts)} />
}
