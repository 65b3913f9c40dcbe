// The user's copies of a release for display, in the order in which Collection numbers them.

import { shallowEqual, useSelector } from 'react-redux'

import { selectOwnership } from '#core/entities/ownership.js'
import { selectCopyNumber } from '#core/lists/copy-numbers.js'
import { useCopyDetails } from '#views/hooks/use-copy-details.js'

function selectSortedCopies (state, release) {
  const getCopyNumber = item => selectCopyNumber(state, item).copyNumber
  const { copies } = selectOwnership(state, release)
  return [...copies].sort((first, second) => getCopyNumber(first) - getCopyNumber(second))
}

export function useReleaseCopies (release) {
  return useCopyDetails(useSelector(state => selectSortedCopies(state, release), shallowEqual))
}
