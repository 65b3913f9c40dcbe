// The code being looked up, with what the disk and the catalogue answered, and the stack being scanned.
// Matches among listed releases are derived by selectScan, so they need no state.

import { createSlice } from '@reduxjs/toolkit'

import { createCode, getCodeKey } from '#core/catalogue/codes.js'

const NEW_LOOKUP = {
  /** Of the catalogue request: 'loading', 'ready' or 'failed'. */
  status: 'loading',
  errorCode: null,
  /** On the backend's clock, which also dates prices. */
  answeredAtMs: null,
  /** The search rows that carry the code. */
  releases: [],
  /** The search rows whose catalogue number only resembles it. */
  similarReleases: [],
  /** Of the disk read, with the values of `status`. */
  storageStatus: 'loading',
  /** Each stored Pressing that carries the code, with its `masterId`. The master may no longer be listed. */
  pressings: []
}

const EMPTY_STACK = {
  codeKeys: [],
  /** The grades of the next records. */
  fieldValues: [],
  /** The draft that the latest new code became. */
  latestDraftId: null
}

export const { actions: scannerActions, reducer: scannerReducer } = createSlice({
  name: 'scanner',
  initialState: { lookup: null, stack: EMPTY_STACK },
  reducers: {
    /** The payload is a Code, or `{ barcode }`. For the current code, it repeats the disk read and a failed request. */
    lookUpCode (state, { payload }) {
      const code = createCode(payload)
      const isCurrentCode = state.lookup !== null && getCodeKey(state.lookup.code) === getCodeKey(code)
      if (!isCurrentCode) state.lookup = { ...NEW_LOOKUP, code }
      else if (state.lookup.status === 'failed') Object.assign(state.lookup, { status: 'loading', errorCode: null })
      state.lookup.storageStatus = 'loading'
    },
    receiveMatches ({ lookup }, { payload: { releases, similarReleases = [], answeredAtMs = null } }) {
      Object.assign(lookup, { status: 'ready', releases, similarReleases, answeredAtMs })
    },
    failLookup ({ lookup }, { payload: { errorCode } }) {
      Object.assign(lookup, { status: 'failed', errorCode })
    },
    startStorageRead ({ lookup }) {
      lookup.storageStatus = 'loading'
    },
    receivePressings ({ lookup }, { payload: { pressings } }) {
      Object.assign(lookup, { storageStatus: 'ready', pressings })
    },
    failStorageRead ({ lookup }) {
      lookup.storageStatus = 'failed'
    },
    clearScan (state) {
      state.lookup = null
    },
    keepScan () {},

    /** The payload is a Code, or `{ barcode }`. */
    addToStack () {},
    /** `draftId` is undefined for a code that was kept already. */
    receiveStackCode ({ stack }, { payload: { codeKey, draftId = stack.latestDraftId } }) {
      if (!stack.codeKeys.includes(codeKey)) stack.codeKeys.push(codeKey)
      stack.latestDraftId = draftId
    },
    setStackGrades ({ stack }, { payload: { fieldValues } }) {
      stack.fieldValues = fieldValues
    },
    closeScanner: () => ({ lookup: null, stack: EMPTY_STACK })
  }
})
