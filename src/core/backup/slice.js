import { createSlice } from '@reduxjs/toolkit'

const slice = createSlice({ name: 'backup', initialState: {}, reducers: {} })

export const backupActions = slice.actions
export const backupReducer = slice.reducer
