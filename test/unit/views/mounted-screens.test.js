import assert from 'node:assert/strict'
import { test } from 'node:test'

import { applyNavigation, INITIAL_SCREENS, removeStackEntry } from '#views/navigation/mounted-screens.js'

function applyStep (screens, [navigationType, pathname, key]) {
  return applyNavigation({ screens, navigationType, location: { pathname, key } })
}

function replayHistory (steps) {
  return [['POP', '/collection', 'tab'], ...steps].reduce(applyStep, INITIAL_SCREENS)
}

function describeStack ({ stack }) {
  return stack.map(({ id, isClosing }) => `${id}:${isClosing ? 'closing' : 'open'}`)
}

test('applyNavigation keeps every visited tab mounted', () => {
  const screens = replayHistory([['REPLACE', '/wantlist', 'second']])
  assert.deepEqual(Object.keys(screens.tabLocations), ['/collection', '/wantlist'])
  assert.equal(screens.activeTabPath, '/wantlist')
})

test('applyNavigation marks only the popped screen as closing, until removeStackEntry removes it', () => {
  const screens = replayHistory([
    ['PUSH', '/scanner', 'scanner'],
    ['PUSH', '/releases/7', 'release'],
    ['POP', '/scanner', 'scanner']
  ])
  assert.deepEqual(describeStack(screens), ['scanner:open', 'release:closing'])
  assert.deepEqual(describeStack(removeStackEntry({ screens, entryId: 'release' })), ['scanner:open'])
})

test('applyNavigation keeps the id of a stacked screen whose query is replaced', () => {
  const screens = replayHistory([
    ['PUSH', '/collection/filtered', 'list'],
    ['REPLACE', '/collection/filtered', 'sorted'],
    ['PUSH', '/releases/7', 'release'],
    ['POP', '/collection/filtered', 'sorted']
  ])
  assert.deepEqual(describeStack(screens), ['list:open', 'release:closing'])
})

test('applyNavigation closes the whole stack when a tab opens', () => {
  const screens = replayHistory([
    ['PUSH', '/releases/7', 'release'],
    ['PUSH', '/scanner', 'scanner'],
    ['REPLACE', '/search', 'search']
  ])
  assert.deepEqual(describeStack(screens), ['release:closing', 'scanner:closing'])
})
