// The routes of a signed-in account.

import { NativeRouter } from 'react-router-native'

import { ScreenStack } from './layouts/screen-stack.jsx'
import { ToastHost } from './layouts/toast-host.jsx'
import { NavigationProvider } from './navigation/navigation-provider.jsx'
import { PATHS } from './navigation/paths.js'
import { ArtistPage } from './pages/artist/artist-page.jsx'
import { CollectionPage, FilteredCollectionPage } from './pages/collection-page.jsx'
import { DraftsPage } from './pages/drafts/drafts-page.jsx'
import { EditDraftPage } from './pages/drafts/edit-draft-page.jsx'
import { FindDraftPage } from './pages/drafts/find-draft-page.jsx'
import { NewDraftPage } from './pages/drafts/new-draft-page.jsx'
import { EditCopyPage } from './pages/edit-copy-page.jsx'
import { EditSelectionPage } from './pages/edit-selection-page.jsx'
import { EditWantPage } from './pages/edit-want-page.jsx'
import { InsightsPage } from './pages/insights/insights-page.jsx'
import { PressingsPage } from './pages/pressings/pressings-page.jsx'
import { ImageViewerPage } from './pages/release/image-viewer-page.jsx'
import { ReleasePage } from './pages/release/release-page.jsx'
import { ScannerPage } from './pages/scanner/scanner-page.jsx'
import { SearchPage } from './pages/search/search-page.jsx'
import { ReportPage } from './pages/settings/report-page.jsx'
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
  { path: PATHS.artist, element: <ArtistPage /> },
  { path: PATHS.drafts, element: <DraftsPage /> },
  { path: PATHS.newDraft, element: <NewDraftPage />, handle: { isModal: true } },
  { path: PATHS.findDraft, element: <FindDraftPage /> },
  { path: PATHS.editDraft, element: <EditDraftPage />, handle: { isModal: true } },
  { path: PATHS.editSelection, element: <EditSelectionPage />, handle: { isModal: true } },
  { path: PATHS.editWant, element: <EditWantPage />, handle: { isModal: true } },
  { path: PATHS.pressings, element: <PressingsPage /> },
  { path: PATHS.images, element: <ImageViewerPage />, handle: { isModal: true } },
  { path: PATHS.scanner, element: <ScannerPage />, handle: { isModal: true } },
  { path: PATHS.settings, element: <SettingsPage /> },
  { path: PATHS.report, element: <ReportPage />, handle: { isModal: true } }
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
