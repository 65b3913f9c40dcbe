export async function visitWantlist ({ user, inspectScreen }) {
  await user.openTab('Wantlist')
  await inspectScreen('wantlist')
  await user.pressButton('Show as grid')
  await user.pressButton('Edit')
  await inspectScreen('wantlist-grid')
}
