// Memoization that ends with the account. A cache in a module variable would keep records after sign-out, so each
// cache is reachable only from `state.cacheScope`, an object that the root reducer replaces when it resets the state.
// A WeakMap or weakMapMemoize keyed by the account's objects needs no scope, unless it has a `resultEqualityCheck`.

import { createSelector } from '@reduxjs/toolkit'

import { areArraysEqual } from './arrays.js'

/** Selector options that keep the previous array when a recomputation yields the same elements. */
export const STABLE_ARRAY_OPTIONS = { memoizeOptions: { resultEqualityCheck: areArraysEqual } }

export const cacheScopeReducer = (cacheScope = {}) => cacheScope

/** Returns a selector that delegates to `createStatefulSelector()`, which is called once per loaded account. */
export function scopeToAccount (createStatefulSelector) {
  const selectorsByScope = new WeakMap()
  return (state, parameter) => {
    let selector = selectorsByScope.get(state.cacheScope)
    if (selector === undefined) {
      selector = createStatefulSelector()
      selectorsByScope.set(state.cacheScope, selector)
    }
    // createSelector would allocate a Map for each new state to cache an explicit undefined.
    return parameter === undefined ? selector(state) : selector(state, parameter)
  }
}

/** Takes the parameters of createSelector. The selector accepts one parameter after the state. */
export function createAccountSelector (inputSelectors, computeResult, options = {}) {
  return scopeToAccount(() => createSelector(inputSelectors, computeResult, options))
}
