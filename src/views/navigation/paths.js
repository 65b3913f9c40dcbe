// Route paths, and the tabs among them.

export const PATHS = {
  collection: '/collection',
  wantlist: '/wantlist',
  search: '/search',
  insights: '/insights',
  filteredCollection: '/collection/filtered',
  editCopy: '/collection/:instanceId/edit',
  release: '/releases/:releaseId',
  scanner: '/scanner',
  settings: '/settings'
}

export const TABS = [
  { path: PATHS.collection, label: 'Collection', icon: 'grid' },
  { path: PATHS.wantlist, label: 'Wantlist', icon: 'bookmark' },
  { path: PATHS.search, label: 'Search', icon: 'search' },
  { path: PATHS.insights, label: 'Insights', icon: 'chart' }
]
