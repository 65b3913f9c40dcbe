import { EXAMPLE_RELEASES } from '#dev/catalogue/examples.js'

export async function visitSearch ({ user, inspectScreen }) {
  await user.openTab('Search')
  await inspectScreen('search-idle')
  await user.typeQuery('blue')
  await inspectScreen('search-local')
  await user.typeQuery('dex lamont')
  await user.getControl('heading', 'Credits').waitFor()
  await inspectScreen('search-credits')
  await user.typeQuery('qqqzzz')
  await user.getControl('button', 'Keep to add').waitFor()
  await inspectScreen('search-empty')
  await user.typeQuery(EXAMPLE_RELEASES.ownedPressing.title)
  await user.getControl('radio', 'Catalogue').click()
  await user.waitForText('On Discogs')
  await inspectScreen('search-catalogue')
}
