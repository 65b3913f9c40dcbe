import { EXAMPLE_RELEASES } from '#dev/catalogue/examples.js'

import { getGradeChip } from '../forms.js'
import { pressReleaseAction } from '../release-actions.js'

async function visitFolderForms ({ user, inspectScreen }) {
  await user.pressButton(/^Folder:/)
  await user.pressButton('New folder')
  await user.pressButton('Create')
  await user.waitForText('Type a name for the folder.')
  await inspectScreen('new-folder')
  await user.pressButton('Close')
  await user.pressButton('Edit folders')
  await inspectScreen('edit-folders')
  await user.pressButton(/^Jazz/)
  await inspectScreen('edit-folder')
  await user.pressButton('Close')
  await user.pressButton('Close')
}

async function visitSelectionForms ({ user, inspectScreen }) {
  await user.pressButton('Collection menu')
  await user.pressButton('Select')
  await user.pressButton(/^Select all/)
  await user.pressButton('Remove')
  await inspectScreen('remove-selection')
  await user.pressButton('Cancel')
  await user.pressButton('Edit')
  await getGradeChip(user, { fieldName: 'Media Condition', grade: 'Mint (M)' }).click()
  await inspectScreen('edit-selection')
  await user.pressButton('Undo Media Condition')
  await user.pressButton('Cancel editing')
  await user.pressButton('Stop selecting')
}

export async function visitForms ({ user, inspectScreen }) {
  await user.openTab('Collection')
  await user.openRelease(EXAMPLE_RELEASES.owned)
  await pressReleaseAction(user, 'Edit copy')
  await inspectScreen('edit-copy')
  await user.pressButton('Cancel editing')
  await pressReleaseAction(user, 'Add to collection')
  await user.pressButton('Add another copy')
  await inspectScreen('add-sheet')
  await visitFolderForms({ user, inspectScreen })
  await user.pressButton('Cancel')
  await user.goBack()
  await user.typeQuery('')
  await visitSelectionForms({ user, inspectScreen })
}
