// Scanner: looks up one code that the camera reads or the user types, or keeps every code of a stack.
// A single read stops the camera until "Scan next", so the result on screen belongs to the last record held up.

import { useEffect, useRef, useState } from 'react'
import { StatusBar, StyleSheet, View } from 'react-native'
import { useDispatch, useSelector, useStore } from 'react-redux'

import { parseBarcode } from '@sleevecase/common/barcodes.js'

import { selectIsConnected } from '#core/api/selectors.js'
import { OUT_OF_VIEW_TIMEOUT_MS, createReadFilter } from '#core/scanner/read-filter.js'
import { selectScan } from '#core/scanner/selectors.js'
import { scannerActions } from '#core/scanner/slice.js'
import { spacing } from '#styles/metrics.js'
import { IconButton } from '#views/components/button.jsx'
import { Chip } from '#views/components/chip.jsx'
import { ConnectivityNotice } from '#views/layouts/connectivity-notice.jsx'
import { Screen } from '#views/layouts/screen.jsx'
import { useIsScreenFocused } from '#views/navigation/use-app-navigation.js'
import { formatCode } from '#views/text/barcodes.js'
import { joinParts } from '#views/text/labels.js'

import { signalRead } from './read-signal.js'
import { ScanPrompt } from './scan-prompt.jsx'
import { ScanResult } from './scan-result.jsx'
import { StackPanel } from './stack-panel.jsx'
import { useCameraPermission } from './use-camera-permission.js'
import { Viewfinder } from './viewfinder.jsx'

const MODE_OPTIONS = [{ mode: 'single', label: 'One' }, { mode: 'stack', label: 'A stack' }]
const CAMERA_SIZE_BY_MODE = { single: 'large', stack: 'small' }

function ModeChips ({ activeMode, onChange }) {
  return (
    <View role='radiogroup' aria-label='What to scan' style={styles.modes}>
      {MODE_OPTIONS.map(({ mode, label }) => (
        <Chip
          key={mode}
          role='radio'
          aria-checked={mode === activeMode}
          isActive={mode === activeMode}
          label={label}
          onPress={() => onChange(mode)}
        />
      ))}
    </View>
  )
}

export function ScannerPage () {
  const dispatch = useDispatch()
  const store = useStore()
  const scan = useSelector(selectScan)
  const isConnected = useSelector(selectIsConnected)
  const permissionStatus = useCameraPermission()
  const isFocused = useIsScreenFocused()
  /** 'single', 'stack' or 'typing' */
  const [mode, setMode] = useState('single')
  const [isNewStackRead] = useState(createReadFilter)
  const previousReadRef = useRef({ barcode: null, ignoredUntilMs: 0 })
  const isDenied = permissionStatus === 'denied'
  const cameraSize = scan || isDenied ? undefined : CAMERA_SIZE_BY_MODE[mode]
  const isStack = mode === 'stack' && !isDenied
  const isOfflineResult = Boolean(scan) && !isConnected

  useEffect(() => () => { dispatch(scannerActions.closeScanner()) }, [dispatch])

  const lookUpCode = code => dispatch(scannerActions.lookUpCode(code))

  // The camera can report a code several times before React renders, so this reads the store directly.
  function readSingleCode (code) {
    const { barcode, ignoredUntilMs } = previousReadRef.current
    const isRepeat = code.barcode === barcode && Date.now() < ignoredUntilMs
    if (isRepeat || selectScan(store.getState())) return
    signalRead()
    lookUpCode(code)
  }
  function handleRead (text) {
    const { barcode } = parseBarcode(text)
    if (!barcode) return
    if (!isStack) readSingleCode({ barcode, text })
    else if (isNewStackRead({ barcode, nowMs: Date.now() })) dispatch(scannerActions.addToStack({ barcode, text }))
  }
  // The previous sleeve is usually still in view for a moment.
  function startNextLookup (nextMode) {
    previousReadRef.current = { barcode: scan?.code.barcode, ignoredUntilMs: Date.now() + OUT_OF_VIEW_TIMEOUT_MS }
    setMode(nextMode)
    dispatch(scannerActions.clearScan())
  }
  const typeButton = { label: 'Type a barcode', onPress: () => startNextLookup('typing') }
  const nextButton = isDenied ? typeButton : { label: 'Scan next', onPress: () => startNextLookup('single') }
  const cameraButton = { label: 'Use the camera', onPress: () => startNextLookup('single') }

  return (
    <Screen isFullBleed avoidsKeyboard testID='scanner-screen'>
      {isFocused && <StatusBar barStyle='light-content' />}
      <Viewfinder
        cameraSize={cameraSize}
        hasPermission={permissionStatus === 'granted'}
        subtitle={scan && joinParts([formatCode(scan.code), isOfflineResult && 'offline'])}
        onRead={handleRead}
      >
        {cameraSize && <ModeChips activeMode={mode} onChange={setMode} />}
        {scan && !isDenied && <IconButton icon='edit' {...typeButton} />}
      </Viewfinder>
      {!isOfflineResult && <ConnectivityNotice />}
      {scan && <ScanResult scan={scan} nextButton={nextButton} onRetry={() => lookUpCode(scan.code)} />}
      {!scan && isStack && <StackPanel />}
      {!scan && !isStack && (
        <ScanPrompt
          isDenied={isDenied}
          isTyping={mode === 'typing'}
          button={mode === 'typing' ? cameraButton : typeButton}
          onSubmit={lookUpCode}
        />
      )}
    </Screen>
  )
}

const styles = StyleSheet.create({
  modes: {
    maxWidth: '54%',
    flexDirection: 'row',
    flexWrap: 'wrap',
    justifyContent: 'flex-end',
    columnGap: spacing.sm,
    paddingRight: spacing.smd
  }
})
