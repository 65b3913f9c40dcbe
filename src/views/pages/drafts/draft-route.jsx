// Gives a screen the draft that its route names.

import { useEffect, useState } from 'react'
import { useDispatch, useSelector } from 'react-redux'
import { useParams } from 'react-router-native'

import { selectDraftEntries } from '#core/drafts/entries.js'
import { releaseActions } from '#core/releases/slice.js'
import { EmptyState } from '#views/components/empty-state.jsx'
import { ScreenHeader } from '#views/layouts/screen-header.jsx'
import { Screen } from '#views/layouts/screen.jsx'
import { useAppNavigation } from '#views/navigation/use-app-navigation.js'
import { UNLISTED_DRAFT_NOTICE } from '#views/text/drafts.js'

/** `Content` receives `entry`, a DraftEntry, and `isListed`. A draft that leaves the list stays as it last was. */
export function DraftRoute ({ Content }) {
  const dispatch = useDispatch()
  const { goBack } = useAppNavigation()
  const { draftId } = useParams()
  const listedEntry = useSelector(selectDraftEntries).find(({ key }) => key === draftId)
  const [entry, setEntry] = useState(listedEntry)
  if (listedEntry && listedEntry !== entry) setEntry(listedEntry)
  const draft = entry?.draft

  // Release Detail can then show these releases offline.
  useEffect(() => {
    if (draft) dispatch(releaseActions.receiveCatalogueSummaries([draft.release, ...draft.matches].filter(Boolean)))
  }, [dispatch, draft])

  if (entry) return <Content entry={entry} isListed={listedEntry !== undefined} />
  return (
    <Screen>
      <ScreenHeader title='To add' leadingButton={{ onPress: goBack }} />
      <EmptyState {...UNLISTED_DRAFT_NOTICE} />
    </Screen>
  )
}
