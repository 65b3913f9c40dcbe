// The result of one code: the headline, what the phone holds at once, then the catalogue's matches.

import { FlashList } from '@shopify/flash-list'
import { StyleSheet, View } from 'react-native'
import { useSelector } from 'react-redux'

import { selectIsConnected } from '#core/api/selectors.js'
import { selectSummaries } from '#core/entities/list-selectors.js'
import { selectIsDeferred } from '#core/scanner/selectors.js'
import { spacing } from '#styles/metrics.js'
import { DataCredit } from '#views/components/data-credit.jsx'
import { COMMON_LIST_PROPS } from '#views/components/list/common-list-props.js'
import { Notice } from '#views/components/notice.jsx'
import { Note } from '#views/components/section.jsx'
import { RowSkeleton } from '#views/components/skeleton.jsx'
import { getCodeNoun } from '#views/text/barcodes.js'
import { getErrorMessage } from '#views/text/error-messages.js'
import { joinParts } from '#views/text/labels.js'

import { ScanHeadline } from './scan-headline.jsx'
import { createScanRows, renderScanRow } from './scan-rows.jsx'
import { ScannedAlbum } from './scanned-album.jsx'
import { TitleSearchButton } from './title-search-button.jsx'

const STORAGE_FAILURE = { title: 'Saved pressings were not checked', message: 'This phone’s storage couldn’t be read.' }

// The screen's banner says when the phone is offline, so that cause is not repeated.
function CatalogueFailure ({ scan: { code, errorCode }, onRetry }) {
  const isConnected = useSelector(selectIsConnected)
  const isDeferred = useSelector(state => selectIsDeferred(state, code))
  const deferralNote = `The ${getCodeNoun(code)} is kept so that you can check it later.`
  const message = joinParts([isConnected && getErrorMessage(errorCode), isDeferred && deferralNote], ' ')
  if (message === '') return null
  return <Notice color='warning' title='Discogs was not checked' message={message} onRetry={isConnected && onRetry} />
}

function ScanFooter ({ scan, onRetry, children }) {
  const { code, status, storageStatus, verdict } = scan
  return (
    <>
      {status === 'loading' && verdict && <View style={styles.progress}><Note>Checking Discogs…</Note></View>}
      {status === 'loading' && <RowSkeleton label='Checking Discogs' rowCount={verdict ? 1 : 2} />}
      <View style={styles.block}>
        {storageStatus === 'failed' && <Notice {...STORAGE_FAILURE} onRetry={onRetry} />}
        {status === 'failed' && <CatalogueFailure scan={scan} onRetry={onRetry} />}
        {children}
        <DataCredit pageType='search' query={code.text} />
      </View>
    </>
  )
}

export function ScanResult ({ scan, onRetry }) {
  const summaries = useSelector(selectSummaries)
  const hasMatch = scan.matchCount > 0
  const searchButton = <TitleSearchButton scope={scan.status === 'ready' && !hasMatch ? 'catalogue' : 'local'} />
  const header = (
    <View style={styles.block}>
      <ScanHeadline scan={scan} />
      <ScannedAlbum scan={scan} />
      {!hasMatch && searchButton}
    </View>
  )
  return (
    <FlashList
      {...COMMON_LIST_PROPS}
      testID='scan-result'
      data={createScanRows({ scan, summaries })}
      renderItem={renderScanRow}
      ListHeaderComponent={header}
      ListFooterComponent={<ScanFooter scan={scan} onRetry={onRetry}>{hasMatch && searchButton}</ScanFooter>}
    />
  )
}

const styles = StyleSheet.create({
  block: { gap: spacing.sm, padding: spacing.md },
  progress: { paddingHorizontal: spacing.md, paddingTop: spacing.md }
})
