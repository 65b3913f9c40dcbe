// The routes of a signed-in account.

import { NativeRouter } from 'react-router-native'

import { ScreenStack } from './layouts/screen-stack.jsx'
import { ToastHost } from './layouts/toast-host.jsx'
import { NavigationProvider } from './navigation/navigation-provider.jsx'
import { PATHS } from './navigation/paths.js'
import { CollectionPage, FilteredCollectionPage } from './pages/collection-page.jsx'
import { EditCopyPage } from './pages/edit-copy-page.jsx'
import { InsightsPage } from './pages/insights/insights-page.jsx'
import { ReleasePage } from './pages/release/release-page.jsx'
import { ScannerPage } from './pages/scanner/scanner-page.jsx'
import { SearchPage } from './pages/search/search-page.jsx'
import { SettingsPage } from './pages/settings/settings-page.jsx'
import { WantlistPage } from './pages/wantlist-page.jsx'

const ROUTES = [
  { path: PATHS.collection, element: <CollectionPage /> },
  { path: PATHS.wantlist, element: <WantlistPage /> },
  { path: PATHS.search, element: <SearchPage /> },
  { path: PATHS.insights, element: <InsightsPage /> },
  { path: PATHS.filteredCollection, element: <FilteredCollectionPage /> },
  { path: PATHS.editCopy, element: <EditCopyPage />, handle: { isModal: true } },
  { path: PATHS.release, element: <ReleasePage /> },
  { path: PATHS.scanner, element: <ScannerPage />, handle: { isModal: true } },
  { path: PATHS.settings, element: <SettingsPage /> }
]

// A transition would let arriving details delay the response to a tap.
const ROUTER_FLAGS = { v7_startTransition: false, v7_relativeSplatPath: true }

export function AppRoutes () {
  return (
    <NativeRouter initialEntries={[PATHS.collection]} future={ROUTER_FLAGS}>
      <NavigationProvider>
        <ScreenStack routes={ROUTES} />
      </NavigationProvider>
      <ToastHost />
    </NativeRouter>
  )
}
