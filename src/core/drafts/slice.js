import { createSlice } from '@reduxjs/toolkit'

const slice = createSlice({ name: 'drafts', initialState: {}, reducers: {} })

export const draftActions = slice.actions
export const draftReducer = slice.reducer
