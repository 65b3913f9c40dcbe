// The storage that the app uses, and "Clear cache".

import { useEffect } from 'react'
import { useDispatch, useSelector } from 'react-redux'

import { selectHasMeasurementFailed, selectStorageUsage } from '#core/settings/selectors.js'
import { settingsActions } from '#core/settings/slice.js'
import { Button } from '#views/components/button.jsx'
import { FieldRow, Note, Section } from '#views/components/section.jsx'
import { TextSkeleton } from '#views/components/skeleton.jsx'
import { ConfirmSheet } from '#views/sheets/confirm-sheet.jsx'
import { useSheet } from '#views/sheets/use-sheet.js'
import { formatByteCount } from '#views/text/counts.js'

const CLEAR_CACHE_MESSAGE =
  'This removes saved covers, release details and prices. They download again at the next sync. ' +
  'Until then you will have no covers, tracklists, prices or barcode matches offline. Your lists and sign-in stay.'

export function StorageSection () {
  const dispatch = useDispatch()
  const { openSheet } = useSheet()
  const usage = useSelector(selectStorageUsage)
  const hasFailed = useSelector(selectHasMeasurementFailed)
  const clearCache = () => dispatch(settingsActions.clearCache())
  const sheet = (
    <ConfirmSheet
      title='Clear the cache?'
      message={CLEAR_CACHE_MESSAGE}
      confirmLabel='Clear cache'
      onConfirm={clearCache}
    />
  )

  useEffect(() => {
    dispatch(settingsActions.openStorageUsage())
    return () => { dispatch(settingsActions.closeStorageUsage()) }
  }, [dispatch])

  return (
    <Section title='Storage'>
      {hasFailed && <Note>The storage in use couldn’t be measured.</Note>}
      {!usage && !hasFailed && <TextSkeleton label='Measuring storage' />}
      {usage && (
        <>
          <FieldRow label='Storage used' value={formatByteCount(usage.databaseByteCount + usage.imageByteCount)} />
          <FieldRow label='Of that, covers' value={formatByteCount(usage.imageByteCount)} />
          <FieldRow label='Free on this phone' value={formatByteCount(usage.freeByteCount)} />
        </>
      )}
      <Button label='Clear cache' onPress={() => openSheet(sheet)} />
    </Section>
  )
}
