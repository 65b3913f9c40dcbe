// Runs one asynchronous cycle at a time, on request and on a timer.

/** `runCycle` must not reject. It resolves to the milliseconds until the next cycle, or to null for no timer. */
export function createBackgroundLoop ({ clock, runCycle }) {
  let timer
  let activeCycle = null
  let isRequested = false
  let isStopped = false

  function scheduleNextCycle (delayMs) {
    activeCycle = null
    if (isRequested) requestCycle()
    else if (delayMs !== null && !isStopped) timer = clock.setTimeout(requestCycle, delayMs)
  }

  function requestCycle () {
    if (isStopped) return
    clock.clearTimeout(timer)
    isRequested = activeCycle !== null
    activeCycle ??= runCycle().then(scheduleNextCycle)
  }

  async function stop () {
    isStopped = true
    clock.clearTimeout(timer)
    await activeCycle
  }

  return { requestCycle, stop }
}
