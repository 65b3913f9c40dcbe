import { getGradeChip } from '../forms.js'

const FIELD_WRITES = { method: 'POST', path: '/fields/' }

// The catalogue rejects every write, so the account stays as it is.
export async function visitBulkWrites ({ user, catalogue, inspectScreen }) {
  const hold = catalogue.holdReply({ ...FIELD_WRITES, count: 2 })
  const fault = catalogue.addFault({ ...FIELD_WRITES, type: 'rejection' })
  await user.openTab('Collection')
  await user.pressButton('Collection menu')
  await user.pressButton('Select')
  await user.pressButton(/^Select all/)
  await user.pressButton('Edit')
  await getGradeChip(user, { fieldName: 'Media Condition', grade: 'Poor (P)' }).click()
  await user.pressButton(/^Save \d/)
  await user.waitForText(/^Updating 1 of/)
  await inspectScreen('bulk-running')

  hold.release()
  await user.getControl('button', 'Resume').waitFor()
  fault.remove()
  await inspectScreen('bulk-stopped')
  await user.pressButton('Skip the rest')
  await user.pressButton('Skip')
  await user.waitForSheetToClose()
  await user.pressButton(/Review$/)
  await inspectScreen('bulk-failures')
  await user.pressButton('Dismiss all')
  await user.pressButton('Dismiss', user.page.getByRole('dialog'))
  await user.waitForSheetToClose()
  await user.goBack()
}
