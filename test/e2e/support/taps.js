// Controls the event timestamps from which the app detects a double tap, so that no test depends on its own speed.

import { setTimeout } from 'node:timers/promises'

const PRESS_DURATION_MS = 80

/**
 * Playwright clicks faster than a user can aim, so this inserts one second before the timestamp of each click.
 * Double clicks and consecutive touches keep their gap. Runs in the page, so it uses nothing outside its own body.
 */
export function separateClicks () {
  let offsetMs = 0
  let wasTouch = false
  window.addEventListener('click', event => {
    const isTouch = event.pointerType === 'touch'
    const keepsGap = isTouch ? wasTouch : event.detail > 1
    if (!keepsGap) offsetMs += 1000
    wasTouch = isTouch
    Object.defineProperty(event, 'timeStamp', { value: event.timeStamp + offsetMs })
  }, { capture: true })
}

// Both events are sent at once, because Chromium detects a long press with a real timer.
function dispatchTap ({ session, point, endMs }) {
  const events = [
    { type: 'touchStart', touchPoints: [point], timestamp: (endMs - PRESS_DURATION_MS) / 1000 },
    { type: 'touchEnd', touchPoints: [], timestamp: endMs / 1000 }
  ]
  return Promise.all(events.map(event => session.send('Input.dispatchTouchEvent', event)))
}

/** Touches `point`, then `secondPoint`. The timestamps leave `gapMs` between the touches, however late they arrive. */
export async function tapTwice ({ page, point, secondPoint = point, gapMs }) {
  const session = await page.context().newCDPSession(page)
  const intervalMs = gapMs + PRESS_DURATION_MS
  const firstEndMs = Date.now()
  await Promise.all([dispatchTap({ session, point, endMs: firstEndMs }), setTimeout(intervalMs)])
  await dispatchTap({ session, point: secondPoint, endMs: firstEndMs + intervalMs })
  await page.evaluate(() => new Promise(resolve => requestAnimationFrame(() => requestIdleCallback(resolve))))
  await session.detach()
}
