// Manual entry of a barcode, a part of one or a catalogue number.

import { useState } from 'react'
import { StyleSheet, View } from 'react-native'
import { useStore } from 'react-redux'

import { parseBarcode } from '@sleevecase/common/barcodes.js'

import { selectIsLikelyTypo } from '#core/scanner/selectors.js'
import { spacing } from '#styles/metrics.js'
import { ButtonRow } from '#views/components/button.jsx'
import { Note } from '#views/components/section.jsx'
import { TextField } from '#views/components/text-field.jsx'
import { BLANK_CODE_MESSAGE, CHECK_DIGIT_MESSAGE } from '#views/text/barcodes.js'

const MAX_CODE_LENGTH = 60

export function BarcodeForm ({ autoFocus, onSubmit }) {
  const store = useStore()
  const [{ text, errorMessage }, setInput] = useState({ text: '', errorMessage: null })
  const { barcode = null, digitCount } = parseBarcode(text)
  const code = { barcode, text: text.trim(), isTyped: true }

  function submitText () {
    if (digitCount === 0) setInput({ text, errorMessage: BLANK_CODE_MESSAGE })
    else if (selectIsLikelyTypo(store.getState(), code)) setInput({ text, errorMessage: CHECK_DIGIT_MESSAGE })
    else onSubmit(code)
  }
  const buttons = [
    errorMessage === CHECK_DIGIT_MESSAGE && { label: 'Use as typed', onPress: () => onSubmit(code) },
    { variant: 'primary', label: 'Look up', onPress: submitText }
  ]
  return (
    <View style={styles.form}>
      <TextField
        label='Barcode'
        placeholder='0 12345 67890 5'
        value={text}
        maxLength={MAX_CODE_LENGTH}
        errorMessage={errorMessage}
        autoFocus={autoFocus}
        autoCapitalize='characters'
        autoComplete='off'
        autoCorrect={false}
        keyboardType='numbers-and-punctuation'
        enterKeyHint='search'
        onChangeText={text => setInput({ text, errorMessage: null })}
        onSubmitEditing={submitText}
      />
      {errorMessage === null && <Note>A catalogue number, such as SHVL 804, works too.</Note>}
      <ButtonRow buttons={buttons} />
    </View>
  )
}

const styles = StyleSheet.create({
  form: { gap: spacing.sm }
})
