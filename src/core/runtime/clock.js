// The default `clock` service. Sagas read the time and start timers only through that service.

import scheduler from 'scheduler'

export const systemClock = {
  getNowMs: () => Date.now(),
  setTimeout: (callback, delayMs) => setTimeout(callback, delayMs),
  clearTimeout: timerId => clearTimeout(timerId),

  /**
   * Calls `callback` after pending input and rendering. In React Native, a timer of 0 ms waits for the next frame,
   * and setImmediate is a microtask, which lets nothing else run.
   */
  scheduleTask (callback) {
    scheduler.unstable_scheduleCallback(scheduler.unstable_LowPriority, () => { callback() })
  }
}
