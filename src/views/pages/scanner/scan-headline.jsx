// The answer to "do I own this?".

import { StyleSheet, useWindowDimensions } from 'react-native'
import { useSelector } from 'react-redux'

import { selectHasSynced } from '#core/entities/selectors.js'
import { Text } from '#views/components/text.jsx'
import { useAnnouncement } from '#views/hooks/use-announcement.js'
import { useOwnership } from '#views/hooks/use-ownership.js'
import { describeScan } from '#views/text/scans.js'

// Below this width, divided by the font scale, the longest verdict needs three lines at the display size.
const MIN_DISPLAY_TITLE_WIDTH = 360

export function ScanHeadline ({ scan }) {
  const ownership = useOwnership(scan.closestMatch)
  const hasSynced = useSelector(selectHasSynced)
  const { width, fontScale } = useWindowDimensions()
  const { title, color, lines } = describeScan({ scan, ownership, hasSynced })
  const variant = scan.verdict && width / fontScale >= MIN_DISPLAY_TITLE_WIDTH ? 'display' : 'title'
  useAnnouncement(`${title}. ${lines.join('\n')}`)
  return (
    <>
      <Text role='heading' aria-level={2} variant={variant} color={color} style={scan.verdict && styles.verdict}>
        {title}
      </Text>
      {lines.map(line => <Text key={line} variant='secondary' color='textSecondary'>{line}</Text>)}
    </>
  )
}

const styles = StyleSheet.create({
  verdict: { textTransform: 'uppercase' }
})
