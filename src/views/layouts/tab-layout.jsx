// The frame around the tabs: the connection notice above, the status lines and the tab bar below.

import { Platform, StyleSheet, View } from 'react-native'
import { useSafeAreaInsets } from 'react-native-safe-area-context'

import { spacing } from '#styles/metrics.js'
import { COMPACT_MAX_FONT_SCALE } from '#styles/typography.js'
import { Icon } from '#views/components/icon.jsx'
import { Text } from '#views/components/text.jsx'
import { Touchable } from '#views/components/touchable.jsx'
import { useTheme } from '#views/hooks/use-theme.js'
import { TABS } from '#views/navigation/paths.js'

import { ConnectivityNotice } from './connectivity-notice.jsx'
import { ProgressStrip } from './progress-strip.jsx'
import { Screen } from './screen.jsx'
import { UnsettledActionsNotice } from './unsettled-actions-notice.jsx'

// iOS has no trait for the role 'tab', so VoiceOver would read a tab as plain text.
const TAB_ROLE = Platform.OS === 'ios' ? 'button' : 'tab'

function TabButton ({ tab: { path, label, icon }, isActive, onSelect }) {
  const theme = useTheme()
  const paddingBottom = Math.max(useSafeAreaInsets().bottom, spacing.sm)
  const style = [styles.tab, { paddingBottom }, isActive && { backgroundColor: theme.surface }]
  const color = isActive ? 'accent' : 'textSecondary'
  const variant = isActive ? 'captionBold' : 'caption'
  return (
    <Touchable role={TAB_ROLE} aria-selected={isActive} style={style} onPress={() => onSelect(path)}>
      <Icon name={icon} color={color} />
      <Text variant={variant} color={color} maxFontSizeMultiplier={COMPACT_MAX_FONT_SCALE} style={styles.label}>
        {label}
      </Text>
    </Touchable>
  )
}

export function TabLayout ({ activeTabPath, onSelectTab, children }) {
  const theme = useTheme()
  const barColors = { backgroundColor: theme.surfaceSecondary, borderColor: theme.border }
  return (
    <Screen>
      <ConnectivityNotice />
      <View style={styles.content}>{children}</View>
      <ProgressStrip />
      <UnsettledActionsNotice />
      <View role='tablist' style={[styles.tabBar, barColors]}>
        {TABS.map(tab => (
          <TabButton key={tab.path} tab={tab} isActive={tab.path === activeTabPath} onSelect={onSelectTab} />
        ))}
      </View>
    </Screen>
  )
}

const styles = StyleSheet.create({
  content: { flex: 1 },
  tabBar: { flexDirection: 'row', borderTopWidth: 1 },
  tab: { flex: 1, alignItems: 'center', gap: spacing.xs, paddingTop: spacing.sm },
  label: { alignSelf: 'stretch', textAlign: 'center' }
})
