// Keeps a query over the stored credits running while a component is mounted.

import { useEffect, useId } from 'react'
import { useDispatch, useSelector } from 'react-redux'

import { selectCreditQuery } from '#core/artists/selectors.js'
import { artistActions } from '#core/artists/slice.js'

/**
 * Returns `{ result, hasFailed, restartQuery }`. `result` is null until the query succeeds, and without `parameters`,
 * which must keep its identity between renders.
 */
export function useCreditQuery (queryType, parameters) {
  const dispatch = useDispatch()
  const queryId = useId()
  useEffect(() => {
    if (!parameters) return
    dispatch(artistActions.startCreditQuery({ queryId, queryType, parameters }))
    return () => { dispatch(artistActions.endCreditQuery({ queryId })) }
  }, [dispatch, queryId, queryType, parameters])

  function restartQuery () {
    dispatch(artistActions.endCreditQuery({ queryId }))
    dispatch(artistActions.startCreditQuery({ queryId, queryType, parameters }))
  }
  return { ...useSelector(state => selectCreditQuery(state, queryId)), restartQuery }
}
