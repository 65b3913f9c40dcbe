// Long computations as generators that yield between their steps, and the saga that runs one.

import { call } from 'redux-saga/effects'

import { splitIntoChunks } from './arrays.js'
import { yieldToEventLoop } from './effects.js'

const STEP_VALUE_COUNT = 100

/** Like `values.map`. Use it with `yield *`. */
export function * mapInSteps (values, mapValue) {
  const results = []
  for (const chunk of splitIntoChunks(values, STEP_VALUE_COUNT)) {
    for (const value of chunk) results.push(mapValue(value, results.length))
    yield
  }
  return results
}

/** Concatenates an iterable of strings, one in each step. */
export function * joinInSteps (chunks) {
  const texts = []
  for (const chunk of chunks) {
    texts.push(chunk)
    yield
  }
  return texts.join('')
}

/** Returns the return value of the generator `steps`, and lets input and rendering run after each step. */
export function * runSteps (steps) {
  while (true) {
    yield call(yieldToEventLoop)
    const { done, value } = steps.next()
    if (done) return value
  }
}
