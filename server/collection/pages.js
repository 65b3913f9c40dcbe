// Collection pages. They come from the "All" folder, or folder by folder when its items name no folder.

import { ALL_FOLDER_ID } from '@sleevecase/common/collection.js'
import { PAGE_SIZE } from '@sleevecase/common/limits.js'
import { assertPageExists } from '../shared/errors.js'

export function createCollectionPages ({ accounts, collectionApi }) {
  /** Numbers the pages of all folders consecutively, so a page before the last can hold fewer than PAGE_SIZE items. */
  async function fetchPageByFolder ({ context, folderCounts, page }) {
    const folderPages = folderCounts.flatMap(folder => (
      Array.from({ length: Math.ceil(folder.count / PAGE_SIZE) }, (_, index) => ({ folder, folderPage: index + 1 }))
    ))
    const pageCount = folderPages.length
    assertPageExists({ page, pageCount })
    const { folder, folderPage } = folderPages[page - 1]
    const { itemCount, items } = await collectionApi.fetchFolderPage({ context, folderId: folder.id, page: folderPage })
    return {
      page,
      pageCount,
      // The folder's current count replaces the stored one, so that the app notices a change during the sync.
      itemCount: folderCounts.reduce((sum, { count }) => sum + count, 0) - folder.count + itemCount,
      items: items.map(item => ({ ...item, folderId: folder.id }))
    }
  }

  /** Page 1 selects the method for the pages that follow. */
  async function fetchPage ({ context, page }) {
    const { id, folderCounts: storedFolderCounts } = context.account
    if (page > 1 && storedFolderCounts) return fetchPageByFolder({ context, folderCounts: storedFolderCounts, page })

    const allFolderPage = await collectionApi.fetchFolderPage({ context, folderId: ALL_FOLDER_ID, page })
    if (allFolderPage.items.every(item => item.folderId !== null)) {
      if (storedFolderCounts) await accounts.saveFolderCounts({ id, folderCounts: null })
      return allFolderPage
    }
    const folders = await collectionApi.fetchFolders({ context })
    const itemFolders = folders.filter(folder => folder.id !== ALL_FOLDER_ID)
    const folderCounts = itemFolders.map(folder => ({ id: folder.id, count: folder.count }))
    await accounts.saveFolderCounts({ id, folderCounts })
    return fetchPageByFolder({ context, folderCounts, page })
  }

  return { fetchPage }
}
