import { legacy_createStore as createStore } from '@reduxjs/toolkit'
import { act, render, screen } from '@testing-library/react-native'
import { Text } from 'react-native'
import { Provider } from 'react-redux'
import { accountActions } from '#core/account/slice.js'
import { connectionActions } from '#core/api/slice.js'
import { pendingActionEvents } from '#core/entities/pending-action-slice.js'
import { rootReducer } from '#core/reducers.js'
import { bulkEvents } from '#core/writes/bulk-slice.js'
import { ServicesContext } from '#views/hooks/use-services.js'
import { BulkProgress } from '#views/layouts/bulk-progress.jsx'

const run = { id: 'run', operation: 'remove' }
const services = { KeepAwake: () => <Text>Screen stays on</Text> }

/** Renders a run of one removal, and returns a function that dispatches its parameters. */
function renderRun () {
  const store = createStore(rootReducer)
  const dispatchAll = (...actions) => act(() => { actions.forEach(action => store.dispatch(action)) })
  render(<Provider store={store}><ServicesContext value={services}><BulkProgress /></ServicesContext></Provider>)
  dispatchAll(
    accountActions.finishLaunch({ hasSession: true }),
    bulkEvents.startRun({ run }),
    pendingActionEvents.addWaitingActions([{ id: 'a', kind: 'removeCollection', releaseId: 1, instanceId: 10, run }])
  )
  return dispatchAll
}

const passMinute = () => act(() => { jest.advanceTimersByTime(60_000) })

beforeEach(() => { jest.useFakeTimers() })

test('the screen stays on during a run, but not while it is paused without a connection', () => {
  const dispatchAll = renderRun()
  expect(screen.getByText('Screen stays on')).toBeOnTheScreen()
  dispatchAll(connectionActions.setNetworkState({ isConnected: false }))
  expect(screen.getByText(/^Paused/)).toBeOnTheScreen()
  expect(screen.queryByText('Screen stays on')).toBeNull()
})

test('a summary leaves by itself only while the app is in the foreground', () => {
  const dispatchAll = renderRun()
  dispatchAll(connectionActions.setAppState({ isForeground: false }))
  dispatchAll(pendingActionEvents.removeActions({ ids: ['a'] }), bulkEvents.recordSuccess())
  passMinute()
  expect(screen.getByText('1 record removed')).toBeOnTheScreen()
  dispatchAll(connectionActions.setAppState({ isForeground: true }))
  passMinute()
  expect(screen.queryByTestId('bulk-progress')).toBeNull()
})

test('a summary with a failure stays', () => {
  const dispatchAll = renderRun()
  dispatchAll(pendingActionEvents.updateAction({ id: 'a', state: 'failed' }))
  passMinute()
  expect(screen.getByText('0 of 1 record removed')).toBeOnTheScreen()
})
