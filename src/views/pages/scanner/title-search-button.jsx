// Leads to Search, which also finds a record that has no barcode.

import { Button } from '#views/components/button.jsx'
import { useAppNavigation } from '#views/navigation/use-app-navigation.js'

export function TitleSearchButton ({ scope }) {
  const { openSearch } = useAppNavigation()
  return <Button label='Search by title' onPress={() => openSearch({ scope })} />
}
