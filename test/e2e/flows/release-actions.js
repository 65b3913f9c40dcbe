// Finds an action of Release Detail in its bar or under More.

/** Resolves to the action's button. Opens More unless the bar has it. */
export async function revealReleaseAction (user, label) {
  const bar = user.getElement('release-actions')
  await bar.waitFor()
  const barButton = user.getControl('button', label, bar)
  if (await barButton.count() > 0) return barButton
  await user.pressButton('More', bar)
  return user.getControl('button', label, user.getControl('dialog', 'More'))
}

export async function pressReleaseAction (user, label) {
  await (await revealReleaseAction(user, label)).click()
}
