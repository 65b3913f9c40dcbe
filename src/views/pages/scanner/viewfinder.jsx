// The Scanner's title bar, and below it the camera with its frame and torch.

import { useContext, useState } from 'react'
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
import { IsSheetOpenContext } from '#views/sheets/use-sheet.js'

/** `cameraSize` is 'large' or 'small'; without it the camera is off. `children` are controls in the title bar. */
export function Viewfinder ({ cameraSize, hasPermission, subtitle, onRead, children }) {
  const { BarcodeCamera } = useServices()
  const { goBack } = useAppNavigation()
  const isFocused = useIsScreenFocused()
  const isForeground = useSelector(selectIsForeground)
  const isSheetOpen = useContext(IsSheetOpenContext)
  const paddingTop = useSafeAreaInsets().top
  const [isTorchOn, setIsTorchOn] = useState(false)
  const [hasFailed, setHasFailed] = useState(false)
  const isExpanded = cameraSize !== undefined
  const closeButton = { icon: 'close', label: 'Close scanner', onPress: goBack }

  return (
    <ThemeContext value={darkTheme}>
      <View style={[styles.titleBar, { paddingTop }]}>
        <ScreenHeader title='Scan' subtitle={subtitle} leadingButton={closeButton}>{children}</ScreenHeader>
      </View>
      {isExpanded && !hasFailed && (
        <View style={[styles.camera, styles[cameraSize]]}>
          {hasPermission && (
            <>
              <BarcodeCamera
                isActive={isFocused && isForeground && !isSheetOpen}
                isTorchOn={isTorchOn}
                onBarcode={onRead}
                onError={() => setHasFailed(true)}
              />
              <View style={[StyleSheet.absoluteFill, styles.overlay]}><View style={styles.frame} /></View>
              <IconButton
                role='switch'
                aria-checked={isTorchOn}
                label='Torch'
                icon={isTorchOn ? 'torchFilled' : 'torch'}
                style={styles.torch}
                onPress={() => setIsTorchOn(!isTorchOn)}
              />
            </>
          )}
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
    </ThemeContext>
  )
}

const styles = StyleSheet.create({
  titleBar: { backgroundColor: darkTheme.surface },
  camera: { overflow: 'hidden', backgroundColor: darkTheme.surface },
  large: { flex: 2.2 },
  small: { flex: 0.48, minHeight: 180 },
  overlay: { alignItems: 'center', justifyContent: 'center', pointerEvents: 'none' },
  frame: { width: '68%', maxWidth: 360, height: '48%', maxHeight: 180, borderWidth: 1, borderColor: darkTheme.accent },
  torch: { position: 'absolute', top: spacing.xs, right: spacing.xs, backgroundColor: darkTheme.surface },
  notice: { padding: spacing.md, backgroundColor: darkTheme.surface }
})
