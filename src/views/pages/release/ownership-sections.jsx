// What the user has of this release: the copies, the want, and other pressings of the same album.

import { Fragment } from 'react'
import { useSelector } from 'react-redux'

import { MAX_RATING } from '@sleevecase/common/limits.js'

import { getFieldValue } from '#core/entities/fields.js'
import { selectFields } from '#core/entities/list-selectors.js'
import { formatFormats, formatLabels, formatVariant } from '#core/text/release-text.js'
import { ButtonRow } from '#views/components/button.jsx'
import { OwnershipBadges } from '#views/components/ownership-badges.jsx'
import { Divider, FieldRow, Note, Section } from '#views/components/section.jsx'
import { Text } from '#views/components/text.jsx'
import { Touchable } from '#views/components/touchable.jsx'
import { useCopyDetails } from '#views/hooks/use-copy-details.js'
import { useOwnership } from '#views/hooks/use-ownership.js'
import { selectIsWriteDisabled } from '#views/hooks/use-release-actions.jsx'
import { useAppNavigation } from '#views/navigation/use-app-navigation.js'
import { RemoveCopySheet } from '#views/sheets/remove-copy-sheet.jsx'
import { useSheet } from '#views/sheets/use-sheet.js'
import { formatDate } from '#views/text/dates.js'
import { joinParts } from '#views/text/labels.js'

import { useEditActions } from './use-edit-actions.jsx'

function CopySections ({ release, copies }) {
  const { openSheet } = useSheet()
  const { openCopyEditor } = useEditActions(release)
  const fields = useSelector(selectFields)
  const isDisabled = useSelector(state => selectIsWriteDisabled(state, release.id))

  return useCopyDetails(copies).map((copy, index) => {
    const copyName = copies.length === 1 ? 'copy' : `copy ${index + 1} of ${copies.length}`
    const editCopy = () => openCopyEditor(copy.instanceId)
    const removeCopy = () => openSheet(<RemoveCopySheet release={release} copies={[copy]} />)
    const buttons = [
      { label: 'Edit', 'aria-label': `Edit your ${copyName}`, isDisabled, onPress: editCopy },
      { label: 'Remove from collection', isDisabled, onPress: removeCopy }
    ]
    return (
      <Section key={copy.instanceId} title={`Your ${copyName}`}>
        <FieldRow label='Folder' value={copy.folderName} />
        <FieldRow label='Added' value={formatDate(copy.dateAdded)} />
        <FieldRow label='Rating' value={copy.rating > 0 && `${copy.rating} of ${MAX_RATING}`} />
        {fields.map(field => <FieldRow key={field.id} label={field.name} value={getFieldValue(copy, field)} />)}
        <ButtonRow buttons={buttons} />
      </Section>
    )
  })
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
      {copies.length > 0 && <CopySections release={release} copies={copies} />}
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
