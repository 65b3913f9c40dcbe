// Changes that Discogs rejected or has not confirmed, each with what Retry would write.

import { useState } from 'react'
import { StyleSheet, View } from 'react-native'
import { shallowEqual, useDispatch, useSelector } from 'react-redux'

import { selectCanWrite } from '#core/account/selectors.js'
import { writeActions } from '#core/writes/actions.js'
import { bulkActions } from '#core/writes/bulk-slice.js'
import { selectUnsettledActions } from '#core/writes/selectors.js'
import { spacing } from '#styles/metrics.js'
import { Button, ButtonRow } from '#views/components/button.jsx'
import { FieldRow, Note, Section } from '#views/components/section.jsx'
import { Text } from '#views/components/text.jsx'
import { useFailureToastDismissal } from '#views/hooks/use-failure-toast-dismissal.js'
import { BulkProgress } from '#views/layouts/bulk-progress.jsx'
import { ConfirmSheet } from '#views/sheets/confirm-sheet.jsx'
import { useSheet } from '#views/sheets/use-sheet.js'
import { formatCount, formatQuantity } from '#views/text/counts.js'
import { joinParts } from '#views/text/labels.js'
import { selectCopyDescription, selectOutcomeText, selectWrittenValues } from '#views/text/writes.js'

const PAGE_ENTRY_COUNT = 10

function areRowsEqual (firstRows, secondRows) {
  return firstRows.length === secondRows.length && firstRows.every((row, index) => shallowEqual(row, secondRows[index]))
}

function ActionEntry ({ action, retryVariant }) {
  const { id, state: actionState, release, isUnconfirmed } = action
  const dispatch = useDispatch()
  const { title, message } = useSelector(state => selectOutcomeText(state, action), shallowEqual)
  const copyDescription = useSelector(state => selectCopyDescription(state, action))
  const writtenValues = useSelector(state => selectWrittenValues(state, action), areRowsEqual)
  const isRunning = actionState === 'queued'
  const canRetry = useSelector(selectCanWrite) && !isRunning
  const dismissAction = () => dispatch(writeActions.dismissActions({ ids: [id] }))
  const retryAction = () => dispatch(writeActions.retryAction({ id }))
  const buttons = [
    { label: 'Dismiss', isDisabled: isRunning, onPress: dismissAction },
    { label: 'Retry', variant: retryVariant, isDisabled: !canRetry, onPress: retryAction }
  ]
  return (
    <View style={styles.entry}>
      <View accessible>
        <Text variant='secondaryBold' color={isUnconfirmed ? 'warning' : 'error'}>{title}</Text>
        <Text variant='secondary'>{joinParts([release.title, release.artistCredit])}</Text>
        {copyDescription !== '' && <Note>{copyDescription}</Note>}
      </View>
      {writtenValues.map((row, index) => <FieldRow key={index} {...row} />)}
      <Note>{isUnconfirmed ? message : `At the last try: ${message}`}</Note>
      <ButtonRow buttons={buttons} />
    </View>
  )
}

function GroupButtons ({ ids }) {
  const dispatch = useDispatch()
  const { openSheet } = useSheet()
  const canWrite = useSelector(selectCanWrite)
  const retryActions = () => dispatch(bulkActions.retryActions({ ids }))
  const confirmDismissal = () => openSheet(
    <ConfirmSheet
      title={`Dismiss ${formatQuantity(ids.length, 'change')}?`}
      message='They leave this list and are not sent again.'
      confirmLabel='Dismiss'
      onConfirm={() => dispatch(writeActions.dismissActions({ ids }))}
    />
  )
  const buttons = [
    { label: 'Dismiss all', onPress: confirmDismissal },
    { label: `Retry all ${formatCount(ids.length)}`, variant: 'primary', isDisabled: !canWrite, onPress: retryActions }
  ]
  return <ButtonRow buttons={buttons} />
}

function ActionGroup ({ title, actions }) {
  const [shownCount, setShownCount] = useState(PAGE_ENTRY_COUNT)
  if (actions.length === 0) return null

  const failedIds = actions.filter(action => action.state === 'failed').map(({ id }) => id)
  const hasGroupButtons = failedIds.length > 1
  const moreCount = Math.min(actions.length - shownCount, PAGE_ENTRY_COUNT)
  const showMore = () => setShownCount(shownCount + PAGE_ENTRY_COUNT)
  return (
    <Section title={title} gap={spacing.lg}>
      {hasGroupButtons && <GroupButtons ids={failedIds} />}
      {actions.slice(0, shownCount).map(action => (
        <ActionEntry key={action.id} action={action} retryVariant={hasGroupButtons ? 'secondary' : 'primary'} />
      ))}
      {moreCount > 0 && <Button label={`Show ${moreCount} more`} onPress={showMore} />}
    </Section>
  )
}

export function UnsettledActionsSection () {
  const actions = useSelector(selectUnsettledActions)
  useFailureToastDismissal()
  return (
    <>
      <BulkProgress />
      <ActionGroup title='Changes not saved' actions={actions.filter(action => !action.isUnconfirmed)} />
      <ActionGroup title='Changes not confirmed' actions={actions.filter(action => action.isUnconfirmed)} />
    </>
  )
}

const styles = StyleSheet.create({
  entry: { gap: spacing.sm }
})
