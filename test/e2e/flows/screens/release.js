import { EXAMPLE_RELEASES } from '#dev/catalogue/examples.js'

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
  await user.pressButton('Remove from collection')
  await inspectScreen('copy-sheet')
  await user.pressButton('Cancel')
  await user.pressButton('Add to collection')
  await user.pressButton('Add another copy')
  await inspectScreen('add-sheet')
  await user.pressButton('Cancel')
  await user.getControl('button', 'Edit copy').first().click()
  await inspectScreen('edit-copy')
  await user.pressButton('Cancel editing')
  await user.goBack()
  await user.typeQuery('')
}
