// The result of one barcode: the headline, the saved matches at once, then the catalogue's matches.

import { FlashList } from '@shopify/flash-list'
import { StyleSheet, View } from 'react-native'
import { useSelector } from 'react-redux'

import { selectIsConnected } from '#core/api/selectors.js'
import { spacing } from '#styles/metrics.js'
import { Button } from '#views/components/button.jsx'
import { DataCredit } from '#views/components/data-credit.jsx'
import { COMMON_LIST_PROPS } from '#views/components/list/common-list-props.js'
import { ListHeading } from '#views/components/list-heading.jsx'
import { Notice } from '#views/components/notice.jsx'
import { ResultRow } from '#views/components/result-row.jsx'
import { RowSkeleton } from '#views/components/skeleton.jsx'
import { useAppNavigation } from '#views/navigation/use-app-navigation.js'
import { getErrorMessage } from '#views/text/error-messages.js'

import { ScanHeadline } from './scan-headline.jsx'

function renderRow ({ item: row }) {
  if (row.isHeader) return <ListHeading title={row.key} count={row.count} />
  return <ResultRow hasQuickAdd isScanMatch release={row.release} />
}

function createRows ({ savedReleases, catalogueReleases }) {
  const title = savedReleases.length > 0 ? 'Same barcode' : 'With this barcode'
  const heading = { key: title, isHeader: true, count: catalogueReleases.length }
  return [
    ...savedReleases.map(release => ({ key: String(release.id), release, showsPrice: true })),
    ...(catalogueReleases.length > 0 ? [heading] : []),
    ...catalogueReleases.map((release, index) => ({ key: String(release.id), release, showsPrice: index === 0 }))
  ]
}

function LookupStatus ({ scan: { barcode, status, errorCode, savedReleases }, onRetry }) {
  const isConnected = useSelector(selectIsConnected)
  if (status === 'loading') return <RowSkeleton label='Checking Discogs' rowCount={2} />
  const deferralNote = savedReleases.length === 0 ? ' The barcode is kept so that you can check it later.' : ''
  const message = `${getErrorMessage(errorCode)}${deferralNote}`
  return (
    <View style={styles.block}>
      {status === 'failed' && (
        <Notice
          color='warning'
          title='Discogs was not checked'
          message={message}
          onRetry={isConnected ? onRetry : undefined}
        />
      )}
      <DataCredit pageType='search' query={barcode} />
    </View>
  )
}

export function ScanResult ({ scan, onRetry }) {
  const { openSearch } = useAppNavigation()
  const releases = [...scan.savedReleases, ...scan.catalogueReleases]
  const searchByTitle = () => openSearch({ scope: scan.status === 'ready' ? 'catalogue' : 'local' })
  const header = (
    <View style={styles.block}>
      <ScanHeadline scan={scan} releases={releases} />
      {releases.length === 0 && <Button label='Search by title' onPress={searchByTitle} />}
    </View>
  )
  return (
    <FlashList
      {...COMMON_LIST_PROPS}
      data={createRows(scan)}
      renderItem={renderRow}
      ListHeaderComponent={header}
      ListFooterComponent={<LookupStatus scan={scan} onRetry={onRetry} />}
    />
  )
}

const styles = StyleSheet.create({
  block: { gap: spacing.sm, padding: spacing.md },
  price: { flexShrink: 1 },
  prices: { flexDirection: 'row', flexWrap: 'wrap', columnGap: spacing.md, rowGap: spacing.xs, marginTop: spacing.sm }
})
