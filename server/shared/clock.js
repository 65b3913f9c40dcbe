// The backend's only source of time. SQL receives the time as a parameter, so a simulation can replace this clock.

export const systemClock = { now: Date.now, setTimeout, clearTimeout }

export function sleep ({ clock, durationMs }) {
  return new Promise(resolve => clock.setTimeout(resolve, durationMs))
}

export function getDate (clock, offsetMs = 0) {
  return new Date(clock.now() + offsetMs)
}
