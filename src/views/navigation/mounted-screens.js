// Derives the screens that stay mounted from the router's history:
// every visited tab, and the stack above the active one.

import { TABS } from './paths.js'

export const INITIAL_SCREENS = { location: null, activeTabPath: null, tabLocations: {}, stack: [] }

function updateStack ({ stack, location, navigationType }) {
  const openEntries = stack.filter(entry => !entry.isClosing)
  const topEntry = openEntries.at(-1)
  if (navigationType === 'PUSH') return [...openEntries, { id: location.key, location, isClosing: false }]
  if (navigationType === 'REPLACE') return stack.map(entry => entry === topEntry ? { ...entry, location } : entry)
  return closeEntriesAfter(stack, stack.findIndex(entry => entry.location.key === location.key))
}

// A closed entry stays in the stack until its exit transition ends.
function closeEntriesAfter (stack, lastOpenIndex) {
  return stack.map((entry, index) => index > lastOpenIndex ? { ...entry, isClosing: true } : entry)
}

export function applyNavigation ({ screens, location, navigationType }) {
  if (!TABS.some(tab => tab.path === location.pathname)) {
    return { ...screens, location, stack: updateStack({ stack: screens.stack, location, navigationType }) }
  }
  return {
    location,
    activeTabPath: location.pathname,
    tabLocations: { ...screens.tabLocations, [location.pathname]: location },
    stack: closeEntriesAfter(screens.stack, -1)
  }
}

export function removeStackEntry ({ screens, entryId }) {
  return { ...screens, stack: screens.stack.filter(entry => entry.id !== entryId) }
}
