// The frame around the tabs: the connection notice above, the status lines and the tab bar below.

import { useState } from 'react'
import { Platform, StyleSheet, View } from 'react-native'
import { useSafeAreaInsets } from 'react-native-safe-area-context'
import { useSelector } from 'react-redux'
import { useLocation } from 'react-router-native'

import { selectBulkProgress } from '#core/writes/bulk-selectors.js'
import { spacing } from '#styles/metrics.js'
import { COMPACT_MAX_FONT_SCALE } from '#styles/typography.js'
import { Icon } from '#views/components/icon.jsx'
import { Text } from '#views/components/text.jsx'
import { Touchable } from '#views/components/touchable.jsx'
import { useTheme } from '#views/hooks/use-theme.js'
import { TABS } from '#views/navigation/paths.js'
import { ScreenFocusContext } from '#views/navigation/use-app-navigation.js'

import { BulkProgress } from './bulk-progress.jsx'
import { ConnectivityNotice } from './connectivity-notice.jsx'
import { ProgressStrip } from './progress-strip.jsx'
import { Screen } from './screen.jsx'
import { UnsettledActionsNotice } from './unsettled-actions-notice.jsx'
import { HiddenTabBarContext } from './use-hidden-tab-bar.js'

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

function TabBar ({ activeTabPath, onSelectTab }) {
  const theme = useTheme()
  const colors = { backgroundColor: theme.surfaceSecondary, borderColor: theme.border }
  return (
    <View role='tablist' style={[styles.tabBar, colors]}>
      {TABS.map(tab => (
        <TabButton key={tab.path} tab={tab} isActive={tab.path === activeTabPath} onSelect={onSelectTab} />
      ))}
    </View>
  )
}

// The user's own writes take the strip from background work.
function StatusLines ({ activeTabPath }) {
  const hasBulkProgress = useSelector(state => selectBulkProgress(state) !== null)
  const isFocused = useLocation().pathname === activeTabPath
  return (
    <ScreenFocusContext value={isFocused}>
      {hasBulkProgress ? <BulkProgress /> : <ProgressStrip />}
      <UnsettledActionsNotice />
    </ScreenFocusContext>
  )
}

export function TabLayout ({ activeTabPath, onSelectTab, children }) {
  const [hidingTabPath, setHidingTabPath] = useState(null)
  const isTabBarHidden = hidingTabPath === activeTabPath
  return (
    <Screen>
      <ConnectivityNotice />
      <HiddenTabBarContext value={setHidingTabPath}>
        <View style={styles.content}>{children}</View>
      </HiddenTabBarContext>
      {!isTabBarHidden && <StatusLines activeTabPath={activeTabPath} />}
      {!isTabBarHidden && <TabBar activeTabPath={activeTabPath} onSelectTab={onSelectTab} />}
    </Screen>
  )
}

const styles = StyleSheet.create({
  content: { flex: 1 },
  tabBar: { flexDirection: 'row', borderTopWidth: 1 },
  tab: { flex: 1, alignItems: 'center', gap: spacing.xs, paddingTop: spacing.sm },
  label: { alignSelf: 'stretch', textAlign: 'center' }
})
