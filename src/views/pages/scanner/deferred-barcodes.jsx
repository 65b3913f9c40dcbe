// Barcodes that could not be looked up, kept to check when the connection returns.

import { StyleSheet, View } from 'react-native'
import { useDispatch, useSelector } from 'react-redux'

import { selectDeferredBarcodes } from '#core/scanner/selectors.js'
import { scannerActions } from '#core/scanner/slice.js'
import { IconButton } from '#views/components/button.jsx'
import { Note, Section } from '#views/components/section.jsx'
import { Text } from '#views/components/text.jsx'
import { Touchable } from '#views/components/touchable.jsx'
import { formatBarcode } from '#views/text/barcodes.js'
import { formatTimeAgo } from '#views/text/dates.js'

export function DeferredBarcodes ({ onSelect }) {
  const dispatch = useDispatch()
  const entries = useSelector(selectDeferredBarcodes)
  if (entries.length === 0) return null
  return (
    <Section title='To check when online'>
      {entries.map(({ barcode, scannedAt }) => (
        <View key={barcode} style={styles.row}>
          <Touchable accessibilityHint='Looks this barcode up' style={styles.target} onPress={() => onSelect(barcode)}>
            <Text variant='bodyBold' color='accent'>{formatBarcode(barcode)}</Text>
            <Note>{`Scanned ${formatTimeAgo(scannedAt)}`}</Note>
          </Touchable>
          <IconButton
            icon='close'
            color='textSecondary'
            label={`Dismiss ${formatBarcode(barcode)}`}
            onPress={() => dispatch(scannerActions.dismissDeferredBarcode({ barcode }))}
          />
        </View>
      ))}
    </Section>
  )
}

const styles = StyleSheet.create({
  row: { flexDirection: 'row' },
  target: { flex: 1, justifyContent: 'center' }
})
