import { createSlice } from '@reduxjs/toolkit'

const slice = createSlice({ name: 'artists', initialState: {}, reducers: {} })

export const artistActions = slice.actions
export const artistReducer = slice.reducer
