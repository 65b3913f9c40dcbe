// The Pressings screen without rows: loading, not saved, failed, or nothing that matches.

import { StyleSheet, View } from 'react-native'
import { useSelector } from 'react-redux'

import { ERROR_CODES } from '@sleevecase/common/error-codes.js'

import { selectCanWrite } from '#core/account/selectors.js'
import { spacing } from '#styles/metrics.js'
import { Button } from '#views/components/button.jsx'
import { EmptyState } from '#views/components/empty-state.jsx'
import { RowSkeleton } from '#views/components/skeleton.jsx'
import { Text } from '#views/components/text.jsx'
import { formatQuantity } from '#views/text/counts.js'
import { getErrorMessage } from '#views/text/error-messages.js'

export function UnloadedVersions ({ openMaster: { status, errorCode, loadVersions } }) {
  const isOnline = useSelector(selectCanWrite)
  if (status === 'loading') return <RowSkeleton label='Loading pressings' rowCount={5} />
  if (errorCode === ERROR_CODES.notFound) {
    return <EmptyState title='Discogs no longer lists this album' message='It may have been merged with another.' />
  }
  if (!isOnline) {
    const message = 'Open them once with a connection, and they will work without one.'
    return <EmptyState title='These pressings aren’t saved yet' message={message} />
  }
  const button = { label: 'Retry', variant: 'primary', onPress: () => loadVersions() }
  return <EmptyState title='Pressings didn’t load' message={getErrorMessage(errorCode)} buttons={[button]} />
}

/** It is compact, so that the count of versions without a runout stays above the keyboard. */
export function NoMatchingVersions ({ narrowing: { result: { filteredOutCount }, setFilters } }) {
  const message = filteredOutCount > 0
    ? `The filters hide ${formatQuantity(filteredOutCount, 'match', 'matches')}.`
    : 'Try a shorter part. Spaces and punctuation don’t matter.'
  return (
    <View style={styles.noMatch}>
      <Text role='heading' aria-level={2} variant='bodyBold'>No pressing matches</Text>
      <Text variant='secondary' color='textSecondary'>{message}</Text>
      {filteredOutCount > 0 && <Button label='Clear filters' style={styles.button} onPress={() => setFilters({})} />}
    </View>
  )
}

const styles = StyleSheet.create({
  noMatch: { gap: spacing.xs, paddingHorizontal: spacing.md, paddingTop: spacing.md },
  button: { marginTop: spacing.sm }
})
