import { createSlice } from '@reduxjs/toolkit'

const slice = createSlice({
  name: 'bulkWrites',
  initialState: {},
  reducers: { editCopies () {}, removeCopies () {}, editWants () {}, removeWants () {}, addDrafts () {} }
})

export const bulkActions = slice.actions
export const bulkReducer = slice.reducer
