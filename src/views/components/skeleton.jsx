// Outlines of content that is still loading.

import { StyleSheet, View } from 'react-native'

import { spacing } from '#styles/metrics.js'
import { useTheme } from '#views/hooks/use-theme.js'

import { ROW_COVER_SIZE } from './release-row.jsx'

const LINE_WIDTHS = ['70%', '45%', '85%']

function Lines () {
  const backgroundColor = useTheme().divider
  return (
    <View style={styles.lines}>
      {LINE_WIDTHS.map(width => <View key={width} style={[styles.line, { width, backgroundColor }]} />)}
    </View>
  )
}

export function TextSkeleton ({ label }) {
  return <View accessible role='progressbar' aria-label={label}><Lines /></View>
}

export function RowSkeleton ({ label, rowCount }) {
  const backgroundColor = useTheme().divider
  return (
    <View accessible role='progressbar' aria-label={label}>
      {Array.from({ length: rowCount }, (_, index) => (
        <View key={index} style={styles.row}>
          <View style={[styles.cover, { backgroundColor }]} />
          <Lines />
        </View>
      ))}
    </View>
  )
}

const styles = StyleSheet.create({
  row: { flexDirection: 'row', gap: spacing.smd, paddingHorizontal: spacing.md, paddingVertical: spacing.smd },
  cover: { width: ROW_COVER_SIZE, height: ROW_COVER_SIZE },
  lines: { flexGrow: 1, gap: spacing.sm, paddingVertical: spacing.xs },
  line: { height: 12 }
})
