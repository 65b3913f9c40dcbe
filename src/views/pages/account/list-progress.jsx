// The rows of First Sync for folders, collection and wantlist.

import { useSelector } from 'react-redux'

import { selectCollectionItems, selectFolders, selectWantItems } from '#core/entities/list-selectors.js'
import { selectSyncProgress } from '#core/sync/selectors.js'
import { ProgressRow } from '#views/components/progress-bar.jsx'

/** With `areListsStored` the rows count the stored items, because a later sync starts its own progress from zero. */
export function ListProgress ({ areListsStored }) {
  const { folderCount, collection, wantlist } = useSelector(selectSyncProgress)
  const folders = { loadedCount: folderCount ?? 0, totalCount: folderCount }
  const rows = [
    { label: 'Folders', progress: folders, storedCount: useSelector(selectFolders).length },
    { label: 'Collection', progress: collection, storedCount: useSelector(selectCollectionItems).size },
    { label: 'Wantlist', progress: wantlist, storedCount: useSelector(selectWantItems).size }
  ]
  return rows.map(({ label, progress, storedCount }) => (
    <ProgressRow
      key={label}
      label={label}
      count={areListsStored ? storedCount : progress.loadedCount}
      totalCount={areListsStored ? storedCount : progress.totalCount}
    />
  ))
}
