// Route paths, and the tabs among them.

export const PATHS = {
  collection: '/collection',
  wantlist: '/wantlist',
  search: '/search',
  insights: '/insights',
  filteredCollection: '/collection/filtered',
  editCopy: '/collection/:instanceId/edit',
  editSelection: '/collection/edit',
  editWant: '/wantlist/:releaseId/edit',
  drafts: '/drafts',
  newDraft: '/drafts/new',
  editDraft: '/drafts/:draftId',
  findDraft: '/drafts/:draftId/release',
  release: '/releases/:releaseId',
  images: '/releases/:releaseId/images',
  pressings: '/masters/:masterId',
  artist: '/artists/:artistId',
  scanner: '/scanner',
  settings: '/settings',
  report: '/settings/report'
}

export const TABS = [
  { path: PATHS.collection, label: 'Collection', icon: 'grid' },
  { path: PATHS.wantlist, label: 'Wantlist', icon: 'bookmark' },
  { path: PATHS.search, label: 'Search', icon: 'search' },
  { path: PATHS.insights, label: 'Insights', icon: 'chart' }
]
