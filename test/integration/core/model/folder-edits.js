// The folder writes that the model-based test makes.

import { selectFolders } from '#core/entities/list-selectors.js'
import { selectFolderWrites } from '#core/folders/selectors.js'
import { folderActions } from '#core/folders/slice.js'
import { WRITE_FAULTS } from './list-edits.js'
import { FOLDER_IDS, pickElement } from './values.js'

export const FOLDER_WRITES = {
  create: { method: 'POST', createAction: folderActions.createFolder },
  rename: { method: 'POST', createAction: folderActions.renameFolder },
  delete: { method: 'DELETE', createAction: folderActions.deleteFolder }
}

/** Renames or deletes only a folder that the test has created. Without one, it creates one. */
export function startFolderWrite (context) {
  const { app, account, index, name, fault } = context
  if (app.select(selectFolderWrites).runningWrite !== null) return
  const folderId = pickElement(app.select(selectFolders).filter(({ id }) => !FOLDER_IDS.includes(id)), index)?.id
  const kind = folderId === undefined ? 'create' : context.kind
  const { method, createAction } = FOLDER_WRITES[kind]
  WRITE_FAULTS[fault]({ ...context, method })
  if (kind !== 'delete') account.folderLog.recordWrite({ name })
  app.dispatch(createAction({ create: { name }, rename: { folderId, name }, delete: { folderId } }[kind]))
}
