import { createSlice } from '@reduxjs/toolkit'

const slice = createSlice({ name: 'export', initialState: {}, reducers: {} })

export const exportActions = slice.actions
export const exportReducer = slice.reducer
