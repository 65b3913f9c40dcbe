// The barcode being looked up. Matches among listed releases are derived by selectScan, so they need no state.

import { createAction, createSlice } from '@reduxjs/toolkit'

const scannerSlice = createSlice({
  name: 'scanner',
  initialState: { lookup: null },
  reducers: {
    lookUpBarcode (state, { payload: { barcode } }) {
      if (state.lookup?.barcode === barcode && state.lookup.status !== 'failed') return
      state.lookup = { barcode, status: 'loading', errorCode: null, releases: [] }
    },
    receiveMatches ({ lookup }, { payload: { releases } }) {
      Object.assign(lookup, { status: 'ready', releases })
    },
    failLookup ({ lookup }, { payload: { errorCode } }) {
      Object.assign(lookup, { status: 'failed', errorCode })
    },
    clearScan (state) {
      state.lookup = null
    }
  }
})

export const scannerActions = {
  ...scannerSlice.actions,
  dismissDeferredBarcode: createAction('scanner/dismissDeferredBarcode')
}
export const scannerReducer = scannerSlice.reducer
