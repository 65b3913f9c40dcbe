// What the user has of this release: the copies, the want, and other pressings of the same album.

import { Fragment } from 'react'
import { StyleSheet, View } from 'react-native'
import { useSelector } from 'react-redux'

import { MAX_RATING } from '@sleevecase/common/limits.js'

import { getFieldValue } from '#core/entities/fields.js'
import { selectFields } from '#core/entities/list-selectors.js'
import { selectTargetPrices } from '#core/entities/selectors.js'
import { formatMoney } from '#core/text/money.js'
import { formatFormats, formatLabels, formatVariant } from '#core/text/release-text.js'
import { spacing } from '#styles/metrics.js'
import { Button, ButtonRow } from '#views/components/button.jsx'
import { OwnershipBadge } from '#views/components/ownership-badges.jsx'
import { useCountry } from '#views/components/result-facts.jsx'
import { Divider, FieldRow, Note, Section } from '#views/components/section.jsx'
import { Text } from '#views/components/text.jsx'
import { Touchable } from '#views/components/touchable.jsx'
import { useOwnership } from '#views/hooks/use-ownership.js'
import { selectIsWriteDisabled } from '#views/hooks/use-release-actions.jsx'
import { useAppNavigation } from '#views/navigation/use-app-navigation.js'
import { RemoveCopySheet } from '#views/sheets/remove-copy-sheet.jsx'
import { useSheet } from '#views/sheets/use-sheet.js'
import { formatDate } from '#views/text/dates.js'
import { joinParts } from '#views/text/labels.js'
import { describeOrigin } from '#views/text/pressings.js'

import { useEditActions } from './use-edit-actions.jsx'
import { useReleaseCopies } from './use-release-copies.js'

const formatRating = rating => rating > 0 && `${rating} of ${MAX_RATING}`

function CopySections ({ release }) {
  const copies = useReleaseCopies(release)
  const { openSheet } = useSheet()
  const { openCopyEditor } = useEditActions(release)
  const fields = useSelector(selectFields)
  const isDisabled = useSelector(state => selectIsWriteDisabled(state, release.id))

  return copies.map((copy, index) => {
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
        <FieldRow label='Rating' value={formatRating(copy.rating)} />
        {fields.map(field => <FieldRow key={field.id} label={field.name} value={getFieldValue(copy, field)} />)}
        <ButtonRow buttons={buttons} />
      </Section>
    )
  })
}

function WantSection ({ release, wantItem }) {
  const { openWantEditor } = useEditActions(release)
  const targetPrice = useSelector(state => selectTargetPrices(state).get(release.id))
  return (
    <Section title='Your want'>
      <FieldRow label='Added' value={formatDate(wantItem.dateAdded)} />
      <FieldRow label='Rating' value={formatRating(wantItem.rating)} />
      <FieldRow label='Target price' value={targetPrice && formatMoney(targetPrice)} />
      <FieldRow label='Notes' value={wantItem.notes} />
      <Button label='Edit want' onPress={openWantEditor} />
    </Section>
  )
}

function OtherPressing ({ pressing, relation }) {
  const { openRelease } = useAppNavigation()
  const { id, year, formats, labels } = pressing
  const origin = describeOrigin({ year, country: useCountry(pressing) })
  return (
    <Touchable style={styles.pressing} onPress={() => openRelease(id)}>
      <View style={styles.pressingTitle}>
        <Text variant='secondaryBold' style={styles.origin}>{origin}</Text>
        <OwnershipBadge relation={relation} />
      </View>
      <Note>{joinParts([formatLabels(labels), formatFormats(formats), formatVariant(formats)])}</Note>
    </Touchable>
  )
}

export function OwnershipSections ({ release }) {
  const { copies, wantItem, ownedPressings, wantedPressings } = useOwnership(release)
  const pressings = [...new Set([...ownedPressings, ...wantedPressings])]
  return (
    <>
      {copies.length > 0 && <CopySections release={release} />}
      {wantItem && <WantSection release={release} wantItem={wantItem} />}
      {pressings.length > 0 && (
        <Section title='Your other pressings'>
          {pressings.map((pressing, index) => (
            <Fragment key={pressing.id}>
              {index > 0 && <Divider />}
              <OtherPressing pressing={pressing} relation={ownedPressings.includes(pressing) ? 'owned' : 'wanted'} />
            </Fragment>
          ))}
        </Section>
      )}
    </>
  )
}

const styles = StyleSheet.create({
  pressing: { gap: spacing.xs },
  pressingTitle: { flexDirection: 'row', flexWrap: 'wrap', alignItems: 'center', columnGap: spacing.sm },
  origin: { flexGrow: 1, flexShrink: 1 }
})
