// How much of an artist's discography the user owns, or why that is not known.

import { StyleSheet, View } from 'react-native'
import { useSelector } from 'react-redux'

import { selectCanWrite } from '#core/account/selectors.js'
import { spacing } from '#styles/metrics.js'
import { Button } from '#views/components/button.jsx'
import { Notice } from '#views/components/notice.jsx'
import { ProgressBar } from '#views/components/progress-bar.jsx'
import { Text } from '#views/components/text.jsx'
import { describeOwnedShare } from '#views/text/artists.js'
import { getErrorMessage } from '#views/text/error-messages.js'

const BAR_LABEL = 'Releases you own'

function OwnedShare ({ discography: { status, albums, hasMore }, missingCount }) {
  if (albums.length > 0) {
    const ownedCount = albums.length - missingCount
    return (
      <>
        <Text>{describeOwnedShare({ ownedCount, albumCount: albums.length, hasMore })}</Text>
        <ProgressBar label={BAR_LABEL} color='selection' count={ownedCount} totalCount={albums.length} />
      </>
    )
  }
  if (status === 'loading') {
    return (
      <>
        <Text color='textTertiary'>Checking their releases…</Text>
        <ProgressBar label={BAR_LABEL} count={0} totalCount={null} />
      </>
    )
  }
  if (status === 'failed') return null
  return <Text variant='secondary' color='textSecondary'>Discogs lists no releases of their own.</Text>
}

/** Without a connection, the screen's connectivity notice explains a failure. */
export function DiscographyStatus ({ discography, missingCount }) {
  const isOnline = useSelector(selectCanWrite)
  const { status, errorCode, hasMore, loadedPageCount, loadNextPage } = discography
  const isLoading = status === 'loading'
  const failureTitle = loadedPageCount === 0 ? 'Their releases didn’t load' : 'Later releases didn’t load'
  if (!isOnline && status === 'failed' && loadedPageCount === 0) return null
  return (
    <View style={styles.status}>
      <OwnedShare discography={discography} missingCount={missingCount} />
      {isOnline && status === 'failed' && (
        <Notice title={failureTitle} message={getErrorMessage(errorCode)} onRetry={loadNextPage} />
      )}
      {isOnline && status !== 'failed' && hasMore && loadedPageCount > 0 && (
        <Button
          label={isLoading ? 'Checking…' : 'Check later releases'}
          isDisabled={isLoading}
          onPress={loadNextPage}
        />
      )}
    </View>
  )
}

const styles = StyleSheet.create({
  status: { gap: spacing.sm, paddingHorizontal: spacing.md, paddingBottom: spacing.smd }
})
