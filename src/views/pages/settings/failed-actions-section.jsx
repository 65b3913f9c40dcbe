// Changes that did not reach the catalogue, each with Retry and Dismiss.

import { StyleSheet, View } from 'react-native'
import { useDispatch, useSelector } from 'react-redux'

import { selectCanWrite } from '#core/account/selectors.js'
import { selectFailedActions } from '#core/entities/list-selectors.js'
import { writeActions } from '#core/writes/actions.js'
import { spacing } from '#styles/metrics.js'
import { ButtonRow } from '#views/components/button.jsx'
import { Note, Section } from '#views/components/section.jsx'
import { Text } from '#views/components/text.jsx'
import { getErrorMessage, getWriteFailureTitle } from '#views/text/error-messages.js'

export function FailedActionsSection () {
  const dispatch = useDispatch()
  const failedActions = useSelector(selectFailedActions)
  const canWrite = useSelector(selectCanWrite)
  if (failedActions.length === 0) return null

  const dismissAction = id => dispatch(writeActions.dismissAction({ id }))
  const retryAction = id => dispatch(writeActions.retryAction({ id }))
  const createButtons = id => [
    { label: 'Dismiss', onPress: () => dismissAction(id) },
    { label: 'Retry', variant: 'primary', isDisabled: !canWrite, onPress: () => retryAction(id) }
  ]
  return (
    <Section title='Changes not saved' gap={spacing.md}>
      {failedActions.map(({ id, kind, error, release }) => (
        <View key={id} style={styles.action}>
          <View accessible>
            <Text variant='secondaryBold' color='error'>{getWriteFailureTitle(kind)}</Text>
            <Text variant='secondary'>{`${release.title} · ${release.artistCredit}`}</Text>
            <Note>{getErrorMessage(error)}</Note>
          </View>
          <ButtonRow buttons={createButtons(id)} />
        </View>
      ))}
    </Section>
  )
}

const styles = StyleSheet.create({
  action: { gap: spacing.sm }
})
