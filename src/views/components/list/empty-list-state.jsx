// The state of a list without items, which leads to the two ways of adding one. Before the first
// complete sync, the list is not known to be empty.

import { useDispatch, useSelector } from 'react-redux'

import { selectHasSynced } from '#core/entities/selectors.js'
import { selectIsSyncing } from '#core/sync/selectors.js'
import { syncActions } from '#core/sync/slice.js'
import { EmptyState } from '#views/components/empty-state.jsx'
import { PATHS } from '#views/navigation/paths.js'
import { useAppNavigation } from '#views/navigation/use-app-navigation.js'

function UnsyncedListState () {
  const dispatch = useDispatch()
  const isSyncing = useSelector(selectIsSyncing)
  const resumeSync = () => dispatch(syncActions.resumeSync())
  const button = { label: 'Sync now', variant: 'primary', isDisabled: isSyncing, onPress: resumeSync }
  return <EmptyState title='Not synced yet' message='This list hasn’t been copied from Discogs.' buttons={[button]} />
}

export function EmptyListState ({ title, message }) {
  const { openScreen, openSearch } = useAppNavigation()
  if (!useSelector(selectHasSynced)) return <UnsyncedListState />
  const buttons = [
    { label: 'Search', onPress: () => openSearch({ scope: 'catalogue' }) },
    { label: 'Scan', variant: 'primary', onPress: () => openScreen(PATHS.scanner) }
  ]
  return <EmptyState title={title} message={message} buttons={buttons} />
}
