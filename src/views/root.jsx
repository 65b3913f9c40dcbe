// The component that entry points render. It starts the store with the given services and provides every context.

import { useFonts } from 'expo-font'
import { useEffect, useState } from 'react'
import { ErrorBoundary } from 'react-error-boundary'
import { StatusBar, StyleSheet, useColorScheme } from 'react-native'
import { GestureHandlerRootView } from 'react-native-gesture-handler'
import { initialWindowMetrics, SafeAreaProvider } from 'react-native-safe-area-context'
import { Provider } from 'react-redux'

import { createApp } from '#core/store.js'
import { darkTheme, lightTheme } from '#styles/themes.js'

import regularFont from '../../assets/fonts/CommitMono-400Regular.otf'
import boldFont from '../../assets/fonts/CommitMono-700Regular.otf'
import displayFont from '../../assets/fonts/DepartureMono-Regular.otf'
import { ServicesContext } from './hooks/use-services.js'
import { ThemeContext } from './hooks/use-theme.js'
import { AccountGate } from './layouts/account-gate.jsx'
import { CrashPage } from './pages/account/status-pages.jsx'
import { SheetHost } from './sheets/sheet-host.jsx'

const FONTS = {
  'CommitMono-400Regular': regularFont,
  'CommitMono-700Regular': boldFont,
  'DepartureMono-Regular': displayFont
}

// Each mount creates a store, so a restart from the error boundary begins with the saved data only.
function StoreProvider ({ services, children }) {
  const [app, setApp] = useState(null)
  useEffect(() => {
    const { store, imageCache, stop } = createApp(services)
    setApp({ store, viewServices: { ...services, imageCache } })
    return () => { stop() }
  }, [services])

  return app && (
    <Provider store={app.store}>
      <ServicesContext value={app.viewServices}>{children}</ServicesContext>
    </Provider>
  )
}

/** `onReady` is called once a screen is rendered. */
export function Root ({ services, onReady }) {
  const theme = useColorScheme() === 'dark' ? darkTheme : lightTheme
  const [hasLoadedFonts, fontError] = useFonts(FONTS)

  function handleError (error) {
    services.diagnostics.captureError(error)
    onReady?.()
  }

  return (
    <GestureHandlerRootView style={[styles.root, { backgroundColor: theme.surface }]}>
      <SafeAreaProvider initialMetrics={initialWindowMetrics}>
        <ThemeContext value={theme}>
          <StatusBar barStyle={theme.isDark ? 'light-content' : 'dark-content'} />
          <ErrorBoundary FallbackComponent={CrashPage} onError={handleError}>
            <StoreProvider services={services}>
              {(hasLoadedFonts || fontError) && <SheetHost><AccountGate onReady={onReady} /></SheetHost>}
            </StoreProvider>
          </ErrorBoundary>
        </ThemeContext>
      </SafeAreaProvider>
    </GestureHandlerRootView>
  )
}

const styles = StyleSheet.create({
  root: { flex: 1, overflow: 'hidden' }
})
