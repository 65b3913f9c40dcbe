// Chooses the release of a draft: one of those that share its code, or any that a catalogue search finds.

import { useCallback, useState } from 'react'
import { StyleSheet, useWindowDimensions, View } from 'react-native'
import { useSafeAreaInsets } from 'react-native-safe-area-context'
import { useLocation } from 'react-router-native'

import { contentColumn, spacing } from '#styles/metrics.js'
import { Chip } from '#views/components/chip.jsx'
import { DataCredit } from '#views/components/data-credit.jsx'
import { FormHeading } from '#views/components/form-heading.jsx'
import { ListHeading } from '#views/components/list-heading.jsx'
import { PressingResultRow } from '#views/components/pressing-result-row.jsx'
import { PressingsLink } from '#views/components/pressings-link.jsx'
import { SearchField } from '#views/components/text-field.jsx'
import { ConnectivityNotice } from '#views/layouts/connectivity-notice.jsx'
import { ScreenHeader } from '#views/layouts/screen-header.jsx'
import { Screen } from '#views/layouts/screen.jsx'
import { useAppNavigation } from '#views/navigation/use-app-navigation.js'
import { CatalogueResults } from '#views/pages/search/catalogue-results.jsx'
import { ResultList } from '#views/pages/search/result-list.jsx'
import { getCodeNoun } from '#views/text/barcodes.js'
import { describeEdition } from '#views/text/pressings.js'

import { DraftRoute } from './draft-route.jsx'
import { useDraftActions } from './use-draft-actions.js'

// Below this width, divided by the font scale, a row's button moves under its text.
const MIN_WIDE_ROW_WIDTH = 280

const EMPTY_STATES = {
  idle: { message: 'Type the artist and title, or the catalogue number.' },
  offline: { message: 'The entry stays in To add until you have found its release.' }
}

function CandidateRow ({ draftId, release, ...rowProps }) {
  const { width, fontScale } = useWindowDimensions()
  const { goBack } = useAppNavigation()
  const { editDraft } = useDraftActions(draftId)
  function chooseRelease () {
    editDraft({ release })
    goBack()
  }
  const label = `Choose ${release.title}, ${describeEdition(release)}`
  const button = <Chip label='Choose' aria-label={label} onPress={chooseRelease} />
  const isWide = width / fontScale >= MIN_WIDE_ROW_WIDTH
  return <PressingResultRow release={release} actions={isWide && button} footer={!isWide && button} {...rowProps} />
}

function CodeMatches ({ draft: { id, code, matches } }) {
  const [album] = matches
  const renderRow = ({ item: row }) =>
    <CandidateRow isScanMatch draftId={id} release={row.release} albumTitle={album.title} />
  const header = (
    <>
      <View style={styles.album}>
        <FormHeading release={album} />
        <PressingsLink release={album} />
      </View>
      <ListHeading title={`With this ${getCodeNoun(code)}`} count={matches.length} />
    </>
  )
  return (
    <ResultList
      data={matches.map(release => ({ key: release.id, release }))}
      renderItem={renderRow}
      ListHeaderComponent={header}
      ListFooterComponent={<DataCredit pageType='search' query={code.text} />}
    />
  )
}

// A number without an equal match can still find similar ones.
function getInitialQuery ({ draft: { code, matches }, text }) {
  const isUnmatchedNumber = code?.barcode === null && matches.length === 0
  return isUnmatchedNumber ? code.text : text ?? ''
}

function ReleaseChooser ({ entry: { draft } }) {
  const { goBack } = useAppNavigation()
  const paddingBottom = useSafeAreaInsets().bottom
  // The location has the text, because the form below this screen may not have saved it.
  const { text } = useLocation().state
  const [query, setQuery] = useState(getInitialQuery({ draft, text }))
  const hasMatches = draft.matches.length > 0
  const renderRow = useCallback(({ item }) => <CandidateRow draftId={draft.id} release={item.release} />, [draft.id])
  return (
    <Screen avoidsKeyboard>
      <ConnectivityNotice />
      <ScreenHeader title={hasMatches ? 'Choose' : 'Find'} leadingButton={{ onPress: goBack }} />
      <View style={[styles.content, { paddingBottom }]}>
        <View style={styles.field}>
          <SearchField
            label='Search the catalogue'
            placeholder={hasMatches ? 'Not listed? Search' : 'Artist, title, cat. no.'}
            value={query}
            onChangeText={setQuery}
          />
        </View>
        {hasMatches && query.trim() === ''
          ? <CodeMatches draft={draft} />
          : <CatalogueResults query={query} emptyStates={EMPTY_STATES} renderRow={renderRow} />}
      </View>
    </Screen>
  )
}

export function FindDraftPage () {
  return <DraftRoute Content={ReleaseChooser} />
}

const styles = StyleSheet.create({
  content: { ...contentColumn, flex: 1 },
  field: { paddingHorizontal: spacing.md, paddingBottom: spacing.sm },
  album: { gap: spacing.sm, paddingHorizontal: spacing.md, paddingVertical: spacing.sm }
})
