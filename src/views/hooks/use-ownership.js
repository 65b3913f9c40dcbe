// Selects how a release relates to the collection and the wantlist.

import { shallowEqual, useSelector } from 'react-redux'

import { selectOwnership } from '#core/entities/ownership.js'

export function useOwnership (release) {
  return useSelector(state => selectOwnership(state, release), shallowEqual)
}
