// Steps that the tests of the forms share.

export const getGradeChip = (user, { fieldName, grade }) =>
  user.getControl('radio', grade, user.getControl('radiogroup', fieldName))

export async function chooseGrades (user, { media, sleeve }) {
  await getGradeChip(user, { fieldName: 'Media Condition', grade: media }).click()
  await getGradeChip(user, { fieldName: 'Sleeve Condition', grade: sleeve }).click()
}

/** Submits a new folder from an open picker. The name field needs no tap, because it has the focus. */
export async function submitNewFolder (user, name) {
  await user.pressButton('New folder')
  await user.getControl('textbox', 'Name').and(user.page.locator(':focus')).waitFor()
  await user.page.keyboard.insertText(name)
  await user.pressButton('Create')
}

/** Resolves to a function that reads the number of taps and long presses since the call. */
export async function startTapCounter ({ page }) {
  await page.evaluate(() => {
    window.tapCount = 0
    window.addEventListener('pointerdown', () => window.tapCount++, { capture: true })
  })
  return () => page.evaluate(() => window.tapCount)
}
