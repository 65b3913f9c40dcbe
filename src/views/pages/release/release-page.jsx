// Release Detail. It paints from the summary at once, in the cover's colours, and fills in as the rest arrives.

import { useEffect, useMemo, useState } from 'react'
import { StatusBar } from 'react-native'
import { useDispatch, useSelector } from 'react-redux'
import { useParams } from 'react-router-native'

import { selectPalette, selectRelease, selectReleaseDetail } from '#core/releases/selectors.js'
import { releaseActions } from '#core/releases/slice.js'
import { createCoverTheme } from '#styles/cover-theme.js'
import { ThemeContext, useTheme } from '#views/hooks/use-theme.js'
import { Screen, ScrollContent } from '#views/layouts/screen.jsx'
import { UnsettledActionsNotice } from '#views/layouts/unsettled-actions-notice.jsx'
import { useIsScreenFocused } from '#views/navigation/use-app-navigation.js'

import { ActionBar } from './action-bar.jsx'
import { DetailPlaceholder } from './detail-placeholder.jsx'
import { ReleaseContent } from './release-content.jsx'
import { TopBar } from './top-bar.jsx'

// A link in a note opens a release of which only the id is known.
function UnknownRelease ({ releaseId }) {
  return (
    <>
      <TopBar />
      <ScrollContent reachesBottomEdge>
        <DetailPlaceholder title={`Release ${releaseId}`} releaseId={releaseId} />
      </ScrollContent>
    </>
  )
}

export function ReleasePage () {
  const dispatch = useDispatch()
  const releaseId = Number(useParams().releaseId)
  const knownRelease = useSelector(state => selectRelease(state, releaseId))
  const detail = useSelector(state => selectReleaseDetail(state, releaseId))
  // A sync can delete the summary while the screen is open.
  const [initialRelease] = useState(knownRelease)
  const release = knownRelease ?? initialRelease

  const isFocused = useIsScreenFocused()
  const appTheme = useTheme()
  const coverPalette = useSelector(state => selectPalette(state, releaseId))
  const theme = useMemo(
    () => coverPalette ? createCoverTheme({ coverPalette, prefersDark: appTheme.isDark }) : appTheme,
    [appTheme, coverPalette]
  )

  useEffect(() => {
    dispatch(releaseActions.openRelease({ releaseId }))
    return () => { dispatch(releaseActions.closeRelease({ releaseId })) }
  }, [dispatch, releaseId])

  return (
    <ThemeContext value={theme}>
      <Screen testID='release-screen'>
        {isFocused && <StatusBar barStyle={theme.isDark ? 'light-content' : 'dark-content'} />}
        {release ? <ReleaseContent release={release} detail={detail} /> : <UnknownRelease releaseId={releaseId} />}
        <UnsettledActionsNotice releaseId={releaseId} />
        {release && <ActionBar release={release} detail={detail} />}
      </Screen>
    </ThemeContext>
  )
}
