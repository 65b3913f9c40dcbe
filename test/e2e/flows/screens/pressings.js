import { EXAMPLE_ARTIST, EXAMPLE_MASTER, EXAMPLE_RELEASES } from '#dev/catalogue/examples.js'

export async function visitPressings ({ user, inspectScreen }) {
  await user.openTab('Collection')
  await user.openRelease(EXAMPLE_RELEASES.whiteCover)
  await user.pressButton(/^All .*pressings$/)
  await user.waitForCount(EXAMPLE_MASTER.versionCount)
  await inspectScreen('pressings')
  await user.pressButton('Format')
  await inspectScreen('pressings-formats')
  await user.getControl('radio', /^Vinyl/).click()
  await user.waitForSheetToClose()
  await user.typeQuery('air004 a-2')
  await inspectScreen('pressings-runout')
  await user.typeQuery('no such runout')
  await user.waitForText('No pressing matches')
  await inspectScreen('pressings-no-match')
  await user.goBack()

  await user.getControl('button', EXAMPLE_ARTIST.name).first().click()
  await user.waitForText(/^You own \d+ of \d+ releases$/)
  await inspectScreen('artist')
  await user.goBack()
  await user.goBack()
  await user.typeQuery('')
}
