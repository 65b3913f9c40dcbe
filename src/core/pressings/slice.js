import { createSlice } from '@reduxjs/toolkit'

const slice = createSlice({ name: 'pressings', initialState: {}, reducers: {} })

export const pressingActions = slice.actions
export const pressingReducer = slice.reducer
