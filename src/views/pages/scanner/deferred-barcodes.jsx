// Barcodes that could not be looked up, kept to check when the connection returns.

import { StyleSheet, View } from 'react-native'
import { useDispatch, useSelector } from 'react-redux'

import { createCode, getCodeKey } from '#core/catalogue/codes.js'
import { selectDeferredBarcodes } from '#core/scanner/selectors.js'
import { scannerActions } from '#core/scanner/slice.js'
import { IconButton } from '#views/components/button.jsx'
import { Note, Section } from '#views/components/section.jsx'
import { Text } from '#views/components/text.jsx'
import { Touchable } from '#views/components/touchable.jsx'
import { formatCode } from '#views/text/barcodes.js'
import { formatTimeAgo } from '#views/text/dates.js'

function DeferredRow ({ code, scannedAt, onSelect }) {
  const dispatch = useDispatch()
  return (
    <View style={styles.row}>
      <Touchable accessibilityHint='Looks this code up' style={styles.target} onPress={() => onSelect(code)}>
        <Text variant='bodyBold' color='accent'>{formatCode(code)}</Text>
        <Note>{`${code.isTyped ? 'Typed' : 'Scanned'} ${formatTimeAgo(scannedAt)}`}</Note>
      </Touchable>
      <IconButton
        icon='close'
        color='textSecondary'
        label={`Dismiss ${formatCode(code)}`}
        onPress={() => dispatch(scannerActions.dismissDeferredBarcode(code))}
      />
    </View>
  )
}

export function DeferredBarcodes ({ onSelect }) {
  const entries = useSelector(selectDeferredBarcodes)
  if (entries.length === 0) return null
  return (
    <Section title='To check when online'>
      {entries.map(entry => (
        <DeferredRow key={getCodeKey(entry)} code={createCode(entry)} scannedAt={entry.scannedAt} onSelect={onSelect} />
      ))}
    </Section>
  )
}

const styles = StyleSheet.create({
  row: { flexDirection: 'row' },
  target: { flex: 1, justifyContent: 'center' }
})
