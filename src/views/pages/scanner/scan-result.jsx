// The result of one code: the headline, what the phone holds at once, then the catalogue's matches.

import { FlashList } from '@shopify/flash-list'
import { StyleSheet, View } from 'react-native'
import { useSelector } from 'react-redux'

import { selectCanWrite } from '#core/account/selectors.js'
import { selectIsConnected } from '#core/api/selectors.js'
import { needsLookup } from '#core/drafts/records.js'
import { selectDraftBySubject, selectIsDraftListFull } from '#core/drafts/selectors.js'
import { selectSummaries } from '#core/entities/list-selectors.js'
import { scannerActions } from '#core/scanner/slice.js'
import { contentColumn, spacing } from '#styles/metrics.js'
import { Button, ButtonRow } from '#views/components/button.jsx'
import { DataCredit } from '#views/components/data-credit.jsx'
import { COMMON_LIST_PROPS } from '#views/components/list/common-list-props.js'
import { Notice } from '#views/components/notice.jsx'
import { PressingsLink } from '#views/components/pressings-link.jsx'
import { Note } from '#views/components/section.jsx'
import { RowSkeleton } from '#views/components/skeleton.jsx'
import { useKeepDraft } from '#views/hooks/use-keep-draft.js'
import { BottomBar } from '#views/layouts/screen.jsx'
import { getCodeNoun } from '#views/text/barcodes.js'
import { FULL_LIST_NOTICE } from '#views/text/drafts.js'
import { getErrorMessage } from '#views/text/error-messages.js'
import { joinParts } from '#views/text/labels.js'

import { ScanHeadline } from './scan-headline.jsx'
import { ScanLinks } from './scan-links.jsx'
import { createScanRows, renderScanRow } from './scan-rows.jsx'
import { ScannedAlbum } from './scanned-album.jsx'

const STORAGE_FAILURE = { title: 'Saved pressings were not checked', message: 'This phone’s storage couldn’t be read.' }
const UNCHECKED_TITLE = 'Discogs was not checked'

function CatalogueFailure ({ scan: { code, errorCode, verdict }, onRetry }) {
  const isConnected = useSelector(selectIsConnected)
  // The top of the screen names a problem of the connection, so that cause is not repeated.
  const showsCause = useSelector(selectCanWrite)
  const draft = useSelector(state => selectDraftBySubject(state, { code }))
  const isRefused = useSelector(selectIsDraftListFull) && !draft && !verdict
  const noun = getCodeNoun(code)
  const storageNote = draft && `The ${noun} is in To add${needsLookup(draft) ? ', where its answer will appear' : ''}.`
  const failureMessage = joinParts([getErrorMessage(errorCode), storageNote], ' ')
  return (
    <>
      {showsCause && <Notice color='warning' title={UNCHECKED_TITLE} message={failureMessage} onRetry={onRetry} />}
      {!showsCause && <Note>{joinParts([`${UNCHECKED_TITLE}.`, storageNote], ' ')}</Note>}
      {!showsCause && isConnected && <Button label='Retry' onPress={onRetry} />}
      {isRefused && (
        <Notice title={FULL_LIST_NOTICE.title} message={`This ${noun} was not saved. ${FULL_LIST_NOTICE.message}`} />
      )}
    </>
  )
}

function ScanFooter ({ scan, onRetry, children }) {
  const { code, status, storageStatus, verdict } = scan
  return (
    <>
      {status === 'loading' && verdict && <View style={styles.progress}><Note>Checking Discogs…</Note></View>}
      {status === 'loading' && <RowSkeleton label='Checking Discogs' rowCount={verdict ? 1 : 2} />}
      <View style={styles.block}>
        {scan.closestMatch && <PressingsLink release={scan.closestMatch} />}
        {storageStatus === 'failed' && <Notice {...STORAGE_FAILURE} onRetry={onRetry} />}
        {status === 'failed' && <CatalogueFailure scan={scan} onRetry={onRetry} />}
        {children}
        <DataCredit pageType='search' query={code.text} />
      </View>
    </>
  )
}

export function ScanResult ({ scan, nextButton, onRetry }) {
  const summaries = useSelector(selectSummaries)
  const { label, onPress } = useKeepDraft({ code: scan.code }, scannerActions.keepScan())
  const hasMatch = scan.matchCount > 0
  const links = <ScanLinks searchScope={scan.status === 'ready' && !hasMatch ? 'catalogue' : 'local'} />
  const header = (
    <View style={styles.block}>
      <ScanHeadline scan={scan} />
      <ScannedAlbum scan={scan} />
      {!hasMatch && links}
    </View>
  )
  return (
    <>
      <View style={styles.list}>
        <FlashList
          {...COMMON_LIST_PROPS}
          testID='scan-result'
          data={createScanRows({ scan, summaries })}
          renderItem={renderScanRow}
          ListHeaderComponent={header}
          ListFooterComponent={<ScanFooter scan={scan} onRetry={onRetry}>{hasMatch && links}</ScanFooter>}
        />
      </View>
      <BottomBar><ButtonRow buttons={[{ label, onPress }, { ...nextButton, variant: 'primary' }]} /></BottomBar>
    </>
  )
}

const styles = StyleSheet.create({
  list: { ...contentColumn, flex: 1 },
  block: { gap: spacing.sm, padding: spacing.md },
  progress: { paddingHorizontal: spacing.md, paddingTop: spacing.md }
})
