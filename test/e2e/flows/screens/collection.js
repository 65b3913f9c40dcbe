const BUTTON_NAMES_BY_SHEET = { folder: /^Folder:/, sort: /^Sort:/, filter: /^Filter/, pick: 'Pick a record' }

export async function visitCollection ({ user, inspectScreen }) {
  await inspectScreen('collection')
  for (const [name, buttonName] of Object.entries(BUTTON_NAMES_BY_SHEET)) {
    await user.pressButton(buttonName)
    await inspectScreen(`${name}-sheet`)
    await user.pressButton('Close')
  }
  await user.pressButton('Show as list')
  await user.sortBy('Folder')
  await inspectScreen('collection-list')
  await user.typeQuery('okonwko')
  await user.getControl('heading', 'Close matches').waitFor()
  await inspectScreen('collection-close-matches')
  await user.typeQuery('qqqzzz')
  await user.waitForText(/^No records match/)
  await inspectScreen('collection-no-match')
}
