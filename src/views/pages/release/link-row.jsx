// A row that leads to another screen or, with `isExternal`, to a website.

import { StyleSheet, View } from 'react-native'

import { spacing } from '#styles/metrics.js'
import { Icon } from '#views/components/icon.jsx'
import { Note } from '#views/components/section.jsx'
import { Text } from '#views/components/text.jsx'
import { Touchable } from '#views/components/touchable.jsx'

export function LinkRow ({ label, note, isExternal = false, onPress }) {
  return (
    <Touchable role='link' style={styles.row} onPress={onPress}>
      <View style={styles.lines}>
        <Text style={styles.label}>{label}</Text>
        {Boolean(note) && <Note>{note}</Note>}
      </View>
      <Icon name={isExternal ? 'external' : 'chevronRight'} size={14} />
    </Touchable>
  )
}

const styles = StyleSheet.create({
  row: { flexDirection: 'row', alignItems: 'center', gap: spacing.sm },
  lines: { flex: 1, gap: spacing.xxs },
  label: { textDecorationLine: 'underline' }
})
