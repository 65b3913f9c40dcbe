// The suggested value for each grade. The grades of the user's copies are filled.

import { StyleSheet, useWindowDimensions, View } from 'react-native'

import { formatMoney } from '#core/text/money.js'
import { MAX_CONTENT_WIDTH, spacing } from '#styles/metrics.js'
import { typography } from '#styles/typography.js'
import { Text } from '#views/components/text.jsx'
import { useTheme } from '#views/hooks/use-theme.js'
import { abbreviateCondition } from '#views/text/labels.js'

const MIN_ROUNDED_AMOUNT = 1000
const MAX_COLUMN_COUNT = 4
// The advance of every glyph of Commit Mono is 0.6 em.
const CHARACTER_WIDTH = 0.6 * typography.secondaryBold.fontSize
// The padding of the screen and of the section, on both sides.
const TABLE_INSET = 4 * spacing.md

function useColumnCount (amountTexts) {
  const { width, fontScale } = useWindowDimensions()
  const maxLength = Math.max(...amountTexts.map(text => text.length))
  const cellWidth = maxLength * CHARACTER_WIDTH * fontScale + spacing.sm
  const tableWidth = Math.min(width, MAX_CONTENT_WIDTH) - TABLE_INSET
  return cellWidth * MAX_COLUMN_COUNT <= tableWidth ? MAX_COLUMN_COUNT : MAX_COLUMN_COUNT / 2
}

/** `suggestions` come from listSuggestions. */
export function SuggestionTable ({ suggestions, ownedConditions }) {
  const theme = useTheme()
  const isRounded = suggestions.some(({ amount }) => amount >= MIN_ROUNDED_AMOUNT)
  const amountTexts = suggestions.map(suggestion => formatMoney({ ...suggestion, isRounded }))
  const cellStyle = { minWidth: `${100 / useColumnCount(amountTexts)}%`, borderColor: theme.border }
  return (
    <View testID='suggestions' style={[styles.table, { borderColor: theme.border }]}>
      {suggestions.map(({ condition }, index) => {
        const isOwned = ownedConditions.includes(condition)
        const style = [styles.cell, cellStyle, isOwned && { backgroundColor: theme.accent }]
        return (
          <View key={condition} accessible style={style}>
            <Text variant='caption' color={isOwned ? 'surface' : 'textSecondary'}>
              {abbreviateCondition(condition)}
            </Text>
            <Text variant='secondaryBold' color={isOwned ? 'surface' : 'text'}>{amountTexts[index]}</Text>
          </View>
        )
      })}
    </View>
  )
}

const styles = StyleSheet.create({
  table: { flexDirection: 'row', flexWrap: 'wrap', borderTopWidth: 1, borderLeftWidth: 1 },
  cell: {
    flexGrow: 1,
    alignItems: 'center',
    paddingHorizontal: spacing.xxs,
    paddingVertical: spacing.sm,
    borderRightWidth: 1,
    borderBottomWidth: 1
  }
})
