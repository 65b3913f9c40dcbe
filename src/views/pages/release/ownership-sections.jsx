// What the user has of this release: the copies, the want, and other pressings of the same album.

import { Fragment } from 'react'
import { useSelector } from 'react-redux'
import { generatePath } from 'react-router-native'

import { MAX_RATING } from '@sleevecase/common/limits.js'

import { getFieldValue } from '#core/entities/fields.js'
import { selectFields } from '#core/entities/list-selectors.js'
import { formatFormats, formatLabels, formatVariant } from '#core/text/release-text.js'
import { Button } from '#views/components/button.jsx'
import { OwnershipBadges } from '#views/components/ownership-badges.jsx'
import { Divider, FieldRow, Note, Section } from '#views/components/section.jsx'
import { Text } from '#views/components/text.jsx'
import { Touchable } from '#views/components/touchable.jsx'
import { useCopyDetails } from '#views/hooks/use-copy-details.js'
import { useOwnership } from '#views/hooks/use-ownership.js'
import { selectIsWriteDisabled } from '#views/hooks/use-release-actions.jsx'
import { PATHS } from '#views/navigation/paths.js'
import { useAppNavigation } from '#views/navigation/use-app-navigation.js'
import { formatDate } from '#views/text/dates.js'
import { joinParts } from '#views/text/labels.js'

function CopySections ({ releaseId, copies }) {
  const { openScreen } = useAppNavigation()
  const fields = useSelector(selectFields)
  const isDisabled = useSelector(state => selectIsWriteDisabled(state, releaseId))
  const openCopyEditor = instanceId => openScreen(generatePath(PATHS.editCopy, { instanceId }))
  return useCopyDetails(copies).map(({ instanceId, ...copy }, index) => (
    <Section key={instanceId} title={copies.length === 1 ? 'Your copy' : `Your copy ${index + 1} of ${copies.length}`}>
      <FieldRow label='Folder' value={copy.folderName} />
      <FieldRow label='Added' value={formatDate(copy.dateAdded)} />
      <FieldRow label='Rating' value={copy.rating > 0 && `${copy.rating} of ${MAX_RATING}`} />
      {fields.map(field => <FieldRow key={field.id} label={field.name} value={getFieldValue(copy, field)} />)}
      <Button label='Edit copy' isDisabled={isDisabled} onPress={() => openCopyEditor(instanceId)} />
    </Section>
  ))
}

function describePressing ({ year, formats }) {
  return joinParts([year, formatFormats(formats), formatVariant(formats)])
}

function PressingsSection ({ pressings }) {
  const { openRelease } = useAppNavigation()
  return (
    <Section title='Your other pressings'>
      {pressings.map((pressing, index) => (
        <Fragment key={pressing.id}>
          {index > 0 && <Divider />}
          <Touchable onPress={() => openRelease(pressing.id)}>
            <Text variant='secondary'>{describePressing(pressing)}</Text>
            <Note>{formatLabels(pressing.labels)}</Note>
            <OwnershipBadges release={pressing} showsOtherPressings={false} />
          </Touchable>
        </Fragment>
      ))}
    </Section>
  )
}

export function OwnershipSections ({ release }) {
  const { copies, wantItem, ownedPressings, wantedPressings } = useOwnership(release)
  const pressings = [...new Set([...ownedPressings, ...wantedPressings])]
  return (
    <>
      {copies.length > 0 && <CopySections releaseId={release.id} copies={copies} />}
      {wantItem && (
        <Section title='On your wantlist'>
          <FieldRow label='Added' value={formatDate(wantItem.dateAdded)} />
          <FieldRow label='Notes' value={wantItem.notes} />
        </Section>
      )}
      {pressings.length > 0 && <PressingsSection pressings={pressings} />}
    </>
  )
}
