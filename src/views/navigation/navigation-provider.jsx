// Wraps the router's navigate function in the stable functions of useAppNavigation,
// because its own identity changes with the location.

import { useLayoutEffect, useMemo, useRef } from 'react'
import { Keyboard } from 'react-native'
import { createSearchParams, generatePath, useNavigate } from 'react-router-native'

import { PATHS } from './paths.js'
import { NavigationContext } from './use-app-navigation.js'

function createNavigation (navigateRef) {
  function navigate (target, options) {
    Keyboard.dismiss()
    navigateRef.current(target, options)
  }
  function openScreen (pathname, query = {}, state) {
    navigate({ pathname, search: String(createSearchParams(query)) }, { state })
  }
  const openTab = ({ pathname, search, state }) => navigate({ pathname, search }, { replace: true, state })
  return {
    openScreen,
    openTab,
    openRelease: releaseId => openScreen(generatePath(PATHS.release, { releaseId })),
    openPressings: ({ masterId, id: releaseId }) =>
      openScreen(generatePath(PATHS.pressings, { masterId }), releaseId && { releaseId }),
    openArtist: ({ id: artistId, name }) => openScreen(generatePath(PATHS.artist, { artistId }), { name }),
    openFilteredCollection: filters => openScreen(PATHS.filteredCollection, filters),
    openSearch: ({ scope, query = '' }) => openTab({ pathname: PATHS.search, state: { scope, query } }),
    goBack: () => navigate(-1)
  }
}

export function NavigationProvider ({ children }) {
  const navigate = useNavigate()
  const navigateRef = useRef(null)
  useLayoutEffect(() => {
    navigateRef.current = navigate
  })
  const navigation = useMemo(() => createNavigation(navigateRef), [])
  return <NavigationContext value={navigation}>{children}</NavigationContext>
}
