export async function visitWantlist ({ user, inspectScreen }) {
  await user.openTab('Wantlist')
  await inspectScreen('wantlist')
  await user.pressButton('Select')
  await user.pressButton(/^Select all/)
  await inspectScreen('wantlist-selection')
  await user.pressButton('Stop selecting')
  await user.pressButton('Show as grid')
  await inspectScreen('wantlist-grid')
  await user.pressButton('Show as list')
}
