// A moving 60-second window. Refused requests do not occupy it.

const WINDOW_MS = 60_000

export function createRateLimiter ({ getNowMs }) {
  const admissionTimesMs = []

  /** `usedCount` excludes the current request, as the Discogs headers do. */
  return function admitRequest (limit) {
    const nowMs = getNowMs()
    while (admissionTimesMs[0] <= nowMs - WINDOW_MS) admissionTimesMs.shift()
    const usedCount = admissionTimesMs.length
    const isAdmitted = usedCount < limit
    if (isAdmitted) admissionTimesMs.push(nowMs)
    return { isAdmitted, usedCount }
  }
}
