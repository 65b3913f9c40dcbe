// Turns a camera's reports, one for each frame that shows a barcode, into one read for each time it is held up.

// A decoder can report a wrong code with a valid check digit for a single frame.
const REQUIRED_FRAME_COUNT = 2
// Glare or refocusing can hide a code that is still in view.
export const OUT_OF_VIEW_TIMEOUT_MS = 2000

/** Returns `isNewRead({ barcode, nowMs })`, which must be called for every report. */
export function createReadFilter () {
  const reportsByBarcode = new Map()
  return function isNewRead ({ barcode, nowMs }) {
    const previousReport = reportsByBarcode.get(barcode)
    const isInView = previousReport !== undefined && nowMs - previousReport.timeMs < OUT_OF_VIEW_TIMEOUT_MS
    const frameCount = isInView ? previousReport.frameCount + 1 : 1
    reportsByBarcode.set(barcode, { frameCount, timeMs: nowMs })
    return frameCount === REQUIRED_FRAME_COUNT
  }
}
