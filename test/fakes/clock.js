// `clock` service whose timers fire only on request. Its time is the system's plus an offset, so a backend and a
// fake catalogue can share `getNowMs` and keep their real timers.

export function createFakeClock () {
  const timers = new Set()
  let offsetMs = 0

  function fireNextTimer ({ maxOffsetMs = Infinity } = {}) {
    const [timer] = [...timers].sort((first, second) => first.dueOffsetMs - second.dueOffsetMs)
    if (!timer || timer.dueOffsetMs > maxOffsetMs) return false
    timers.delete(timer)
    offsetMs = Math.max(offsetMs, timer.dueOffsetMs)
    timer.callback()
    return true
  }

  function addTimer (callback, delayMs) {
    const timer = { callback, dueOffsetMs: offsetMs + delayMs }
    timers.add(timer)
    return timer
  }

  return {
    getNowMs: () => Date.now() + offsetMs,
    setTimeout: addTimer,
    clearTimeout: timer => timers.delete(timer),

    /** A task takes no time, so it runs while the clock is frozen, and before any time is skipped. */
    scheduleTask (callback) {
      const timer = addTimer(callback, 0)
      setImmediate(() => timers.delete(timer) && callback())
    },

    /** The total time skipped so far. */
    getOffsetMs: () => offsetMs,
    /** Skips to the earliest timer and fires it. Returns false when there is none. */
    fireNextTimer,
    advanceTime (durationMs) {
      const maxOffsetMs = offsetMs + durationMs
      while (fireNextTimer({ maxOffsetMs }));
      offsetMs = maxOffsetMs
    }
  }
}
