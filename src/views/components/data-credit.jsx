// The credit that Discogs requires beside its data, linked to the matching page of its website.

import { StyleSheet } from 'react-native'
import { useSelector } from 'react-redux'
import { createSearchParams } from 'react-router-native'

import { selectProfile } from '#core/entities/selectors.js'
import { CATALOGUE_SITE_URL } from '#core/text/catalogue-urls.js'
import { spacing } from '#styles/metrics.js'
import { openUrl } from '#views/navigation/open-url.js'
import { DATA_CREDIT } from '#views/text/labels.js'

import { Text } from './text.jsx'
import { Touchable } from './touchable.jsx'

const PATH_BUILDERS = {
  collection: ({ username }) => `/user/${encodeURIComponent(username)}/collection`,
  wantlist: ({ username }) => `/wantlist?${createSearchParams({ user: username })}`,
  release: ({ releaseId }) => `/release/${releaseId}`,
  master: ({ masterId }) => `/master/${masterId}`,
  artist: ({ artistId }) => `/artist/${artistId}`,
  search: ({ query }) => `/search/?${createSearchParams({ type: 'release', q: query })}`
}

export function DataCredit ({ pageType, ...pageParameters }) {
  const username = useSelector(state => selectProfile(state)?.username)
  const openPage = () => openUrl(CATALOGUE_SITE_URL + PATH_BUILDERS[pageType]({ username, ...pageParameters }))
  return (
    <Touchable role='link' style={styles.link} onPress={openPage}>
      <Text variant='caption' color='textTertiary' style={styles.label}>{DATA_CREDIT}</Text>
    </Touchable>
  )
}

const styles = StyleSheet.create({
  link: { alignSelf: 'center', justifyContent: 'center', paddingHorizontal: spacing.md },
  label: { textAlign: 'center', textDecorationLine: 'underline' }
})
