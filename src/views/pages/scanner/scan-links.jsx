// Leads to Search, which also finds a record that has no barcode, and to the To add list.

import { ButtonRow } from '#views/components/button.jsx'
import { useDraftsLink } from '#views/components/drafts-chip.jsx'
import { useAppNavigation } from '#views/navigation/use-app-navigation.js'

export function ScanLinks ({ searchScope }) {
  const { openSearch } = useAppNavigation()
  const searchButton = { label: 'Search by title', onPress: () => openSearch({ scope: searchScope }) }
  return <ButtonRow buttons={[searchButton, useDraftsLink()]} />
}
