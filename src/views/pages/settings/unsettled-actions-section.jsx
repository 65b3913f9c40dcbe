// Changes that Discogs rejected or has not confirmed, each with what Retry would write.

import { StyleSheet, View } from 'react-native'
import { shallowEqual, useDispatch, useSelector } from 'react-redux'

import { selectCanWrite } from '#core/account/selectors.js'
import { writeActions } from '#core/writes/actions.js'
import { selectUnsettledActions } from '#core/writes/selectors.js'
import { spacing } from '#styles/metrics.js'
import { ButtonRow } from '#views/components/button.jsx'
import { FieldRow, Note, Section } from '#views/components/section.jsx'
import { Text } from '#views/components/text.jsx'
import { useFailureToastDismissal } from '#views/hooks/use-failure-toast-dismissal.js'
import { selectCopyDescription, selectOutcomeText, selectWrittenValues } from '#views/text/writes.js'

function areRowsEqual (firstRows, secondRows) {
  return firstRows.length === secondRows.length && firstRows.every((row, index) => shallowEqual(row, secondRows[index]))
}

function ActionEntry ({ action }) {
  const { id, state: actionState, release, isUnconfirmed } = action
  const dispatch = useDispatch()
  const { title, message } = useSelector(state => selectOutcomeText(state, action), shallowEqual)
  const copyDescription = useSelector(state => selectCopyDescription(state, action))
  const writtenValues = useSelector(state => selectWrittenValues(state, action), areRowsEqual)
  const isRunning = actionState === 'queued'
  const canRetry = useSelector(selectCanWrite) && !isRunning
  const dismissAction = () => dispatch(writeActions.dismissAction({ id }))
  const retryAction = () => dispatch(writeActions.retryAction({ id }))
  const buttons = [
    { label: 'Dismiss', isDisabled: isRunning, onPress: dismissAction },
    { label: 'Retry', variant: 'primary', isDisabled: !canRetry, onPress: retryAction }
  ]
  return (
    <View style={styles.entry}>
      <View accessible>
        <Text variant='secondaryBold' color={isUnconfirmed ? 'warning' : 'error'}>{title}</Text>
        <Text variant='secondary'>{`${release.title} · ${release.artistCredit}`}</Text>
        {copyDescription !== '' && <Note>{copyDescription}</Note>}
      </View>
      {writtenValues.map((row, index) => <FieldRow key={index} {...row} />)}
      <Note>{isUnconfirmed ? message : `At the last try: ${message}`}</Note>
      <ButtonRow buttons={buttons} />
    </View>
  )
}

function ActionGroup ({ title, actions }) {
  if (actions.length === 0) return null
  return (
    <Section title={title} gap={spacing.lg}>
      {actions.map(action => <ActionEntry key={action.id} action={action} />)}
    </Section>
  )
}

export function UnsettledActionsSection () {
  const actions = useSelector(selectUnsettledActions)
  useFailureToastDismissal()
  return (
    <>
      <ActionGroup title='Changes not saved' actions={actions.filter(action => !action.isUnconfirmed)} />
      <ActionGroup title='Changes not confirmed' actions={actions.filter(action => action.isUnconfirmed)} />
    </>
  )
}

const styles = StyleSheet.create({
  entry: { gap: spacing.sm }
})
