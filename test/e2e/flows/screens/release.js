import { EXAMPLE_RELEASES } from '#dev/catalogue/examples.js'

import { pressReleaseAction } from '../release-actions.js'

export async function visitReleases ({ user, inspectScreen }) {
  for (const name of ['owned', 'boxSet', 'classical', 'compilation', 'longTitle', 'withoutArt']) {
    await user.openRelease(EXAMPLE_RELEASES[name])
    await user.waitForText('Lowest listed')
    await inspectScreen(`release-${name}`)
    await user.getControl('heading', 'Tracklist').evaluate(element => element.scrollIntoView({ block: 'center' }))
    await user.scrollTo('release-scroll', await user.readScrollOffset('release-scroll') + 200)
    await inspectScreen(`tracklist-${name}`)
    await user.goBack()
  }
  await user.openRelease(EXAMPLE_RELEASES.duplicate)
  await user.pressButton('Barcodes, runouts and notes')
  await inspectScreen('release-copies')
  await pressReleaseAction(user, 'Remove from collection')
  await inspectScreen('copy-sheet')
  await user.pressButton('Cancel')
  await pressReleaseAction(user, 'Add to collection')
  await user.pressButton('Add another copy')
  await inspectScreen('add-sheet')
  await user.pressButton('Cancel')
  await user.pressButton('Edit your copy 1 of 2')
  await inspectScreen('edit-copy')
  await user.pressButton('Cancel editing')
  await user.goBack()
  await user.typeQuery('')
}
