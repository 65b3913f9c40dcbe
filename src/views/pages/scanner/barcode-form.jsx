// Manual barcode entry.

import { useState } from 'react'
import { StyleSheet, View } from 'react-native'

import { parseBarcode } from '@sleevecase/common/barcodes.js'

import { spacing } from '#styles/metrics.js'
import { Button } from '#views/components/button.jsx'
import { TextField } from '#views/components/text-field.jsx'
import { getBarcodeErrorMessage } from '#views/text/barcodes.js'

export function BarcodeForm ({ autoFocus, onSubmit }) {
  const [input, setInput] = useState({ text: '', errorMessage: null })

  function submitText () {
    const result = parseBarcode(input.text)
    if (result.barcode) onSubmit(result.barcode)
    else setInput({ ...input, errorMessage: getBarcodeErrorMessage(result) })
  }
  return (
    <View style={styles.form}>
      <TextField
        label='Barcode'
        placeholder='0 12345 67890 5'
        value={input.text}
        errorMessage={input.errorMessage}
        autoFocus={autoFocus}
        autoComplete='off'
        inputMode='numeric'
        enterKeyHint='search'
        onChangeText={text => setInput({ text, errorMessage: null })}
        onSubmitEditing={submitText}
      />
      <Button variant='primary' label='Look up' onPress={submitText} />
    </View>
  )
}

const styles = StyleSheet.create({
  form: { gap: spacing.sm }
})
