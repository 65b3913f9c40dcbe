// Explains a denied camera permission and links to the system settings.

import { spacing } from '#styles/metrics.js'
import { Button } from '#views/components/button.jsx'
import { Section } from '#views/components/section.jsx'
import { Text } from '#views/components/text.jsx'
import { useServices } from '#views/hooks/use-services.js'

export function PermissionNotice () {
  const { cameraPermission } = useServices()
  return (
    <Section title='Camera access is off' gap={spacing.smd}>
      <Text variant='secondary' color='textSecondary'>
        Sleevecase needs the camera to read barcodes. No picture is saved or sent.
        Allow it in Settings, or type the barcode below.
      </Text>
      <Button role='link' label='Open Settings' onPress={() => cameraPermission.openSettings()} />
    </Section>
  )
}
