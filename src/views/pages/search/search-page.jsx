// Search: one field for the saved lists and for the online catalogue.
// Other screens preset it through the location's state.

import { useState } from 'react'
import { StyleSheet, View } from 'react-native'
import { useLocation } from 'react-router-native'

import { parseDraftSubject } from '#core/drafts/records.js'
import { spacing } from '#styles/metrics.js'
import { SegmentedControl } from '#views/components/segmented-control.jsx'
import { SearchField } from '#views/components/text-field.jsx'
import { useKeepDraft } from '#views/hooks/use-keep-draft.js'
import { TabHeader } from '#views/layouts/screen-header.jsx'

import { CatalogueResults } from './catalogue-results.jsx'
import { LocalResults } from './local-results.jsx'

const SCOPE_OPTIONS = [{ value: 'local', label: 'My collection' }, { value: 'catalogue', label: 'Catalogue' }]

export function SearchPage () {
  const preset = useLocation().state
  const [search, setSearch] = useState({ preset: null, scope: 'local', query: '' })
  if (preset !== search.preset) setSearch({ ...search, ...preset, preset })
  const isLocal = search.scope === 'local'
  const setScope = scope => setSearch({ ...search, scope })
  const { label, onPress } = useKeepDraft(parseDraftSubject(search.query))
  const keepButton = search.query.trim() !== '' && { label, onPress }
  const emptyStates = {
    idle: { message: 'Find any release, see whether you own it, and add it to your collection or wantlist.' },
    offline: {
      message: 'Your own records can be searched with no signal.',
      buttons: [{ label: 'Search my collection', onPress: () => setScope('local') }, keepButton]
    },
    noResults: { buttons: [keepButton] }
  }

  return (
    <View testID='search-screen' style={styles.screen}>
      <TabHeader title='Search' />
      <View style={styles.controls}>
        <SegmentedControl label='Where to search' options={SCOPE_OPTIONS} value={search.scope} onChange={setScope} />
        <SearchField
          label={isLocal ? 'Search my collection' : 'Search the catalogue'}
          placeholder={isLocal ? 'Artist, title, track…' : 'Artist, title, cat. no.'}
          value={search.query}
          onChangeText={query => setSearch({ ...search, query })}
        />
      </View>
      {isLocal
        ? <LocalResults query={search.query} keepButton={keepButton} onSearchCatalogue={() => setScope('catalogue')} />
        : <CatalogueResults query={search.query} emptyStates={emptyStates} />}
    </View>
  )
}

const styles = StyleSheet.create({
  screen: { flex: 1 },
  controls: { gap: spacing.sm, paddingHorizontal: spacing.md, paddingBottom: spacing.sm }
})
