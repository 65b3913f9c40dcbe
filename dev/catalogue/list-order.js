// Orders collection and wantlist items by the `sort` and `sort_order` parameters. Without them Discogs orders by label.

const SORT_KEY_READERS = {
  added: ({ item }) => Date.parse(item.dateAdded),
  rating: ({ item }) => item.rating,
  label: ({ getRelease }) => getRelease().labels[0]?.name.toLowerCase() ?? '',
  catno: ({ getRelease }) => getRelease().labels[0]?.catno ?? '',
  artist: ({ getRelease }) => getRelease().artists[0]?.name.toLowerCase() ?? '',
  title: ({ getRelease }) => getRelease().title.toLowerCase(),
  format: ({ getRelease }) => getRelease().formats[0]?.name ?? '',
  year: ({ getRelease }) => getRelease().year
}

// Keyed by list identity, which changes on every write, so paging through a large list sorts it once.
const lastResultsByList = new WeakMap()

export function sortListItems ({ items, query, store }) {
  const sortField = Object.hasOwn(SORT_KEY_READERS, query.sort) ? query.sort : 'label'
  const direction = query.sort_order === 'desc' ? -1 : 1
  const lastResult = lastResultsByList.get(items)
  if (lastResult?.sortField === sortField && lastResult.direction === direction) return lastResult.sortedItems

  const readSortKey = SORT_KEY_READERS[sortField]
  const sortedItems = items
    .map(item => ({ item, key: readSortKey({ item, getRelease: () => store.getListedRelease(item.releaseId) }) }))
    .sort((left, right) => direction * (Number(left.key > right.key) - Number(left.key < right.key)))
    .map(({ item }) => item)
  lastResultsByList.set(items, { sortField, direction, sortedItems })
  return sortedItems
}
