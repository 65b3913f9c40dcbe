// Runs a stepwise computation without returning to the event loop.

export function finishSteps (steps) {
  let step = steps.next()
  while (!step.done) step = steps.next()
  return step.value
}
