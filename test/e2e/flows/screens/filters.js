import { EXAMPLE_RELEASES } from '#dev/catalogue/examples.js'

import { pressReleaseAction } from '../release-actions.js'

export async function visitFilters ({ user, inspectScreen }) {
  await user.openTab('Wantlist')
  await user.openRelease(EXAMPLE_RELEASES.wanted)
  await pressReleaseAction(user, 'Edit want')
  await user.getControl('textbox', /^Target price/).fill('90')
  await inspectScreen('edit-want')
  await user.pressButton('Save')
  await user.goBack()
  await user.typeQuery('')
  await user.pressButton(/^Filter/)
  await user.getControl('checkbox', /^At or below target/).click()
  await inspectScreen('wantlist-filter-sheet')
  await user.pressButton('Show 1 record')
  await inspectScreen('wantlist-filtered')
  await user.pressButton(/^Remove filter/)
}
