// Stands where the tracklist goes while the detail is loading, unavailable or failed.

import { useDispatch, useSelector } from 'react-redux'

import { selectCanWrite } from '#core/account/selectors.js'
import { selectDetailStatus } from '#core/releases/selectors.js'
import { releaseActions } from '#core/releases/slice.js'
import { Button } from '#views/components/button.jsx'
import { Section } from '#views/components/section.jsx'
import { TextSkeleton } from '#views/components/skeleton.jsx'
import { Text } from '#views/components/text.jsx'

/** The content of a section whose data is absent. `subject` is a plural noun, such as "Prices". */
export function MissingData ({ subject, status, onRetry }) {
  const isOnline = useSelector(selectCanWrite)
  if (status === 'notFound') {
    return <Text variant='secondary' color='textSecondary'>Discogs no longer lists this release.</Text>
  }
  const isLoading = status !== 'failed' && (isOnline || status === 'loading')
  if (isLoading) return <TextSkeleton label={`${subject} are loading`} />

  const message = isOnline ? `${subject} couldn’t be loaded.` : `${subject} aren’t saved on this phone yet.`
  return (
    <>
      <Text variant='secondary' color='textSecondary'>{message}</Text>
      {isOnline && <Button label='Retry' onPress={onRetry} />}
    </>
  )
}

export function DetailPlaceholder ({ title, releaseId }) {
  const dispatch = useDispatch()
  const status = useSelector(state => selectDetailStatus(state, releaseId))
  const reloadRelease = () => dispatch(releaseActions.reloadRelease({ releaseId }))
  return (
    <Section title={title}>
      <MissingData subject='Details' status={status} onRetry={reloadRelease} />
    </Section>
  )
}
