// Wraps the router's navigate function in the stable functions of useAppNavigation,
// because its own identity changes with the location.

import { useLayoutEffect, useMemo, useRef } from 'react'
import { Keyboard } from 'react-native'
import { createSearchParams, generatePath, useLocation, useNavigate } from 'react-router-native'

import { PATHS } from './paths.js'
import { NavigationContext } from './use-app-navigation.js'

function createNavigation (routerRef) {
  function navigate (target, options) {
    Keyboard.dismiss()
    routerRef.current.navigate(target, options)
  }
  function openScreen (pathname, query = {}) {
    // A double tap would otherwise stack the screen twice.
    if (routerRef.current.pathname !== pathname) navigate({ pathname, search: String(createSearchParams(query)) })
  }
  const openTab = ({ pathname, search, state }) => navigate({ pathname, search }, { replace: true, state })
  return {
    openScreen,
    openTab,
    openRelease: releaseId => openScreen(generatePath(PATHS.release, { releaseId })),
    openFilteredCollection: filters => openScreen(PATHS.filteredCollection, filters),
    openSearch: ({ scope, query = '' }) => openTab({ pathname: PATHS.search, state: { scope, query } }),
    goBack: () => navigate(-1)
  }
}

export function NavigationProvider ({ children }) {
  const navigate = useNavigate()
  const { pathname } = useLocation()
  const routerRef = useRef(null)
  useLayoutEffect(() => {
    routerRef.current = { navigate, pathname }
  })
  const navigation = useMemo(() => createNavigation(routerRef), [])
  return <NavigationContext value={navigation}>{children}</NavigationContext>
}
