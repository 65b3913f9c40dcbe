// Says when the list's sort or filters depend on data that this phone lacks for some records.

import { StyleSheet, View } from 'react-native'
import { useSelector } from 'react-redux'

import { NOT_LOADED_VALUE } from '#core/entities/facet-keys.js'
import { selectAreDeferredTablesLoaded } from '#core/entities/selectors.js'
import { selectFacetGroups } from '#core/lists/facets.js'
import { selectUnknownOriginalYearCount } from '#core/lists/original-year.js'
import { spacing } from '#styles/metrics.js'
import { Note } from '#views/components/section.jsx'
import { formatQuantity } from '#views/text/counts.js'
import { joinParts } from '#views/text/labels.js'

function selectYearNote (state, { listType, sortField }) {
  const count = sortField === 'originalYear' ? selectUnknownOriginalYearCount(state, listType) : 0
  return count > 0 && `No original year for ${formatQuantity(count, 'record')}: the pressing’s year is used.`
}

function selectCountryNote (state, { listType, filters: { country = [] } }) {
  if (country.length === 0 || country.includes(NOT_LOADED_VALUE)) return null
  const indexes = selectFacetGroups(state, { listType, facet: 'country' }).get(NOT_LOADED_VALUE)
  return indexes && `Left out: ${formatQuantity(indexes.length, 'record')} whose country isn’t loaded.`
}

function selectNote (state, view) {
  if (!selectAreDeferredTablesLoaded(state)) return ''
  return joinParts([selectYearNote(state, view), selectCountryNote(state, view)], ' ')
}

export function MissingDataNote ({ view }) {
  const note = useSelector(state => selectNote(state, view))
  return Boolean(note) && <View style={styles.note}><Note>{note}</Note></View>
}

const styles = StyleSheet.create({
  note: { paddingHorizontal: spacing.md, paddingBottom: spacing.xs }
})
