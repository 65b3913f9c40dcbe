// Keeps visited tabs mounted and stacks the other screens above them.
// That preserves scroll positions without further state.

import { useCallback, useState } from 'react'
import { matchRoutes, useLocation, useNavigationType, useRoutes } from 'react-router-native'

import { useHardwareBack } from '#views/hooks/use-hardware-back.js'
import { applyNavigation, INITIAL_SCREENS, removeStackEntry } from '#views/navigation/mounted-screens.js'
import { PATHS } from '#views/navigation/paths.js'
import { ScreenFocusContext, useAppNavigation } from '#views/navigation/use-app-navigation.js'

import { Layer } from './layer.jsx'
import { StackTransition } from './stack-transition.jsx'
import { TabLayout } from './tab-layout.jsx'

// Inside useRoutes, the router's hooks report `location` instead of the current one.
function RouteScreen ({ routes, location, isFocused }) {
  return <ScreenFocusContext value={isFocused}>{useRoutes(routes, location)}</ScreenFocusContext>
}

function isModalLocation (routes, location) {
  const [{ route }] = matchRoutes(routes, location)
  return route.handle?.isModal
}

export function ScreenStack ({ routes }) {
  const location = useLocation()
  const navigationType = useNavigationType()
  const { goBack, openTab } = useAppNavigation()
  const [screens, setScreens] = useState(INITIAL_SCREENS)
  if (screens.location !== location) setScreens(applyNavigation({ screens, location, navigationType }))

  const { activeTabPath, tabLocations, stack } = screens
  const topEntry = stack.findLast(entry => !entry.isClosing)
  const selectTab = pathname => openTab(tabLocations[pathname] ?? { pathname })
  const removeEntry = useCallback(entryId => setScreens(screens => removeStackEntry({ screens, entryId })), [])

  useHardwareBack(() => {
    if (topEntry) return goBack()
    return activeTabPath !== PATHS.collection && selectTab(PATHS.collection)
  })

  return (
    <>
      <Layer isActive={!topEntry}>
        <TabLayout activeTabPath={activeTabPath} onSelectTab={selectTab}>
          {Object.entries(tabLocations).map(([path, tabLocation]) => (
            <Layer key={path} isActive={path === activeTabPath} isVisible={path === activeTabPath}>
              <RouteScreen routes={routes} location={tabLocation} isFocused={!topEntry && path === activeTabPath} />
            </Layer>
          ))}
        </TabLayout>
      </Layer>
      {stack.map(entry => (
        <Layer key={entry.id} isActive={entry === topEntry}>
          <StackTransition entry={entry} isModal={isModalLocation(routes, entry.location)} onClosed={removeEntry}>
            <RouteScreen routes={routes} location={entry.location} isFocused={entry === topEntry} />
          </StackTransition>
        </Layer>
      ))}
    </>
  )
}
