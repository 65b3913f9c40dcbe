import { createSlice } from '@reduxjs/toolkit'

const slice = createSlice({ name: 'folders', initialState: {}, reducers: {} })

export const folderActions = slice.actions
export const folderReducer = slice.reducer
