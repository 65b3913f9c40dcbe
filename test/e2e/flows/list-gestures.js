// Touch gestures on a list, and what it shows as a result.

const PINCH_CENTER = { x: 195, y: 450 }
const PINCH_STEP_COUNT = 6

// Runs in the page, so it uses nothing outside its own body.
function findWholeCovers (list) {
  const controls = list.closest('[data-testid$=-screen]').querySelector('[data-testid=list-controls]')
  const listBox = list.getBoundingClientRect()
  const top = Math.max(listBox.top, controls.getBoundingClientRect().bottom)
  return Array.from(list.querySelectorAll('[data-testid=release]'))
    .map(cell => ({ cell, box: cell.querySelector('[aria-hidden]').getBoundingClientRect() }))
    .filter(({ box }) => box.top >= top - 1 && box.bottom <= listBox.bottom + 1)
    .map(({ cell, box: { x, y } }) => ({ x, y, text: cell.ariaLabel ?? cell.innerText }))
    .sort((first, second) => first.y - second.y || first.x - second.x)
}

/** Resolves to `{ x, y, text }` of each cover that neither the controls nor the list's edges cut, in reading order. */
export const readWholeCovers = user => user.getElement('release-list').evaluate(findWholeCovers)

export async function readTopRowTexts (user) {
  const covers = await readWholeCovers(user)
  return covers.filter(cover => cover.y === covers[0].y).map(cover => cover.text)
}

async function withTouchSession (page, runGesture) {
  const session = await page.context().newCDPSession(page)
  const sendTouches = (type, touchPoints) => session.send('Input.dispatchTouchEvent', { type, touchPoints })
  await runGesture(sendTouches)
  await sendTouches('touchEnd', [])
  await session.detach()
}

/** Moves two fingers from `startSpan` to `endSpan` apart. */
export function pinchList (user, { startSpan, endSpan }) {
  const createPoints = span => [-1, 1].map((sign, id) => ({ id, ...PINCH_CENTER, x: PINCH_CENTER.x + sign * span / 2 }))
  return withTouchSession(user.page, async sendTouches => {
    await sendTouches('touchStart', createPoints(startSpan))
    for (let step = 1; step <= PINCH_STEP_COUNT; step++) {
      await sendTouches('touchMove', createPoints(startSpan + (endSpan - startSpan) * step / PINCH_STEP_COUNT))
    }
  })
}

/** Holds a finger on `point` until selection mode starts. */
export function touchAndHold (user, point) {
  return withTouchSession(user.page, async sendTouches => {
    await sendTouches('touchStart', [point])
    await user.getControl('button', 'Stop selecting').waitFor()
  })
}
