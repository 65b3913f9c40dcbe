// The camera with its frame, torch and close controls. Collapsed, it is a title bar and the camera is off.

import { useState } from 'react'
import { StyleSheet, View } from 'react-native'
import { useSafeAreaInsets } from 'react-native-safe-area-context'
import { useSelector } from 'react-redux'

import { selectIsForeground } from '#core/api/selectors.js'
import { spacing } from '#styles/metrics.js'
import { darkTheme } from '#styles/themes.js'
import { IconButton } from '#views/components/button.jsx'
import { Notice } from '#views/components/notice.jsx'
import { useServices } from '#views/hooks/use-services.js'
import { ThemeContext } from '#views/hooks/use-theme.js'
import { ScreenHeader } from '#views/layouts/screen-header.jsx'
import { useAppNavigation, useIsScreenFocused } from '#views/navigation/use-app-navigation.js'
import { formatCode } from '#views/text/barcodes.js'

export function Viewfinder ({ isExpanded, hasPermission, code, onRead }) {
  const { BarcodeCamera } = useServices()
  const { goBack } = useAppNavigation()
  const isFocused = useIsScreenFocused()
  const isForeground = useSelector(selectIsForeground)
  const paddingTop = useSafeAreaInsets().top
  const [isTorchOn, setIsTorchOn] = useState(false)
  const [hasFailed, setHasFailed] = useState(false)
  const hasCamera = isExpanded && hasPermission && !hasFailed
  const closeButton = { icon: 'close', label: 'Close scanner', onPress: goBack }

  return (
    <ThemeContext value={darkTheme}>
      <View style={[styles.viewfinder, isExpanded && styles.expanded, { paddingTop }]}>
        <ScreenHeader title='Scan' subtitle={code && formatCode(code)} leadingButton={closeButton}>
          {hasCamera && (
            <IconButton
              role='switch'
              aria-checked={isTorchOn}
              label='Torch'
              icon={isTorchOn ? 'torchFilled' : 'torch'}
              onPress={() => setIsTorchOn(!isTorchOn)}
            />
          )}
        </ScreenHeader>
        {hasCamera && (
          <View style={styles.camera}>
            <BarcodeCamera
              isActive={isFocused && isForeground}
              isTorchOn={isTorchOn}
              onBarcode={onRead}
              onError={() => setHasFailed(true)}
            />
            <View style={[StyleSheet.absoluteFill, styles.overlay]}><View style={styles.frame} /></View>
          </View>
        )}
        {isExpanded && hasFailed && (
          <View style={styles.notice}>
            <Notice
              title='The camera didn’t start'
              message='Another app may be using it. You can also type the barcode.'
              onRetry={() => setHasFailed(false)}
            />
          </View>
        )}
      </View>
    </ThemeContext>
  )
}

const styles = StyleSheet.create({
  viewfinder: { backgroundColor: darkTheme.surface },
  expanded: { flex: 2.5 },
  camera: { flex: 1, overflow: 'hidden' },
  overlay: { alignItems: 'center', justifyContent: 'center', pointerEvents: 'none' },
  frame: { width: '76%', maxWidth: 360, height: '44%', maxHeight: 180, borderWidth: 1, borderColor: darkTheme.accent },
  notice: { padding: spacing.md }
})
