// The states of To add and of the forms that are slow to reach in Chromium. The store is preloaded, and no saga runs.

import { configureStore } from '@reduxjs/toolkit'
import { act, fireEventAsync, renderAsync, screen } from '@testing-library/react-native'
import { GestureHandlerRootView } from 'react-native-gesture-handler'
import { Provider } from 'react-redux'
import { NativeRouter } from 'react-router-native'
import { accountActions } from '#core/account/slice.js'
import { connectionActions } from '#core/api/slice.js'
import { createCode } from '#core/catalogue/codes.js'
import { createDraft } from '#core/drafts/records.js'
import { draftActions } from '#core/drafts/slice.js'
import { MAX_DRAFT_COUNT } from '#core/entities/drafts.js'
import { rootReducer } from '#core/reducers.js'
import { selectScan } from '#core/scanner/selectors.js'
import { scannerActions } from '#core/scanner/slice.js'
import { MAX_BULK_ACTION_COUNT, bulkActions } from '#core/writes/bulk-slice.js'
import { applyTableChanges, createState, createSummary } from '#test/support/store-state.js'
import { SelectionActions } from '#views/components/selection-actions.jsx'
import { ServicesContext } from '#views/hooks/use-services.js'
import { NavigationContext } from '#views/navigation/use-app-navigation.js'
import { DraftsPage } from '#views/pages/drafts/drafts-page.jsx'
import { NewDraftPage } from '#views/pages/drafts/new-draft-page.jsx'
import { EditCopyPage } from '#views/pages/edit-copy-page.jsx'
import { ScanResult } from '#views/pages/scanner/scan-result.jsx'
import { StackPanel } from '#views/pages/scanner/stack-panel.jsx'
import { SheetHost } from '#views/sheets/sheet-host.jsx'

const SETTLE_DURATION_MS = 400
const DRAFT_DEFAULTS = { createdAt: '2026-06-15T12:00:00.000Z', folderId: 1 }
const IMAGE_STATE = { status: 'unavailable' }
const SERVICES = {
  createRandomId: () => 'new',
  imageCache: { subscribe: () => () => {}, getImageState: () => IMAGE_STATE }
}

const createIds = count => Array.from({ length: count }, (_, index) => index + 1)
const createReadyDrafts = count =>
  createIds(count).map(id => createDraft({ ...DRAFT_DEFAULTS, id: String(id), release: createSummary({ id }) }))
const getButton = name => screen.getByRole('button', { name })
const setConnected = isConnected => connectionActions.setNetworkState({ isConnected })
const onAction = jest.fn()

function createStore ({ drafts = [] } = {}) {
  const state = applyTableChanges(createState([]), { upsert: { drafts } })
  const recordActions = () => dispatchNext => action => {
    onAction(action)
    return dispatchNext(action)
  }
  const store = configureStore({ reducer: rootReducer, preloadedState: state, middleware: () => [recordActions] })
  store.dispatch(accountActions.finishLaunch({ hasSession: true }))
  return store
}

function renderScreen (element, store) {
  return renderAsync(
    <GestureHandlerRootView>
      <Provider store={store}>
        <ServicesContext value={SERVICES}>
          <NativeRouter future={{ v7_startTransition: false, v7_relativeSplatPath: true }}>
            <NavigationContext value={{}}><SheetHost>{element}</SheetHost></NavigationContext>
          </NativeRouter>
        </ServicesContext>
      </Provider>
    </GestureHandlerRootView>
  )
}

async function pressButton (name) {
  await fireEventAsync.press(getButton(name), { nativeEvent: {} })
  await act(() => jest.advanceTimersByTimeAsync(SETTLE_DURATION_MS))
}

jest.useFakeTimers()

test('during the first sync, Add needs a confirmation, which is disabled offline', async () => {
  const store = createStore({ drafts: createReadyDrafts(2) })
  const expectedAction = bulkActions.addDrafts({ draftIds: ['1', '2'] })
  await renderScreen(<DraftsPage />, store)
  await pressButton('Add 2')
  expect(screen.getByRole('heading', { name: 'Add without checking for duplicates?' })).toBeOnTheScreen()
  expect(onAction).not.toHaveBeenCalledWith(expectedAction)
  await act(async () => store.dispatch(setConnected(false)))
  expect(getButton('Add 2')).toBeDisabled()
  await act(async () => store.dispatch(setConnected(true)))
  await pressButton('Add 2')
  expect(onAction).toHaveBeenCalledWith(expectedAction)
})

test('Keep retains the createdAt of a code that was only scanned', async () => {
  const code = createCode({ barcode: '4006381333931' })
  const draft = createDraft({ ...DRAFT_DEFAULTS, id: '1', code, isKept: false })
  await renderScreen(<DraftsPage />, createStore({ drafts: [draft] }))
  await pressButton(/^Keep:/)
  expect(onAction).toHaveBeenCalledWith(draftActions.keepDraft({ code, createdAt: draft.createdAt }))
})

test('at MAX_DRAFT_COUNT, the form for a new draft and a stack show the limit', async () => {
  const store = createStore({ drafts: createReadyDrafts(MAX_DRAFT_COUNT) })
  for (const element of [<StackPanel key='stack' />, <NewDraftPage key='form' />]) {
    await renderScreen(element, store)
    expect(screen.getByText('The limit is 1,000 entries. Add or remove some to make room.')).toBeOnTheScreen()
  }
  expect(getButton('Keep to add')).toBeDisabled()
})

test('at MAX_DRAFT_COUNT, an unanswered scan says that its code was not stored', async () => {
  const store = createStore({ drafts: createReadyDrafts(MAX_DRAFT_COUNT) })
  store.dispatch(scannerActions.lookUpCode({ barcode: '4006381333931' }))
  store.dispatch(scannerActions.failLookup({ errorCode: 'offline' }))
  await renderScreen(<ScanResult scan={selectScan(store.getState())} nextButton={{ label: 'Scan next' }} />, store)
  expect(screen.getByText(/^This barcode was not saved\./)).toBeOnTheScreen()
  expect(screen.queryByText(/is in To add/)).toBeNull()
})

test('the actions of a selection are disabled only above MAX_BULK_ACTION_COUNT, with the reason', async () => {
  const renderActions = count =>
    renderScreen(<SelectionActions listType='collection' itemIds={createIds(count)} />, createStore())
  await renderActions(MAX_BULK_ACTION_COUNT)
  expect(getButton('Move')).toBeEnabled()
  await renderActions(MAX_BULK_ACTION_COUNT + 1)
  expect(screen.getByText('Sleevecase changes up to 5,000 at a time. You chose 5,001.')).toBeOnTheScreen()
  for (const name of ['Move', 'Edit', 'Remove']) expect(getButton(name)).toBeDisabled()
})

test('Edit copy shows a notice for a copy that was removed before it opened', async () => {
  await renderScreen(<EditCopyPage />, createStore())
  expect(screen.getByText('This copy is gone')).toBeOnTheScreen()
  expect(getButton('Save')).toBeDisabled()
})
