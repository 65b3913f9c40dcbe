// Runs long computations in slices. They call `await pause()` between their steps.

const SLICE_DURATION_MS = 2

/** After `cancel`, the promises of `pause` and `waitFor` never resolve, which ends the computation. */
export function createTimeSlicer (clock) {
  let sliceStartMs = clock.getNowMs()
  let isCancelled = false

  /** Starts a new slice when `promise` resolves. */
  async function waitFor (promise) {
    const value = await promise
    sliceStartMs = clock.getNowMs()
    return isCancelled ? new Promise(() => {}) : value
  }

  return {
    waitFor,
    /** Returns to the event loop when the slice has ended. */
    pause () {
      const hasSliceEnded = clock.getNowMs() - sliceStartMs >= SLICE_DURATION_MS
      return hasSliceEnded ? waitFor(new Promise(resolve => clock.scheduleTask(resolve))) : undefined
    },
    cancel () {
      isCancelled = true
    }
  }
}

/**
 * `steps` is a generator that yields between its steps. Returns `run(pause)`, which resolves to its return value.
 * Callers share the progress, so the work of a cancelled one is not lost.
 */
export function shareSteps (steps) {
  let step = { done: false }
  return async pause => {
    while (!step.done) {
      step = steps.next()
      await pause()
    }
    return step.value
  }
}
