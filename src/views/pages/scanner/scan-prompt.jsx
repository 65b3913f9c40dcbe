// What the Scanner shows while it waits for one code: a hint below the camera, or the form for typing it.

import { StyleSheet } from 'react-native'

import { spacing } from '#styles/metrics.js'
import { Button } from '#views/components/button.jsx'
import { Text } from '#views/components/text.jsx'
import { BottomBar, ScrollContent } from '#views/layouts/screen.jsx'

import { BarcodeForm } from './barcode-form.jsx'
import { PermissionNotice } from './permission-notice.jsx'
import { ScanLinks } from './scan-links.jsx'

/** `button` switches between the camera and the form. It is left out when the camera `isDenied`. */
export function ScanPrompt ({ isDenied, isTyping, button, onSubmit }) {
  const showsForm = isTyping || isDenied
  return (
    <>
      <ScrollContent reachesBottomEdge={isDenied} style={styles.content}>
        {isDenied && <PermissionNotice />}
        {showsForm && <BarcodeForm autoFocus={isTyping} onSubmit={onSubmit} />}
        {!showsForm && (
          <Text variant='secondary' color='textSecondary'>
            Hold the barcode inside the frame. Your saved records are checked first, with or without a signal.
          </Text>
        )}
        <ScanLinks searchScope='local' />
      </ScrollContent>
      {!isDenied && <BottomBar><Button {...button} /></BottomBar>}
    </>
  )
}

const styles = StyleSheet.create({
  content: { paddingTop: spacing.md }
})
