// The bar above the sleeve: Back, and `children` until `title` replaces them.

import { StyleSheet, View } from 'react-native'

import { isolateText } from '#core/text/direction.js'
import { spacing } from '#styles/metrics.js'
import { IconButton } from '#views/components/button.jsx'
import { Text } from '#views/components/text.jsx'
import { useTheme } from '#views/hooks/use-theme.js'
import { useAppNavigation } from '#views/navigation/use-app-navigation.js'

export function TopBar ({ title, children }) {
  const theme = useTheme()
  const { goBack } = useAppNavigation()
  return (
    <View style={[styles.bar, { borderColor: title ? theme.border : theme.surface }]}>
      <IconButton icon='back' label='Back' onPress={goBack} />
      {title
        ? <Text aria-hidden variant='bodyBold' numberOfLines={1} style={styles.title}>{isolateText(title)}</Text>
        : children}
    </View>
  )
}

const styles = StyleSheet.create({
  bar: {
    flexDirection: 'row',
    alignItems: 'center',
    justifyContent: 'space-between',
    paddingLeft: spacing.xs,
    paddingRight: spacing.md,
    borderBottomWidth: 1
  },
  title: { flex: 1 }
})
