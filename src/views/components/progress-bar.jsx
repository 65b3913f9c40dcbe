// A determinate progress bar, alone or under its label and count.

import { StyleSheet, View } from 'react-native'

import { spacing } from '#styles/metrics.js'
import { useTheme } from '#views/hooks/use-theme.js'
import { formatProgress } from '#views/text/counts.js'

import { FieldRow } from './section.jsx'

function getPercentage ({ count, totalCount }) {
  if (totalCount === null) return 0
  return count >= totalCount ? 100 : Math.floor(100 * count / totalCount)
}

/** `totalCount` is null until it is known. */
export function ProgressBar ({ label, count, totalCount, color = 'accent', height = 6 }) {
  const theme = useTheme()
  const percentage = getPercentage({ count, totalCount })
  return (
    <View
      accessible
      role='progressbar'
      aria-label={label}
      aria-valuemin={0}
      aria-valuemax={100}
      aria-valuenow={percentage}
      style={{ height, backgroundColor: theme.border }}
    >
      <View style={{ height, width: `${percentage}%`, backgroundColor: theme[color] }} />
    </View>
  )
}

export function ProgressRow ({ label, count, totalCount }) {
  return (
    <View style={styles.row}>
      <FieldRow label={label} value={totalCount === null ? 'waiting' : formatProgress({ count, totalCount })} />
      <ProgressBar label={label} count={count} totalCount={totalCount} height={4} />
    </View>
  )
}

const styles = StyleSheet.create({
  row: { gap: spacing.xs }
})
