// The input for a want's target price. It repeats the amount as it was understood.

import { StyleSheet, View } from 'react-native'
import { useSelector } from 'react-redux'

import { selectCurrency, selectPrice } from '#core/entities/selectors.js'
import { formatMoney } from '#core/text/money.js'
import { MAX_AMOUNT, parseAmount } from '#core/text/parse-amount.js'
import { spacing } from '#styles/metrics.js'
import { formatCount } from '#views/text/counts.js'
import { formatShortTimestamp } from '#views/text/dates.js'

import { Chip, ChipGroup } from './chip.jsx'
import { FieldRow, Note } from './section.jsx'
import { TextField } from './text-field.jsx'

function getErrorMessage ({ error, currency }) {
  if (error === 'currency') return `This target is in ${currency}, and amounts aren’t converted.`
  if (error === 'range') return `A target must be above 0 and at most ${formatCount(MAX_AMOUNT)}.`
  return error && 'Type an amount, such as 25 or 24.50.'
}

function describeTarget ({ amount, currency, accountCurrency }) {
  if (currency !== accountCurrency) return `Prices are now in ${accountCurrency}, so this target isn’t compared.`
  const threshold = amount ? `is ${formatMoney({ amount, currency })} or less` : 'falls to your target'
  return `The want is marked when its lowest price ${threshold}. Targets stay on this phone.`
}

function LowestPriceRow ({ releaseId }) {
  const price = useSelector(state => selectPrice(state, releaseId))
  if (!price) return null
  const { lowest: amount, currency, fetchedAt } = price
  const priceText = amount === null ? 'none for sale' : formatMoney({ amount, currency })
  return <FieldRow label={`Lowest listed, ${formatShortTimestamp(fetchedAt)}`} value={priceText} />
}

/** `value` is `{ text, currency }`. */
export function TargetPriceField ({ releaseId, value, onChange }) {
  const accountCurrency = useSelector(selectCurrency)
  const { currency } = value
  const { amount, error } = parseAmount(value)
  const resetCurrency = () => onChange({ text: '', currency: accountCurrency })
  return (
    <View style={styles.field}>
      <TextField
        label={`Target price (${currency})`}
        inputMode='decimal'
        value={value.text}
        errorMessage={getErrorMessage({ error, currency })}
        onChangeText={text => onChange({ text, currency })}
      />
      <Note>{describeTarget({ amount, currency, accountCurrency })}</Note>
      {currency !== accountCurrency && (
        <ChipGroup><Chip label={`Set one in ${accountCurrency}`} onPress={resetCurrency} /></ChipGroup>
      )}
      <LowestPriceRow releaseId={releaseId} />
    </View>
  )
}

const styles = StyleSheet.create({
  field: { gap: spacing.sm }
})
