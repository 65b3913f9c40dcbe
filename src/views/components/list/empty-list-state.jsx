// The state of a list without items, which leads to the two ways of adding one.

import { EmptyState } from '#views/components/empty-state.jsx'
import { PATHS } from '#views/navigation/paths.js'
import { useAppNavigation } from '#views/navigation/use-app-navigation.js'

export function EmptyListState ({ title, message }) {
  const { openScreen, openSearch } = useAppNavigation()
  const buttons = [
    { label: 'Search', onPress: () => openSearch({ scope: 'catalogue' }) },
    { label: 'Scan', variant: 'primary', onPress: () => openScreen(PATHS.scanner) }
  ]
  return <EmptyState title={title} message={message} buttons={buttons} />
}
