// Scanner: looks up a code that the camera reads or the user types.
// A read stops the camera until "Scan next", so the result on screen always belongs to the last record held up.

import { useEffect, useRef, useState } from 'react'
import { StatusBar, StyleSheet, Vibration } from 'react-native'
import { useDispatch, useSelector, useStore } from 'react-redux'

import { parseBarcode } from '@sleevecase/common/barcodes.js'

import { selectScan } from '#core/scanner/selectors.js'
import { scannerActions } from '#core/scanner/slice.js'
import { spacing } from '#styles/metrics.js'
import { ButtonRow } from '#views/components/button.jsx'
import { Text } from '#views/components/text.jsx'
import { ConnectivityNotice } from '#views/layouts/connectivity-notice.jsx'
import { BottomBar, Screen, ScrollContent } from '#views/layouts/screen.jsx'
import { useIsScreenFocused } from '#views/navigation/use-app-navigation.js'

import { BarcodeForm } from './barcode-form.jsx'
import { DeferredBarcodes } from './deferred-barcodes.jsx'
import { PermissionNotice } from './permission-notice.jsx'
import { ScanResult } from './scan-result.jsx'
import { TitleSearchButton } from './title-search-button.jsx'
import { useCameraPermission } from './use-camera-permission.js'
import { Viewfinder } from './viewfinder.jsx'

// After "Scan next" the previous sleeve is usually still in view for a moment.
const REPEAT_READ_DELAY_MS = 2000
const VIBRATION_DURATION_MS = 60

export function ScannerPage () {
  const dispatch = useDispatch()
  const store = useStore()
  const scan = useSelector(selectScan)
  const permissionStatus = useCameraPermission()
  const isFocused = useIsScreenFocused()
  const [isTyping, setIsTyping] = useState(false)
  const previousReadRef = useRef({ barcode: null, ignoredUntilMs: 0 })
  const isDenied = permissionStatus === 'denied'
  const showsForm = !scan && (isTyping || isDenied)
  const isScanning = !scan && !showsForm

  useEffect(() => () => { dispatch(scannerActions.clearScan()) }, [dispatch])

  const lookUpCode = code => dispatch(scannerActions.lookUpCode(code))

  // The camera can report a code several times before React renders, so this reads the store directly.
  function handleRead (text) {
    const { barcode } = parseBarcode(text)
    const isRepeat = barcode === previousReadRef.current.barcode && Date.now() < previousReadRef.current.ignoredUntilMs
    if (!barcode || isRepeat || selectScan(store.getState())) return
    Vibration.vibrate(VIBRATION_DURATION_MS)
    lookUpCode({ barcode, text })
  }
  function startNextLookup ({ isTyped }) {
    previousReadRef.current = { barcode: scan?.code.barcode, ignoredUntilMs: Date.now() + REPEAT_READ_DELAY_MS }
    setIsTyping(isTyped)
    dispatch(scannerActions.clearScan())
  }

  const buttons = [
    !showsForm && { label: 'Type a barcode', onPress: () => startNextLookup({ isTyped: true }) },
    !isScanning && !isDenied && {
      label: scan ? 'Scan next' : 'Use the camera',
      variant: scan ? 'primary' : 'secondary',
      onPress: () => startNextLookup({ isTyped: false })
    }
  ]
  const hasButtons = buttons.some(Boolean)

  return (
    <Screen isFullBleed avoidsKeyboard testID='scanner-screen'>
      {isFocused && <StatusBar barStyle='light-content' />}
      <Viewfinder
        isExpanded={isScanning}
        hasPermission={permissionStatus === 'granted'}
        code={scan?.code}
        onRead={handleRead}
      />
      <ConnectivityNotice />
      {scan
        ? <ScanResult scan={scan} onRetry={() => lookUpCode(scan.code)} />
        : (
          <ScrollContent reachesBottomEdge={!hasButtons} style={styles.content}>
            {isDenied && <PermissionNotice />}
            {showsForm && <BarcodeForm autoFocus={isTyping} onSubmit={lookUpCode} />}
            {isScanning && (
              <Text variant='secondary' color='textSecondary'>
                Hold the barcode inside the frame. Your saved records are checked first, with or without a signal.
              </Text>
            )}
            <TitleSearchButton scope='local' />
            <DeferredBarcodes onSelect={lookUpCode} />
          </ScrollContent>
          )}
      {hasButtons && <BottomBar><ButtonRow buttons={buttons} /></BottomBar>}
    </Screen>
  )
}

const styles = StyleSheet.create({
  content: { paddingTop: spacing.md }
})
