// The default `clock` service. Sagas read the time and start timers only through that service.

export const systemClock = {
  getNowMs: () => Date.now(),
  setTimeout: (callback, delayMs) => setTimeout(callback, delayMs),
  clearTimeout: timerId => clearTimeout(timerId)
}
