// Starts a bulk run in a task of its own, so that planning it does not delay the screen's response to the tap.

import { useDispatch } from 'react-redux'

import { systemClock } from '#core/runtime/clock.js'

export function useBulkDispatch () {
  const dispatch = useDispatch()
  return action => systemClock.scheduleTask(() => dispatch(action))
}
