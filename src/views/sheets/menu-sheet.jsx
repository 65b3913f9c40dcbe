// A sheet of actions that closes when one is chosen.

import { StyleSheet, View } from 'react-native'

import { spacing } from '#styles/metrics.js'
import { Icon } from '#views/components/icon.jsx'
import { Text } from '#views/components/text.jsx'
import { Touchable } from '#views/components/touchable.jsx'
import { useTheme } from '#views/hooks/use-theme.js'

import { Sheet } from './sheet.jsx'
import { useSheet } from './use-sheet.js'

function MenuItem ({ label, icon, isDestructive = false, isDisabled, onPress }) {
  const { closeSheet } = useSheet()
  const style = [styles.item, { borderColor: useTheme().divider }]
  const color = isDestructive ? 'error' : 'text'
  function handlePress () {
    closeSheet()
    onPress()
  }
  return (
    <Touchable isDisabled={isDisabled} style={style} onPress={handlePress}>
      <Icon name={icon} color={color} />
      <Text color={color} style={styles.label}>{label}</Text>
    </Touchable>
  )
}

/** An item is `{ label, icon, onPress, isDisabled?, isDestructive? }`; falsy entries are skipped. */
export function MenuSheet ({ title, items, children }) {
  return (
    <Sheet title={title}>
      {children}
      <View>{items.filter(Boolean).map(item => <MenuItem key={item.label} {...item} />)}</View>
    </Sheet>
  )
}

const styles = StyleSheet.create({
  item: { flexDirection: 'row', alignItems: 'center', gap: spacing.md, paddingVertical: spacing.md, borderTopWidth: 1 },
  label: { flex: 1 }
})
