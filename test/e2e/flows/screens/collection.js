const BUTTON_NAMES_BY_SHEET = { folder: /^Folder:/, sort: /^Sort:/, filter: /^Filter/ }

async function visitSheets ({ user, inspectScreen }) {
  for (const [name, buttonName] of Object.entries(BUTTON_NAMES_BY_SHEET)) {
    await user.pressButton(buttonName)
    await inspectScreen(`${name}-sheet`)
    await user.pressButton('Close')
  }
  await user.pressButton('Collection menu')
  await inspectScreen('collection-menu')
  await user.pressButton('Pick a record')
  await inspectScreen('pick-sheet')
  await user.pressButton('Close')
}

export async function visitCollection ({ user, inspectScreen }) {
  await user.openTab('Collection')
  await inspectScreen('collection')
  await visitSheets({ user, inspectScreen })
  await user.startSelection(user.getElement('release').first())
  await inspectScreen('collection-selection')
  await user.pressButton('Stop selecting')
  await user.chooseOption(/^Sort:/, 'Wall')
  await inspectScreen('collection-wall')
  await user.pressButton('Show as list')
  await user.sortBy('Folder')
  await inspectScreen('collection-list')
  await user.typeQuery('okonwko')
  await user.getControl('heading', 'Close matches').waitFor()
  await inspectScreen('collection-close-matches')
  await user.typeQuery('qqqzzz')
  await user.waitForText(/^No records match/)
  await inspectScreen('collection-no-match')
  await user.pressButton('Show all')
  await user.sortBy('Artist')
  await user.chooseOption(/^Sort:/, 'Grid')
}
